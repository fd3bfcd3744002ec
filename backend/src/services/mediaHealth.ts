import { randomBytes, randomUUID } from "node:crypto";
import type { Context } from "../context";
import { putBytes, type MediaStore } from "../media";

const MIN_PROBE_BYTES = 64 * 1024;
// Anyone may ask, so one probe answers for this long.
const PROBE_LASTS_MS = 10_000;

const latestProbes = new WeakMap<MediaStore, { at: number; outcome: Promise<void> }>();
const failedSizes = new WeakMap<MediaStore, number>();

/** A disk that is nearly full still takes a small file, so probes grow to the size that failed. */
export function noteFailedUpload({ media }: Context, bytes: number) {
  failedSizes.set(media, Math.max(bytes, failedSizes.get(media) ?? MIN_PROBE_BYTES));
  latestProbes.delete(media);
}

async function probe(media: MediaStore) {
  const folder = `scratch/probe-${randomUUID()}`;
  const bytes = failedSizes.get(media);
  await putBytes(media, `${folder}/probe`, randomBytes(bytes ?? MIN_PROBE_BYTES));
  await media.removeFolder(folder);
  if (failedSizes.get(media) === bytes) failedSizes.delete(media);
}

/** Rejects unless a file can be stored. */
export function checkMedia({ media, clock }: Context): Promise<void> {
  const [at, latest] = [clock().getTime(), latestProbes.get(media)];
  if (latest && at - latest.at < PROBE_LASTS_MS) return latest.outcome;
  const outcome = probe(media);
  latestProbes.set(media, { at, outcome });
  return outcome;
}
