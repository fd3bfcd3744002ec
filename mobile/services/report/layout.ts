import { html, type Html } from "./html";

// The phones' print engines split photos and add blank pages, and Android's runs no script.
// So every block states its height in CSS pixels, and the pages are filled here.

/** Letter at 96 pixels an inch, a little short so that rounding never spills onto a blank page. */
export const PAGE = { width: 816, height: 1044, margin: 48, top: 42, footer: 58 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_HEIGHT = PAGE.height - PAGE.top - PAGE.footer;

export interface Block {
  markup: Html;
  height: number;
  /** Repeated above this block when it opens a page, as a table's head is. */
  pageOpener?: Block;
}

/** Blocks that stay on one page. */
export const together = (...blocks: Block[]): Block => ({
  markup: html`${blocks.map(({ markup }) => markup)}`,
  height: blocks.reduce((sum, { height }) => sum + height, 0),
});

export function paginate(blocks: Block[]): Block[][] {
  const pages: Block[][] = [];
  let room = 0;
  for (const block of blocks) {
    if (block.height > room) {
      pages.push(block.pageOpener ? [block.pageOpener] : []);
      room = CONTENT_HEIGHT - (block.pageOpener?.height ?? 0);
    }
    pages.at(-1)?.push(block);
    room -= block.height;
  }
  return pages;
}

// Upper bounds for Inter and the fonts that other scripts fall back to, in ems.
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;'!|ijlI]/, 0.34],
  [/[frt()-]/, 0.46],
  [/[mwMW@%]/, 1.04],
  [/[a-zß-ÿ]/, 0.63],
  [/[!-~À-ž]/, 0.78],
  [/[α-χа-ез-лн-ух-чьэя]/, 0.7],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const OTHER_WIDTH = 1.05;

export const widthInEms = (text: string) =>
  [...text].reduce(
    (sum, char) => sum + (WIDTHS.find(([chars]) => chars.test(char))?.[1] ?? OTHER_WIDTH),
    0,
  );

/** At least as many lines as the text wraps to. */
export function countLines(
  text: string,
  { fontSize, width }: { fontSize: number; width: number },
): number {
  const lineWidth = width / fontSize;
  let lines = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    if (used > 0 && used + widthInEms(word) > lineWidth) [lines, used] = [lines + 1, 0];
    // A word longer than a line breaks wherever it must.
    for (const char of word) {
      if (used + widthInEms(char) > lineWidth) [lines, used] = [lines + 1, 0];
      used += widthInEms(char);
    }
    used += widthInEms(" ");
  }
  return lines;
}
