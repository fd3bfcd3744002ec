import { isPlausibleTrip } from "../mileage";
import { digitCount, isOrdinaryMileage, isUncommonlyHigh } from "./sizes";
import type { FoundNumber } from "./types";

/** The number that one look read in a row. */
export interface Vote extends FoundNumber {
  /** Whether that look took it for the odometer, rather than only offering it. */
  isPicked: boolean;
}

const VOTES_TO_SETTLE = 3;
const VOTES_TO_FILL = 2;
const LEAD_TO_FILL = 2;

export const followsPrevious = (value: number, previousMileage: number | null): boolean =>
  previousMileage !== null && isPlausibleTrip(value - previousMileage);

const isUnanimous = (votes: Vote[]) => new Set(votes.map(({ value }) => value)).size === 1;

/** Whether further looks at the row would be a waste of time. */
export const isSettled = (votes: Vote[]): boolean =>
  votes.length >= VOTES_TO_SETTLE && isUnanimous(votes);

/** A row's numbers, the likeliest first, and the one that is safe to fill in, if any. */
export function countVotes(votes: Vote[], previousMileage: number | null) {
  const votesFor = (value: number) => votes.filter((vote) => vote.value === value);
  const longerThan = (value: number) =>
    votes
      .map((vote) => vote.value)
      .filter((other) => digitCount(other) > digitCount(value) && !isUncommonlyHigh(other));
  // The previous reading may have lost a digit, so it never sides with a shorter number.
  const isBackedByPrevious = (value: number) =>
    followsPrevious(value, previousMileage) && longerThan(value).length === 0;

  function score(value: number) {
    if (longerThan(value).some((longer) => lacksOnlyAOne(value, longer))) return 0;
    return votesFor(value).length * (isBackedByPrevious(value) ? 2 : 1);
  }

  function isExpected(value: number) {
    if (previousMileage !== null && !followsPrevious(value, previousMileage)) return false;
    return isOrdinaryMileage(value) || isBackedByPrevious(value);
  }

  function isSafe({ value }: Vote) {
    const rivals = votes.filter((vote) => vote.value !== value);
    return (
      votesFor(value).length >= VOTES_TO_FILL &&
      votesFor(value).some(({ isPicked }) => isPicked) &&
      rivals.every(
        (rival) => isExpected(value) && score(value) - score(rival.value) >= LEAD_TO_FILL,
      )
    );
  }

  const ranked = [...votes].sort((a, b) => score(b.value) - score(a.value));
  return { ranked, winner: ranked.find(isSafe) };
}

/** A seven-segment 1 is only a thin stroke, and is often missed. */
const lacksOnlyAOne = (value: number, longer: number) =>
  [...String(longer).matchAll(/1/g)].some(
    ({ index, input }) => input.slice(0, index) + input.slice(index + 1) === String(value),
  );
