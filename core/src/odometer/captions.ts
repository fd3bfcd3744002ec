import { readsLikeDial, showsDial } from "./dial";
import { gapBetween } from "./frames";
import { joinRows, type Row } from "./rows";
import { ODOMETER, RANGE, RANGE_AFTER, SERVICE, TRIP, UNIT } from "./words";

const LEADING = new RegExp(`^(?:${ODOMETER}|${TRIP}|${RANGE}|${SERVICE} (?:in|at)):?$`, "i");
const TRAILING = new RegExp(`^(?:${UNIT}|(?:${UNIT} )?${RANGE_AFTER})$`, "i");

/** How far a caption may stand from its number, in line heights. */
const REACH = 2;

const isCaption = ({ text }: Row) => LEADING.test(text) || TRAILING.test(text);

/** The rows that hold numbers, each with any "ODO", "Range" or "mi" that stands apart near it. */
export function attachCaptions(rows: Row[]): Row[] {
  const numbered = rows.filter((row) => /\d/.test(row.text) && !isCaption(row));
  const hasDial = showsDial(rows);
  const isDialMark = ({ text }: Row) => hasDial && readsLikeDial(text) && !/[a-z]/i.test(text);
  const displays = numbered.filter((row) => !isDialMark(row));
  const captions = rows.filter(isCaption).map((caption) => ({
    caption,
    owner: neighborsOf(caption, rows).find((row) => displays.includes(row)),
  }));
  return numbered.map((row) =>
    captions
      .filter(({ owner }) => owner === row)
      .reduce((whole, { caption }) => withCaption(whole, caption), row),
  );
}

const withCaption = (row: Row, caption: Row) =>
  LEADING.test(caption.text) ? joinRows(caption, row) : joinRows(row, caption);

/** The rows within a caption's reach, nearest first. Without frames, reading order has to do. */
function neighborsOf(caption: Row, rows: Row[]): Row[] {
  const expected = rows[rows.indexOf(caption) + (LEADING.test(caption.text) ? 1 : -1)];
  const gapTo = (row: Row) => {
    if (!caption.frame || !row.frame) return row === expected ? 0 : Infinity;
    // A caption midway between two numbers belongs to the one that it is read with.
    return gapBetween(caption.frame, row.frame) - (row === expected ? 0.5 : 0);
  };
  return rows.filter((row) => gapTo(row) <= REACH).sort((a, b) => gapTo(a) - gapTo(b));
}
