import pLimit from "p-limit";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Shelf } from "./shelf";

// Both stores write first and change their state after, so a screen never shows what a
// restart would lose, and a failed write reaches its caller.

/** Records by id, each under a key of its own, so that saving one costs the same among many. */
export function createRecordStore<Value>(shelf: Shelf, name: string, schema: z.ZodType<Value>) {
  const { setState, ...readable } = createStore<Record<string, Value>>(() => ({}));
  const inTurn = pLimit(1);
  const prefix = `${name}:`;
  const get = (id: string) => readable.getState()[id];

  /** Screens hear of all the records at once. */
  async function save(records: Iterable<readonly [string, Value]>) {
    const saved: Record<string, Value> = {};
    try {
      for (const [id, value] of records) saved[id] = await shelf.write(prefix + id, schema, value);
    } finally {
      if (Object.keys(saved).length > 0) setState(saved);
    }
  }

  const drop = (id: string) => setState(({ [id]: dropped, ...rest }) => rest, true);
  const erase = (id: string) => shelf.remove(prefix + id).then(() => drop(id));

  return {
    ...readable,
    get,
    all: () => Object.values(readable.getState()),
    load: async () => setState(await shelf.read(prefix, schema), true),
    put: (id: string, value: Value) => inTurn(() => save([[id, value]])),
    putAll: (records: Iterable<readonly [string, Value]>) => inTurn(save, records),

    /** Does nothing when the record has been removed in the meantime. */
    update: (id: string, change: (current: Value) => Partial<Value>) =>
      inTurn(async () => {
        const current = get(id);
        if (current) await save([[id, { ...current, ...change(current) }]]);
      }),

    remove: (id: string) => inTurn(erase, id),

    removeWhere: (isUnwanted: (id: string, value: Value) => boolean) =>
      inTurn(async () => {
        for (const [id, value] of Object.entries(readable.getState())) {
          if (isUnwanted(id, value)) await erase(id);
        }
      }),

    /**
     * Ends a record once `saveElsewhere` has succeeded, and lets no change come between the two.
     * If a full disk keeps the stored copy, it is there again at the next launch.
     */
    retire: (id: string, saveElsewhere?: (last: Value) => Promise<void>) =>
      inTurn(async () => {
        const last = get(id);
        if (!last) return;
        await saveElsewhere?.(last);
        await erase(id).catch(() => drop(id));
      }),
  };
}

export function createValueStore<Value extends object>(
  shelf: Shelf,
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
) {
  const { setState, ...readable } = createStore<Value>(() => initial);
  const inTurn = pLimit(1);

  return {
    ...readable,
    load: async () => setState(Object.values(await shelf.read(key, schema))[0] ?? initial),
    update: (change: Partial<Value>) =>
      inTurn(async () => {
        const next = { ...readable.getState(), ...change };
        const isChanged = JSON.stringify(next) !== JSON.stringify(readable.getState());
        if (isChanged) setState(await shelf.write(key, schema, next));
      }),
  };
}
