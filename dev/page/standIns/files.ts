import { createStore, delMany, entries, promisifyRequest } from "idb-keyval";
import type { Files, FolderEntry } from "@/device/types";
import { moveOlderFiles } from "./olderFiles";
import { takeTemporary } from "./temporaryFiles";

export const base64Of = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^.*?,/, ""));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

interface StoredFile {
  file: Blob;
  modifiedAt: number;
}

/** Files in the browser's IndexedDB, which outlive a reload. Each is named by its whole path. */
export async function openBrowserFiles(): Promise<Files> {
  const store = createStore("files", "files");
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  // A phone answers `exists` and `uri` at once, so this keeps an index.
  const index = new Map<string, StoredFile & { uri?: string }>(
    await entries<string, StoredFile>(store),
  );

  function unlist(path: string) {
    const uri = index.get(path)?.uri;
    if (uri) URL.revokeObjectURL(uri);
    index.delete(path);
  }

  function entryAt(path: string) {
    const entry = index.get(path);
    if (!entry) throw new Error(`No such file: ${path}`);
    return entry;
  }

  async function write(path: string, file: Blob, modifiedAt = Date.now()) {
    await store("readwrite", (files) => {
      files.put({ file, modifiedAt }, path);
      // Left to itself, it would commit only once the page has finished drawing.
      files.transaction.commit();
      return promisifyRequest(files.transaction);
    });
    unlist(path);
    index.set(path, { file, modifiedAt });
  }

  const pathsUnder = (folder: string) =>
    [...index.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`));

  function list(folder: string): FolderEntry[] {
    const byName = Map.groupBy(pathsUnder(folder), (path) =>
      path.slice(folder.length + 1).replace(/\/.*/, ""),
    );
    return [...byName].map(([name, paths]) => ({
      name,
      bytes: paths.reduce((sum, path) => sum + entryAt(path).file.size, 0),
      modifiedAt: Math.max(...paths.map((path) => entryAt(path).modifiedAt)),
    }));
  }

  await moveOlderFiles(write);

  return {
    uri: (path) => (entryAt(path).uri ??= URL.createObjectURL(entryAt(path).file)),
    exists: (path) => index.has(path),
    list,
    read: async (path) => new Uint8Array(await entryAt(path).file.arrayBuffer()),
    readBase64: async (path) => base64Of(entryAt(path).file),
    write: (path, bytes) => write(path, new Blob([bytes])),
    moveIn: async (uri, path) => write(path, await takeTemporary(uri)),
    async remove(folder) {
      const paths = pathsUnder(folder);
      paths.forEach(unlist);
      await delMany(paths, store);
    },
    freeBytes: () => quota - usage,
    formPart: (path, type) => new Blob([entryAt(path).file], { type }),
  };
}
