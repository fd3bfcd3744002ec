import type { Size } from "./types";

export const inWholePixels = ({ width, height }: Size): Size => ({
  width: Math.max(1, Math.round(width)),
  height: Math.max(1, Math.round(height)),
});

/** Keeps the picture's shape, and never enlarges. */
export function atMost(longSide: number, { width, height }: Size): Size {
  const factor = Math.min(1, longSide / Math.max(width, height));
  return inWholePixels({ width: width * factor, height: height * factor });
}
