import { readFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { Readable } from "node:stream";
import type { MediaStore } from "../../../backend/src/media";

export function createMemoryMedia(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    scratchDirectory: tmpdir(),

    async put(key, scratchPath) {
      files.set(key, await readFile(scratchPath));
    },

    open(key) {
      const bytes = files.get(key);
      return Promise.resolve(bytes ? { stream: Readable.from(bytes), size: bytes.length } : null);
    },

    removeFolder(folder) {
      for (const key of files.keys()) if (key.startsWith(`${folder}/`)) files.delete(key);
      return Promise.resolve();
    },
  };
}
