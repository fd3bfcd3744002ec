import { toByteArray } from "base64-js";
import type { Bytes } from "@/device/types";

// Fetching an object URL copies its whole file, so the files are also kept here by their addresses.
const temporaryFiles = new Map<string, Blob>();

export function temporaryUri(file: Blob): string {
  const uri = URL.createObjectURL(file);
  temporaryFiles.set(uri, file);
  return uri;
}

/** Gives the file at any address, which then stops working. */
export async function takeTemporary(uri: string): Promise<Blob> {
  // The sample car's kind of address, which takes ten times as long to fetch as to decode.
  if (uri.startsWith("data:"))
    return new Blob([toByteArray(uri.slice(uri.indexOf(",") + 1)) as Bytes]);
  const file = temporaryFiles.get(uri) ?? (await (await fetch(uri)).blob());
  temporaryFiles.delete(uri);
  URL.revokeObjectURL(uri);
  return file;
}
