import type { RecognizedText } from "@onceover/core";
import * as ort from "onnxruntime-web/wasm";
import { PaddleOcrService, type OrtModule } from "paddleocr";

const vendor = (name: string) => fetch(`/dev/vendor/${name}`);

async function loadReader() {
  const [detection, recognition, dictionary] = await Promise.all([
    vendor("detection.onnx"),
    vendor("recognition.onnx"),
    vendor("dictionary.txt"),
  ]);
  return PaddleOcrService.createInstance({
    ort: ort as unknown as OrtModule,
    detection: { modelBuffer: await detection.arrayBuffer() },
    recognition: {
      modelBuffer: await recognition.arrayBuffer(),
      charactersDictionary: [...(await dictionary.text()).trimEnd().split("\n"), " "],
    },
  });
}

const reader = loadReader();

async function recognize(picture: Blob): Promise<RecognizedText> {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("No canvas to draw on");
  context.drawImage(bitmap, 0, 0);
  const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);

  const found = await (await reader).recognize({ width, height, data });
  const lines = found.map(({ text, box }) => ({
    text,
    frame: { left: box.x, top: box.y, width: box.width, height: box.height },
    elements: [],
  }));
  return { blocks: lines.map((line) => ({ lines: [line] })) };
}

self.onmessage = ({ data, ports: [port] }: MessageEvent<Blob>) =>
  void recognize(data)
    .catch((error: unknown) => new Error(String(error)))
    .then((outcome) => port?.postMessage(outcome));
