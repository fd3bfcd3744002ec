import type { RecognizedText } from "@onceover/core";
import * as ort from "onnxruntime-web/wasm";
import { loadOcrReader } from "./ocrReader";

const reader = loadOcrReader(ort, async (name) => (await fetch(`/dev/vendor/${name}`)).blob());

async function recognize(picture: Blob): Promise<RecognizedText> {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("No canvas to draw on");
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  return (await reader)({ width, height, data });
}

self.onmessage = ({ data, ports: [port] }: MessageEvent<Blob>) =>
  void recognize(data)
    .catch((error: unknown) => new Error(String(error)))
    .then((outcome) => port?.postMessage(outcome));
