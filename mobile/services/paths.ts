import { reportFileName, type InspectionRecord } from "@onceover/core";

/** A draft or an inspection; the folder stays the same from Start on. */
export interface InspectionRef {
  id: string;
  locationId: string;
}

export const INSPECTIONS_FOLDER = "inspections";
export const REFERENCES_FOLDER = "references";
export const LOGOS_FOLDER = "logos";
export const CHOSEN_LOGO_FOLDER = "chosenLogo";

export const folderOf = ({ locationId, id }: InspectionRef) =>
  `${INSPECTIONS_FOLDER}/${locationId}/${id}`;

/** The files that one picture passes through, in order. */
export function photoPaths(inspection: InspectionRef, photoId: string) {
  const stem = `${folderOf(inspection)}/${photoId}`;
  return {
    raw: `${stem}.raw.jpg`,
    upright: `${stem}.upright.jpg`,
    stamped: `${stem}.jpg`,
    small: `${stem}.small.jpg`,
  };
}

/** What was fetched of an earlier inspection, for a later one to compare with. */
export function referencePaths(inspectionId: string) {
  const folder = `${REFERENCES_FOLDER}/${inspectionId}`;
  return {
    folder,
    record: `${folder}/record.json`,
    photo: (photoId: string) => `${folder}/${photoId}.jpg`,
  };
}

export const reportPath = (record: InspectionRecord) =>
  `${folderOf(record)}/${reportFileName(record)}`;

/** The logo as it was at Finish. */
export const frozenLogoPath = (inspection: InspectionRef) => `${folderOf(inspection)}/logo.png`;

export const logoPathOnPhone = (apiPath: string) =>
  `${LOGOS_FOLDER}/${apiPath.replace(/\W/g, "")}.png`;
