import { placeInHistory } from "@onceover/core";
import type { InspectionRow } from "../models";

interface Link {
  row: InspectionRow;
  /** The inspection whose reading this one printed as the previous mileage. */
  cited?: Link;
  citers: Link[];
  /** The time by which it is known to have existed. */
  existedBy: number;
}

/**
 * Works out the order of one car's inspections, and gives a function that puts each in its place.
 * The whole history is ordered afresh, so it does not matter whether a reading arrived before or
 * after the inspection that cites it.
 */
export function orderHistory(history: InspectionRow[]): (row: InspectionRow) => InspectionRow {
  const links = citedFirst(linkCitations(history));
  for (const { cited, existedBy } of links.toReversed()) {
    if (cited) cited.existedBy = Math.min(cited.existedBy, existedBy - 1);
  }
  const places = new Map<InspectionRow, string>();
  for (const { row, cited, existedBy } of links) {
    const citedOrderedAt = (cited && places.get(cited.row)) ?? unsentReadingTime(row);
    places.set(row, placeInHistory({ ...row, citedOrderedAt, now: new Date(existedBy) }));
  }
  return (row) => ({ ...row, orderedAt: new Date(places.get(row) ?? row.orderedAt) });
}

const readingKey = (mileage: number | null, at: string) => `${mileage} at ${Date.parse(at)}`;

function linkCitations(history: InspectionRow[]): Link[] {
  const links = history
    .toSorted((a, b) => (a.id < b.id ? -1 : 1))
    .map((row): Link => ({ row, citers: [], existedBy: row.receivedAt.getTime() }));
  const readings = new Map(
    links.map((link) => [readingKey(link.row.mileage, link.row.completedAt), link]),
  );
  for (const link of links) {
    const { previousMileage, previousMileageAt } = link.row;
    const cited = previousMileageAt && readings.get(readingKey(previousMileage, previousMileageAt));
    if (!cited || cited === link) continue;
    link.cited = cited;
    cited.citers.push(link);
  }
  return links;
}

/** Each inspection after the one that it cites. Any that cite each other in a ring come last. */
function citedFirst(links: Link[]): Link[] {
  const ordered = links.filter(({ cited }) => !cited);
  for (const { citers } of ordered) ordered.push(...citers);
  return [...new Set([...ordered, ...links])];
}

/** A cited reading that the server lacks is still on the same phone, so it had the same clock. */
function unsentReadingTime({ previousMileageAt, clockCorrectionMs }: InspectionRow) {
  if (previousMileageAt === null) return null;
  return new Date(Math.max(0, Date.parse(previousMileageAt) + clockCorrectionMs)).toISOString();
}
