import { continues, enclose } from "./frames";
import type { Frame, RecognizedLine, RecognizedText } from "./types";

/** Text that reads as one phrase. */
export interface Row {
  text: string;
  /** For each character, the frame of its word. */
  frames: (Frame | undefined)[];
}

export const joinRows = (first: Row, second: Row): Row => ({
  text: `${first.text} ${second.text}`,
  frames: [...first.frames, undefined, ...second.frames],
});

/** The recognised lines, with those that were cut in two put together again. */
export function readRows({ blocks }: RecognizedText): Row[] {
  const rows: Row[] = [];
  for (const line of blocks.flatMap((block) => block.lines).map(toRow)) {
    const neighbour = rows.find((row) => runsInto(row, line) || runsInto(line, row));
    if (!neighbour) rows.push(line);
    else if (runsInto(neighbour, line)) rows[rows.indexOf(neighbour)] = joinRows(neighbour, line);
    else rows[rows.indexOf(neighbour)] = joinRows(line, neighbour);
  }
  return rows;
}

function runsInto(first: Row, next: Row): boolean {
  const [firstFrame, nextFrame] = [enclose(first.frames), enclose(next.frames)];
  return firstFrame !== null && nextFrame !== null && continues(firstFrame, nextFrame);
}

function toRow({ text, frame, elements }: RecognizedLine): Row {
  const frames = Array.from({ length: text.length }, () => frame);
  let end = 0;
  for (const word of elements) {
    const start = text.indexOf(word.text, end);
    if (start < 0) continue;
    end = start + word.text.length;
    frames.fill(word.frame ?? frame, start, end);
  }
  return { text: text.replace(/\s/g, " "), frames };
}
