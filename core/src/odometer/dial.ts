const TOP_SPEED = 300;

const isSpeedMark = (digits: string) => /^[1-9]\d?0$/.test(digits) && Number(digits) <= TOP_SPEED;

/** Whether the digits count up a speedometer's scale in even steps: "60", "3040", "80100120". */
function isScale(digits: string): boolean {
  return [digits.slice(0, 2), digits.slice(0, 3)].filter(isSpeedMark).some((first) =>
    [10, 20].some((step) => {
      let scale = "";
      for (let speed = Number(first); scale.length < digits.length; speed += step) scale += speed;
      return scale === digits;
    }),
  );
}

/** A tick beside a long stretch of the scale is often recognised as one more digit. */
const isScaleWithTick = (digits: string) =>
  digits.length > 6 && (isScale(digits.slice(1)) || isScale(digits.slice(0, -1)));

const digitRuns = (text: string): string[] => text.match(/\d+/g) ?? [];

/** Whether the numbers in the text could all be printed round a speedometer or a rev counter. */
export function readsLikeDial(text: string): boolean {
  const runs = digitRuns(text);
  const isOnDial = (run: string) => run.length === 1 || isScale(run) || isScaleWithTick(run);
  return runs.every(isOnDial) || isOnDial(runs.join(""));
}

export const showsDial = (rows: { text: string }[]): boolean =>
  rows.flatMap(({ text }) => digitRuns(text)).filter(isScale).length >= 4;
