import type { RecognizedText } from "@onceover/core";

let worker: Worker | undefined;

/** Reads text from the pixels, off the main thread as ML Kit does. */
export async function recognizeText(uri: string): Promise<RecognizedText> {
  const picture = await (await fetch(uri)).blob();
  const { port1, port2 } = new MessageChannel();
  worker ??= new Worker("/dev/vendor/ocrWorker.js", { type: "module" });
  worker.postMessage(picture, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }: MessageEvent<RecognizedText | Error>) => {
      port1.close();
      if (data instanceof Error) reject(data);
      else resolve(data);
    };
  });
}
