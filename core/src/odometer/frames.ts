import type { Frame } from "./types";

const right = (frame: Frame) => frame.left + frame.width;
const bottom = (frame: Frame) => frame.top + frame.height;

/** The smallest box round all the frames that are known. */
export function enclose(frames: (Frame | undefined)[]): Frame | undefined {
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

/** Whether `next` goes on where `first` ends: level with it, of a like size, and close. */
export function continues(first: Frame, next: Frame): boolean {
  const sharedHeight = Math.min(bottom(first), bottom(next)) - Math.max(first.top, next.top);
  const isLevel = sharedHeight > Math.max(first.height, next.height) / 2;
  const isToTheRight = next.left > first.left + first.width / 2;
  return isLevel && isToTheRight && gapBetween(first, next) < 0.5;
}
