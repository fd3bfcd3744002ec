import { candidatesIn, type Candidate } from "./candidates";
import { attachCaptions } from "./captions";
import { digitRuns, showsDial } from "./dial";
import {
  compareLikelihood,
  isConvincing,
  isPlausible,
  isShorterThanPrevious,
  type Context,
} from "./reasons";
import { readRows } from "./rows";
import type { FoundNumber, MileagePick, RecognizedText } from "./types";

const MAX_ALTERNATIVES = 3;

export const NO_MILEAGE: MileagePick = { value: null, frame: null, alternatives: [] };

/** Finds the odometer among the text recognized on a dashboard. It never makes up a digit. */
export function pickMileage(
  recognized: RecognizedText,
  { previousMileage = null }: { previousMileage?: number | null } = {},
): MileagePick {
  const rows = readRows(recognized);
  const showsOneNumber = rows.flatMap(({ text }) => digitRuns(text)).length === 1;
  const context = { previousMileage, showsDial: showsDial(rows), showsOneNumber };
  const ranked = attachCaptions(rows)
    .flatMap(candidatesIn)
    .filter((number) => isPlausible(number, context))
    .sort((a, b) => compareLikelihood(a, b, context));
  const winner = clearWinner(ranked, context);
  // Either it lost a digit or the previous reading gained one, and only the inspector can tell.
  return toPick(winner && !isShorterThanPrevious(winner, context) ? winner : undefined, ranked);
}

/** Fills in the winner, and offers the first few other numbers once each. */
export function toPick(winner: FoundNumber | undefined, ranked: FoundNumber[]): MileagePick {
  const others = ranked.filter(
    ({ value }, index) =>
      value !== winner?.value && ranked.findIndex((each) => each.value === value) === index,
  );
  return {
    value: winner?.value ?? null,
    frame: winner?.frame ?? null,
    alternatives: others.slice(0, MAX_ALTERNATIVES).map(({ value, frame }) => ({ value, frame })),
  };
}

/** All of a pick's numbers, the likeliest first. */
export const numbersIn = ({ value, frame, alternatives }: MileagePick): FoundNumber[] =>
  value === null ? alternatives : [{ value, frame }, ...alternatives];

/** The likeliest convincing number, unless another is just as likely. */
function clearWinner(ranked: Candidate[], context: Context): Candidate | null {
  const [first, ...rest] = ranked.filter((number) => isConvincing(number, context));
  if (!first) return null;
  const second = rest.find(({ value }) => value !== first.value);
  return second && compareLikelihood(first, second, context) === 0 ? null : first;
}
