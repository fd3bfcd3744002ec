import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { Images } from "./types";

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** `release` frees a decoded picture, which at 12 megapixels holds 48 MB. */
export const createResize =
  (release: (image: ImageRef) => void): Images["resize"] =>
  async (uri, { fit, format, quality }) => {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync().catch(() => null);
    try {
      if (!image) return null;
      const side = fit(image);
      if (side) {
        const upright = image;
        image = await context.resize(side).renderAsync();
        release(upright);
      }
      return await image.saveAsync({ format: FORMATS[format], compress: quality });
    } finally {
      if (image) release(image);
      context.release();
    }
  };
