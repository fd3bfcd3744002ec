import { millisecondsInDay } from "date-fns/constants";
import { LIMITS } from "./limits";
import { recordedDate, type Instant } from "./time";
import { tidyTyping } from "./typing";

/** A longer distance between two inspections is more often a typo than a trip. */
export const LARGE_DIFFERENCE = 5000;

export const formatMileage = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ",");

export function formatDifference(value: number): string {
  if (value === 0) return "0";
  return `${value < 0 ? "−" : "+"}${formatMileage(Math.abs(value))}`;
}

export type TypedMileage =
  | { value: number | null; problem?: undefined }
  | { value: null; problem: "notANumber" | "tooLarge" };

// Plain digits or groups of three, then an odometer's tenths and unit, which are dropped.
const TYPED_MILEAGE =
  /^(\d+|\d{1,3}(, |[,.'’ ])\d{3}(?:\2\d{3})*)(?:[.,]\d?)?(?: ?(?:mi|miles?|kms?)\.?)?$/i;

/** Reads a mileage as people type it. An empty field is no reading, and no mistake. */
export function parseTypedMileage(typed: string): TypedMileage {
  const text = tidyTyping(typed);
  if (text === "") return { value: null };
  const wholePart = TYPED_MILEAGE.exec(text)?.[1];
  if (wholePart === undefined) return { value: null, problem: "notANumber" };
  const value = Number(wholePart.replace(/\D/g, ""));
  return value > LIMITS.mileage ? { value: null, problem: "tooLarge" } : { value };
}

/** What a phone knew of a car's earlier reading. */
export interface PreviousReading {
  previousMileage: number | null;
  previousMileageAt: Instant | null;
  /** The server had not answered, so a teammate may have had a newer reading. */
  previousMileageOffline: boolean;
  lastSyncAt: Instant | null;
}

export interface MileageComparison {
  previous:
    | { state: "none" | "unavailable" }
    | { state: "confirmed"; text: string; at: Instant | null }
    | { state: "asOfLastSync"; text: string; at: Instant | null; syncedAt: Instant | null };
  current: string | null;
  difference: { value: number; text: string; days: number | null } | null;
  concern: "lower" | "large" | null;
}

/** Decides what every screen, list row and report says about a reading and the one before it. */
export function compareMileage(
  reading: PreviousReading & { mileage: number | null },
  readAt: Instant,
): MileageComparison {
  const { mileage, previousMileage, previousMileageAt } = reading;
  const previous = describePrevious(reading);
  const current = mileage === null ? null : formatMileage(mileage);
  if (mileage === null || previousMileage === null) {
    return { previous, current, difference: null, concern: null };
  }
  const value = mileage - previousMileage;
  const days = previousMileageAt === null ? null : calendarDays(previousMileageAt, readAt);
  const difference = { value, text: formatDifference(value), days };
  return { previous, current, difference, concern: concernAbout(value) };
}

function describePrevious(reading: PreviousReading): MileageComparison["previous"] {
  const { previousMileage, previousMileageOffline } = reading;
  if (previousMileage === null) return { state: previousMileageOffline ? "unavailable" : "none" };
  const shown = { text: formatMileage(previousMileage), at: reading.previousMileageAt };
  return previousMileageOffline
    ? { state: "asOfLastSync", ...shown, syncedAt: reading.lastSyncAt }
    : { state: "confirmed", ...shown };
}

function concernAbout(difference: number): MileageComparison["concern"] {
  if (difference < 0) return "lower";
  return difference > LARGE_DIFFERENCE ? "large" : null;
}

/** Null when a wrong clock put the earlier reading on a later day. */
function calendarDays(from: Instant, to: Instant): number | null {
  const days = (Date.parse(recordedDate(to)) - Date.parse(recordedDate(from))) / millisecondsInDay;
  return days < 0 ? null : days;
}
