import { isSpeedMark, readsLikeDial } from "./dial";
import { isLong, isOrdinaryMileage } from "./sizes";
import { DECIMALS, endsWithLabel, startsWithTraceOfUnit } from "./words";

/** The whole part of a number, with the text on either side of it. */
export interface Span {
  before: string;
  printed: string;
  after: string;
}

const AFTER_THOUSANDS_MARK = "(?: ?[,.'’] ?\\d{3}|[,.]\\d{4})(?!\\d)";

/** Digits with a space or a thousands mark here and there, and then any decimals. */
const CHAIN = new RegExp(`(\\d+(?: +\\d+|${AFTER_THOUSANDS_MARK})*)${DECIMALS}?`, "g");
const WORD = new RegExp(`(\\d+(?:${AFTER_THOUSANDS_MARK})*)`, "g");
const IN_THOUSANDS = /^\d{1,3}(?:\D+\d{3})+$/;

export const digitsOf = ({ printed }: Span): string => printed.replace(/\D/g, "");

export const valueOf = (span: Span): number => Number(digitsOf(span));

const slice = ({ before, printed, after }: Span, start: number, end = printed.length): Span => ({
  before: before + printed.slice(0, start),
  printed: printed.slice(start, end),
  after: printed.slice(end) + after,
});

const find = (pattern: RegExp, span: Span): Span[] =>
  [...span.printed.matchAll(pattern)].map(({ index, 1: found = "" }) =>
    slice(span, index, index + found.length),
  );

export const digitChains = (text: string): Span[] =>
  find(CHAIN, { before: "", printed: text, after: "" });

const isNamed = ({ before, after }: Span) => endsWithLabel(before) || startsWithTraceOfUnit(after);

export function plainReadings(chain: Span): Span[] {
  const words = find(WORD, chain);
  return isOneNumber(chain, words) ? [chain] : words;
}

/** "48 213", "482 13" and "82 13 mi" are one number; "3 48213", "35 36" and "140 72" are two. */
function isOneNumber(chain: Span, words: Span[]): boolean {
  const value = valueOf(chain);
  const longWords = words.filter((word) => isLong(valueOf(word)));
  if (IN_THOUSANDS.test(chain.printed)) return true;
  if (longWords.some(isNamed)) return false;
  if (isNamed(chain)) return !isLong(value) || isOrdinaryMileage(value);
  if (readsLikeDial(chain.printed)) return true;
  const holdsSpeedMark = words.some(({ printed }) => isSpeedMark(printed));
  return isOrdinaryMileage(value) && longWords.length === 0 && !holdsSpeedMark;
}
