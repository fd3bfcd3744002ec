import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { Images } from "./types";

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** `release` frees a decoded picture, which at 12 megapixels holds 48 MB. */
export const createResize =
  (release: (image: ImageRef) => void): Images["resize"] =>
  async (uri, { knownSize, fit, format, quality }) => {
    const context = ImageManipulator.manipulate(uri);
    const upright = knownSize ? null : await context.renderAsync().catch(() => null);
    let result = upright;
    try {
      const size = knownSize ?? upright;
      if (!size) return null;
      const side = fit(size);
      if (side) result = await context.resize(side).renderAsync();
      result ??= await context.renderAsync();
      return await result.saveAsync({ format: FORMATS[format], compress: quality });
    } finally {
      for (const image of new Set([upright, result])) if (image) release(image);
      context.release();
    }
  };
