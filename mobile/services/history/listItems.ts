import {
  matchesFilter,
  newestFirst,
  parseSearch,
  type Inspection,
  type InspectionQuery,
  type InspectionRecord,
} from "@onceover/core";
import type { Unsent } from "@/stores/unsent";

/** An inspection as lists and the detail screen show it, from this phone or from the server. */
export type InspectionListItem = InspectionRecord & Pick<Inspection, "status" | "orderedAt">;

export type ListQuery = { locationId: string } & Pick<
  InspectionQuery,
  "q" | "dayFirst" | "mva" | "from" | "to"
>;

export const unsentListItem = ({ record, orderedAt }: Unsent): InspectionListItem => ({
  ...record,
  orderedAt,
  status: "completed",
});

export function belongsIn({ locationId, q = "", dayFirst, ...filter }: ListQuery) {
  const search = parseSearch(q, { dayFirst });
  return (row: InspectionListItem) =>
    row.locationId === locationId && matchesFilter(row, { ...filter, search });
}

/** One row for each inspection, newest first. The phone's own state of it is the freshest. */
export function mergeListItems(
  query: ListQuery,
  {
    fetched,
    hasMore,
    onPhone,
  }: { fetched: InspectionListItem[]; hasMore: boolean; onPhone: InspectionListItem[] },
): InspectionListItem[] {
  // A saved row from beyond the last page would hide the gap before it.
  const edge = hasMore ? fetched.at(-1) : undefined;
  const own = onPhone
    .filter(belongsIn(query))
    .filter((row) => !edge || newestFirst(row, edge) <= 0);
  return [...new Map([...fetched, ...own].map((row) => [row.id, row])).values()].sort(newestFirst);
}
