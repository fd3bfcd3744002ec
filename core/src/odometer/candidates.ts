import { LIMITS } from "../limits";
import { readsLikeDial } from "./dial";
import { enclose } from "./frames";
import { withoutOtherFigures } from "./otherFigures";
import type { Row } from "./rows";
import { digitChains, digitsOf, plainReadings, valueOf, type Span } from "./spans";
import type { FoundNumber } from "./types";
import { endsWithLabel, startsWithDecimals, startsWithTraceOfUnit, startsWithUnit } from "./words";

/** A number that may be the odometer, with what the text says about it. */
export interface Candidate extends FoundNumber {
  /** False for digits that stand apart, which only the previous mileage can justify joining. */
  isPlain: boolean;
  isLikeDial: boolean;
  isLikeTripMeter: boolean;
  hasLabel: boolean;
  hasUnit: boolean;
  hasTraceOfUnit: boolean;
}

const TRIP_METER_PLACES = 4;

/** Nothing but an odometer reads "000820", so the zeros are as good as a label. */
const PADDED_TO_SIX_PLACES = /^00\d{4}$/;

export function candidatesIn(row: Row): Candidate[] {
  // The zeros of "0D0" are letters.
  const text = row.text.replace(/\b[o0]d[o0]/gi, "ODO");
  return digitChains(withoutOtherFigures(text))
    .flatMap((chain) => [
      ...plainReadings(chain).map((span) => ({ ...describe(span, row), isPlain: true })),
      { ...describe(chain, row), isPlain: false },
    ])
    .filter(({ value }) => value <= LIMITS.mileage);
}

function describe(span: Span, row: Row): Omit<Candidate, "isPlain"> {
  const { before, printed, after } = span;
  return {
    value: valueOf(span),
    frame: enclose(row.wordFrames.slice(before.length, before.length + printed.length)) ?? null,
    isLikeDial: readsLikeDial(printed),
    // An odometer that shows tenths has more places, if only zeros: "008213.4".
    isLikeTripMeter: startsWithDecimals(after) && digitsOf(span).length <= TRIP_METER_PLACES,
    hasLabel: endsWithLabel(before) || PADDED_TO_SIX_PLACES.test(printed),
    hasUnit: startsWithUnit(after),
    hasTraceOfUnit: startsWithTraceOfUnit(after),
  };
}
