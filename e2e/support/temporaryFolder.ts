import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** For what Chromium takes only from disk. */
export async function temporaryFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "onceover-test-"));
  return {
    /** Gives the file's path. */
    async save(name: string, bytes: Buffer) {
      const file = path.join(folder, name);
      await writeFile(file, bytes);
      return file;
    },
    remove: () => rm(folder, { recursive: true }),
  };
}
