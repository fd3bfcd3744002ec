// What a number's size alone says about it.

export const digitCount = (value: number): number => String(value).length;

/** As small as a gear or a temperature. */
export const isTiny = (value: number): boolean => value < 100;

/** As small as a range or a speed. */
export const isShort = (value: number): boolean => value < 1000;

/** Too long for a trip meter, or for a clock that lost its colon. */
export const isLong = (value: number): boolean => value >= 10_000;

/** Farther than cars commonly go, so more often a mileage that gained a digit. */
export const isUncommonlyHigh = (value: number): boolean => value > 400_000;

export const isOrdinaryMileage = (value: number): boolean =>
  isLong(value) && !isUncommonlyHigh(value);
