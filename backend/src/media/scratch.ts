import { randomUUID } from "node:crypto";
import { readdir, rm, unlink, writeFile } from "node:fs/promises";
import path from "node:path";
import type { MediaStore } from "./store";

// The name carries the file's age, and tells it from other programs' temporary files.
const SCRATCH_NAME = /^onceover-(\d+)-[\w-]+\.part$/;

/** Lends a path to write to, and removes whatever is left there afterwards. */
export async function withScratchFile<Result>(
  media: MediaStore,
  work: (scratchPath: string) => Promise<Result>,
): Promise<Result> {
  const name = `onceover-${Date.now()}-${randomUUID()}.part`;
  const scratchPath = path.join(media.scratchDirectory, name);
  try {
    return await work(scratchPath);
  } finally {
    // A stored file has been moved away, and one that cannot be removed falls to the clean-up.
    await unlink(scratchPath).catch(() => undefined);
  }
}

export const putBytes = (media: MediaStore, key: string, bytes: Buffer): Promise<void> =>
  withScratchFile(media, async (scratchPath) => {
    await writeFile(scratchPath, bytes, { mode: 0o600 });
    await media.put(key, scratchPath);
  });

/** Clears what a killed server left behind. */
export async function removeStaleScratchFiles(media: MediaStore, begunBefore: Date) {
  for (const name of await readdir(media.scratchDirectory)) {
    const begunAt = SCRATCH_NAME.exec(name)?.[1];
    if (begunAt && Number(begunAt) < begunBefore.getTime()) {
      await rm(path.join(media.scratchDirectory, name), { force: true });
    }
  }
}
