import { LARGE_DIFFERENCE } from "../mileage";
import type { Candidate } from "./candidates";
import { digitCount, isLong, isOrdinaryMileage, isShort, isTiny } from "./sizes";

/** What is known beyond a number's own words. */
export interface Context {
  previousMileage: number | null;
  showsDial: boolean;
  showsOneNumber: boolean;
}

/**
 * The lower a previous reading, the more ranges and clocks lie just above it. So a tiny one counts
 * for nothing, short numbers above it all fit alike, and a longer one may at most be its double.
 */
function fitsPrevious({ value }: Candidate, { previousMileage }: Context): boolean {
  if (previousMileage === null || isTiny(previousMileage) || value < previousMileage) return false;
  return isShort(value) || value - previousMileage <= Math.min(LARGE_DIFFERENCE, previousMileage);
}

export const isShorterThanPrevious = (
  { value }: Candidate,
  { previousMileage }: Context,
): boolean => digitCount(value) < digitCount(previousMileage ?? 0);

/** Whether a number is worth offering at all. */
export function isPlausible(number: Candidate, context: Context): boolean {
  if (!isShort(number.value) && fitsPrevious(number, context)) return true;
  if (!number.isPlain) return false;
  if (number.hasLabel || number.hasUnit) return true;
  if (number.isLikeDial) return !isShort(number.value) && !context.showsDial;
  return !isTiny(number.value) || context.showsOneNumber;
}

/** Whether a number is safe to fill in. An empty field is better than a wrong one. */
export function isConvincing(number: Candidate, context: Context): boolean {
  const { value, hasLabel, hasUnit } = number;
  if (!isLong(value) && isShorterThanPrevious(number, context)) return hasLabel && hasUnit;
  if (hasLabel) return true;
  if (number.isLikeTripMeter) return false;
  if (number.isLikeDial && !hasUnit) return !context.showsDial && fitsPrevious(number, context);
  if (!context.showsDial || fitsPrevious(number, context)) return true;
  // In a photo of a whole cluster the odometer is small, and often loses or gains a digit.
  return hasUnit ? !isShort(value) : isOrdinaryMileage(value);
}

type Reason = (number: Candidate, context: Context) => boolean | number;

/** What makes one number likelier than another. The first reason that tells them apart decides. */
const REASONS = Object.values<Reason>({
  isClearlyLabeled: ({ value, hasLabel, hasUnit, isLikeTripMeter }) =>
    hasLabel && !isLikeTripMeter && (hasUnit || !isShort(value)),
  isLongAndFits: (number, context) => isLong(number.value) && fitsPrevious(number, context),
  isClearlyADistance: ({ value, hasUnit, hasTraceOfUnit }) =>
    isLong(value) ? hasTraceOfUnit : hasUnit && !isShort(value),
  fitsPrevious,
  isPlain: ({ isPlain }) => isPlain,
  // Among short numbers length says nothing: a new car's range is longer than its mileage.
  length: ({ value }) => (isShort(value) ? 0 : String(value).length),
  hasLabel: ({ hasLabel }) => hasLabel,
  hasTraceOfUnit: ({ hasTraceOfUnit }) => hasTraceOfUnit,
  // With nothing else to go on, the lower of two is mostly a trip meter that lost its point.
  isHigher: ({ value, hasUnit }, { previousMileage }) =>
    isLong(value) && !hasUnit && previousMileage === null ? value : 0,
});

/** Below zero when `a` is the likelier, and zero when nothing tells them apart. */
export function compareLikelihood(a: Candidate, b: Candidate, context: Context): number {
  const deciding = REASONS.find((reason) => reason(a, context) !== reason(b, context));
  return deciding ? Number(deciding(b, context)) - Number(deciding(a, context)) : 0;
}
