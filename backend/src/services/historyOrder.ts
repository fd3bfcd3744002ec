import { placeInHistory } from "@onceover/core";
import type { InspectionRow } from "../models";

interface Link {
  row: InspectionRow;
  /** The inspection whose reading this one printed as the previous mileage. */
  cited?: Link;
  citers: Link[];
  /** The time by which it is known to have existed. */
  existedBy: number;
  orderedAt?: string;
}

/**
 * Gives each of one car's inspections its place in time. The whole history is placed afresh, so
 * that it does not matter whether a reading arrived before or after the inspection that cites it.
 */
export function orderHistory(history: InspectionRow[]): InspectionRow[] {
  const links = citedFirst(linkCitations(history));
  for (const { cited, existedBy } of links.toReversed()) {
    if (cited) cited.existedBy = Math.min(cited.existedBy, existedBy - 1);
  }
  return links.map((link) => {
    const { row, cited, existedBy } = link;
    const citedOrderedAt = cited?.orderedAt ?? unsentReadingTime(row);
    link.orderedAt = placeInHistory({ ...row, citedOrderedAt, now: new Date(existedBy) });
    return { ...row, orderedAt: new Date(link.orderedAt) };
  });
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
