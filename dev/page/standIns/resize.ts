import { createResize } from "@/device/resize";
import type { Images, Size } from "@/device/types";

// In a browser a decoded picture is held by its object URL.
const phoneResize = createResize((image) =>
  URL.revokeObjectURL((image as typeof image & { uri: string }).uri),
);

const sizeInHeader = (src: string) =>
  new Promise<Size | null>((resolve) => {
    const image = Object.assign(new Image(), { src });
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => resolve(null);
  });

/** The phone's resizing, told the size first: to measure a picture, its web build encodes a whole PNG. */
export const resize: Images["resize"] = async (uri, options) => {
  const knownSize = options.knownSize ?? (await sizeInHeader(uri));
  return knownSize && phoneResize(uri, { ...options, knownSize });
};
