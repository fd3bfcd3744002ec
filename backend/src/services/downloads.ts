import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import sharp from "sharp";
import { describeFailure } from "../config/logger";
import type { Context } from "../context";
import { putBytes, type StoredFile } from "../media";
import { orUnavailable, problems } from "../problems";

export interface Download extends StoredFile {
  type: string;
  fileName?: string;
}

const THUMBNAIL_SIDE = 480;

/** The database vouches for this file, so its absence is the store's fault and no 404. */
export async function openStored({ media }: Context, key: string): Promise<StoredFile> {
  const file = await orUnavailable(media.open(key));
  if (!file) throw problems.unavailable(new Error(`The media store lacks ${key}`));
  return file;
}

/** Made when first asked for, so that uploads stay quick, and then kept beside its photo. */
export async function openThumbnail(context: Context, photoKey: string): Promise<StoredFile> {
  const { media, logger } = context;
  const key = photoKey.replace(/\.jpg$/, ".thumb.jpg");
  const kept = await orUnavailable(media.open(key));
  if (kept) return kept;

  const photo = await orUnavailable(buffer((await openStored(context, photoKey)).stream));
  const thumbnail = await sharp(photo, { autoOrient: true })
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "inside", withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    // Only its header was checked on arrival. A phone can still show part of a damaged photo.
    .catch(() => photo);
  await putBytes(media, key, thumbnail).catch((error: unknown) =>
    logger.warn("Could not keep a thumbnail", describeFailure(error)),
  );
  return { stream: Readable.from(thumbnail), size: thumbnail.length };
}
