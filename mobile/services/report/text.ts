import { html } from "./html";
import type { Block } from "./layout";

// Upper bounds for Inter and the fonts that other scripts fall back to, in ems.
const WIDTHS: [RegExp, number][] = [
  [/[ ijlI]/, 0.29],
  [/[.,:;'!·]/, 0.35],
  [/[frt()/|]/, 0.41],
  [/[1-]/, 0.47],
  [/[aceksvxyz]/, 0.6],
  [/[mwMW@%]/, 1.04],
  [/[a-zß-ÿ]/, 0.63],
  [/[\dBEFJLPRSTZ−]/, 0.68],
  [/[!-~À-ž]/, 0.78],
  [/[α-χа-ез-лн-ух-чьэя]/, 0.7],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const OTHER_WIDTH = 1.05;

const charWidth = (char: string) => WIDTHS.find(([chars]) => chars.test(char))?.[1] ?? OTHER_WIDTH;

export const widthInEms = (text: string) =>
  [...text].reduce((sum, char) => sum + charWidth(char), 0);

/** At least as many lines as the text wraps to. */
export function countLines(text: string, fontSize: number, width: number): number {
  const lineWidth = width / fontSize;
  let lines = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    if (used > 0 && used + widthInEms(word) > lineWidth) [lines, used] = [lines + 1, 0];
    // A word longer than a line breaks wherever it must.
    for (const advance of [...word].map(charWidth)) {
      if (used + advance > lineWidth) [lines, used] = [lines + 1, 0];
      used += advance;
    }
    used += charWidth(" ");
  }
  return lines;
}

const DATE = /(\d{4}-\d\d-\d\d)/;

const withWholeDates = (text: string) =>
  text.split(DATE).map((part) => (DATE.test(part) ? html`<time>${part}</time>` : part));

interface Setting {
  width: number;
  fontSize?: number;
  /** CSS classes, such as "bold warning". */
  look?: string;
  gapAbove?: number;
}

/** Text that wraps to a width, or nothing when there is none. */
export function paragraph(
  text: string | null | undefined,
  { width, fontSize = 12, look, gapAbove = 0 }: Setting,
): Block {
  if (!text) return { height: 0, markup: html`` };
  const lineHeight = Math.round(1.35 * fontSize);
  const style = `font-size: ${fontSize}px; line-height: ${lineHeight}px; padding-top: ${gapAbove}px`;
  return {
    height: gapAbove + lineHeight * countLines(text, fontSize, width),
    markup: html`<p class="${look}" dir="auto" style="${style}">${withWholeDates(text)}</p>`,
  };
}
