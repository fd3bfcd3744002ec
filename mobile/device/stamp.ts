import type { ImageFormat, SkCanvas, Skia, SkTypeface } from "@shopify/react-native-skia";
import type { Bytes, Size } from "./types";

type SkiaApi = typeof Skia;
type Own = <Native extends { dispose: () => void }>(native: Native | null) => Native;

const TEXT_SHARE_OF_LONG_SIDE = 0.027;
// White on a nearly opaque plate reads on snow and at night alike.
const PLATE_COLOR = "rgba(15, 18, 24, 0.86)";

/** Skia is handed in because a browser and Node must load it first; the drawing is the same. */
export function createStamp(
  { Skia: skia, ImageFormat: formats }: { Skia: SkiaApi; ImageFormat: typeof ImageFormat },
  readFont: () => Promise<string>,
): (jpeg: Bytes, text: string, quality: number) => Promise<Bytes> {
  let typeface: SkTypeface | null = null;

  return async (jpeg, text, quality) => {
    typeface ??= skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBase64(await readFont()));
    return disposingAfter((own) => {
      const photo = own(skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(jpeg))));
      const size = { width: photo.width(), height: photo.height() };
      const surface = own(skia.Surface.Make(size.width, size.height));
      const canvas = surface.getCanvas();
      canvas.drawImage(photo, 0, 0);
      drawLabel({ skia, own, canvas, typeface: required(typeface) }, text, size);
      const stamped = own(surface.makeImageSnapshot());
      return required(stamped.encodeToBytes(formats.JPEG, Math.round(quality * 100))) as Bytes;
    });
  };
}

function drawLabel(
  tools: { skia: SkiaApi; own: Own; canvas: SkCanvas; typeface: SkTypeface },
  text: string,
  { width, height }: Size,
) {
  const { skia, own, canvas, typeface } = tools;
  // The second bound keeps the label inside a very narrow picture.
  const em = Math.min(
    Math.max(width, height) * TEXT_SHARE_OF_LONG_SIDE,
    (1.2 * width) / text.length,
  );
  const font = own(skia.Font(typeface, em));
  const textWidth = font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((sum, each) => sum + each, 0);
  const [margin, plateHeight] = [0.6 * em, 1.8 * em];
  const plateWidth = textWidth + 2 * margin;
  const [left, top] = [width - margin - plateWidth, height - margin - plateHeight];

  const paint = own(skia.Paint());
  paint.setColor(skia.Color(PLATE_COLOR));
  const plate = skia.XYWHRect(left, top, plateWidth, plateHeight);
  canvas.drawRRect(skia.RRectXY(plate, 0.4 * em, 0.4 * em), paint);
  paint.setColor(skia.Color("white"));
  canvas.drawText(text, left + margin, top + 1.26 * em, paint, font);
}

/** Skia answers a failure with null, also where its types say otherwise. */
function required<Value>(value: Value | null): Value {
  if (!value) throw new Error("Skia could not draw the stamp");
  return value;
}

function disposingAfter<Result>(work: (own: Own) => Result): Result {
  const owned: { dispose: () => void }[] = [];
  try {
    return work((native) => {
      owned.unshift(required(native));
      return required(native);
    });
  } finally {
    for (const native of owned) native.dispose();
  }
}
