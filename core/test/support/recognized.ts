import { pickMileage, type RecognizedLine, type RecognizedText } from "../../src";

const LETTER_WIDTH = 10;
const LINE_HEIGHT = 20;

/** A line at a place on the photo, with a frame round each word. */
export function lineAt(left: number, top: number, text: string): RecognizedLine {
  const frameOf = (start: number, length: number) => ({
    left: left + start * LETTER_WIDTH,
    top,
    width: length * LETTER_WIDTH,
    height: LINE_HEIGHT,
  });
  const elements = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    frame: frameOf(index, word.length),
  }));
  return { text, frame: frameOf(0, text.length), elements };
}

type Line = string | RecognizedLine;

/** A recognition result. A plain string is a line that came with no frames and no words. */
export const recognized = (lines: Line[]): RecognizedText => ({
  blocks: lines.map((line) => ({
    lines: [typeof line === "string" ? { text: line, elements: [] } : line],
  })),
});

/** The pick, with its alternatives as plain numbers. */
export function pick(lines: Line[], previousMileage?: number | null) {
  const { alternatives, ...best } = pickMileage(recognized(lines), { previousMileage });
  return { ...best, alternatives: alternatives.map(({ value }) => value) };
}
