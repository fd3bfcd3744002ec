import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { atMost } from "./pictureSize";
import type { Images } from "./types";

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const resize: Images["resize"] = async (uri, { longSide, format, quality }) => {
  // The context keeps what it decoded, so measuring first costs no second decode.
  const context = ImageManipulator.manipulate(uri);
  let upright: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    upright = await context.renderAsync();
    resized = await context.resize(atMost(longSide, upright)).renderAsync();
    return await resized.saveAsync({ format: FORMATS[format], compress: quality });
  } finally {
    // A decoded picture holds 48 MB at 12 megapixels.
    for (const native of [upright, resized, context]) native?.release();
  }
};
