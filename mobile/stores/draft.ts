import {
  damageSchema,
  fuelSchema,
  idSchema,
  instantSchema,
  kindSchema,
  mileageSchema,
  mileageSourceSchema,
  mvaSchema,
  photoStepSchema,
  previousReadingSchema,
  STEP_IDS,
  takenPhotoSchema,
} from "@onceover/core";
import { z } from "zod";

const pendingPhotoSchema = z.object({
  id: idSchema,
  step: photoStepSchema,
  takenAt: instantSchema,
  /** For a close-up, the pin that it shows. */
  damageId: idSchema.nullable(),
  /** For a retake, the photo that it stands in for once it is stamped. */
  replacesId: idSchema.nullable(),
});

const draftPhotoSchema = takenPhotoSchema.omit({ index: true, skipped: true });

const odometerSchema = z.object({
  value: mileageSchema.nullable(),
  frame: z
    .object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })
    .nullable(),
  alternatives: z.array(mileageSchema),
});

export const draftSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  mva: mvaSchema,
  kind: kindSchema,
  startedAt: instantSchema,

  ...previousReadingSchema.shape,
  previousInspectionId: idSchema.nullable(),
  /** This phone's inspections of the car that the server lacked at the start. */
  unsentAtStart: z.array(idSchema),

  /** Pictures that are safe on disk and wait to be resized and stamped. */
  shots: z.array(pendingPhotoSchema),
  photos: z.array(draftPhotoSchema),
  skippedSteps: z.array(z.enum(STEP_IDS)),
  damages: z.array(damageSchema),
  /** The pin for which the system camera is open. */
  closeUpFor: idSchema.nullable(),

  odometer: odometerSchema.nullable(),
  mileage: mileageSchema.nullable(),
  mileageSource: mileageSourceSchema.nullable(),
  /** The negative difference that the inspector has vouched for. */
  confirmedDifference: z.int().nullable(),
  fuel: fuelSchema.nullable(),
  warningLights: z.boolean(),
  lowTire: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;
export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
