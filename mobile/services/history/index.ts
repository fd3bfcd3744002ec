import { newestFirst, toInstant, type Inspection } from "@onceover/core";
import pLimit from "p-limit";
import { isDeleted, problemCode } from "../api";
import type { Context } from "../context";
import type { InspectionRef } from "../paths";
import { cachedInspections } from "./cache";
import { createCopies } from "./copies";
import { belongsIn, type ListQuery } from "./listItems";

export * from "./listItems";
export * from "./listOrder";

const CHECKS_AT_ONCE = 4;

/** Where a later page starts. */
export interface PageStart {
  cursor: string;
  /** The last row before it that this app could read. */
  after?: Inspection;
}

type SendAgain = (copy: Inspection) => Promise<unknown>;

export type History = ReturnType<typeof createHistory>;

/** Reads and changes inspections on the server, and keeps the phone's copies in step. */
export function createHistory(context: Context) {
  const { stores, api, log } = context;
  const copies = createCopies(context);
  const checks = pLimit(CHECKS_AT_ONCE);
  /** Those that the server lacks are not asked for with every list. */
  const absentIds = new Set<string>();
  let sendAgain: SendAgain | undefined;

  const removeFromPhone = ({ id, locationId }: InspectionRef) => copies.remove(id, locationId);

  /** Makes a request about one inspection, and does to the phone's copy what the answer says. */
  async function follow(id: string, request: typeof api.inspection) {
    const save = copies.expectAnswer();
    try {
      const inspection = await request(id);
      await save([inspection]);
      return inspection;
    } catch (error) {
      if (isDeleted(error)) await copies.remove(id).catch(log.failed("Removing an inspection"));
      throw error;
    }
  }

  const fetchOne = (id: string) => follow(id, api.inspection);

  /** Finds out whether it was deleted, or the server merely lacks it, as after a restore. */
  async function verify(saved: Inspection) {
    try {
      await fetchOne(saved.id);
    } catch (error) {
      if (isDeleted(error)) return;
      if (problemCode(error) !== "not_found") throw error;
      await sendAgain?.(saved);
      absentIds.add(saved.id);
    }
  }

  return {
    deletions: copies.deletions,
    onServerLacks: (handler: SendAgain) => void (sendAgain = handler),
    cache: (inspections: Inspection[]) => copies.expectAnswer()(inspections),
    removeFromPhone,
    fetchOne,

    async fetchPage(query: ListQuery, start: PageStart | null) {
      const expected = cachedInspections(stores).filter(belongsIn(query));
      const save = copies.expectAnswer();
      const { nextCursor, ...page } = await api.inspections({ ...query, cursor: start?.cursor });
      const next: PageStart | null = nextCursor
        ? { cursor: nextCursor, after: page.items.at(-1) ?? start?.after }
        : null;
      await save(page.items);
      for (const { id } of page.items) absentIds.delete(id);

      const isMissing = (saved: Inspection) =>
        (!start?.after || newestFirst(saved, start.after) > 0) &&
        (!next?.after || newestFirst(saved, next.after) < 0) &&
        !page.items.some(({ id }) => id === saved.id) &&
        !absentIds.has(saved.id);
      await checks.map(expected.filter(isMissing), (saved) =>
        verify(saved).catch(log.failed("Checking a missing inspection")),
      );
      await stores.listSavedAt
        .put(query.locationId, toInstant(new Date()))
        .catch(log.failed("Saving the list's time"));
      return { ...page, next };
    },

    voidMileage: (id: string, reason: string) => follow(id, () => api.voidMileage(id, reason)),
    restoreMileage: (id: string) => follow(id, api.restoreMileage),

    async delete(ref: InspectionRef) {
      await api.deleteInspection(ref.id);
      await removeFromPhone(ref);
    },
  };
}
