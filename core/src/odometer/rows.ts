import { continues, enclose } from "./frames";
import type { Frame, RecognizedLine, RecognizedText } from "./types";

/** Text that reads as one phrase. */
export interface Row {
  text: string;
  frame: Frame | undefined;
  /** For each character, the frame of its word, or else of its line. */
  wordFrames: (Frame | undefined)[];
}

export const linesOf = ({ blocks }: RecognizedText): RecognizedLine[] =>
  blocks.flatMap(({ lines }) => lines);

export const asText = (lines: RecognizedLine[]): RecognizedText => ({ blocks: [{ lines }] });

/** The recognized lines, with those that were cut in two put together again. */
export const readRows = (text: RecognizedText): Row[] =>
  linesOf(text).map(toRow).reduce(withLine, []);

export const joinRows = (first: Row, second: Row): Row => ({
  text: `${first.text} ${second.text}`,
  frame: enclose([first.frame, second.frame]),
  wordFrames: [...first.wordFrames, undefined, ...second.wordFrames],
});

function withLine(rows: Row[], line: Row): Row[] {
  const left = rows.find((row) => runsInto(row, line));
  const right = rows.find((row) => runsInto(line, row));
  const whole = [left, line, right].filter((part) => !!part).reduce(joinRows);
  return [...rows.filter((row) => row !== left && row !== right), whole];
}

const runsInto = (first: Row, next: Row) =>
  first.frame && next.frame && continues(first.frame, next.frame);

function toRow({ text, frame, elements }: RecognizedLine): Row {
  const wordFrames = text.split("").map((character) => (character.trim() ? frame : undefined));
  let end = 0;
  for (const word of elements) {
    const start = text.indexOf(word.text, end);
    if (start < 0) continue;
    end = start + word.text.length;
    wordFrames.fill(word.frame ?? frame, start, end);
  }
  return { text: text.replace(/\s/g, " "), frame: enclose(wordFrames), wordFrames };
}
