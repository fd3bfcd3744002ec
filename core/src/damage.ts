export const DAMAGE_TYPES = ["scratch", "dent", "crack", "chip", "other"] as const;

export type DamageType = (typeof DAMAGE_TYPES)[number];

/** Each type's pin in the app and the PDF, with the ink that keeps its number readable. */
export const DAMAGE_COLORS: Record<DamageType, { fill: string; ink: string }> = {
  scratch: { fill: "#FACC15", ink: "#111827" },
  dent: { fill: "#F97316", ink: "#111827" },
  crack: { fill: "#DC2626", ink: "#FFFFFF" },
  chip: { fill: "#2563EB", ink: "#FFFFFF" },
  other: { fill: "#9333EA", ink: "#FFFFFF" },
};

export type Numbered<Mark> = Mark & { number: number };

/** Pins are numbered through the whole inspection, in the order they were placed. */
export const numberPins = <Mark>(damages: readonly Mark[]): Numbered<Mark>[] =>
  damages.map((damage, index) => ({ ...damage, number: index + 1 }));
