import type { Readable } from "node:stream";

export interface StoredFile {
  stream: Readable;
  size: number;
}

/** Keeps photos, reports and logos under keys like `folder/name`. */
export interface MediaStore {
  /** Where a file waits on this machine until it has been checked. */
  scratchDirectory: string;
  /** Stores a scratch file, whole or not at all. Once this resolves, it survives a power cut. */
  put(key: string, scratchPath: string): Promise<void>;
  /** Null when there is no such file. */
  open(key: string): Promise<StoredFile | null>;
  removeFolder(folder: string): Promise<void>;
}
