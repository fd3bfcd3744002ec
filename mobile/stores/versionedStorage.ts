import type { z } from "zod";
import type { KeyValueStorage } from "@/device/types";
import type { Log } from "./log";
import { FORMAT_VERSION, migrate } from "./migrations";

const UNREADABLE_PREFIX = "unreadable:";

export type VersionedStorage = ReturnType<typeof createVersionedStorage>;

/** The phone's storage, with a version on every value. What cannot be read is never lost. */
export function createVersionedStorage(storage: KeyValueStorage, log: Log) {
  const unreadable = new Map<string, string>();
  const backupKeys = new Set<string>();

  async function backUpIfUnreadable(key: string) {
    const text = unreadable.get(key);
    if (text === undefined) return;
    const newKey = `${UNREADABLE_PREFIX}${Date.now()}:${key}`;
    await storage.setItem(newKey, text);
    backupKeys.add(newKey);
    unreadable.delete(key);
  }

  return {
    log,

    /** Every readable value whose key starts with `prefix`, by the rest of its key. */
    async read<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Record<string, Value>> {
      const store = prefix.replace(":", "");
      const keys = await storage.getAllKeys();
      for (const key of keys) if (key.startsWith(UNREADABLE_PREFIX)) backupKeys.add(key);

      const values: Record<string, Value> = {};
      for (const [key, text] of await storage.multiGet(
        keys.filter((key) => key.startsWith(prefix)),
      )) {
        try {
          values[key.slice(prefix.length)] = schema.parse(migrate(store, JSON.parse(text ?? "")));
        } catch (error) {
          log.add(`Reading a stored ${store}`, error);
          unreadable.set(key, text ?? "");
        }
      }
      return values;
    },

    /** Checks on the way out too, so that a bug cannot store what would not open again. */
    async write<Value>(key: string, schema: z.ZodType<Value>, unchecked: Value): Promise<Value> {
      const value = schema.parse(unchecked);
      await backUpIfUnreadable(key);
      await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
      return value;
    },

    async remove(key: string) {
      await backUpIfUnreadable(key);
      await storage.removeItem(key);
    },

    unreadableKeys: (): string[] => [...unreadable.keys(), ...backupKeys],
  };
}
