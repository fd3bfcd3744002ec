import { UTCDateMini } from "@date-fns/utc/date/mini";
import { format } from "date-fns";

/** An ISO 8601 time that keeps the UTC offset of the phone that recorded it. */
export type Instant = string;

export const toInstant = (date: Date): Instant => format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

/** Formats the time that the recording phone showed, whatever zone the reader is in. */
export const formatAsRecorded = (instant: Instant, pattern: string): string =>
  format(new UTCDateMini(`${instant.slice(0, 16)}Z`), pattern);

export const recordedDate = (instant: Instant): string => instant.slice(0, 10);

/** "2026-03-08", in this device's own zone. */
export const localDate = (date: Date): string => recordedDate(toInstant(date));

export const recordedTime = (instant: Instant): string => instant.slice(11, 16);

/** "2026-03-08 14:30", as stamps and reports print it. */
export const printedTime = (instant: Instant): string =>
  `${recordedDate(instant)} ${recordedTime(instant)}`;

/** "UTC−07:00". */
export function printedZone(instant: Instant): string {
  const offset = instant.endsWith("Z") ? "+00:00" : instant.slice(-6);
  return `UTC${offset.replace("-", "−")}`;
}

export const stampText = (mva: string, takenAt: Instant): string =>
  `${mva} · ${printedTime(takenAt)}`;

// A smaller gap cannot be told from the time that a request spends on a weak signal.
export const CLOCK_TOLERANCE_MS = 30_000;

/** The milliseconds to add to a phone's clock to get the server's. */
export function clockCorrection(deviceMs: number, serverMs: number): number {
  const gap = serverMs - deviceMs;
  return Math.abs(gap) > CLOCK_TOLERANCE_MS ? gap : 0;
}

const WRONG_CLOCK_MS = 5 * 60_000;

/** Whether a phone's clock is far enough off to tell the inspector, and the report's reader. */
export const isClockWrong = (correctionMs: number): boolean =>
  Math.abs(correctionMs) > WRONG_CLOCK_MS;

/** A clock's error as last checked, unless the time that it now shows suggests it was put right. */
export function lastingCorrection(
  correctionMs: number,
  checkedAtMs: number,
  nowMs: number,
): number {
  const wasPutRight = correctionMs > 0 ? nowMs >= checkedAtMs + correctionMs : nowMs < checkedAtMs;
  return wasPutRight ? 0 : correctionMs;
}
