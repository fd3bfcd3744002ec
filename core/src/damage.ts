export const DAMAGE_TYPES = ["scratch", "dent", "crack", "chip", "other"] as const;

export type DamageType = (typeof DAMAGE_TYPES)[number];

/** Each type's pin in the app and the PDF, with the text color that keeps its number readable. */
export const DAMAGE_COLORS: Record<DamageType, { fill: string; text: string }> = {
  scratch: { fill: "#FACC15", text: "#111827" },
  dent: { fill: "#F97316", text: "#111827" },
  crack: { fill: "#DC2626", text: "#FFFFFF" },
  chip: { fill: "#2563EB", text: "#FFFFFF" },
  other: { fill: "#9333EA", text: "#FFFFFF" },
};

export type Numbered<Mark> = Mark & { number: number };

/** Pins are numbered through the whole inspection, in the order they were placed. */
export const numberPins = <Mark>(damages: readonly Mark[]): Numbered<Mark>[] =>
  damages.map((damage, index) => ({ ...damage, number: index + 1 }));
