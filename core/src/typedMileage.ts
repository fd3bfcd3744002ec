import { LIMITS } from "./limits";
import { formatMileage } from "./mileage";
import { tidyTyping } from "./typing";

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

/**
 * The field's text after an edit. The commas that the app put in `shown` go with the first key:
 * "2,692" and a 1 is 26921. Text that replaces it whole is kept as typed.
 */
export function withoutOwnCommas(shown: number | null, edited: string): string {
  const before = shown === null ? "" : formatMileage(shown);
  const start = before.slice(0, before.indexOf(",") + 1);
  const end = before.slice(before.lastIndexOf(","));
  const keepsOwnComma = start !== "" && (edited.startsWith(start) || edited.endsWith(end));
  return keepsOwnComma ? edited.replaceAll(",", "") : edited;
}
