import type { Files, FolderEntry } from "@/device/types";
import { takeTemporary } from "./temporaryFiles";

export const base64Of = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^.*?,/, ""));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

/** Files in the browser's private file system, which outlive a reload. Each is named by its whole path. */
export async function openBrowserFiles(): Promise<Files> {
  const root = await navigator.storage.getDirectory();
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  // A phone answers `exists` and `uri` at once, so this keeps an index.
  const index = new Map<string, { file: File; uri: string }>();

  function unlist(path: string) {
    URL.revokeObjectURL(index.get(path)?.uri ?? "");
    index.delete(path);
  }

  async function enlist(handle: FileSystemFileHandle) {
    const [path, file] = [decodeURIComponent(handle.name), await handle.getFile()];
    unlist(path);
    // A write that was cut short leaves an empty file.
    if (file.size > 0) index.set(path, { file, uri: URL.createObjectURL(file) });
  }

  function entryAt(path: string) {
    const entry = index.get(path);
    if (!entry) throw new Error(`No such file: ${path}`);
    return entry;
  }

  async function write(path: string, content: BufferSource | Blob) {
    const handle = await root.getFileHandle(encodeURIComponent(path), { create: true });
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
    await enlist(handle);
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
      modifiedAt: Math.max(...paths.map((path) => entryAt(path).file.lastModified)),
    }));
  }

  for await (const handle of root.values()) {
    // Chromium writes into a swap file first, and clears it away by itself.
    if (handle.kind === "file" && !handle.name.endsWith(".crswap")) await enlist(handle);
  }

  return {
    uri: (path) => entryAt(path).uri,
    exists: (path) => index.has(path),
    list,
    read: async (path) => new Uint8Array(await entryAt(path).file.arrayBuffer()),
    readBase64: async (path) => base64Of(entryAt(path).file),
    write,
    moveIn: async (uri, path) => write(path, await takeTemporary(uri)),
    async remove(folder) {
      const paths = pathsUnder(folder);
      paths.forEach(unlist);
      await Promise.all(paths.map((path) => root.removeEntry(encodeURIComponent(path))));
    },
    freeBytes: () => quota - usage,
    formPart: (path, type) => new Blob([entryAt(path).file], { type }),
  };
}
