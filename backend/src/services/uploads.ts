import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { isWholePdf, LIMITS, PDF_END_BYTES } from "@onceover/core";
import sharp from "sharp";
import { problems } from "../problems";

/** A file that has arrived whole, and waits in a scratch file to be checked. */
export interface Upload {
  /** The form field that carried it. */
  field: string;
  path: string;
  size: number;
  sha256: string;
  /** Its first bytes, one character each. */
  head: string;
}

export interface FileKind {
  name: string;
  formats: string;
  signatures: RegExp[];
  mostBytes: number;
}

const JPEG = /^\xFF\xD8\xFF/;

export const PHOTO: FileKind = {
  name: "photo",
  formats: "JPEG",
  signatures: [JPEG],
  mostBytes: LIMITS.imageBytes,
};

export const LOGO: FileKind = {
  name: "logo",
  formats: "PNG, JPEG or WebP",
  signatures: [/^\x89PNG/, JPEG, /^RIFF.{4}WEBP/s],
  mostBytes: LIMITS.imageBytes,
};

export const REPORT: FileKind = {
  name: "report",
  formats: "PDF",
  signatures: [/^%PDF-/],
  mostBytes: LIMITS.pdfBytes,
};

// Each picture is read once, so a cache would only hold memory and removed files.
sharp.cache(false);

export const wrongFormat = ({ field }: Upload, { name, formats }: FileKind) =>
  problems.invalidInput({ path: field, message: `The ${name} must be a whole ${formats} file` });

/** Checks a file by its content, whatever name and type it was sent with. */
export async function checkUpload(upload: Upload, kind: FileKind): Promise<void> {
  if (upload.size > kind.mostBytes) throw problems.tooManyBytes(kind.name, kind.mostBytes);
  if (!kind.signatures.some((start) => start.test(upload.head))) throw wrongFormat(upload, kind);
  await (kind === REPORT ? checkReport(upload) : checkPicture(upload, kind));
}

async function checkReport(upload: Upload) {
  const start = Math.max(0, upload.size - PDF_END_BYTES);
  const tail = await buffer(createReadStream(upload.path, { start }));
  if (!isWholePdf(Buffer.concat([Buffer.from(upload.head, "latin1"), tail])))
    throw wrongFormat(upload, REPORT);
}

async function checkPicture(upload: Upload, kind: FileKind) {
  const header = sharp(upload.path, { limitInputPixels: false }).metadata();
  const { width, height } = await header.catch(() => {
    throw wrongFormat(upload, kind);
  });
  if (width * height > LIMITS.imagePixels) throw problems.tooManyPixels(LIMITS.imagePixels);
}
