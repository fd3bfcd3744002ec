import { idSchema, instantSchema, readableInspectionSchema } from "@onceover/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "@/device/types";
import { draftSchema } from "./draft";
import { createLog } from "./log";
import { createRecordStore, createValueStore } from "./persisted";
import { isMemberOf, sessionSchema, SIGNED_OUT } from "./session";
import { createVersionedStorage } from "./versionedStorage";
import { unsentSchema } from "./unsent";

export const THEME_CHOICES = ["system", "light", "dark"] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  /** The draft on screen, to reopen if the app is killed. */
  openDraftId: idSchema.nullable(),
});

/** What the user has asked Home to stop mentioning. */
const dismissedSchema = z.object({ unreadableKeys: z.array(z.string()) });

const cachedSchema = z.object({
  inspection: readableInspectionSchema,
  savedAt: z.number(),
  size: z.number(),
});

// A car is checked when it is looked up: checking thousands would slow every launch.
const fleetPartSchema = z.record(z.string(), z.looseObject({}));

const fleetSyncSchema = z.object({ since: instantSchema, syncedAt: instantSchema });

/** What lasts only as long as the app runs. */
interface RuntimeState {
  token: string | null;
  isOnline: boolean;
  /** Raised to have transfers that have fallen silent given up at once. */
  stallChecks: number;
  /** The latest failure of work that no screen was waiting for. */
  backgroundFailure: { error: unknown } | null;
}

export type Stores = ReturnType<typeof createStores>;

export function createStores(storage: KeyValueStorage) {
  const log = createLog(storage, privateTexts);
  const versionedStorage = createVersionedStorage(storage, log);
  const persisted = {
    session: createValueStore(versionedStorage, "session", sessionSchema, SIGNED_OUT),
    preferences: createValueStore(versionedStorage, "preferences", preferencesSchema, {
      theme: "system",
      openDraftId: null,
    }),
    dismissed: createValueStore(versionedStorage, "dismissed", dismissedSchema, {
      unreadableKeys: [],
    }),
    drafts: createRecordStore(versionedStorage, "draft", draftSchema),
    unsent: createRecordStore(versionedStorage, "unsent", unsentSchema),
    cached: createRecordStore(versionedStorage, "cached", cachedSchema),
    // When each session was signed out, by its token's hash, until the server has ended it.
    signOuts: createRecordStore(versionedStorage, "signOut", instantSchema),
    // These three have keys that start with a location's id.
    listSavedAt: createRecordStore(versionedStorage, "listSavedAt", instantSchema),
    fleetParts: createRecordStore(versionedStorage, "fleetPart", fleetPartSchema),
    fleetSyncs: createRecordStore(versionedStorage, "fleetSync", fleetSyncSchema),
  };

  const runtime = createStore<RuntimeState>(() => ({
    token: null,
    isOnline: true,
    stallChecks: 0,
    backgroundFailure: null,
  }));

  function privateTexts(): string[] {
    const records = [
      ...persisted.drafts.all(),
      ...persisted.unsent.all().map(({ record }) => record),
    ];
    const notes = records.flatMap(({ damages }) => damages.map(({ note }) => note));
    return [runtime.getState().token, ...notes].flatMap((text) => text || []);
  }

  return {
    ...persisted,
    unsent: {
      ...persisted.unsent,
      /** A full disk may have kept its draft, which only this record stops from coming back. */
      remove: (id: string) => persisted.drafts.remove(id).then(() => persisted.unsent.remove(id)),
    },
    runtime,
    log,
    /** Whether someone on this location's team is signed in. */
    hasAccessTo: (locationId: string) =>
      runtime.getState().token !== null && isMemberOf(persisted.session.getState(), locationId),
    unreadableKeys: versionedStorage.unreadableKeys,
    load: () => Promise.all([log, ...Object.values(persisted)].map((store) => store.load())),
  };
}
