import type { Damage, KnownDamage } from "./schemas/photos";
import { findStep } from "./steps";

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

const SAME_SPOT_WITHIN = 0.15;

type Spot = Pick<KnownDamage, "step" | "x" | "y">;

/** Extra photos show whatever the inspector chose, so no two of them share a spot. */
export const isSameSpot = (a: Spot, b: Spot): boolean =>
  a.step === b.step &&
  findStep(a.step) !== undefined &&
  Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) <= SAME_SPOT_WITHIN + Number.EPSILON;

/** The damage in a draft or a record. */
export interface DamageFields {
  damages: Damage[];
  existingDamage: KnownDamage[] | null;
  clearedDamageIds: string[] | null;
  unlistedDamageCount: number | null;
}

/** An inspection's damage as screens and the report list it. `fresh` has the New marks first. */
export function groupDamage(inspection: DamageFields) {
  const pins = numberPins(inspection.damages);
  const listed = inspection.existingDamage ?? [];
  const isCleared = ({ id }: KnownDamage) => inspection.clearedDamageIds?.includes(id);
  const newMarks = pins.filter(({ isNew }) => isNew);
  const firstRecorded = pins.filter(({ isNew }) => !isNew);
  const existing = listed.filter((mark) => !isCleared(mark));
  return {
    fresh: [...newMarks, ...firstRecorded],
    newMarks,
    firstRecorded,
    existing,
    /** With those that the record had no room to list. */
    existingCount: existing.length + (inspection.unlistedDamageCount ?? 0),
    cleared: listed.filter(isCleared),
  };
}
