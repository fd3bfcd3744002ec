import { z } from "zod";
import type { KeyValueStorage } from "@/device/types";

export const MAX_LOG_ENTRIES = 100;
const MAX_MESSAGE_LENGTH = 200;
const STACK_LINES = 4;
const KEY = "log";

// Errors quote the text that they failed on. A long word may be a token, and a long number a code.
const MAYBE_PRIVATE = /["“].*["”]|[\w-]{30,}|\d{3} ?\d{3,}|\b[A-Z\d]{8}\b/gs;

const entrySchema = z.object({
  at: z.string(),
  task: z.string(),
  error: z.string(),
  stack: z.array(z.string()),
  count: z.int(),
});

type LogEntry = z.infer<typeof entrySchema>;
export type Log = ReturnType<typeof createLog>;

const messagesOf = (error: unknown): string[] =>
  error instanceof Error && error.cause
    ? [String(error), ...messagesOf(error.cause)]
    : [String(error)];

const stackOf = (error: unknown) =>
  (error instanceof Error ? (error.stack ?? "").replace(error.message, "") : "")
    .split("\n")
    .slice(1, 1 + STACK_LINES)
    .map((line) => line.trim().slice(0, MAX_MESSAGE_LENGTH));

/** The latest failures, for "Share diagnostics". `privateTexts` are kept out of it. */
export function createLog(storage: KeyValueStorage, privateTexts: () => string[]) {
  let entries: LogEntry[] = [];
  let isLoaded = false;

  const redact = (message: string) =>
    privateTexts()
      .reduce((text, secret) => text.replaceAll(secret, "…"), message)
      .replace(MAYBE_PRIVATE, "…")
      .slice(0, MAX_MESSAGE_LENGTH);

  /** A repeat is counted, so that a day with no signal does not push out everything else. */
  function keep(task: string, failure: unknown) {
    const error = messagesOf(failure).map(redact).join(", caused by ");
    const earlier = entries.find((entry) => entry.task === task && entry.error === error);
    const count = (earlier?.count ?? 0) + 1;
    const entry = { at: new Date().toISOString(), task, error, stack: stackOf(failure), count };
    entries = [...entries.filter((each) => each !== earlier), entry].slice(-MAX_LOG_ENTRIES);
  }

  function add(task: string, failure: unknown) {
    keep(task, failure);
    if (!isLoaded) return;
    storage
      .setItem(KEY, JSON.stringify(entries))
      .catch((error: unknown) => keep("Saving the log", error));
  }

  return {
    add,
    /** For `catch`, where the app can go on without the work. */
    failed: (task: string) => (failure: unknown) => add(task, failure),

    async load() {
      if (isLoaded) return;
      const [saved] = await storage.multiGet([KEY]);
      try {
        entries = [...z.array(entrySchema).parse(JSON.parse(saved?.[1] ?? "[]")), ...entries];
      } catch (error) {
        keep("Reading the log", error);
      }
      isLoaded = true;
    },

    lines: () =>
      entries.flatMap(({ at, task, error, stack, count }) => [
        `${at} ${task} (${count}×): ${error}`,
        ...stack.map((line) => `    ${line}`),
      ]),
  };
}
