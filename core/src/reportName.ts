import type { InspectionRecord } from "./schemas/inspections";
import { formatAsRecorded } from "./time";

type Named = Pick<InspectionRecord, "mva" | "kind" | "completedAt">;

/** "A12345_checkin_2026-03-08_1430.pdf". */
export const reportFileName = ({ mva, kind, completedAt }: Named): string =>
  `${mva}_${kind}_${formatAsRecorded(completedAt, "yyyy-MM-dd_HHmm")}.pdf`;
