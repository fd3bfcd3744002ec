import type { FileUpload, InspectionRecord } from "./schemas/inspections";
import { takenPhotos } from "./schemas/photos";
import { formatAsRecorded } from "./time";

/** The PDF has no hash in the record, because it is made after the record is frozen. */
export interface InspectionFile extends FileUpload {
  type: "image/jpeg" | "application/pdf";
  name: string;
}

type Named = Pick<InspectionRecord, "mva" | "kind" | "completedAt">;

/** "A12345_checkin_2026-03-08_1430.pdf". */
export const reportFileName = ({ mva, kind, completedAt }: Named): string =>
  `${mva}_${kind}_${formatAsRecorded(completedAt, "yyyy-MM-dd_HHmm")}.pdf`;

/** An inspection's photos, and then its PDF, whose id is the inspection's own. */
export const filesOf = (record: InspectionRecord): InspectionFile[] => [
  ...takenPhotos(record.photos).map(({ id, step, sha256 }): InspectionFile => ({
    photoId: id,
    step,
    sha256,
    type: "image/jpeg",
    name: `${id}.jpg`,
  })),
  { photoId: record.id, step: "report", type: "application/pdf", name: reportFileName(record) },
];
