export const FUEL_LEVELS = ["E", "1/8", "1/4", "3/8", "1/2", "5/8", "3/4", "7/8", "F"] as const;

export type FuelLevel = (typeof FUEL_LEVELS)[number];

/** "−1/4" from F to 3/4, and null when the level is the same. */
export function fuelDifference(before: FuelLevel, after: FuelLevel): string | null {
  const eighths = FUEL_LEVELS.indexOf(after) - FUEL_LEVELS.indexOf(before);
  if (eighths === 0) return null;
  const amount = FUEL_LEVELS[Math.abs(eighths)];
  return `${eighths < 0 ? "−" : "+"}${amount === "F" ? "8/8" : amount}`;
}
