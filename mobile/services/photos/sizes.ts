import { LIMITS, MAX_PHOTOS } from "@onceover/core";
import type { ResizeOptions, Size } from "@/device/types";

/** Sets only the long side, so that nothing is distorted, and never enlarges. */
export const atMost =
  (longSide: number): ResizeOptions["fit"] =>
  ({ width, height }) => {
    if (Math.max(width, height) <= longSide) return null;
    return width >= height ? { width: longSide } : { height: longSide };
  };

export const STAMPED_QUALITY = 0.8;

/** Full quality, because the stamp compresses it afterwards. */
export const UPRIGHT: ResizeOptions = { fit: atMost(2000), format: "jpeg", quality: 1 };

/** For thumbnails and the report, where it prints at about 270 dots an inch. */
export const SMALL: ResizeOptions = { fit: atMost(1000), format: "jpeg", quality: 0.7 };

/** With every small copy under this size, no report outgrows what the server takes. */
export const SMALL_MAX_BYTES = (0.9 * LIMITS.pdfBytes) / MAX_PHOTOS;

/** For the rare picture, all gravel or grain, whose small copy is larger than that. */
export const SMALLER: ResizeOptions = { fit: atMost(700), format: "jpeg", quality: 0.6 };

export const LOGO: ResizeOptions = { fit: atMost(800), format: "png", quality: 1 };

/** The largest size of the picture's shape that fits the box. */
export function fitInside(picture: Size, box: Size): Size {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}
