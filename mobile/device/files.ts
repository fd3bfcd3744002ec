import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { Files } from "./types";

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

async function moveIn(source: File, path: string) {
  const destination = fileAt(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const files: Files = {
  uri: (path) => fileAt(path).uri,
  exists: (path) => fileAt(path).exists,
  read: (path) => fileAt(path).bytes(),
  readBase64: (path) => fileAt(path).base64(),
  adopt: (uri, path) => moveIn(new File(uri), path),

  list(path) {
    const folder = folderAt(path);
    return (folder.exists ? folder.list() : []).map((entry) => {
      const { size = 0, modificationTime = 0 } = entry.info();
      return { name: entry.name, bytes: size, modifiedAt: modificationTime };
    });
  },

  async write(path, bytes) {
    const partial = new File(Paths.cache, randomUUID());
    partial.write(bytes);
    await moveIn(partial, path);
  },

  remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
    return Promise.resolve();
  },

  formPart(path, type) {
    const { uri, name } = fileAt(path);
    // React Native's FormData streams a file from this description, which the DOM types lack.
    return { uri, name, type } as unknown as Blob;
  },
};
