import { createReadStream, mkdirSync } from "node:fs";
import { mkdir, open, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { MediaStore } from "./store";

export function createDiskMedia(directory: string): MediaStore {
  const root = path.resolve(directory);
  // Made only now: if the disk is later unmounted, uploads fail and do not land underneath it.
  const scratchDirectory = path.join(root, "scratch");
  mkdirSync(scratchDirectory, { recursive: true });

  const foldersAbove = (key: string) =>
    key.split("/").map((_, depth, names) => path.join(root, ...names.slice(0, depth)));

  return {
    scratchDirectory,

    async put(key, scratchPath) {
      const target = path.join(root, key);
      const folder = path.dirname(target);
      await flush(scratchPath);
      const isNewFolder = (await mkdir(folder, { recursive: true })) !== undefined;
      await rename(scratchPath, target);
      // A name is durable only once the folder that holds it is.
      await Promise.all((isNewFolder ? foldersAbove(key) : [folder]).map(flush));
    },

    async open(key) {
      const file = path.join(root, key);
      try {
        const { size } = await stat(file);
        return { size, stream: createReadStream(file) };
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },

    removeFolder: (folder) => rm(path.join(root, folder), { recursive: true, force: true }),
  };
}

async function flush(fileOrFolder: string) {
  const handle = await open(fileOrFolder);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
