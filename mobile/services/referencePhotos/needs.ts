import {
  knownHistoryOf,
  ODOMETER_STEP,
  STEP_IDS,
  type KnownHistory,
  type PhotoStep,
  type Vehicle,
} from "@onceover/core";
import type { InspectionRef } from "../paths";

/** The photos of an earlier inspection that a later one shows: some by step, some by id. */
export interface Need extends InspectionRef {
  steps: readonly PhotoStep[];
  photoIds: string[];
}

export type CarHistory = { locationId: string } & Partial<
  Pick<KnownHistory, "previousInspectionId" | "previousReadingId" | "existingDamage">
>;

/** An inspection shows the known damage, the last odometer, and every step from last time. */
export function needsOf(history: CarHistory): Need[] {
  const { locationId, existingDamage, previousReadingId, previousInspectionId } = history;
  const need = (id: string | null | undefined, photos: Partial<Need>): Need[] =>
    id ? [{ id, locationId, steps: [], photoIds: [], ...photos }] : [];
  return merged([
    ...(existingDamage ?? []).flatMap(({ inspectionId, photoId, closeUpPhotoId }) =>
      need(inspectionId, { photoIds: closeUpPhotoId ? [photoId, closeUpPhotoId] : [photoId] }),
    ),
    ...need(previousInspectionId, { steps: STEP_IDS }),
    ...need(previousReadingId, { steps: [ODOMETER_STEP] }),
  ]);
}

// Every sync asks about thousands of cars, of which a few have changed.
const needsByVehicle = new WeakMap<Vehicle, Need[]>();

/** A car that is out needs all that its check-in will show; any other, its known damage. */
export function needsOfVehicle(vehicle: Vehicle): Need[] {
  const known = needsByVehicle.get(vehicle);
  if (known) return known;
  const { locationId, lastInspection } = vehicle;
  const { existingDamage, ...cited } = knownHistoryOf(vehicle);
  const isOut = lastInspection?.kind === "checkout";
  const needs = needsOf({ locationId, existingDamage, ...(isOut && cited) });
  needsByVehicle.set(vehicle, needs);
  return needs;
}

/** One need for each inspection, in the place where it first appears. */
export function merged(needs: Need[]): Need[] {
  const byId = new Map<string, Need>();
  for (const need of needs) {
    const earlier = byId.get(need.id);
    byId.set(
      need.id,
      earlier
        ? {
            ...need,
            steps: [...earlier.steps, ...need.steps],
            photoIds: [...earlier.photoIds, ...need.photoIds],
          }
        : need,
    );
  }
  return [...byId.values()];
}
