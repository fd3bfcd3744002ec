import {
  filesOf,
  takenPhotos,
  type Inspection,
  type InspectionFile,
  type InspectionRecord,
} from "@onceover/core";
import { folderOf } from "../paths";

export type Part = Omit<InspectionFile, "name"> & { path: string };

export const partsOf = (record: InspectionRecord): Part[] =>
  filesOf(record).map(({ name, ...file }) => ({ ...file, path: `${folderOf(record)}/${name}` }));

export const filesOnServer = ({ id, photos, pdfPath }: Inspection): string[] => [
  ...takenPhotos(photos).flatMap((photo) => (photo.remotePath ? photo.id : [])),
  ...(pdfPath ? [id] : []),
];
