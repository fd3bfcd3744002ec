import { ODOMETER_STEP, type PhotoStep } from "./steps";

export const PHOTO_PROBLEMS = ["dark", "blurred"] as const;
export type PhotoProblem = (typeof PHOTO_PROBLEMS)[number];

export interface Pixels {
  width: number;
  height: number;
  /** Four bytes a pixel, row by row. */
  rgba: Uint8Array;
}

export interface PhotoQuality {
  litShare: number;
  sharpness: number;
}

/** The limits below hold for a photo shrunk to this long side. */
export const QUALITY_SAMPLE_PX = 256;

const MIN_LIT_BRIGHTNESS = 60;
// More than headlights or a few street lamps usually fill.
const MIN_LIT_SHARE = 0.04;
// A readable dashboard is a few lit digits in a dark cabin.
const MIN_LIT_SHARE_OF_DASHBOARD = 0.001;
const MIN_SHARPNESS = 0.3;

export function measureQuality(sample: Pixels): PhotoQuality {
  const gray = brightnessOf(sample);
  // A shaken photo stays sharp across the shake, so the worse direction counts.
  const [across, down] = [sharpness(gray, sample, 1), sharpness(gray, sample, sample.width)];
  return { litShare: litShare(gray), sharpness: Math.min(across, down) };
}

/** Why a photo may be worth retaking, or null if nothing seems wrong with it. */
export function photoProblem(quality: PhotoQuality, step: PhotoStep): PhotoProblem | null {
  const minLitShare = step === ODOMETER_STEP ? MIN_LIT_SHARE_OF_DASHBOARD : MIN_LIT_SHARE;
  if (quality.litShare < minLitShare) return "dark";
  // Smooth paint has no edges to judge by.
  if (step === "close_up") return null;
  return quality.sharpness < MIN_SHARPNESS ? "blurred" : null;
}

const at = (values: Uint8Array, index: number) => values[index] ?? 0;

const brightnessOf = ({ rgba }: Pixels) =>
  new Uint8Array(rgba.length / 4).map((_zero, pixel) =>
    Math.round(
      0.299 * at(rgba, 4 * pixel) +
        0.587 * at(rgba, 4 * pixel + 1) +
        0.114 * at(rgba, 4 * pixel + 2),
    ),
  );

const litShare = (gray: Uint8Array) =>
  gray.filter((brightness) => brightness >= MIN_LIT_BRIGHTNESS).length / gray.length;

/**
 * How abruptly brightness changes, relative to how much it changes, so that contrast does not
 * count. `stride` is the distance to the next pixel in the direction that is measured.
 */
function sharpness(gray: Uint8Array, { width, height }: Pixels, stride: number): number {
  let [bends, slopes] = [0, 0];
  for (let row = 1; row < height - 1; row++) {
    for (let pixel = row * width + 1; pixel < (row + 1) * width - 1; pixel++) {
      const before = at(gray, pixel - stride);
      const after = at(gray, pixel + stride);
      bends += (before + after - 2 * at(gray, pixel)) ** 2;
      slopes += (after - before) ** 2;
    }
  }
  // The added term keeps the noise of a blank picture from passing for edges.
  return bends / (slopes + gray.length);
}
