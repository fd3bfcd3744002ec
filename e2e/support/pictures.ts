import JsBarcode from "jsbarcode";
import sharp from "sharp";
import type { Phone } from "./phone";

export const drawn = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

export const plainJpeg = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function barcodeLabel(text: string, format: "CODE39" | "CODE128") {
  const barcode = { encodings: [] };
  JsBarcode(barcode, text, { format });
  const modules = barcode.encodings[0].data;
  const bars = [...modules].map((bit, at) => (bit === "1" ? `M${60 + 4 * at} 60h4v200h-4Z` : ""));
  const shapes = `<rect width="100%" height="100%" fill="white"/><path d="${bars.join("")}"/>`;
  return drawn(120 + 4 * modules.length, 320, shapes)
    .jpeg()
    .toBuffer();
}

/** The text in a picture, with no spaces or dots, read from its pixels. */
export const readText = (phone: Phone, jpeg: Buffer) =>
  phone.page.evaluate(async (data) => {
    const { blocks } = await window.onceover.services.device.recognizeText(
      `data:image/jpeg;base64,${data}`,
    );
    const lines = blocks
      .flatMap((block) => block.lines)
      .sort((a, b) => a.frame.left - b.frame.left);
    return lines.map(({ text }) => text.normalize("NFKC").replace(/[^\w:-]/g, "")).join("");
  }, jpeg.toString("base64"));

/** The names of the files that the phone holds for its inspections. */
export const filesOn = (phone: Phone) =>
  phone.page.evaluate(() => {
    const inside = (folder: string) =>
      window.onceover.services.device.files.list(folder).map(({ name }) => `${folder}/${name}`);
    return inside("inspections").flatMap(inside).flatMap(inside);
  });
