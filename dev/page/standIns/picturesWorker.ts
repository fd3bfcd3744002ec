import * as skiaEnums from "@shopify/react-native-skia/lib/module/skia/types";
import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import loadCanvasKit from "canvaskit-wasm/full";
import { expose } from "comlink";
import { createDrawing, type SkiaModule } from "@/device/drawing";
import { atMost } from "@/device/pictureSize";
import type { ResizeOptions } from "@/device/types";
import { base64Of } from "./files";

// At 1 Chromium keeps every pixel's color, which takes twice as long and which the stamp then drops.
const MAX_QUALITY = 0.99;

const locateFile = (name: string) => `/dev/vendor/${name}`;

const skia = loadCanvasKit({ locateFile }).then(
  (kit) => ({ ...skiaEnums, Skia: JsiSkApi(kit) }) as unknown as SkiaModule,
);
const font = fetch(locateFile("stamp.ttf")).then(async (response) =>
  base64Of(await response.blob()),
);

/** The web build of expo-image-manipulator needs the page's own thread, which a phone's does not. */
async function resize(uri: string, { longSide, format, quality }: ResizeOptions) {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = atMost(longSide, upright);
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("No canvas to draw on");
  // The quick default skips pixels only when it shrinks by well over half.
  if (width < 0.45 * upright.width) context.imageSmoothingQuality = "medium";
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const blob = await context.canvas.convertToBlob({
    type: `image/${format}`,
    quality: Math.min(quality, MAX_QUALITY),
  });
  return { blob, width, height };
}

const pictures = { ...createDrawing(skia, () => font), resize };
export type PicturesWorker = typeof pictures;

expose(pictures);
