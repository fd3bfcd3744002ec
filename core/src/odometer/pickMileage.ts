import { LARGE_DIFFERENCE } from "../mileage";
import { candidatesIn, type Candidate } from "./candidates";
import { attachCaptions } from "./captions";
import { readRows } from "./rows";
import { ODOMETER_DIGITS } from "./spans";
import type { MileagePick, RecognizedText } from "./types";

const MOST_ALTERNATIVES = 3;

interface Weighed extends Candidate {
  fitsPrevious: boolean;
  isShorterThanPrevious: boolean;
}

/** Finds the odometer among the text recognised on a dashboard. It never makes up a digit. */
export function pickMileage(
  recognized: RecognizedText,
  { previousMileage = null }: { previousMileage?: number | null } = {},
): MileagePick {
  const ranked = attachCaptions(readRows(recognized))
    .flatMap(candidatesIn)
    .map((candidate) => weigh(candidate, previousMileage))
    .filter(isPlausible)
    .sort(likeliestFirst);
  const pick = clearWinner(ranked.filter(isConvincing));
  const others = ranked.map(({ value }) => value).filter((value) => value !== pick?.value);
  return {
    value: pick?.value ?? null,
    frame: pick?.frame ?? null,
    alternatives: [...new Set(others)].slice(0, MOST_ALTERNATIVES),
  };
}

function clearWinner([first, ...rest]: Weighed[]): Weighed | null {
  if (!first) return null;
  const isTied = rest.some((other) => other.value !== first.value && !likeliestFirst(first, other));
  return isTied ? null : first;
}

function weigh(candidate: Candidate, previous: number | null): Weighed {
  const { value, digits } = candidate;
  return {
    ...candidate,
    fitsPrevious: previous !== null && previous <= value && value <= previous + LARGE_DIFFERENCE,
    isShorterThanPrevious: previous !== null && digits < String(previous).length,
  };
}

function isPlausible(number: Weighed): boolean {
  if (number.isRecut && !(number.fitsPrevious && number.digits >= 4)) return false;
  return number.hasLabel || number.hasUnit || (number.digits >= 3 && !number.isLikeDial);
}

function isConvincing(number: Weighed): boolean {
  if (number.digits >= ODOMETER_DIGITS) return true;
  if (number.isShorterThanPrevious) return number.hasLabel && number.hasUnit;
  return number.hasLabel || !number.hasDecimals;
}

const REASONS: ((number: Weighed) => boolean | number)[] = [
  (number) => number.hasLabel,
  (number) => number.fitsPrevious && number.digits >= ODOMETER_DIGITS,
  (number) => number.hasUnit && number.digits >= 4 && !number.isRecut,
  (number) => number.fitsPrevious,
  (number) => !number.isRecut,
  (number) => Math.max(number.digits, 3),
  (number) => !number.hasDecimals,
  (number) => number.hasUnit,
];

const likeliestFirst = (a: Weighed, b: Weighed): number =>
  REASONS.map((reason) => Number(reason(b)) - Number(reason(a))).find(Boolean) ?? 0;
