import { LIMITS, pageOf } from "@onceover/core";
import { z } from "zod";
import type { ApiRequest, Send } from "./client";

/** A file costs more to start again, so it waits out a longer gap in the signal. */
export const FILE_TIMEOUT_MS = 60_000;

export const noContent = z.undefined();

/** A downloaded file, known by the text in its first bytes. */
export const fileMarked = (mark: string) =>
  z
    .custom<ArrayBuffer>()
    .transform((body) => new Uint8Array(body))
    .refine((bytes) => String.fromCharCode(...bytes.subarray(0, 8)).includes(mark));

export function formOf(fields: Record<string, string | boolean | Blob | undefined>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === "boolean" ? String(value) : value);
  }
  return form;
}

/** A short list, whole. */
export async function everyPage<Item>(
  send: Send,
  item: z.ZodType<Item>,
  url: string,
  headers?: ApiRequest["headers"],
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { cursor, limit: LIMITS.largestPageSize };
    const page = await send(pageOf(item), { url, params, headers });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
