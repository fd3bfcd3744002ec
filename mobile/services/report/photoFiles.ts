import type { Bytes } from "@/device/types";
import type { Context } from "../context";
import { photoPaths, referencePaths } from "../paths";
import { ensureSmallCopy } from "../photos/smallCopy";
import type { PictureTools } from "./pictures";

// Some encoders add a few bytes after the end marker.
const TAIL_BYTES = 1024;

const textOf = (bytes: Bytes) => String.fromCharCode(...bytes);

const isWholeJpeg = (bytes: Bytes) =>
  textOf(bytes.subarray(0, 2)) === "\xff\xd8" &&
  textOf(bytes.subarray(-TAIL_BYTES)).includes("\xff\xd9");

/** Opens the phone's own photos and those fetched ahead. Any whole copy stands in for another. */
export function photoOpener({ device, log }: Context, locationId: string): PictureTools["open"] {
  const { files } = device;

  async function openWhole(path: string) {
    const bytes = files.exists(path) && (await files.read(path));
    return bytes && isWholeJpeg(bytes) ? { bytes, base64: () => files.readBase64(path) } : null;
  }

  return async ({ inspectionId, photoId, size }) => {
    const inspection = { id: inspectionId, locationId };
    const { stamped, small } = photoPaths(inspection, photoId);

    async function remakeSmall() {
      if (!(await openWhole(stamped))) return null;
      await files.remove(small);
      await ensureSmallCopy(device, inspection, photoId).catch(log.failed("Making a small copy"));
      return (await openWhole(small)) ?? openWhole(stamped);
    }

    const own =
      size === "full"
        ? ((await openWhole(stamped)) ?? (await openWhole(small)))
        : ((await openWhole(small)) ?? (await remakeSmall()));
    return own ?? openWhole(referencePaths(inspectionId).photo(photoId));
  };
}
