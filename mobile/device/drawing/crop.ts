import type { SkImage } from "@shopify/react-native-skia";
import { inWholePixels } from "../pictureSize";
import type { Bytes, Crop } from "../types";
import { scale } from "./scale";
import { copyOf, opaquePaint, snapshot, toJpeg, type Tools } from "./skia";

const ONE_LESS_BRIGHTNESS = [-0.299, -0.587, -0.114, 0, 1];
const SAME_ALPHA = [0, 0, 0, 1, 0];
const INVERTED_GRAY = [
  ONE_LESS_BRIGHTNESS,
  ONE_LESS_BRIGHTNESS,
  ONE_LESS_BRIGHTNESS,
  SAME_ALPHA,
].flat();

export function cut(tools: Tools, photo: SkImage, crop: Crop): Bytes {
  const { Skia, TileMode, own } = tools;
  const { region, size, quality, invert, blur } = crop;
  const scaled = scale(tools, photo, inWholePixels(size), region);
  if (!invert && !blur) return toJpeg(tools, scaled, quality);

  const paint = opaquePaint(tools);
  if (invert) paint.setColorFilter(own(Skia.ColorFilter.MakeMatrix(INVERTED_GRAY)));
  if (blur) paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(blur, blur, TileMode.Clamp)));
  return toJpeg(tools, copyOf(tools, snapshot(tools, scaled), paint), quality);
}
