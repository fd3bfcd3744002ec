import {
  agreementSchema,
  damageSchema,
  fuelSchema,
  idSchema,
  instantSchema,
  kindSchema,
  knownHistorySchema,
  mileageSchema,
  mileageSourceSchema,
  mvaSchema,
  orNull,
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
  startedBy: orNull(z.object({ id: idSchema, displayName: z.string() })),

  /** The start by the server's clock. Null unless the server answered then. */
  serverStartedAt: orNull(instantSchema),
  /** The car's last inspection as Start knew it, which came first whatever any clock says. */
  lastAtStartId: idSchema.nullable(),
  /** This phone's inspections of the car that the server lacked at the start. */
  unsentAtStart: z.array(idSchema),
  ...knownHistorySchema.shape,

  ...draftPhotosSchema.shape,
  skippedSteps: z.array(z.enum(STEP_IDS)),
  damages: z.array(damageSchema),
  clearedDamageIds: z.array(idSchema).default([]),

  /** What the inspector entered; see `agreementOf`. */
  typedAgreement: orNull(agreementSchema),
  mileage: mileageSchema.nullable(),
  /** Null until the field is typed in or filled from the photo. */
  mileageSource: mileageSourceSchema.nullable(),
  /** The negative difference that the inspector has confirmed. */
  confirmedDifference: z.int().nullable(),
  fuel: fuelSchema.nullable(),
  warningLights: z.boolean(),
  lowTire: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;
export type { DraftPhoto, PendingPhoto } from "./draftPhotos";
