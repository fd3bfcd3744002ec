const FEWEST_MARKS_ON_A_DIAL = 4;

/** One mark of a speedometer or several run together: "60", "3040", "80100120". */
export const isSpeedMark = (digits: string): boolean => /^(?:[1-9]0|[12]\d0)+$/.test(digits);

/** A tick beside a long stretch of marks is often recognized as a 1. */
const isMarksWithTick = (digits: string) => /^1?(?:[12]\d0){2,}1?$/.test(digits);

const isOnDial = (digits: string) =>
  digits.length === 1 || isSpeedMark(digits) || isMarksWithTick(digits);

export const digitRuns = (text: string): string[] => text.match(/\d+/g) ?? [];

/** Whether the numbers in the text could all be printed round a speedometer or a rev counter. */
export function readsLikeDial(text: string): boolean {
  const runs = digitRuns(text);
  return runs.every(isOnDial) || isOnDial(runs.join(""));
}

export function showsDial(rows: { text: string }[]): boolean {
  const runs = rows.flatMap(({ text }) => digitRuns(text)).filter(isSpeedMark);
  const marks = runs.flatMap((run) => run.match(/[1-9]+0+/g) ?? []);
  return marks.length >= FEWEST_MARKS_ON_A_DIAL;
}
