import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { Bytes, Files } from "./types";

// More than a file system keeps inside a file's own entry, so it needs free blocks.
const PROBE = new Uint8Array(16 * 1024);

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

function writeTemporary(bytes: Bytes): File {
  const file = new File(Paths.cache, randomUUID());
  try {
    file.write(bytes);
    // When the disk fills up, Android writes what fits and reports no error.
    if (file.size !== bytes.length) throw new Error("No space left on device");
    return file;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

async function moveFile(source: File, path: string) {
  const destination = fileAt(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const files: Files = {
  uri: (path) => fileAt(path).uri,
  exists: (path) => fileAt(path).exists,
  read: (path) => fileAt(path).bytes(),
  readBase64: (path) => fileAt(path).base64(),
  freeBytes: () => Paths.availableDiskSpace,
  write: async (path, bytes) => moveFile(writeTemporary(bytes), path),

  async moveIn(uri, path) {
    // Android's image encoder hides a full disk too, and hands over a picture that is cut short.
    writeTemporary(PROBE).delete();
    await moveFile(new File(uri), path);
  },

  list(path) {
    const folder = folderAt(path);
    return (folder.exists ? folder.list() : []).map((entry) => {
      const { size = 0, modificationTime = 0 } = entry.info();
      return { name: entry.name, bytes: size, modifiedAt: modificationTime };
    });
  },

  remove(path) {
    [fileAt(path), folderAt(path)].find(({ exists }) => exists)?.delete();
    return Promise.resolve();
  },

  formPart(path, type) {
    const { uri, name } = fileAt(path);
    // React Native's FormData streams a file from this description, which the DOM types lack.
    return { uri, name, type } as unknown as Blob;
  },
};
