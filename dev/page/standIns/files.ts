import type { Files, FolderEntry } from "@/device/types";
import { addressOf, keyOf } from "./storage";
import { takeTemporary } from "./temporaryFiles";

export const base64Of = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^.*?,/, ""));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

/** Files in the browser's cache storage, which outlive a reload. Each is named by its whole path. */
export async function openBrowserFiles(): Promise<Files> {
  const cache = await caches.open("files");
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  // A phone answers `exists` and `uri` at once, so this keeps an index.
  const index = new Map<string, { file: Blob; modifiedAt: number; uri?: string }>();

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
    await cache.put(
      addressOf(path),
      new Response(file, { headers: { modified: String(modifiedAt) } }),
    );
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

  for (const key of await cache.keys()) {
    const path = keyOf(key);
    const stored = await cache.match(key);
    if (stored)
      index.set(path, {
        file: await stored.blob(),
        modifiedAt: Number(stored.headers.get("modified")),
      });
  }

  // Release 1.0.0 kept them in the private file system, whose writes take twice as long.
  const root = await navigator.storage.getDirectory();
  for await (const handle of root.values()) {
    if (handle.kind !== "file") continue;
    const file = await handle.getFile();
    await write(
      decodeURIComponent(file.name),
      new Blob([await file.arrayBuffer()]),
      file.lastModified,
    );
    await root.removeEntry(file.name);
  }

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
      await Promise.all(paths.map((path) => cache.delete(addressOf(path))));
    },
    freeBytes: () => quota - usage,
    formPart: (path, type) => new Blob([entryAt(path).file], { type }),
  };
}
