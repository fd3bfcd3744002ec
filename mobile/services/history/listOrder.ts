import { newestFirst, recordedDate, seenAt } from "@onceover/core";
import type { InspectionListItem } from "./listItems";

export type ListOrder = (rows: InspectionListItem[]) => InspectionListItem[];

/** When Finish was tapped, by the server's clock. A draft can lie for days after its photos. */
const finishedAt = (row: InspectionListItem) =>
  Date.parse(row.orderedAt) + Math.max(0, Date.parse(row.completedAt) - Date.parse(seenAt(row)));

const printedDay = (row: InspectionListItem) => Date.parse(recordedDate(row.completedAt));

/** The server's order, in which each distance starts at the reading below it. */
export const lastSeenFirst: ListOrder = (rows) => [...rows].sort(newestFirst);

export const lastFinishedFirst: ListOrder = (rows) => highestFirst(lastSeenFirst(rows), finishedAt);

/** Keeps together the rows whose reports print the same day. */
export const latestDayFirst: ListOrder = (rows) =>
  highestFirst(lastFinishedFirst(rows), printedDay);

const highestFirst = <Row>(rows: Row[], keyOf: (row: Row) => number) =>
  rows
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((a, b) => b.key - a.key)
    .map(({ row }) => row);

/** Whether rows that have not been fetched may belong between the last one fetched and this one. */
export const isBeyond = (lastFetched: InspectionListItem | undefined, row: InspectionListItem) =>
  lastFetched !== undefined &&
  newestFirst(row, lastFetched) > 0 &&
  finishedAt(row) <= finishedAt(lastFetched);
