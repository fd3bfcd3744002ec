import { mvaFromScan } from "@onceover/core";

// iOS has a name of its own for Code 39, and also reports kinds that were not asked for.
const VEHICLE_BARCODES = ["code39", "code128", "org.iso.Code39"];
const SECOND_READ_WITHIN_MS = 2500;

export type Verdict = { mva: string } | "notAVehicle" | "keepLooking";

/** Judges each read of one scan. A misread is rare, so two equal reads in a row are trusted. */
export function createScanJudge() {
  let last = { mva: "", at: 0 };
  const turnedDown = new Set<string>();

  return ({ type, data }: { type: string; data: string }, now = Date.now()): Verdict => {
    if (!VEHICLE_BARCODES.includes(type)) return "keepLooking";
    const mva = mvaFromScan(data);
    if (mva === null) {
      // A VIN label often sits beside the MVA, so it is named once and breaks no run of reads.
      if (turnedDown.has(data)) return "keepLooking";
      turnedDown.add(data);
      return "notAVehicle";
    }
    const isSecondRead = mva === last.mva && now - last.at <= SECOND_READ_WITHIN_MS;
    last = { mva: isSecondRead ? "" : mva, at: now };
    return isSecondRead ? { mva } : "keepLooking";
  };
}
