import type { SkSurface, SkTypeface } from "@shopify/react-native-skia";
import { sizeOf, type Tools } from "./skia";

const TEXT_SHARE_OF_LONG_SIDE = 0.027;
// White on a nearly opaque plate reads on snow and at night alike.
const PLATE_COLOR = "rgba(15, 18, 24, 0.86)";

/** Draws the text in the photo's bottom right corner, in proportion to its size. */
export function drawLabel(tools: Tools, photo: SkSurface, text: string, typeface: SkTypeface) {
  const { Skia, own } = tools;
  const { width, height } = sizeOf(photo);
  // The second bound keeps the label inside a very narrow picture.
  const em = Math.min(
    Math.max(width, height) * TEXT_SHARE_OF_LONG_SIDE,
    (1.2 * width) / text.length,
  );
  const font = own(Skia.Font(typeface, em));
  const textWidth = font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((sum, each) => sum + each, 0);
  const [margin, plateHeight] = [0.6 * em, 1.8 * em];
  const plateWidth = textWidth + 2 * margin;
  const [left, top] = [width - margin - plateWidth, height - margin - plateHeight];

  const canvas = photo.getCanvas();
  const paint = own(Skia.Paint());
  paint.setColor(Skia.Color(PLATE_COLOR));
  const plate = Skia.XYWHRect(left, top, plateWidth, plateHeight);
  canvas.drawRRect(Skia.RRectXY(plate, 0.4 * em, 0.4 * em), paint);
  paint.setColor(Skia.Color("white"));
  canvas.drawText(text, left + margin, top + 1.26 * em, paint, font);
}
