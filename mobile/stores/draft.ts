import {
  damageSchema,
  fuelSchema,
  idSchema,
  instantSchema,
  kindSchema,
  mileageSchema,
  mileageSourceSchema,
  mvaSchema,
  previousReadingSchema,
  STEP_IDS,
} from "@onceover/core";
import { z } from "zod";
import { draftPhotosSchema } from "./draftPhotos";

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

  ...draftPhotosSchema.shape,
  skippedSteps: z.array(z.enum(STEP_IDS)),
  damages: z.array(damageSchema),

  mileage: mileageSchema.nullable(),
  mileageSource: mileageSourceSchema.nullable(),
  /** The negative difference that the inspector has vouched for. */
  confirmedDifference: z.int().nullable(),
  fuel: fuelSchema.nullable(),
  warningLights: z.boolean(),
  lowTire: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;
export type { DraftPhoto, PendingPhoto } from "./draftPhotos";
