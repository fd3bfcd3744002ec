import { millisecondsInDay } from "date-fns/constants";
import type { Inspection } from "./schemas/inspections";
import type { KnownHistory, PreviousReading } from "./schemas/previous";
import { recordedDate, type Instant } from "./time";

/** A longer distance between two inspections is more often a typo than a trip. */
export const LARGE_DIFFERENCE = 5000;

export const isPlausibleTrip = (distance: number): boolean =>
  distance >= 0 && distance <= LARGE_DIFFERENCE;

export const formatMileage = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ",");

export function formatDifference(value: number): string {
  if (value === 0) return "0";
  return `${value < 0 ? "−" : "+"}${formatMileage(Math.abs(value))}`;
}

/** The mileage of a draft, a record, or an inspection that the server may have revised. */
export type Reading = PreviousReading &
  Pick<KnownHistory, "previousMileageOffline" | "lastSyncAt"> &
  Pick<Inspection, "mileage"> &
  Partial<Pick<Inspection, "mileageVoid" | "revised">>;

export interface MileageComparison {
  /** How far the previous reading, or the lack of one, can be trusted. */
  certainty: "confirmed" | "asOfLastSync" | "revised";
  syncedAt: Instant | null;
  previous:
    ({ text: string; at: Instant | null } & Partial<PreviousReading["previousReading"]>) | null;
  current: string | null;
  /** A voided mileage is shown struck through, and gives no difference. */
  isVoid: boolean;
  difference: { value: number; text: string; days: number | null } | null;
  concern: "lower" | "large" | null;
}

/** Decides what every screen, list row and report says about a reading and the one before it. */
export function compareMileage(reading: Reading, readAt: Instant): MileageComparison {
  const { mileage, mileageVoid, revised } = reading;
  const { previousMileage, previousMileageAt: at, previousReading } = revised ?? reading;
  const printedCertainty = reading.previousMileageOffline ? "asOfLastSync" : "confirmed";
  const value =
    mileage === null || mileageVoid || previousMileage === null ? null : mileage - previousMileage;
  return {
    certainty: revised ? "revised" : printedCertainty,
    syncedAt: reading.lastSyncAt,
    previous:
      previousMileage === null
        ? null
        : { text: formatMileage(previousMileage), at, ...previousReading },
    current: mileage === null ? null : formatMileage(mileage),
    isVoid: Boolean(mileageVoid),
    difference:
      value === null
        ? null
        : {
            value,
            text: formatDifference(value),
            days: at === null ? null : calendarDays(at, readAt),
          },
    concern: value === null ? null : concernAbout(value),
  };
}

/** The inspection as its report has it, whatever has been voided or revised since. */
export const asPrinted = <Entry extends Reading>(reading: Entry): Entry => ({
  ...reading,
  mileageVoid: null,
  revised: null,
});

function concernAbout(difference: number): MileageComparison["concern"] {
  if (difference < 0) return "lower";
  return difference > LARGE_DIFFERENCE ? "large" : null;
}

/** Null when a wrong clock put the earlier reading on a later day. */
function calendarDays(from: Instant, to: Instant): number | null {
  const days = (Date.parse(recordedDate(to)) - Date.parse(recordedDate(from))) / millisecondsInDay;
  return days < 0 ? null : days;
}
