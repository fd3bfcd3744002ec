import type { FuelLevel, InspectionKind } from "@onceover/core";
import { CHIP, DENT, SCRATCH, type SampleMark } from "./marks";
import { SAMPLE_CAR } from "./scenes";

export interface Visit {
  hoursAgo: number;
  kind: InspectionKind;
  mileage: number;
  fuel: FuelLevel;
  /** A check-in has its check-out's. */
  agreement?: string;
  /** The damage that this visit was the first to record. */
  marks?: SampleMark[];
  lowTire?: boolean;
}

/** A week at one store. The sample car is out, so that its first check-in has a before and after. */
export const WEEK: { barcode: string; paint: string; visits: Visit[] }[] = [
  {
    ...SAMPLE_CAR,
    visits: [
      { hoursAgo: 169, kind: "checkin", mileage: 48_210, fuel: "1/2", marks: [CHIP] },
      {
        hoursAgo: 74.3,
        kind: "checkout",
        mileage: 48_213,
        fuel: "F",
        agreement: "RA-204518",
        marks: [SCRATCH],
      },
    ],
  },
  {
    barcode: "B20981",
    paint: "#B45353",
    visits: [
      {
        hoursAgo: 146,
        kind: "checkout",
        mileage: 11_128,
        fuel: "F",
        agreement: "RA-204377",
        marks: [SCRATCH],
      },
      { hoursAgo: 49, kind: "checkin", mileage: 12_040, fuel: "1/2", marks: [DENT] },
      { hoursAgo: 0.6, kind: "checkout", mileage: 12_044, fuel: "F", agreement: "RA-204602" },
    ],
  },
  {
    barcode: "D55102",
    paint: "#4B77BE",
    visits: [
      { hoursAgo: 27, kind: "checkout", mileage: 30_854, fuel: "F", agreement: "RA-204569" },
      { hoursAgo: 1.5, kind: "checkin", mileage: 30_918, fuel: "7/8", lowTire: true },
    ],
  },
  {
    barcode: "C77410",
    paint: "#5B6472",
    visits: [
      { hoursAgo: 145, kind: "checkout", mileage: 8_402, fuel: "F", agreement: "RA-204411" },
      { hoursAgo: 3, kind: "checkin", mileage: 8_790, fuel: "3/4", marks: [CHIP] },
    ],
  },
  {
    barcode: "051234562",
    paint: "#5F9A85",
    visits: [{ hoursAgo: 98, kind: "checkout", mileage: 21_380, fuel: "F" }],
  },
];
