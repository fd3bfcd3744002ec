import type { Damage, FuelLevel, InspectionKind, StepId } from "@onceover/core";

export type SampleMark = Pick<Damage, "type" | "x" | "y"> &
  Partial<Pick<Damage, "note" | "isNew">> & { step: StepId };

export interface Visit {
  hoursAgo: number;
  kind: InspectionKind;
  mileage: number;
  fuel: FuelLevel;
  marks?: SampleMark[];
  lowTire?: boolean;
}

const SCRATCH: SampleMark = { step: "passenger_side", type: "scratch", x: 0.38, y: 0.55 };
const DENT: SampleMark = { step: "back", type: "dent", x: 0.3, y: 0.68, note: "Bumper, coin size" };
const CHIP: SampleMark = { step: "front", type: "chip", x: 0.58, y: 0.24, note: "Windshield" };

/** A week at one store. The sample car is left out, so that its first scan is a first. */
export const WEEK: { mva: string; paint: string; visits: Visit[] }[] = [
  {
    mva: "B20981",
    paint: "#B45353",
    visits: [
      { hoursAgo: 160, kind: "checkout", mileage: 11_128, fuel: "F", marks: [SCRATCH] },
      {
        hoursAgo: 52,
        kind: "checkin",
        mileage: 12_040,
        fuel: "1/2",
        marks: [SCRATCH, { ...DENT, isNew: true }],
      },
      { hoursAgo: 0.6, kind: "checkout", mileage: 12_044, fuel: "F", marks: [SCRATCH, DENT] },
    ],
  },
  {
    mva: "D55102",
    paint: "#4B77BE",
    visits: [
      { hoursAgo: 27, kind: "checkout", mileage: 30_854, fuel: "F" },
      { hoursAgo: 1.5, kind: "checkin", mileage: 30_918, fuel: "7/8", lowTire: true },
    ],
  },
  {
    mva: "C77410",
    paint: "#5B6472",
    visits: [
      { hoursAgo: 142, kind: "checkout", mileage: 8_402, fuel: "F" },
      {
        hoursAgo: 75,
        kind: "checkin",
        mileage: 8_790,
        fuel: "3/4",
        marks: [{ ...CHIP, isNew: true }],
      },
    ],
  },
  {
    mva: "051234562",
    paint: "#5F9A85",
    visits: [
      { hoursAgo: 120, kind: "checkin", mileage: 21_377, fuel: "5/8" },
      { hoursAgo: 98, kind: "checkout", mileage: 21_380, fuel: "F" },
    ],
  },
];
