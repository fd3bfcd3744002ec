import type { Bytes, Files } from "@/device/types";
import { referencePaths, REFERENCES_FOLDER } from "../paths";

type BytesByPath = Map<string, number>;

const sum = (sizes: Iterable<number>) => [...sizes].reduce((total, size) => total + size, 0);

export type SavedFiles = ReturnType<typeof createSavedFiles>;

/** The fetched files by inspection id. The disk is listed once, since a sync asks about them all. */
export function createSavedFiles(files: Files) {
  let listed: Map<string, BytesByPath> | undefined;

  const list = (folder: string): BytesByPath =>
    new Map(files.list(folder).map(({ name, bytes }) => [`${folder}/${name}`, bytes]));
  const folders = () =>
    (listed ??= new Map(
      files.list(REFERENCES_FOLDER).map(({ name }) => [name, list(referencePaths(name).folder)]),
    ));
  const filesOf = (id: string): BytesByPath => folders().get(id) ?? new Map<string, number>();
  const ids = () => [...folders().keys()];
  const bytesOf = (id: string) => sum(filesOf(id).values());

  return {
    ids,
    bytesOf,
    totalBytes: () => sum(ids().map(bytesOf)),
    has: (id: string, path: string) => filesOf(id).has(path),

    async add(id: string, path: string, bytes: Bytes) {
      await files.write(path, bytes);
      folders().set(id, filesOf(id).set(path, bytes.length));
    },

    async keepOnly(id: string, paths: string[]) {
      const others = [...filesOf(id).keys()].filter((path) => !paths.includes(path));
      for (const path of others) filesOf(id).delete(path);
      await Promise.all(others.map(files.remove));
    },

    async remove(id: string) {
      if (folders().delete(id)) await files.remove(referencePaths(id).folder);
    },

    async removeAll() {
      listed = new Map();
      await files.remove(REFERENCES_FOLDER);
    },
  };
}
