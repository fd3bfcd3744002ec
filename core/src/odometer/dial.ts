const TOP_SPEED = 300;

const isSpeedMark = (digits: string) => /^[1-9]\d?0$/.test(digits) && Number(digits) <= TOP_SPEED;

/** Whether the digits count up a speedometer's scale in even steps. */
function isScale(digits: string): boolean {
  return [digits.slice(0, 2), digits.slice(0, 3)].filter(isSpeedMark).some((first) =>
    [10, 20].some((step) => {
      let scale = "";
      for (let speed = Number(first); scale.length < digits.length; speed += step) scale += speed;
      return scale === digits;
    }),
  );
}

const digitRuns = (text: string): string[] => text.match(/\d+/g) ?? [];

/** Whether every number in the text could be printed round a speedometer or a rev counter. */
export const readsLikeDial = (text: string): boolean =>
  digitRuns(text).every((run) => run.length === 1 || isScale(run));

export const showsDial = (texts: string[]): boolean =>
  texts.flatMap(digitRuns).filter(isScale).length >= 3;
