// What a number's size alone says about it.

/** As small as a gear or a temperature. */
export const isTiny = (value: number): boolean => value < 100;

/** As small as a range or a speed. */
export const isShort = (value: number): boolean => value < 1000;

/** Too long for a trip meter, or for a clock that lost its colon. */
export const isLong = (value: number): boolean => value >= 10_000;

/** Long, and still a distance that cars commonly reach. */
export const isOrdinaryMileage = (value: number): boolean => isLong(value) && value <= 400_000;
