import { toByteArray } from "base64-js";
import type { Context } from "../context";
import { photoPaths, referencePaths } from "../paths";
import { ensureSmallCopy } from "../photos/smallCopy";
import type { PhotoCopy } from "./crops";
import type { PhotoReaders } from "./pictures";

// Some encoders add a few bytes after the end marker.
const TAIL_BYTES = 1024;

const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes);

const isWholeJpeg = (bytes: Uint8Array) =>
  textOf(bytes.subarray(0, 2)) === "\xff\xd8" &&
  textOf(bytes.subarray(-TAIL_BYTES)).includes("\xff\xd9");

/** Decodes only the two ends, cut between base64's groups of four characters. */
const isWholeInBase64 = (jpeg: string) =>
  isWholeJpeg(toByteArray(jpeg.slice(0, 4) + jpeg.slice(-4 * TAIL_BYTES)));

/** Reads the phone's own photos and those fetched ahead. Any whole copy stands in for another. */
export function photoReaders({ device, log }: Context, locationId: string): PhotoReaders {
  const { files } = device;

  async function readAnyCopy<Content>(
    { inspectionId, photoId, size }: PhotoCopy,
    read: (path: string) => Promise<Content>,
    isWhole: (content: Content) => boolean,
  ) {
    const inspection = { id: inspectionId, locationId };
    const { stamped, small } = photoPaths(inspection, photoId);

    async function readWhole(path: string) {
      const content = files.exists(path) && (await read(path));
      return content && isWhole(content) ? content : null;
    }

    async function remakeSmall() {
      if (!(await readWhole(stamped))) return null;
      await files.remove(small);
      await ensureSmallCopy(device, inspection, photoId).catch(log.failed("Making a small copy"));
      return (await readWhole(small)) ?? readWhole(stamped);
    }

    const own =
      size === "full"
        ? ((await readWhole(stamped)) ?? (await readWhole(small)))
        : ((await readWhole(small)) ?? (await remakeSmall()));
    return own ?? readWhole(referencePaths(inspectionId).photo(photoId));
  }

  return {
    read: (copy) => readAnyCopy(copy, files.read, isWholeJpeg),
    readBase64: (copy) => readAnyCopy(copy, files.readBase64, isWholeInBase64),
  };
}
