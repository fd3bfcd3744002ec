import { isPlausibleTrip } from "../mileage";
import type { Inspection } from "../schemas/inspections";
import { linkCitations, type LinkedVisit } from "./citations";
import { countedMileage, type Visit } from "./visit";

export type Ordered<Entry> = Entry & Pick<Inspection, "orderedAt">;

/** The order of every list of inspections. The id settles a tie, the same way everywhere. */
export function newestFirst(a: Ordered<{ id: string }>, b: Ordered<{ id: string }>): number {
  const [left, right] = [a.orderedAt + a.id, b.orderedAt + b.id];
  return Number(left < right) - Number(left > right);
}

/**
 * One car's visits, oldest first, in whatever order they arrived. The evidence, strongest first:
 *
 * 1. A visit comes after those that it cites.
 * 2. Odometers only go up: of two readings that knew nothing of each other, the higher is later.
 * 3. The phone's clock, corrected by the server's.
 */
export function orderHistory<Entry extends Visit>(visits: Entry[]): Ordered<Entry>[] {
  const links = linkCitations(visits);
  const citers = new Map(links.map((link) => [link, new Set<LinkedVisit>()]));
  for (const link of links) for (const earlier of link.cited) citers.get(earlier)?.add(link);

  // From the newest back: a visit can be placed once all that cite it are.
  const placed: LinkedVisit<Entry>[] = [];
  const ready = new Set(links.filter((link) => !citers.get(link)?.size));
  for (let latest = latestOf(ready); latest; latest = latestOf(ready)) {
    placed.unshift(latest);
    ready.delete(latest);
    for (const earlier of latest.cited) {
      citers.get(earlier)?.delete(latest);
      if (!citers.get(earlier)?.size) ready.add(earlier);
    }
  }
  return withTimesInOrder(placed);
}

const latestByClock = (a: LinkedVisit, b: LinkedVisit) =>
  b.time - a.time || (b.mileage ?? -1) - (a.mileage ?? -1) || (a.visit.id < b.visit.id ? 1 : -1);

function latestOf<Link extends LinkedVisit>(links: Set<Link>): Link | undefined {
  const byClock = [...links].sort(latestByClock);
  // When each line is ahead of the other, one of them holds a typo, and the clock decides.
  const isBehind = (link: Link) =>
    byClock.some((other) => isAhead(other, link) && !isAhead(link, other));
  return byClock.find((link) => !isBehind(link)) ?? byClock[0];
}

/** A visit, the reading that it cites, the one that that cites, and so on. */
function readingsUpTo(link: LinkedVisit): LinkedVisit[] {
  const line = [];
  for (let each: LinkedVisit | undefined = link; each; each = each.previousReading) line.push(each);
  return line;
}

/** Whether `link` traces back to a higher reading than `other`'s, which `other` knew nothing of. */
function isAhead(link: LinkedVisit, other: LinkedVisit): boolean {
  const areUnrelated = link.originId && other.originId && link.originId !== other.originId;
  if (link === other || areUnrelated || link.highestMileage <= (other.mileage ?? Infinity))
    return false;
  // The newest will do: whoever knows of it knows of all before it.
  const higher = readingsUpTo(link).find(({ mileage }) => isHigher(mileage, other.mileage));
  return higher !== undefined && !readingsUpTo(other).includes(higher);
}

const isHigher = (mileage: number | null, than: number | null) =>
  mileage !== null && than !== null && mileage !== than && isPlausibleTrip(mileage - than);

/** Moves times as little as the order needs, and never past a receipt. */
function withTimesInOrder<Entry extends Visit>(links: LinkedVisit<Entry>[]): Ordered<Entry>[] {
  let [earliest, latest] = [0, Infinity];
  return links
    .map(({ visit, time }) => ({ visit, time: (earliest = Math.max(time, earliest + 1)) }))
    .reverse()
    .map(({ visit, time }) => {
      latest = Math.min(time, visit.receivedAt.getTime(), latest - 1);
      return { ...visit, orderedAt: new Date(latest).toISOString() };
    })
    .reverse();
}

/** The part of a history that came before an inspection's start; see `vehicleQuerySchema`. */
export function historyBefore<Entry extends Ordered<Visit>>(
  history: Entry[],
  start: { asOf: Date; after?: string; mileage?: number },
): Entry[] {
  const lastSeen = history.findIndex(({ id }) => id === start.after);
  const isLater = (visit: Entry) =>
    new Date(visit.orderedAt) > start.asOf ||
    isHigher(countedMileage(visit), start.mileage ?? null);
  const end = history.findIndex((visit, index) => index > lastSeen && isLater(visit));
  return end < 0 ? history : history.slice(0, end);
}
