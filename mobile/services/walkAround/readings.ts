import { compareMileage, toInstant, type MileagePick } from "@onceover/core";
import type { Draft } from "@/stores/draft";
import type { DraftEdit } from "./editDraft";

/** It fills only an untouched field, so a number on screen never changes by itself. */
export const withOdometer =
  (odometer: MileagePick): DraftEdit =>
  ({ mileageSource }) =>
    mileageSource === null && odometer.value !== null
      ? { odometer, mileage: odometer.value, mileageSource: "ocr" }
      : { odometer };

/** For a new dashboard photo. Only a typed number outlasts the old one. */
export const withoutOdometer: DraftEdit = ({ mileage, mileageSource }) =>
  mileageSource === "manual" && mileage !== null
    ? { odometer: null }
    : { odometer: null, mileage: null, mileageSource: null };

/** Where the mileage stands in the dashboard photo. A typed one has no such place. */
export function odometerFrameOf({ odometer, mileage, mileageSource }: Draft) {
  if (!odometer || mileageSource !== "ocr") return null;
  return [odometer, ...odometer.alternatives].find(({ value }) => value === mileage)?.frame ?? null;
}

/** What the photo reads, when the inspector has typed something else. */
export function contradictingReading({ odometer, mileage, mileageSource }: Draft): number | null {
  const read = odometer?.value ?? null;
  return mileageSource === "manual" && mileage !== null && mileage !== read ? read : null;
}

export const draftMileage = (draft: Draft) => compareMileage(draft, toInstant(new Date()));

export function needsMileageConfirmed(draft: Draft): boolean {
  const { concern, difference } = draftMileage(draft);
  return concern === "lower" && difference?.value !== draft.confirmedDifference;
}
