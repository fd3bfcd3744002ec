import type { Vehicle } from "@onceover/core";
import pLimit from "p-limit";
import { isRefusal, isUnreachable } from "../api";
import type { Context } from "../context";
import type { Fleet } from "../fleet";
import { referencePaths } from "../paths";
import { singleFlight } from "../singleFlight";
import { createDownload } from "./download";
import { merged, needsOf, needsOfVehicle, type CarHistory, type Need } from "./needs";
import { createSavedFiles } from "./savedFiles";

export { recordInStores, recordOnPhone } from "./records";

export const REFERENCES_BUDGET_BYTES = 150_000_000;
// Older cars stop short of the budget, or each would be fetched and evicted as others come and go.
const FILL_SHARE = 0.9;
const RETRY_AFTER_MS = 3_600_000;

const lastSeen = ({ lastInspection }: Vehicle) => lastInspection?.orderedAt ?? "";

export type ReferencePhotos = ReturnType<typeof createReferencePhotos>;

/** Keeps earlier inspections' records and photos on the phone, for a garage with no signal. */
export function createReferencePhotos(context: Context, fleet: Fleet) {
  const { device, stores, log } = context;
  const saved = createSavedFiles(device.files);
  const download = createDownload(context, saved, makeRoom);
  const serially = pLimit(1);
  const failedAt = new Map<string, number>();

  /** The most needed first: for the work on this phone, then for the cars inspected last. */
  function allNeeds(): Need[] {
    const ownWork = [...stores.drafts.all(), ...stores.unsent.all().map(({ record }) => record)];
    const cars = stores.session
      .getState()
      .locations.flatMap(({ id }) => fleet.allAt(id))
      .sort((a, b) => (lastSeen(a) < lastSeen(b) ? 1 : -1));
    return merged([...ownWork.flatMap(needsOf), ...cars.flatMap(needsOfVehicle)]);
  }

  async function makeRoom(bytes: number) {
    let excess = saved.totalBytes() + bytes - REFERENCES_BUDGET_BYTES;
    const needs = excess > 0 ? allNeeds() : [];
    for (let need = needs.pop(); need && excess > 0; need = needs.pop()) {
      excess -= saved.bytesOf(need.id);
      await saved.remove(need.id);
    }
  }

  async function removeUnneeded(needs: Need[]) {
    const byId = new Map(needs.map((need) => [need.id, need]));
    for (const id of saved.ids()) {
      const [need, { record, photo }] = [byId.get(id), referencePaths(id)];
      if (!need) await saved.remove(id);
      else if (need.steps.length === 0)
        await saved.keepOnly(id, [record, ...need.photoIds.map(photo)]);
    }
  }

  /** One that the server turns down, such as a deleted inspection, holds up no other. */
  async function fetchOne(need: Need) {
    if (!stores.hasAccessTo(need.locationId)) return;
    try {
      await serially(download, need);
    } catch (error) {
      if (!isUnreachable(error)) failedAt.set(need.id, Date.now());
      if (!isRefusal(error)) throw error;
      log.add("Fetching an earlier inspection", error);
    }
  }

  async function fetchFor(draft: CarHistory) {
    for (const need of merged(needsOf(draft))) await fetchOne(need);
  }

  // Each time that the server confirms a draft's history, there is signal to fetch it with.
  stores.drafts.subscribe((drafts, before) => {
    for (const draft of Object.values(drafts)) {
      if (!draft.previousMileageOffline && draft.lastSyncAt !== before[draft.id]?.lastSyncAt)
        fetchFor(draft).catch(log.failed("Fetching a car's earlier photos"));
    }
  });

  return {
    fetchFor,
    /** After a sign-out or a removal from a team. */
    wipe: saved.removeAll,

    /** For the end of a sync. It stops when an upload moves, to leave it the signal. */
    fetchAhead: singleFlight(async () => {
      const [needs, uploads] = [allNeeds(), stores.unsent.getState()];
      await removeUnneeded(needs);
      let room = FILL_SHARE * REFERENCES_BUDGET_BYTES;
      for (const need of needs) {
        if (room <= 0 || stores.unsent.getState() !== uploads) return;
        if (Date.now() - (failedAt.get(need.id) ?? 0) > RETRY_AFTER_MS) await fetchOne(need);
        room -= saved.bytesOf(need.id);
      }
    }),
  };
}
