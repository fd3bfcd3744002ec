import {
  BarcodeDetector,
  prepareZXingModule,
  type BarcodeDetectorOptions,
} from "barcode-detector/ponyfill";
import { expose } from "comlink";

// The barcode reader would otherwise fetch its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: (name: string) => `/dev/vendor/${name}` } });

const canvas = new OffscreenCanvas(1, 1);

const camera = {
  readBarcodes: (frame: ImageBitmap, options: BarcodeDetectorOptions) =>
    new BarcodeDetector(options).detect(frame).finally(() => frame.close()),

  toJpeg(frame: VideoFrame, quality?: number): Promise<Blob> {
    // Setting a size, even the same one, allocates the pixels anew.
    if (canvas.width !== frame.displayWidth) canvas.width = frame.displayWidth;
    if (canvas.height !== frame.displayHeight) canvas.height = frame.displayHeight;
    canvas.getContext("2d", { alpha: false })?.drawImage(frame, 0, 0);
    frame.close();
    return canvas.convertToBlob({ type: "image/jpeg", quality });
  },
};
export type CameraWorker = typeof camera;

expose(camera);
