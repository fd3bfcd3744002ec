import {
  localDate,
  matchesFilter,
  parseSearch,
  type InspectionQuery,
  type InspectionRecord,
  type ReadableInspection,
} from "@onceover/core";
import type { Stores } from "@/stores";
import type { Unsent } from "@/stores/unsent";

/** An inspection as lists and the detail screen show it, from this phone or from the server. */
export type InspectionListItem = InspectionRecord &
  Pick<ReadableInspection, "status" | "orderedAt" | "mileageVoid" | "revised" | "needsUpdate"> &
  Partial<Pick<ReadableInspection, "pdfPath">>;

export type ListQuery = { locationId: string } & Omit<InspectionQuery, "cursor" | "limit">;

/** The server's copy wins, since it knows the car's whole history. The queue has the status. */
export function listItemOf(
  unsent: Unsent | undefined,
  fromServer: ReadableInspection | undefined,
): InspectionListItem | undefined {
  if (!unsent) return fromServer;
  const { record, orderedAt, revised } = unsent;
  return { ...record, orderedAt, revised, mileageVoid: null, ...fromServer, status: "completed" };
}

/** One row for each inspection that the phone holds or has just fetched, in no order. */
export function listItemsOnPhone({ cached, unsent }: Stores, fetched: ReadableInspection[] = []) {
  // A fetched page may have been on screen for a while. The cache has the latest answers.
  const fromServer = new Map(fetched.map((inspection) => [inspection.id, inspection]));
  for (const { inspection } of cached.all()) fromServer.set(inspection.id, inspection);
  const ids = new Set([...fromServer.keys(), ...Object.keys(unsent.getState())]);
  return [...ids].flatMap((id) => listItemOf(unsent.get(id), fromServer.get(id)) ?? []);
}

export const searchOf = ({ q = "", dayFirst }: Pick<ListQuery, "q" | "dayFirst">) =>
  parseSearch(q, { dayFirst, today: localDate(new Date()) });

export function belongsIn({ locationId, ...filter }: ListQuery) {
  const search = searchOf(filter);
  return (row: InspectionRecord) =>
    row.locationId === locationId && matchesFilter(row, { ...filter, search });
}

export const listItems = (stores: Stores, query: ListQuery, fetched: ReadableInspection[]) =>
  listItemsOnPhone(stores, fetched).filter(belongsIn(query));
