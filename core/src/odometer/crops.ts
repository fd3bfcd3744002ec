import { linesOf } from "./rows";
import type {
  Dashboard,
  DashboardCrop,
  Frame,
  RecognizedLine,
  RecognizedText,
  RecognizedWord,
  Size,
} from "./types";

/** Where most odometers are, as shares of the photo's width and height. */
const MIDDLE = { left: 0.2, right: 0.8, top: 0.3, bottom: 0.85 };
const MIDDLE_LONG_SIDE = 960;

/**
 * Ways to draw a row, in two rounds. None reads better than the whole photo does: they help by
 * making different mistakes. Squeezing draws a lone 1 into its number, and blur joins segments.
 */
const ROUNDS = [
  [
    { rowHeight: 80, squeeze: 0.55, invert: false, blur: 1 },
    { rowHeight: 48, squeeze: 1, invert: false, blur: 0.7 },
  ],
  [
    { rowHeight: 96, squeeze: 0.7, invert: false, blur: 2.5 },
    { rowHeight: 64, squeeze: 0.7, invert: true, blur: 1 },
    { rowHeight: 128, squeeze: 0.5, invert: false, blur: 1.5 },
    { rowHeight: 96, squeeze: 1, invert: false, blur: 1 },
  ],
];
const MAX_ROW_WIDTH = 1280;

/** The middle of the photo, as it is and then inverted. */
export function middleCrops(photo: Size): DashboardCrop[] {
  const region = regionInside(photo, {
    left: MIDDLE.left * photo.width,
    right: MIDDLE.right * photo.width,
    top: MIDDLE.top * photo.height,
    bottom: MIDDLE.bottom * photo.height,
  });
  const scale = MIDDLE_LONG_SIDE / Math.max(region.width, region.height);
  const size = scaled(region, scale, scale);
  return [false, true].map((invert) => ({ region, size, invert, blur: 0 }));
}

/** Rounds of crops of a row of text, with room for digits that the first look missed. */
export function rowCrops({ left, top, width, height }: Frame, photo: Size): DashboardCrop[][] {
  const region = regionInside(photo, {
    left: left - 2 * height,
    right: left + width + 2 * height,
    top: top - height,
    bottom: top + 2 * height,
  });
  return ROUNDS.map((round) =>
    round.map(({ rowHeight, squeeze, ...filters }) => {
      const scale = Math.min(rowHeight / height, MAX_ROW_WIDTH / width);
      return { region, size: scaled(region, scale * squeeze, scale), ...filters };
    }),
  );
}

/** The lines on each crop, with their frames in the whole photo's pixels. */
export async function readCrops(photo: Dashboard, crops: DashboardCrop[]) {
  const texts = await photo.recognizeCrops(crops);
  return crops.map((crop, index) => linesInPhoto(texts[index] ?? { blocks: [] }, crop));
}

function linesInPhoto(text: RecognizedText, { region, size }: DashboardCrop): RecognizedLine[] {
  const [across, down] = [region.width / size.width, region.height / size.height];
  const move = ({ text, frame }: RecognizedWord): RecognizedWord => ({
    text,
    frame: frame && {
      left: Math.round(region.left + frame.left * across),
      top: Math.round(region.top + frame.top * down),
      ...scaled(frame, across, down),
    },
  });
  return linesOf(text).map((line) => ({ ...move(line), elements: line.elements.map(move) }));
}

function regionInside(photo: Size, edges: typeof MIDDLE): Frame {
  const left = Math.max(0, Math.floor(edges.left));
  const top = Math.max(0, Math.floor(edges.top));
  const right = Math.min(photo.width, Math.ceil(edges.right));
  const bottom = Math.min(photo.height, Math.ceil(edges.bottom));
  return { left, top, width: right - left, height: bottom - top };
}

const scaled = ({ width, height }: Size, across: number, down: number): Size => ({
  width: Math.ceil(width * across),
  height: Math.ceil(height * down),
});
