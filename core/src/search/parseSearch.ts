import { isMatch } from "date-fns";
import { compactCode, isMva } from "../mva";
import { stampText } from "../time";
import { tidyTyping } from "../typing";
import { findDate, type SearchedDate } from "./dates";
import { findTime, type TimeSpan } from "./times";

/** The text read as a date, a time or both, and whatever else it holds as a code. */
export interface DatedSearch {
  code: string;
  date: SearchedDate | null;
  /** Any of them may match. Empty when the text names no time. */
  times: TimeSpan[];
}

/** Every way to read the text. An inspection is found if it matches any of them. */
export interface Search {
  /** All of the text as a part of an MVA or an agreement number. Empty matches everything. */
  code: string;
  dated: DatedSearch | null;
  /** The photo stamps that the text spells. */
  stamps: string[];
  /** The words that name a date or time which does not exist. */
  impossible: string | null;
}

export interface SearchOptions {
  /** "YYYY-MM-DD" on the phone. */
  today: string;
  /** Whether 3/8 is the 3rd of August. */
  dayFirst?: boolean;
}

// "12-34-56" or "dec45" is a part of a code, and no slip of the finger.
const LOOKS_LIKE_CODE = /^[\w-]{1,8}$/;

/** Reads the History search box, for the server and for the offline list alike. */
export function parseSearch(typed: string, options: SearchOptions): Search {
  const text = tidyTyping(typed).toLowerCase();
  const asCode = { code: compactCode(text), dated: null, stamps: [], impossible: null };

  // A stamp or a heading may be pasted whole, with its punctuation.
  const words = text.replace(/[,·•]/g, " ");
  const time = findTime(words);
  const withoutTime = tidyTyping(time ? words.replace(time.words, " ") : words);
  const date = findDate(withoutTime, options);
  if (!date && !time) return asCode;

  const unreal = (date?.date === null && date.words) || (time?.times.length === 0 && time.words);
  if (unreal) return { ...asCode, impossible: LOOKS_LIKE_CODE.test(unreal) ? null : unreal };

  const rest = date ? ` ${withoutTime} `.replace(` ${date.words} `, " ") : withoutTime;
  const dated = { code: codeIn(rest), date: date?.date ?? null, times: time?.times ?? [] };
  return { ...asCode, dated, stamps: stampsOf(dated) };
}

const goesWithDate = (word: string) =>
  word === "at" || word === "on" || (word.length > 2 && isMatch(word, "EEEE"));

const codeIn = (text: string) =>
  compactCode(
    text.replace(/\b([a-z]+)\b\.?/g, (all, word: string) => (goesWithDate(word) ? "" : all)),
  );

function stampsOf({ code, date, times }: DatedSearch): string[] {
  if (!isMva(code) || !date?.year || !date.day) return [];
  return times
    .filter(({ from, to }) => from === to)
    .map(({ from }) => stampText(code, `${date.year}-${date.month}-${date.day}T${from}`));
}
