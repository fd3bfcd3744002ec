import type { RecognizedText, Size } from "@onceover/core";
import { PaddleOcrService, type OrtModule } from "paddleocr";

type OcrFile = "detection.onnx" | "recognition.onnx" | "dictionary.txt";

/** PaddleOCR, answering as ML Kit does. A browser and Node each hand in their runtime and files. */
export async function loadOcrReader(ort: unknown, read: (name: OcrFile) => Promise<Blob>) {
  const [detection, recognition, dictionary] = await Promise.all([
    read("detection.onnx"),
    read("recognition.onnx"),
    read("dictionary.txt"),
  ]);
  const service = await PaddleOcrService.createInstance({
    ort: ort as OrtModule,
    detection: { modelBuffer: await detection.arrayBuffer() },
    recognition: {
      modelBuffer: await recognition.arrayBuffer(),
      charactersDictionary: [...(await dictionary.text()).trimEnd().split("\n"), " "],
    },
  });

  return async (pixels: Size & { data: Uint8Array }): Promise<RecognizedText> => {
    const lines = (await service.recognize(pixels)).map(({ text, box }) => ({
      text,
      frame: { left: box.x, top: box.y, width: box.width, height: box.height },
      elements: [],
    }));
    return { blocks: lines.map((line) => ({ lines: [line] })) };
  };
}
