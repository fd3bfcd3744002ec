import {
  isClockWrong,
  lastingCorrection,
  recordSchema,
  stepsWithoutPhoto,
  toInstant,
  type InspectionRecord,
  type User,
} from "@onceover/core";
import type { Draft } from "@/stores/draft";
import { inWalkingOrder } from "./progress";
import { odometerFrameOf } from "./readings";
import { agreementOf, newDamageDefault } from "./rental";

interface Finishing {
  inspector: User;
  /** Null unless the server has just answered. */
  clockCorrectionMs: number | null;
  randomId: () => string;
}

/** A draft as Finish freezes it. */
export function recordOf(
  draft: Draft,
  { inspector, clockCorrectionMs, randomId }: Finishing,
): InspectionRecord {
  const { startedBy, existingDamage } = draft;
  const now = new Date();
  const correction = clockCorrectionMs ?? correctionSinceStart(draft, now);
  const skipped = stepsWithoutPhoto(draft.photos).map(({ id: step }) => ({
    id: randomId(),
    step,
    skipped: true,
  }));
  const taken = draft.photos.map((photo) => ({ ...photo, skipped: false }));
  // The kind may have been changed since the pins were made.
  const canBeNew = newDamageDefault(draft) !== "noSwitch";

  return recordSchema.parse({
    ...draft,
    createdBy: inspector.id,
    inspectorName: inspector.displayName,
    startedByName: startedBy?.id === inspector.id ? null : startedBy?.displayName,
    agreement: agreementOf(draft),
    completedAt: toInstant(now),
    correctedCompletedAt: isClockWrong(correction)
      ? toInstant(new Date(now.getTime() + correction))
      : null,
    lastSyncAt: draft.previousMileageOffline ? draft.lastSyncAt : null,
    mileageSource: draft.mileage === null ? null : draft.mileageSource,
    odometerFrame: odometerFrameOf(draft),
    photos: inWalkingOrder([...taken, ...skipped]).map((photo, index) => ({ ...photo, index })),
    damages: draft.damages.map((pin) => ({ ...pin, isNew: pin.isNew && canBeNew })),
    clearedDamageIds: draft.clearedDamageIds.filter((id) =>
      existingDamage?.some((mark) => mark.id === id),
    ),
  });
}

function correctionSinceStart({ startedAt, serverStartedAt }: Draft, now: Date): number {
  const [byPhone, byServer] = [Date.parse(startedAt), Date.parse(serverStartedAt ?? startedAt)];
  return lastingCorrection(byServer - byPhone, byPhone, now.getTime());
}
