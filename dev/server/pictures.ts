import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import sharp from "sharp";
import { createDrawing, type SkiaModule } from "@/device/drawing";
import { atMost } from "@/device/pictureSize";
import type { ResizeOptions } from "@/device/types";

const require = createRequire(import.meta.url);

async function loadSkia(): Promise<SkiaModule> {
  const loadCanvasKit = require("canvaskit-wasm/full") as () => Promise<unknown>;
  const enums = require("@shopify/react-native-skia/lib/commonjs/skia/types") as SkiaModule;
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web") as {
    JsiSkApi: (kit: unknown) => SkiaModule["Skia"];
  };
  return { ...enums, Skia: JsiSkApi(await loadCanvasKit()) };
}

/** The phone's own drawing, on Skia's build for Node. */
export const drawing = createDrawing(loadSkia(), () =>
  readFile(require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"), "base64"),
);

/** Does under Node what expo-image-manipulator does on a phone. `source` is a picture or its path. */
export async function resizePicture(
  source: Uint8Array | string,
  { longSide, format, quality }: ResizeOptions,
) {
  const image = sharp(source, { autoOrient: true });
  const size = atMost(longSide, (await image.metadata()).autoOrient);
  const resized = image
    .resize({ ...size, fit: "fill" })
    .toFormat(format, { quality: Math.round(quality * 100) });
  return { ...size, bytes: new Uint8Array(await resized.toBuffer()) };
}
