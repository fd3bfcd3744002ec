import type { ResizeOptions, Size, StampOptions } from "@/device/types";

/** Full quality, because the stamp compresses it afterwards. */
export const UPRIGHT: ResizeOptions = { longSide: 2000, format: "jpeg", quality: 1 };

/** For thumbnails and the report, where it prints at about 270 dots an inch. */
export const SMALL: ResizeOptions = { longSide: 1000, format: "jpeg", quality: 0.7 };

export const STAMPED: StampOptions = { quality: 0.8, small: SMALL };

export const LOGO: ResizeOptions = { longSide: 800, format: "png", quality: 1 };

/** The largest size of the picture's shape that fits the box. */
export function fitInside(picture: Size, box: Size): Size {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}
