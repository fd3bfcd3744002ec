import {
  frameSchema,
  idSchema,
  instantSchema,
  mileageSchema,
  orNull,
  PHOTO_PROBLEMS,
  photoStepSchema,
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
  /** Set once stamping it has failed. */
  problem: orNull(z.literal("unreadable")),
});

const draftPhotoSchema = takenPhotoSchema
  .omit({ index: true, skipped: true })
  .extend({ problem: orNull(z.enum(PHOTO_PROBLEMS)) });

const odometerSchema = z.object({
  value: mileageSchema.nullable(),
  frame: frameSchema.nullable(),
  alternatives: z.array(z.object({ value: mileageSchema, frame: frameSchema.nullable() })),
});

/** The part of a draft that the camera and the photo processor fill. */
export const draftPhotosSchema = z.object({
  /** Pictures that are safe on disk and wait to be resized and stamped. */
  shots: z.array(pendingPhotoSchema),
  photos: z.array(draftPhotoSchema),

  /** Null until the dashboard photo has been read. */
  odometer: odometerSchema.nullable(),
});

export const NO_PHOTOS: z.infer<typeof draftPhotosSchema> = {
  shots: [],
  photos: [],

  odometer: null,
};

export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
