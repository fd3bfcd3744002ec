import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { LIMITS } from "@onceover/core";
import type { Request, Response } from "express";
import multer, { type StorageEngine } from "multer";
import { withScratchFile } from "../media";
import { problems } from "../problems";
import type { Upload } from "../services/uploads";

interface FileField {
  field: string;
  mostBytes: number;
}

export const LOGO_FIELD: FileField = { field: "logo", mostBytes: LIMITS.imageBytes };
export const FILE_FIELD: FileField = { field: "file", mostBytes: LIMITS.pdfBytes };

const HEAD_BYTES = 12;
// Fewer, larger writes cost much less than one for each chunk.
const WRITE_BYTES = 512 * 1024;
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 8192, fieldNestingDepth: 0 };

/**
 * Reads a multipart form into `req.body`, and lends its file, if it has one, to `work`.
 * The file goes straight to disk, so memory does not grow with its size.
 */
export function withUpload<Result>(
  req: Request,
  res: Response,
  { field, mostBytes }: FileField,
  work: (upload?: Upload) => Promise<Result>,
): Promise<Result> {
  const tooLarge = () => problems.tooManyBytes(field, mostBytes);
  if (Number(req.get("Content-Length")) > mostBytes + LIMITS.jsonBytes) throw tooLarge();

  return withScratchFile(req.context.media, async (path) => {
    let saving: Promise<Upload> | undefined;
    const storage: StorageEngine = {
      _handleFile(_req, { stream }, done) {
        saving = saveAndMeasure(stream, { field, path });
        saving.then(() => done(), done);
      },
      _removeFile: (_req, _file, done) => done(null),
    };
    const readForm = multer({ storage, limits: { ...FORM_LIMITS, fileSize: mostBytes } });
    const error = await new Promise((resolve) => void readForm.single(field)(req, res, resolve));
    if (!(error instanceof Error)) return work(await saving);

    // The scratch file can be removed only when nothing is writing it any more.
    await Promise.allSettled([saving]);
    if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") throw tooLarge();
    throw "syscall" in error ? problems.unavailable(error) : problems.unreadable();
  });
}

async function saveAndMeasure(stream: Readable, target: Pick<Upload, "field" | "path">) {
  const hash = createHash("sha256");
  let head = "";
  stream.on("data", (chunk: Buffer) => {
    hash.update(chunk);
    head += chunk.toString("latin1", 0, HEAD_BYTES - head.length);
  });
  const file = createWriteStream(target.path, { mode: 0o600, highWaterMark: WRITE_BYTES });
  await pipeline(stream, file);
  return { ...target, head, size: file.bytesWritten, sha256: hash.digest("hex") };
}
