import { mvaFromScan } from "@onceover/core";

// iOS has a name of its own for Code 39, and also reports kinds that were not asked for.
const VEHICLE_BARCODES = ["code39", "code128", "org.iso.Code39"];
const SECOND_READ_WITHIN_MS = 2500;
// One misread changes the MVA twice; two labels in view go on changing it.
const CHANGES_THAT_MEAN_SEVERAL = 4;
const NO_READ = { mva: "", at: -Infinity };

export type ScanResult = { mva: string } | "notAVehicle" | "severalInView" | "keepLooking";

/** Takes each read of one scan. A misread is rare, so two equal reads in a row are trusted. */
export function createScanReader() {
  let last = NO_READ;
  let changes = 0;
  const turnedDown = new Set<string>();

  return ({ type, data }: { type: string; data: string }, now = Date.now()): ScanResult => {
    if (!VEHICLE_BARCODES.includes(type)) return "keepLooking";
    const mva = mvaFromScan(data);
    if (mva === null) {
      // A VIN label often sits beside the MVA, so it is named once and breaks no run of reads.
      if (turnedDown.has(data)) return "keepLooking";
      turnedDown.add(data);
      return "notAVehicle";
    }
    const isSoon = now - last.at <= SECOND_READ_WITHIN_MS;
    const isSecondRead = isSoon && mva === last.mva;
    changes = isSoon && !isSecondRead ? changes + 1 : 0;
    last = isSecondRead ? NO_READ : { mva, at: now };
    if (isSecondRead) return { mva };
    return changes === CHANGES_THAT_MEAN_SEVERAL ? "severalInView" : "keepLooking";
  };
}
