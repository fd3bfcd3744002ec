import pLimit from "p-limit";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { VersionedStorage } from "./versionedStorage";

// Both stores write first and change their state after, so a screen never shows what a
// restart would lose, and a failed write reaches its caller.

/** Records by id, each under a key of its own, so that saving one costs the same among many. */
export function createRecordStore<Value>(
  versionedStorage: VersionedStorage,
  name: string,
  schema: z.ZodType<Value>,
) {
  const { setState, ...readable } = createStore<Record<string, Value>>(() => ({}));
  const serially = pLimit(1);
  const prefix = `${name}:`;
  const get = (id: string) => readable.getState()[id];

  /** Screens hear of all the records at once. */
  async function save(records: Iterable<readonly [string, Value]>) {
    const saved: Record<string, Value> = {};
    try {
      for (const [id, value] of records)
        saved[id] = await versionedStorage.write(prefix + id, schema, value);
    } finally {
      if (Object.keys(saved).length > 0) setState(saved);
    }
  }

  const drop = (id: string) => setState(({ [id]: dropped, ...rest }) => rest, true);
  const erase = (id: string) => versionedStorage.remove(prefix + id).then(() => drop(id));

  return {
    ...readable,
    get,
    all: () => Object.values(readable.getState()),
    load: async () => setState(await versionedStorage.read(prefix, schema), true),
    put: (id: string, value: Value) => serially(() => save([[id, value]])),
    putAll: (records: Iterable<readonly [string, Value]>) => serially(save, records),

    /** Does nothing when the record has been removed in the meantime. */
    update: (id: string, change: (current: Value) => Partial<Value>) =>
      serially(async () => {
        const current = get(id);
        if (current) await save([[id, { ...current, ...change(current) }]]);
      }),

    remove: (id: string) => serially(erase, id),

    removeWhere: (isUnwanted: (id: string, value: Value) => boolean) =>
      serially(async () => {
        for (const [id, value] of Object.entries(readable.getState())) {
          if (isUnwanted(id, value)) await erase(id);
        }
      }),

    /**
     * Ends a record once `saveElsewhere` has succeeded, and lets no change come between the two.
     * If a full disk keeps the stored copy, it is there again at the next launch.
     */
    removeAfter: (id: string, saveElsewhere?: (last: Value) => Promise<void>) =>
      serially(async () => {
        const last = get(id);
        if (!last) return;
        await saveElsewhere?.(last);
        await versionedStorage
          .remove(prefix + id)
          .catch(versionedStorage.log.failed(`Removing a ${name}`));
        drop(id);
      }),
  };
}

export function createValueStore<Value extends object>(
  versionedStorage: VersionedStorage,
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
) {
  const { setState, ...readable } = createStore<Value>(() => initial);
  const serially = pLimit(1);

  return {
    ...readable,
    load: async () =>
      setState(Object.values(await versionedStorage.read(key, schema))[0] ?? initial),
    update: (change: Partial<Value>) =>
      serially(async () => {
        const next = { ...readable.getState(), ...change };
        const isChanged = JSON.stringify(next) !== JSON.stringify(readable.getState());
        if (isChanged) setState(await versionedStorage.write(key, schema, next));
      }),
  };
}
