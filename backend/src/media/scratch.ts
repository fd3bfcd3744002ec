import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { readdir, rm, unlink, writeFile } from "node:fs/promises";
import path from "node:path";
import type { MediaStore } from "./store";

// The folder may hold other programs' temporary files too.
const SCRATCH_NAME = /^onceover-[\w-]+\.part$/;

/** Lends a path to write to, and removes whatever is left there afterwards. */
export async function withScratchFile<Result>(
  { scratchDirectory }: Pick<MediaStore, "scratchDirectory">,
  work: (scratchPath: string) => Promise<Result>,
): Promise<Result> {
  const name = `onceover-${randomUUID()}.part`;
  const scratchPath = path.join(scratchDirectory, name);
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
export async function removeStaleScratchFiles(media: MediaStore, untouchedSince: Date) {
  const names = await readdir(media.scratchDirectory);
  for (const name of names.filter((each) => SCRATCH_NAME.test(each))) {
    const file = path.join(media.scratchDirectory, name);
    const touchedAt = statSync(file, { throwIfNoEntry: false })?.mtime;
    if (touchedAt && touchedAt < untouchedSince) await rm(file, { force: true });
  }
}
