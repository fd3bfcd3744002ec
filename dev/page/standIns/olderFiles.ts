import { keyOf } from "./storage";

type Write = (path: string, file: Blob, modifiedAt: number) => Promise<void>;

const copyOf = async (stored: Blob | Response) => new Blob([await stored.arrayBuffer()]);

/** Release 1.0.0 kept its files in the private file system, and 2.0.0 in cache storage. */
export async function moveOlderFiles(write: Write) {
  const root = await navigator.storage.getDirectory();
  for await (const handle of root.values()) {
    if (handle.kind !== "file") continue;
    const file = await handle.getFile();
    await write(decodeURIComponent(file.name), await copyOf(file), file.lastModified);
    await root.removeEntry(file.name);
  }

  const cache = await caches.open("files");
  for (const key of await cache.keys()) {
    const stored = await cache.match(key);
    if (stored)
      await write(keyOf(key), await copyOf(stored), Number(stored.headers.get("modified")));
  }
  await caches.delete("files");
}
