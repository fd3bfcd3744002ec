import { LIMITS } from "../limits";
import { readsLikeDial } from "./dial";
import { enclose } from "./frames";
import { withoutOtherFigures } from "./otherFigures";
import type { Row } from "./rows";
import { digitChains, digitsOf, otherReadings, plainReadings, valueOf, type Span } from "./spans";
import type { Frame } from "./types";
import { endsWithLabel, startsWithDecimals, startsWithTraceOfUnit, startsWithUnit } from "./words";

/** A number that may be the odometer, with what the text says about it. */
export interface Candidate {
  value: number;
  frame: Frame | undefined;
  /** False for a reading that only the previous mileage can justify. */
  isPlain: boolean;
  isLikeDial: boolean;
  isLikeTripMeter: boolean;
  hasLabel: boolean;
  hasUnit: boolean;
  hasTraceOfUnit: boolean;
}

const TRIP_METER_PLACES = 4;

export function candidatesIn(row: Row): Candidate[] {
  // The zeros of "0D0" are letters.
  const text = row.text.replace(/\b[o0]d[o0]/gi, "ODO");
  return digitChains(withoutOtherFigures(text))
    .flatMap((chain) => [
      ...plainReadings(chain).map((span) => ({ ...describe(span, row), isPlain: true })),
      ...otherReadings(chain).map((span) => ({ ...describe(span, row), isPlain: false })),
    ])
    .filter(({ value }) => value <= LIMITS.mileage);
}

function describe(span: Span, row: Row): Omit<Candidate, "isPlain"> {
  const { before, printed, after } = span;
  return {
    value: valueOf(span),
    frame: enclose(row.wordFrames.slice(before.length, before.length + printed.length)),
    isLikeDial: readsLikeDial(printed),
    // An odometer that shows tenths has more places, if only zeros: "008213.4".
    isLikeTripMeter: startsWithDecimals(after) && digitsOf(span).length <= TRIP_METER_PLACES,
    hasLabel: endsWithLabel(before),
    hasUnit: startsWithUnit(after),
    hasTraceOfUnit: startsWithTraceOfUnit(after),
  };
}
