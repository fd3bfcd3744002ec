import { idSchema, inspectionSchema, instantSchema } from "@onceover/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "@/device/types";
import { draftSchema } from "./draft";
import { createRecordStore, createValueStore } from "./persisted";
import { isMemberOf, sessionSchema, SIGNED_OUT } from "./session";
import { createShelf } from "./shelf";
import { unsentSchema } from "./unsent";

export const THEME_CHOICES = ["system", "light", "dark"] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  /** The draft on screen, to reopen if the app is killed. */
  openDraftId: idSchema.nullable(),
});

const cachedSchema = z.object({
  inspection: inspectionSchema,
  savedAt: z.number(),
  size: z.number(),
});

// A car is checked when it is looked up: checking thousands would slow every launch.
const fleetPartSchema = z.record(z.string(), z.looseObject({}));

const fleetSyncSchema = z.object({ since: instantSchema, syncedAt: instantSchema });

/** What lasts only as long as the app runs. */
interface LiveState {
  token: string | null;
  isOnline: boolean;
  /** By inspection id. */
  sending: Record<string, boolean>;
  /** The latest failure of work that no screen was waiting for. */
  backgroundFailure: { error: unknown } | null;
}

export type Stores = ReturnType<typeof createStores>;

export function createStores(storage: KeyValueStorage) {
  const shelf = createShelf(storage);
  const persisted = {
    session: createValueStore(shelf, "session", sessionSchema, SIGNED_OUT),
    preferences: createValueStore(shelf, "preferences", preferencesSchema, {
      theme: "system",
      openDraftId: null,
    }),
    drafts: createRecordStore(shelf, "draft", draftSchema),
    unsent: createRecordStore(shelf, "unsent", unsentSchema),
    cached: createRecordStore(shelf, "cached", cachedSchema),
    // These three have keys that start with a location's id.
    listSavedAt: createRecordStore(shelf, "listSavedAt", instantSchema),
    fleetParts: createRecordStore(shelf, "fleetPart", fleetPartSchema),
    fleetSyncs: createRecordStore(shelf, "fleetSync", fleetSyncSchema),
  };

  const live = createStore<LiveState>(() => ({
    token: null,
    isOnline: true,
    sending: {},
    backgroundFailure: null,
  }));

  return {
    ...persisted,
    live,
    /** Whether someone on this location's team is signed in. */
    hasAccessTo: (locationId: string) =>
      live.getState().token !== null && isMemberOf(persisted.session.getState(), locationId),
    unreadableKeys: shelf.unreadableKeys,
    load: () => Promise.all(Object.values(persisted).map((store) => store.load())),
  };
}
