import type { Inspection } from "@onceover/core";
import { createStore } from "zustand/vanilla";
import type { Context } from "../context";
import { folderOf, referencePaths } from "../paths";
import { cacheInspections } from "./cache";
import { listItemOf } from "./listItems";
import { reviseDistancesFrom } from "./revisions";

/** Keeps the phone's copies of inspections in step with the server's answers. */
export function createCopies({ device, stores, log }: Context) {
  /** By id, since the app started: screens may still hold these. */
  const deletions = createStore<Record<string, boolean>>(() => ({}));

  // Requests are numbered, so that a slow answer never replaces that of a later request.
  let requestCount = 0;
  const latestRequests = new Map<string, number>();

  async function save(inspections: Inspection[]) {
    await cacheInspections(stores, inspections);
    for (const voided of inspections.filter(({ mileageVoid }) => mileageVoid))
      await reviseDistancesFrom(stores, voided);
  }

  return {
    deletions,

    /** Call it as a request leaves. It gives the function that saves the answer. */
    expectAnswer() {
      const request = ++requestCount;
      return async (inspections: Inspection[]) => {
        const current = inspections.filter(({ id }) => request > (latestRequests.get(id) ?? 0));
        for (const { id } of current) latestRequests.set(id, request);
        // A full disk costs the offline copy, not the list on screen.
        await save(current).catch(log.failed("Saving inspections for offline use"));
      };
    },

    /** Only for an inspection that the server has marked as deleted. */
    async remove(id: string, knownLocationId?: string) {
      const last = listItemOf(stores.unsent.get(id), stores.cached.get(id)?.inspection);
      const locationId = knownLocationId ?? last?.locationId;
      latestRequests.set(id, Infinity);
      deletions.setState({ [id]: true });
      await stores.unsent.remove(id);
      await stores.cached.remove(id);
      await device.files.remove(referencePaths(id).folder);
      if (locationId) await device.files.remove(folderOf({ id, locationId }));
      if (last) await reviseDistancesFrom(stores, last).catch(log.failed("Revising distances"));
    },
  };
}
