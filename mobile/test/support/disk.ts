import { randomUUID } from "node:crypto";
import type { Files, FolderEntry, KeyValueStorage } from "@/device/types";

/** The total is the one that app.config.ts sets. */
export const ANDROID_LIMITS = { totalBytes: 200 * 1024 ** 2, valueBytes: 2 * 1024 ** 2 };
export const NO_LIMITS = { totalBytes: Infinity, valueBytes: Infinity };

const DOCUMENTS = "file:///documents/";

export type Disk = ReturnType<typeof createDisk>;

/** A phone's key-value storage and files, in memory, with Android's limits. */
export function createDisk(limits = ANDROID_LIMITS) {
  const values = new Map<string, string>();
  const blobs = new Map<string, { bytes: Buffer; modifiedAt: number }>();
  let ticks = 0;

  function claimSpace(name: string) {
    if (disk.isFullFor(name)) throw new Error("ENOSPC: no space left on device");
  }

  const sizeAt = (key: string, text = values.get(key)) =>
    text === undefined ? 0 : Buffer.byteLength(key + text);

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    async multiGet(keys) {
      if (keys.some((key) => sizeAt(key) > limits.valueBytes))
        throw new Error("Row too big to fit into CursorWindow");
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async setItem(key, text) {
      claimSpace(key);
      const total = disk.storedBytes - sizeAt(key) + sizeAt(key, text);
      if (total > limits.totalBytes) throw new Error("database or disk is full (SQLITE_FULL)");
      disk.storedBytes = total;
      values.set(key, text);
    },
    async removeItem(key) {
      // SQLite needs room for its journal, even to delete.
      claimSpace(`journal of ${key}`);
      disk.storedBytes -= sizeAt(key);
      values.delete(key);
    },
  };

  function bytesAt(uri: string) {
    const blob = blobs.get(uri);
    if (!blob) throw new Error(`ENOENT: ${uri}`);
    return blob.bytes;
  }

  function keep(bytes: Buffer, uri = `file:///cache/${randomUUID()}`) {
    blobs.set(uri, { bytes, modifiedAt: ++ticks });
    return uri;
  }

  const pathsUnder = (folder: string) =>
    [...blobs.keys()]
      .filter((uri) => uri.startsWith(`${DOCUMENTS}${folder}/`))
      .map((uri) => uri.slice(DOCUMENTS.length))
      .sort();

  const files: Files = {
    uri: (path) => DOCUMENTS + path,
    freeBytes: () => disk.freeBytes,
    exists: (path) => blobs.has(DOCUMENTS + path),
    read: async (path) => bytesAt(DOCUMENTS + path),
    readBase64: async (path) => bytesAt(DOCUMENTS + path).toString("base64"),
    formPart: (path, type) => new Blob([bytesAt(DOCUMENTS + path)], { type }),
    list(folder) {
      const entries = new Map<string, FolderEntry>();
      for (const path of pathsUnder(folder)) {
        const [name] = path.slice(folder.length + 1).split("/");
        const { bytes, modifiedAt } = blobs.get(DOCUMENTS + path);
        const sum = entries.get(name) ?? { bytes: 0, modifiedAt };
        entries.set(name, {
          name,
          bytes: sum.bytes + bytes.length,
          modifiedAt: Math.max(sum.modifiedAt, modifiedAt),
        });
      }
      return [...entries.values()];
    },
    async write(path, bytes) {
      claimSpace(path);
      keep(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), DOCUMENTS + path);
    },
    async moveIn(uri, path) {
      await files.write(path, bytesAt(uri));
      blobs.delete(uri);
    },
    async remove(path) {
      for (const each of [path, ...pathsUnder(path)]) blobs.delete(DOCUMENTS + each);
    },
  };

  const disk = {
    storage,
    files,
    values,
    bytesAt,
    pathsUnder,
    /** Saves a temporary file, as a camera or a library does, and gives its address. */
    temporary: (bytes: Buffer) => keep(bytes),
    storedBytes: 0,
    freeBytes: Infinity,
    /** Asked before each write, with its key or path. */
    isFullFor: (_name: string): boolean => false,
  };
  return disk;
}
