import type { Vehicle } from "@onceover/core";
import pLimit from "p-limit";
import { isUnreachable } from "../api";
import type { Context } from "../context";
import type { Fleet } from "../fleet";
import { singleFlight } from "../singleFlight";
import { createBudget } from "./budget";
import { createDownload } from "./download";
import { merged, needsOf, needsOfVehicle, type CarHistory, type Need } from "./needs";
import { createSavedFiles } from "./savedFiles";

export { recordInStores, recordOnPhone } from "./records";

// So that a failing server is not asked for hundreds of photos at every sync.
const MAX_FAILURES = 3;
const RETRY_AFTER_MS = 15 * 60_000;

const lastSeen = ({ lastInspection }: Vehicle) => lastInspection?.orderedAt ?? "";

export type ReferencePhotos = ReturnType<typeof createReferencePhotos>;

/** Keeps earlier inspections' records and photos on the phone, for a garage with no signal. */
export function createReferencePhotos(context: Context, fleet: Fleet) {
  const { device, stores, log } = context;
  const saved = createSavedFiles(device.files);
  const budget = createBudget(device.files, saved, allNeeds);
  const download = createDownload(context, saved, budget.makeRoom);
  const serially = pLimit(1);
  const retryAt = new Map<string, number>();

  /** The most needed first: for the work on this phone, then for the cars inspected last. */
  function allNeeds(): Need[] {
    const ownWork = [...stores.drafts.all(), ...stores.unsent.all().map(({ record }) => record)];
    const cars = stores.session
      .getState()
      .locations.flatMap(({ id }) => fleet.allAt(id))
      .sort((a, b) => (lastSeen(a) < lastSeen(b) ? 1 : -1));
    return merged([...ownWork.flatMap(needsOf), ...cars.flatMap(needsOfVehicle)]);
  }

  /** An inspection that the server cannot give, such as a deleted one, holds up no other. */
  async function fetchWithinBudget(needs: Need[], isDue = (_need: Need) => true) {
    let [room, failures] = [budget.bytesToFill(), 0];
    for (const need of needs) {
      if (room <= 0 || failures === MAX_FAILURES) return;
      try {
        if (stores.hasAccessTo(need.locationId) && isDue(need)) await serially(download, need);
      } catch (error) {
        if (isUnreachable(error)) throw error;
        log.add("Fetching an earlier inspection", error);
        retryAt.set(need.id, Date.now() + RETRY_AFTER_MS);
        failures++;
      }
      room -= saved.bytesOf(need.id);
    }
  }

  const fetchFor = (draft: CarHistory) => fetchWithinBudget(needsOf(draft));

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

    /** For the end of a sync. Once an upload moves, it leaves the signal to that. */
    fetchAhead: singleFlight(async () => {
      const [needs, uploads] = [allNeeds(), stores.unsent.getState()];
      await budget.trimTo(needs);
      await fetchWithinBudget(
        needs,
        ({ id }) => stores.unsent.getState() === uploads && Date.now() >= (retryAt.get(id) ?? 0),
      );
    }),
  };
}
