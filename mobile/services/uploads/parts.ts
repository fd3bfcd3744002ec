import {
  takenPhotos,
  type FileUpload,
  type Inspection,
  type InspectionRecord,
} from "@onceover/core";
import { photoPaths, reportPath } from "../paths";

/** One file of an inspection. The PDF's hash is known only once it is made. */
export interface Part extends FileUpload {
  path: string;
  type: string;
}

export const partsOf = (record: InspectionRecord): Part[] => [
  ...takenPhotos(record.photos).map(({ id, step, sha256 }) => ({
    photoId: id,
    step,
    sha256,
    path: photoPaths(record, id).stamped,
    type: "image/jpeg",
  })),
  { photoId: record.id, step: "report", path: reportPath(record), type: "application/pdf" },
];

export const filesOnServer = ({ id, photos, pdfPath }: Inspection): string[] => [
  ...takenPhotos(photos).flatMap((photo) => (photo.remotePath ? photo.id : [])),
  ...(pdfPath ? [id] : []),
];
