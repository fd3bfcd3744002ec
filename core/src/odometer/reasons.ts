import { LARGE_DIFFERENCE } from "../mileage";
import type { Candidate } from "./candidates";
import { ODOMETER_DIGITS } from "./spans";

/** What is known beyond a number's own words. */
export interface Context {
  previousMileage: number | null;
  showsDial: boolean;
}

/** Ranges, speeds and temperatures have up to this many digits. */
const SHORT = 3;
const HIGHEST_ORDINARY_MILEAGE = 400_000;

/** Any range or clock would fit a new car's reading, so a reading may at most double. */
function fitsPrevious({ value }: Candidate, { previousMileage }: Context): boolean {
  if (previousMileage === null) return false;
  const driven = value - previousMileage;
  return driven >= 0 && driven <= Math.min(LARGE_DIFFERENCE, previousMileage);
}

/** Whether a number is worth offering at all. */
export function isPlausible(number: Candidate, context: Context): boolean {
  if (number.digits > SHORT && fitsPrevious(number, context)) return true;
  if (number.isRecut) return false;
  return number.hasLabel || number.hasUnit || (number.digits >= SHORT && !number.isLikeDial);
}

/** Whether a number is safe to fill in. An empty field is better than a wrong one. */
export function isConvincing(number: Candidate, context: Context): boolean {
  const { value, digits, hasLabel, hasUnit } = number;
  if (hasLabel && hasUnit) return true;
  if (digits < ODOMETER_DIGITS) {
    const hasLostDigits = digits < String(context.previousMileage ?? 0).length;
    const isLikeTripMeter = number.hasDecimals && !hasLabel;
    if (hasLostDigits || isLikeTripMeter) return false;
  }
  if (hasLabel || hasUnit) return true;
  if (number.isLikeDial) return false;
  // In a photo of a whole cluster the odometer is small, and often loses or gains a digit.
  const isOrdinary = digits >= ODOMETER_DIGITS && value <= HIGHEST_ORDINARY_MILEAGE;
  return isOrdinary || fitsPrevious(number, context) || !context.showsDial;
}

/** What makes one number likelier than another. The first reason that tells them apart decides. */
const REASONS: ((number: Candidate, context: Context) => boolean | number)[] = [
  ({ hasLabel }) => hasLabel,
  (number, context) => number.digits >= ODOMETER_DIGITS && fitsPrevious(number, context),
  ({ digits, hasUnit, isRecut }) => digits > SHORT && hasUnit && !isRecut,
  fitsPrevious,
  ({ isRecut }) => !isRecut,
  ({ digits }) => Math.max(digits, SHORT),
  ({ hasDecimals }) => !hasDecimals,
  ({ hasUnit }) => hasUnit,
];

export const likeliestFirst = (context: Context) => (a: Candidate, b: Candidate) =>
  REASONS.map((reason) => Number(reason(b, context)) - Number(reason(a, context))).find(Boolean) ??
  0;
