import { toInstant, type InspectionRecord } from "@onceover/core";
import { subDays } from "date-fns";
import { buildInspection, ok, sendInspection, type Store } from "../../backend/test/support";

export const daysAgo = (days: number) => toInstant(subDays(new Date(), days));

/** An inspection that some other phone has uploaded, three days ago unless a time is given. */
export async function uploadEarlier(store: Store, fields: Partial<InspectionRecord> = {}) {
  const inspection = await buildInspection(store, { completedAt: daysAgo(3), ...fields });
  await sendInspection(store.manager, inspection);
  return inspection;
}

export const inspectionsOnServer = async (store: Store) =>
  (await ok(store.manager.get(`/inspections?locationId=${store.id}`))).items;
