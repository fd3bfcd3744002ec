import type { BarcodeDetectorOptions } from "barcode-detector/ponyfill";
import { transfer, wrap } from "comlink";
import type { CameraWorker } from "./cameraWorker";
import { temporaryUri } from "./temporaryFiles";

// The web build of expo-camera does these jobs on the page's own thread, which a phone's does not.
const worker = wrap<CameraWorker>(new Worker("/dev/vendor/cameraWorker.js", { type: "module" }));

export class BarcodeDetector {
  constructor(private readonly options: BarcodeDetectorOptions) {}

  detect = (frame: ImageBitmap) => worker.readBarcodes(transfer(frame, [frame]), this.options);
}

export async function takeWebcamStill(quality?: number): Promise<string> {
  const preview = document.querySelector("video");
  if (!preview) throw new Error("The camera is closed");
  // It calls itself ready before its first frame has come.
  await preview.play();
  const frame = new VideoFrame(preview);
  return temporaryUri(await worker.toJpeg(transfer(frame, [frame]), quality));
}
