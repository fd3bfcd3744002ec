import { newestFirst, toInstant, type Inspection } from "@onceover/core";
import { isDeleted, problemCode } from "../api";
import type { Context } from "../context";
import { folderOf, type InspectionRef } from "../paths";
import { cacheInspections } from "./cache";
import { belongsIn, type ListQuery } from "./listItems";

export * from "./listItems";

/** Where a later page starts. */
export interface PageStart {
  cursor: string;
  after: Inspection;
}

export const isGone = (error: unknown) => isDeleted(error) || problemCode(error) === "not_found";

export type History = ReturnType<typeof createHistory>;

/** Reads inspections from the server, and keeps the phone's copies in step with what it reads. */
export function createHistory({ device, stores, api, log }: Context) {
  // A full disk costs the offline copy, not the list on screen.
  const cache = (inspections: Inspection[]) =>
    cacheInspections(stores, inspections).catch(log.failed("Saving inspections for offline use"));

  async function removeFromPhone(deleted: InspectionRef) {
    await stores.cached.remove(deleted.id);
    await stores.unsent.remove(deleted.id);
    await device.files.remove(folderOf(deleted));
  }

  /** For one that the server no longer shows. Unsent work goes only when its upload is told so. */
  async function dropCopy(id: string) {
    const saved = stores.cached.get(id)?.inspection;
    if (saved && !stores.unsent.get(id))
      await removeFromPhone(saved).catch(log.failed("Removing a deleted inspection"));
  }

  return {
    cache,
    removeFromPhone,

    async fetchPage(query: ListQuery, start: PageStart | null) {
      const expected = stores.cached
        .all()
        .map(({ inspection }) => inspection)
        .filter(belongsIn(query));
      const { items, nextCursor } = await api.inspections({ ...query, cursor: start?.cursor });
      const last = items.at(-1);
      const next: PageStart | null =
        nextCursor && last ? { cursor: nextCursor, after: last } : null;

      const isMissing = (saved: Inspection) =>
        (!start || newestFirst(saved, start.after) > 0) &&
        (!next || newestFirst(saved, next.after) < 0) &&
        !items.some(({ id }) => id === saved.id);
      await Promise.all(expected.filter(isMissing).map(({ id }) => dropCopy(id)));
      await cache(items);
      await stores.listSavedAt
        .put(query.locationId, toInstant(new Date()))
        .catch(log.failed("Saving the list's time"));
      return { items, next };
    },

    async fetchOne(id: string): Promise<Inspection> {
      try {
        const inspection = await api.inspection(id);
        await cache([inspection]);
        return inspection;
      } catch (error) {
        if (isGone(error)) await dropCopy(id);
        throw error;
      }
    },

    async delete(inspection: InspectionRef) {
      await api.deleteInspection(inspection.id);
      await removeFromPhone(inspection);
    },
  };
}
