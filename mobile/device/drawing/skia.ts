import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  SkSurface,
  TileMode,
} from "@shopify/react-native-skia";
import type { Bytes, Size } from "../types";

/** Skia is handed in because a browser and Node must load it first; the drawing is the same. */
export interface SkiaModule {
  Skia: typeof Skia;
  AlphaType: typeof AlphaType;
  BlendMode: typeof BlendMode;
  ColorType: typeof ColorType;
  FilterMode: typeof FilterMode;
  ImageFormat: typeof ImageFormat;
  MipmapMode: typeof MipmapMode;
  TileMode: typeof TileMode;
}

export interface Tools extends SkiaModule {
  /** Has a native object disposed of when the job ends. */
  own: <Native extends { dispose: () => void }>(native: Native | null) => Native;
}

/** Skia answers a failure with null, also where its types say otherwise. */
export function required<Value>(value: Value | null): Value {
  if (!value) throw new Error("Skia could not draw the picture");
  return value;
}

export function withTools<Result>(skia: SkiaModule, job: (tools: Tools) => Result): Result {
  const owned: { dispose: () => void }[] = [];
  const own: Tools["own"] = (native) => {
    owned.unshift(required(native));
    return required(native);
  };
  try {
    return job({ ...skia, own });
  } finally {
    for (const native of owned) native.dispose();
  }
}

export const sizeOf = (image: SkImage | SkSurface): Size => ({
  width: image.width(),
  height: image.height(),
});

export const decode = ({ Skia, own }: Tools, picture: Bytes): SkImage =>
  own(Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(picture))));

export function render(
  { Skia, own }: Tools,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkSurface {
  const surface = own(Skia.Surface.Make(Math.ceil(size.width), Math.ceil(size.height)));
  draw(surface.getCanvas());
  return surface;
}

export const snapshot = ({ own }: Tools, surface: SkSurface) => own(surface.makeImageSnapshot());

export function toJpeg(tools: Tools, surface: SkSurface, quality: number) {
  const image = snapshot(tools, surface);
  return required(image.encodeToBytes(tools.ImageFormat.JPEG, Math.round(quality * 100))) as Bytes;
}

/** It replaces pixels, which is quicker than blending them. */
export function opaquePaint({ Skia, BlendMode, own }: Tools) {
  const paint = own(Skia.Paint());
  paint.setBlendMode(BlendMode.Src);
  return paint;
}

export const copyOf = (tools: Tools, image: SkImage, paint = opaquePaint(tools)) =>
  render(tools, sizeOf(image), (canvas) => canvas.drawImage(image, 0, 0, paint));
