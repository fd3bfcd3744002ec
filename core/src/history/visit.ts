import type { InspectionRecord } from "../schemas/inspections";
import { takenPhotos } from "../schemas/photos";
import { findStep, ODOMETER_STEP } from "../steps";
import type { Instant } from "../time";

/** How a record reached the server. */
export interface Arrival {
  receivedAt: Date;
  /** What to add to the phone's clock, as it was then, to get the server's. */
  clockCorrectionMs: number;
}

type Citations =
  | "previousInspectionId"
  | "previousReadingId"
  | "previousMileage"
  | "previousMileageAt"
  | "previousMileageOffline";

/** All that decides an inspection's place in its car's history. */
export interface Visit
  extends
    Arrival,
    Pick<InspectionRecord, "id" | "mileage" | "completedAt">,
    Partial<Pick<InspectionRecord, Citations | "photos">> {
  /** A voided or deleted reading says nothing of the odometer, but still links its neighbors. */
  mileageVoid?: object | null;
  deletedAt?: Date | null;
}

/** The mileage, unless it was voided or deleted. */
export const countedMileage = (visit: Pick<Visit, "mileage" | "mileageVoid" | "deletedAt">) =>
  visit.mileageVoid || visit.deletedAt ? null : visit.mileage;

/** When the car was seen: at the dashboard photo, or else the last step photo. */
export function seenAt({
  photos = [],
  completedAt,
}: Pick<Visit, "photos" | "completedAt">): Instant {
  const steps = takenPhotos(photos).filter(({ step }) => findStep(step));
  const last = () => steps.sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt)).at(-1);
  return (steps.find(({ step }) => step === ODOMETER_STEP) ?? last())?.takenAt ?? completedAt;
}
