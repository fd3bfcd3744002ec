import { html, type Html } from "./html";

// The phones' print engines split photos and add blank pages, and Android's runs no script.
// So every block states its height in CSS pixels, and the pages are filled in `paginate`.

/** Letter at 96 pixels an inch, a little short so that rounding never spills onto a blank page. */
export const PAGE = { width: 816, height: 1044, margin: 48, top: 38, footer: 54 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_HEIGHT = PAGE.height - PAGE.top - PAGE.footer;
export const GAP = 12;

export interface Block {
  markup: Html;
  height: number;
  /** Repeated above this block when it opens a page, as a table's head is. */
  pageOpener?: Block;
  /** A row of photos can give up this much of its height to fit a page. */
  shrink?: { atMost: number; by: (pixels: number) => Html };
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const heightOf = (blocks: Block[]) => sum(blocks.map(({ height }) => height));
export const spareHeightOf = (blocks: Block[]) =>
  sum(blocks.map(({ shrink }) => shrink?.atMost ?? 0));

/** The blocks, this much shorter in all. Each gives up the same share of what it can spare. */
export function shrunk(blocks: Block[], pixels: number): Html {
  const share = pixels > 0 ? Math.min(1, pixels / spareHeightOf(blocks)) : 0;
  return html`${blocks.map(({ markup, shrink }) =>
    share > 0 && shrink ? shrink.by(share * shrink.atMost) : markup,
  )}`;
}

/** Blocks one below another, on one page. */
export const together = (...blocks: Block[]): Block => ({
  markup: shrunk(blocks, 0),
  height: heightOf(blocks),
  shrink: { atMost: spareHeightOf(blocks), by: (pixels) => shrunk(blocks, pixels) },
});

/** Keeps a heading on the page of the first block below it. With no blocks there is no heading. */
export const under = (heading: Block, [first, ...rest]: Block[]): Block[] =>
  first ? [together(heading, first), ...rest] : [];

export type Column = [width: number, ...blocks: Block[]];

/** Columns side by side, a gap apart. */
export const row = (columns: Column[], align: "start" | "center" = "start"): Block => ({
  height: Math.max(0, ...columns.map(([, ...blocks]) => heightOf(blocks))),
  markup: html`<div class="row" style="align-items: ${align}">
    ${columns.map(
      ([width, ...blocks]) => html`<div style="width: ${width}px">${shrunk(blocks, 0)}</div>`,
    )}
  </div>`,
});

/** A block of a known height, whose content is centered in it from top to bottom. */
export const line = (height: number, content: Html = html``, look = ""): Block => ({
  height,
  markup: html`<div class="line ${look}" style="height: ${height}px">${content}</div>`,
});

export const space = (height: number) => line(height);
export const RULE = line(1, html``, "rule");

export const heading = (title: string, beside?: Html) =>
  together(
    space(8),
    line(
      24,
      html`<h2>${title}</h2>
        ${beside}`,
    ),
  );

/** Items two to a row, but for those that need a whole one. */
export function inPairs<Item>(items: Item[], needsRow = (_item: Item) => false): Item[][] {
  const rows: Item[][] = [];
  for (const item of items) {
    const last = rows.at(-1);
    if (last?.length === 1 && ![...last, item].some(needsRow)) last.push(item);
    else rows.push([item]);
  }
  return rows;
}
