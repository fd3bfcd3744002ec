import { measureQuality, QUALITY_SAMPLE_PX, type Pixels } from "@onceover/core";
import type { SkImage, SkTypeface } from "@shopify/react-native-skia";
import type { Bytes, Drawing } from "../types";
import { cut } from "./crop";
import { drawLabel } from "./label";
import { shrink } from "./scale";
import {
  copyOf,
  decode,
  required,
  sizeOf,
  snapshot,
  toJpeg,
  withTools,
  type SkiaModule,
  type Tools,
} from "./skia";

export type { SkiaModule };

function pixelsOf({ AlphaType, ColorType }: Tools, image: SkImage): Pixels {
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const rgba = required(image.readPixels(0, 0, { ...sizeOf(image), ...format })) as Uint8Array;
  return { ...sizeOf(image), rgba };
}

/** `readFont` gives the stamp's typeface as base64. */
export function createDrawing(
  loadedSkia: SkiaModule | Promise<SkiaModule>,
  readFont: () => Promise<string>,
): Drawing {
  let typeface: SkTypeface | null = null;

  async function loadTypeface() {
    const { Skia } = await loadedSkia;
    typeface ??= Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBase64(await readFont()));
    return required(typeface);
  }

  const withDecoded = async <Result>(
    picture: Bytes,
    job: (tools: Tools, photo: SkImage) => Result,
  ) => withTools(await loadedSkia, (tools) => job(tools, decode(tools, picture)));

  return {
    crop: (picture, crops) =>
      withDecoded(picture, (skia, photo) =>
        crops.map((crop) => withTools(skia, (tools) => cut(tools, photo, crop))),
      ),

    async stamp(picture, text, { quality, small }) {
      const face = await loadTypeface();
      return withDecoded(picture, (tools, photo) => {
        const [fullCopy, smallCopy] = [copyOf(tools, photo), shrink(tools, photo, small.longSide)];
        const sample = shrink(tools, snapshot(tools, smallCopy), QUALITY_SAMPLE_PX);
        for (const copy of [fullCopy, smallCopy]) drawLabel(tools, copy, text, face);
        return {
          full: toJpeg(tools, fullCopy, quality),
          small: toJpeg(tools, smallCopy, small.quality),
          measured: measureQuality(pixelsOf(tools, snapshot(tools, sample))),
        };
      });
    },
  };
}
