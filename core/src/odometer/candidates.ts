import { LIMITS } from "../limits";
import { readsLikeDial } from "./dial";
import { enclose } from "./frames";
import { withoutOtherFigures } from "./otherFigures";
import type { Row } from "./rows";
import { spansOfNumbers, type Span } from "./spans";
import type { Frame } from "./types";
import { DISTANCE_UNIT, ODOMETER } from "./words";

/** A number that may be the odometer, with what the text says about it. */
export interface Candidate {
  value: number;
  /** Leading zeros are not counted. */
  digits: number;
  frame: Frame | null;
  hasLabel: boolean;
  hasUnit: boolean;
  hasDecimals: boolean;
  isLikeDial: boolean;
  /** Not the plain way to read its digits; see `spansOfNumbers`. */
  isRecut: boolean;
}

const LABEL_BEFORE = new RegExp(`${ODOMETER}[ :.]*$`, "i");
const UNIT_AFTER = new RegExp(`^(?:[.,]\\d*)? *${DISTANCE_UNIT}`, "i");

export function candidatesIn(row: Row): Candidate[] {
  // The zeros of "0D0" are letters.
  const text = withoutOtherFigures(row.text.replace(/\b[o0]d[o0]/gi, "ODO"));
  const describe = ({ start, end, isRecut }: Span): Candidate => {
    const [before, printed, after] = [
      text.slice(0, start),
      text.slice(start, end),
      text.slice(end),
    ];
    const value = Number(printed.replace(/\D/g, ""));
    return {
      value,
      digits: String(value).length,
      frame: enclose(row.frames.slice(start, end)),
      hasLabel: !isRecut && LABEL_BEFORE.test(before),
      hasUnit: UNIT_AFTER.test(after),
      hasDecimals: /^[.,]\d/.test(after),
      isLikeDial: readsLikeDial(printed),
      isRecut,
    };
  };
  return spansOfNumbers(text)
    .map(describe)
    .filter(({ value }) => value <= LIMITS.mileage);
}
