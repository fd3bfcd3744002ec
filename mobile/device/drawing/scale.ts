import type { Frame } from "@onceover/core";
import type { SkImage, SkSurface } from "@shopify/react-native-skia";
import { atMost } from "../pictureSize";
import type { Size } from "../types";
import { opaquePaint, render, sizeOf, snapshot, type Tools } from "./skia";

const wholeOf = (image: SkImage): Frame => ({ left: 0, top: 0, ...sizeOf(image) });

/** Shrinks by at most half at a time, since a larger step skips pixels and makes false edges. */
export function scale(
  tools: Tools,
  image: SkImage,
  size: Size,
  region = wholeOf(image),
): SkSurface {
  const { Skia, FilterMode, MipmapMode } = tools;
  const width = Math.ceil(Math.max(size.width, region.width / 2));
  const height = Math.ceil(Math.max(size.height, region.height / 2));
  const scaled = render(tools, { width, height }, (canvas) =>
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(region.left, region.top, region.width, region.height),
      Skia.XYWHRect(0, 0, width, height),
      FilterMode.Linear,
      MipmapMode.None,
      opaquePaint(tools),
    ),
  );
  const isLastStep = region.width <= 2 * size.width && region.height <= 2 * size.height;
  return isLastStep ? scaled : scale(tools, snapshot(tools, scaled), size);
}

export const shrink = (tools: Tools, image: SkImage, longSide: number) =>
  scale(tools, image, atMost(longSide, sizeOf(image)));
