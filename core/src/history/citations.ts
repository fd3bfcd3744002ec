import { CLOCK_TOLERANCE_MS } from "../time";
import { countedMileage, seenAt, type Visit } from "./visit";

/** A visit with the earlier ones that its phone knew of. */
export interface LinkedVisit<Entry extends Visit = Visit> {
  visit: Entry;
  mileage: number | null;
  /** Its previous reading and its previous inspection, where the history holds them. */
  cited: LinkedVisit<Entry>[];
  previousReading?: LinkedVisit<Entry>;
  /** The highest mileage that it traces back to, its own included. */
  highestMileage: number;
  /** The first reading that it traces back to. Null when that may not have been the first. */
  originId: string | null;
  /** By the server's clock: not before what it cites, and not after its receipt. */
  time: number;
}

const readingKey = (mileage?: number | null, at?: string | null) =>
  `${mileage} at ${Date.parse(at ?? "")}`;

export function linkCitations<Entry extends Visit>(visits: Entry[]): LinkedVisit<Entry>[] {
  const byId = new Map(visits.map((visit) => [visit.id, visit]));
  const byReading = new Map(
    visits.map((each) => [readingKey(each.mileage, each.completedAt), each]),
  );
  const links = new Map<Entry, LinkedVisit<Entry> | undefined>();

  const citedReading = ({ previousReadingId, previousMileage, previousMileageAt }: Entry) =>
    previousReadingId
      ? byId.get(previousReadingId)
      : byReading.get(readingKey(previousMileage, previousMileageAt));

  function link(visit: Entry | undefined): LinkedVisit<Entry> | undefined {
    if (!visit || links.has(visit)) return visit && links.get(visit);
    // Records that cite each other in a ring lose the citation that closes it.
    links.set(visit, undefined);
    const previousReading = link(citedReading(visit));
    const previousInspection = link(byId.get(visit.previousInspectionId ?? ""));
    const cited = [previousReading, previousInspection].filter((each) => each !== undefined);

    const byClock = Date.parse(seenAt(visit)) + visit.clockCorrectionMs;
    const receipt = visit.receivedAt.getTime();
    const time = Math.min(receipt, Math.max(0, byClock, ...cited.map((each) => each.time + 1)));
    const isSurelyFirst =
      !visit.previousMileageAt &&
      !visit.previousMileageOffline &&
      byClock <= receipt + CLOCK_TOLERANCE_MS;
    const { originId } = previousReading ?? { originId: isSurelyFirst ? visit.id : null };

    const mileage = countedMileage(visit);
    const highestMileage = Math.max(mileage ?? 0, previousReading?.highestMileage ?? 0);
    const linked = {
      visit,
      mileage,
      highestMileage,
      cited,
      previousReading,
      originId,
      time,
    };
    links.set(visit, linked);
    return linked;
  }

  // In one fixed order, so that a ring opens at the same place however its records arrived.
  return [...visits]
    .sort((a, b) => (a.completedAt + a.id < b.completedAt + b.id ? -1 : 1))
    .flatMap((visit) => link(visit) ?? []);
}
