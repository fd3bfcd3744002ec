import type { Frame } from "./types";

type MaybeFrame = Frame | null | undefined;

const right = (frame: Frame) => frame.left + frame.width;
const bottom = (frame: Frame) => frame.top + frame.height;

/** The smallest box round all the frames that are known. */
export function enclose(frames: MaybeFrame[]): Frame | undefined {
  const known = frames.filter((frame) => !!frame);
  if (known.length === 0) return undefined;
  const left = Math.min(...known.map((frame) => frame.left));
  const top = Math.min(...known.map((frame) => frame.top));
  const width = Math.max(...known.map(right)) - left;
  const height = Math.max(...known.map(bottom)) - top;
  return { left, top, width, height };
}

/** The space between two frames, in heights of the taller one. */
export function gapBetween(a: Frame, b: Frame): number {
  const across = Math.max(0, a.left - right(b), b.left - right(a));
  const down = Math.max(0, a.top - bottom(b), b.top - bottom(a));
  return Math.hypot(across, down) / Math.max(a.height, b.height);
}

export const contains = (outer: MaybeFrame, inner: MaybeFrame): boolean =>
  !!outer &&
  !!inner &&
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  right(outer) >= right(inner) &&
  bottom(outer) >= bottom(inner);

const sharedHeight = (a: Frame, b: Frame) =>
  Math.min(bottom(a), bottom(b)) - Math.max(a.top, b.top);

/** Whether two frames cover the same text, or parts of it that stand side by side. */
export const isSamePlace = (a: MaybeFrame, b: MaybeFrame): boolean =>
  !!a && !!b && sharedHeight(a, b) > Math.min(a.height, b.height) / 2 && gapBetween(a, b) < 0.5;

/** Whether `next` goes on where `first` ends: level with it, of a like size, and close. */
export function continues(first: Frame, next: Frame): boolean {
  const isLevel = sharedHeight(first, next) > Math.max(first.height, next.height) / 2;
  const isToTheRight = next.left > first.left + first.width / 2;
  return isLevel && isToTheRight && gapBetween(first, next) < 0.5;
}
