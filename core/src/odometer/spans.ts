import { readsLikeDial } from "./dial";

/** Where the whole part of a number stands in a text. */
export interface Span {
  start: number;
  end: number;
  isRecut: boolean;
}

/** Digits with a space or a thousands mark here and there, and then any decimals. */
const CHAIN = /(\d+(?:(?: |[,.'’] ?(?=\d{3}))\d+)*)(?:[.,]\d\d?)?/g;
const WORD = /\d+(?:[,.'’] ?\d+)*/g;

/** Nothing else on a dashboard has this many digits, and few odometers have more than one more. */
export const ODOMETER_DIGITS = 5;

/**
 * Each number as it plainly reads, and the other ways to cut its digits: recognition drops the
 * point before tenths, adds spaces, and runs neighbours together.
 */
export function spansOfNumbers(text: string): Span[] {
  return [...text.matchAll(CHAIN)].flatMap(({ 1: chain = "", index }) =>
    [...plainSpans(chain), ...recutSpans(chain)].map((span) => ({
      ...span,
      start: index + span.start,
      end: index + span.end,
    })),
  );
}

const countDigits = (text: string) => text.replace(/\D/g, "").replace(/^0+/, "").length;

const wordsOf = (chain: string) =>
  [...chain.matchAll(WORD)].map(({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }));

/** "386 18" is one number; "3 48213", "312 8213" and "80 100" are two. */
function plainSpans(chain: string): Span[] {
  const words = wordsOf(chain);
  const isOneNumber =
    countDigits(chain) <= ODOMETER_DIGITS + 1 &&
    words.every(({ start, end }) => countDigits(chain.slice(start, end)) < ODOMETER_DIGITS) &&
    !readsLikeDial(chain);
  const spans = isOneNumber ? [{ start: 0, end: chain.length }] : words;
  return spans.map((span) => ({ ...span, isRecut: false }));
}

/** Each word, and each head or tail so long that it will hardly fit a reading by chance. */
function recutSpans(chain: string): Span[] {
  if (readsLikeDial(chain)) return [{ start: 0, end: chain.length, isRecut: true }];
  const ends = [...chain.matchAll(/\d/g)]
    .flatMap(({ index }) => [
      { start: 0, end: index + 1 },
      { start: index, end: chain.length },
    ])
    .filter(({ start, end }) => countDigits(chain.slice(start, end)) >= ODOMETER_DIGITS);
  return [...wordsOf(chain), ...ends].map((span) => ({ ...span, isRecut: true }));
}
