import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { PhotoSize } from "@onceover/core";
import pLimit from "p-limit";
import sharp from "sharp";
import { describeFailure } from "../config/logger";
import type { Context } from "../context";
import { putBytes, type StoredFile } from "../media";
import { orUnavailable, problems } from "../problems";

export interface Download extends StoredFile {
  type: string;
  fileName?: string;
}

const LONG_SIDES: Record<PhotoSize, number> = { thumb: 480, medium: 1000 };

// A progressive JPEG is decoded whole, which takes 300 MB at the largest size.
const serially = pLimit(1);

/** The database vouches for this file, so its absence is the store's fault and no 404. */
export async function openStored({ media }: Context, key: string): Promise<StoredFile> {
  const file = await orUnavailable(media.open(key));
  if (!file) throw problems.unavailable(new Error(`The media store lacks ${key}`));
  return file;
}

/** Made when first asked for, so that uploads stay quick, and then kept beside its photo. */
export async function openResized(
  context: Context,
  photoKey: string,
  size: PhotoSize,
): Promise<StoredFile> {
  const { media, logger } = context;
  const key = photoKey.replace(/\.jpg$/, `.${size}.jpg`);
  const kept = await orUnavailable(media.open(key));
  if (kept) return kept;

  const photo = await orUnavailable(buffer((await openStored(context, photoKey)).stream));
  const resized = await serially(() =>
    sharp(photo, { autoOrient: true })
      .resize(LONG_SIDES[size], LONG_SIDES[size], { fit: "inside", withoutEnlargement: true })
      .jpeg()
      .toBuffer(),
  )
    // Only its header was checked on arrival. A phone can still show part of a damaged photo.
    .catch(() => photo);
  await putBytes(media, key, resized).catch((error: unknown) =>
    logger.warn("Could not keep a resized photo", describeFailure(error)),
  );
  return { stream: Readable.from(resized), size: resized.length };
}
