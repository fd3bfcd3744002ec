import { isExists } from "date-fns";

/** A day of the calendar. Without a year it stands for that day in every year. */
export interface SearchedDay {
  year: number | null;
  /** "03-08". */
  monthDay: string;
}

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const LEAP_YEAR = 2024;

const MONTH = `(${MONTHS.flatMap((name) => [name, name.slice(0, 3)]).join("|")}|sept)\\b\\.?`;
const DAY = "(\\d{1,2})(?:st|nd|rd|th)?\\b";
const YEAR = "(?:,? (20\\d\\d)\\b)?";

const YEAR_FIRST = /\b(20\d\d)[-/.](\d{1,2})[-/.](\d{1,2})\b/;
const SLASHED = /\b(\d{1,2})\/(\d{1,2})(?:\/(\d{4}|\d{2}))?\b/;
const DOTTED = /\b(\d{1,2})[-.](\d{1,2})[-.](20\d\d)\b/;
const MONTH_THEN_DAY = new RegExp(`\\b${MONTH} ${DAY}${YEAR}`);
const DAY_THEN_MONTH = new RegExp(`\\b${DAY}\\.? (?:of )?${MONTH}${YEAR}`);

/** Finds a date in lower-case text. `day` is null when it names a day that does not exist. */
export function findDate(
  text: string,
  dayFirst: boolean,
): { words: string; day: SearchedDay | null } | null {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const [words, year, month, day] = yearFirst;
    return { words, day: existingDay(year, Number(month), Number(day)) };
  }
  const numeric = SLASHED.exec(text) ?? DOTTED.exec(text);
  if (numeric) {
    const [words, first, second, year] = numeric;
    const asMonthFirst = existingDay(year, Number(first), Number(second));
    const asDayFirst = existingDay(year, Number(second), Number(first));
    return { words, day: dayFirst ? (asDayFirst ?? asMonthFirst) : (asMonthFirst ?? asDayFirst) };
  }
  const monthThenDay = MONTH_THEN_DAY.exec(text);
  if (monthThenDay) {
    const [words, month = "", day, year] = monthThenDay;
    return { words, day: existingDay(year, monthNumber(month), Number(day)) };
  }
  const dayThenMonth = DAY_THEN_MONTH.exec(text);
  if (dayThenMonth) {
    const [words, day, month = "", year] = dayThenMonth;
    return { words, day: existingDay(year, monthNumber(month), Number(day)) };
  }
  return null;
}

const monthNumber = (name: string) => MONTHS.findIndex((month) => month.startsWith(name)) + 1;

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

function existingDay(yearText: string | undefined, month: number, day: number): SearchedDay | null {
  const year = yearText === undefined ? null : Number(yearText.padStart(4, "20"));
  if (!isExists(year ?? LEAP_YEAR, month - 1, day)) return null;
  return { year, monthDay: `${twoDigits(month)}-${twoDigits(day)}` };
}
