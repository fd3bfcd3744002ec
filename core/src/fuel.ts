export const FUEL_LEVELS = ["E", "1/8", "1/4", "3/8", "1/2", "5/8", "3/4", "7/8", "F"] as const;

export type FuelLevel = (typeof FUEL_LEVELS)[number];
