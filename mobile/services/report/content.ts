import {
  findStep,
  groupDamage,
  takenPhotos,
  type Damage,
  type InspectionRecord,
  type PhotoStep,
} from "@onceover/core";

import type { Letterhead } from "@/stores/letterhead";
import type { Html } from "./html";

/** All that a report says. Files are embedded, because iOS prints no local file. */
export interface ReportFacts {
  record: InspectionRecord;
  /** The inspections that the record cites, if the phone has them. */
  previousInspection: InspectionRecord | undefined;
  previousReading: InspectionRecord | undefined;
  letterhead: Letterhead;
  logo: Html | undefined;
}

/** Fractions of a picture's width and height. */
export type Point = Pick<Damage, "x" | "y">;

export interface EmbeddedCrop {
  source: Html;
  /** Where its subject lies, which is off center near the edge of a photo. */
  subject: Point;
}

/** A picture that the phone lacks is absent. */
export interface ReportPictures {
  /** By photo id. */
  photos: Map<string, Html>;
  /** By damage id, and an odometer's digits by inspection id. */
  crops: Map<string, EmbeddedCrop>;
}

export type ReportContent = ReportFacts & ReportPictures;

/** Enough of another report's id to find it by. */
export const shortId = (id: string) => id.slice(0, 8);

export const photoAt = (record: InspectionRecord | undefined, step: PhotoStep) =>
  takenPhotos(record?.photos ?? []).find((photo) => photo.step === step);

/** Each step's photo that has New damage, in the pins' order, with the one from the visit before. */
export function comparisonsOf({ record, previousInspection }: ReportFacts) {
  const stepPhotos = takenPhotos(record.photos).filter(({ step }) => findStep(step));
  const damagedIds = new Set(groupDamage(record).newMarks.map(({ photoId }) => photoId));
  return [...damagedIds]
    .flatMap((photoId) => stepPhotos.find(({ id }) => id === photoId) ?? [])
    .map((after) => ({ before: photoAt(previousInspection, after.step), after }));
}
