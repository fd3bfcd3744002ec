import { format, isMatch, isValid, parse, parseISO, subDays } from "date-fns";

/** A day or a whole month. Without a year it stands for that day or month in every year. */
export interface SearchedDate {
  year: string | null;
  /** Two digits, as is `day`. */
  month: string;
  day: string | null;
}

/** date-fns patterns for text that `tidy` has been over. The first that fits is taken. */
const patternsFor = (dayFirst: boolean) => {
  const numeric = dayFirst ? ["d-M", "M-d"] : ["M-d", "d-M"];
  return [
    ...["yyyy-M-d", "MMMM d yyyy", "d MMMM yyyy"],
    ...["-yyyy", "-yy"].flatMap((year) => numeric.map((monthAndDay) => monthAndDay + year)),
    ...["MMMM d", "d MMMM", ...numeric],
    ...["yyyy-M", "M-yyyy", "MMMM yyyy", "MMMM"],
  ];
};

const DAYS_AGO = ["today", "yesterday"];
const MAX_WORDS = 4;
// A date with no year is read in this one, so that February 29 exists.
const IN_A_LEAP_YEAR = new Date(2048, 0, 1);

/** "8th of Sept., 2026" gives "8 sep 2026", "dec10" gives "dec 10", and "3/8" gives "3-8". */
const tidy = (words: string) =>
  words
    .replace(/(\d)(?:st|nd|rd|th)\b/, "$1")
    .replace(/(\d)[/.](?=\d)/g, "$1-")
    .replace(/[-/]?([a-z]+)[-/]?/g, " $1 ")
    .replace(" sept ", " sep ")
    .replace(/(?:[ ,.]|\bof\b)+/g, " ")
    .trim();

/** date-fns also takes "d" for December and "26" for the year 26, so the shapes must agree first. */
const shapeOf = (text: string) =>
  text
    .replace(/[a-z]{3,}/gi, (word) => (isMatch(word, "MMMM") ? "MONTH" : word))
    .replace(/\b20\d\d\b/g, "YEAR")
    .replace(/\b\d\d?\b/g, "NUMBER");

/** Every run of words that is short enough to be a date. */
const phrasesIn = (text: string) =>
  text
    .split(" ")
    .map((_, start, words) => words.slice(start, start + MAX_WORDS))
    .flatMap((words) => words.map((_, last) => words.slice(0, last + 1).join(" ")));

/** Finds a date in lower-case text. `date` is null when it names a day that does not exist. */
export function findDate(
  text: string,
  { dayFirst = false, today }: { dayFirst?: boolean; today: string },
): { words: string; date: SearchedDate | null } | null {
  const phrases = phrasesIn(text).map((words) => {
    const daysAgo = DAYS_AGO.indexOf(tidy(words));
    const tidied =
      daysAgo < 0 ? tidy(words) : format(subDays(parseISO(today), daysAgo), "yyyy-M-d");
    return { words, tidied, shape: shapeOf(tidied) };
  });
  const fits = patternsFor(dayFirst).flatMap((pattern) => {
    const shape = shapeOf(format(IN_A_LEAP_YEAR, pattern));
    return phrases
      .filter((phrase) => phrase.shape === shape)
      .map(({ words, tidied }) => ({ words, date: readAs(pattern, tidied) }));
  });
  const [best = null] = fits;
  // "25/3" has only one meaning, whatever the phone's region.
  return fits.find(({ words, date }) => date && words === best?.words) ?? best;
}

function readAs(pattern: string, text: string): SearchedDate | null {
  const date = parse(text, pattern, IN_A_LEAP_YEAR);
  if (!isValid(date)) return null;
  return {
    year: pattern.includes("y") ? format(date, "yyyy") : null,
    month: format(date, "MM"),
    day: pattern.includes("d") ? format(date, "dd") : null,
  };
}
