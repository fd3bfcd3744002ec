import { z } from "zod";
import { LIMITS } from "../limits";
import {
  agreementSchema,
  fuelSchema,
  idSchema,
  instantSchema,
  kindSchema,
  mileageSchema,
  orNull,
} from "./fields";
import { knownDamageSchema } from "./photos";

/** The reading that a distance is counted from. */
export const previousReadingSchema = z.object({
  previousReadingId: orNull(idSchema),
  previousMileage: orNull(mileageSchema),
  previousMileageAt: orNull(instantSchema),
  previousReading: orNull(
    z.object({ kind: orNull(kindSchema), agreement: orNull(agreementSchema) }),
  ),
});

/** Another inspection of the same car. */
export const otherInspectionSchema = z.object({
  kind: orNull(kindSchema),
  mileage: orNull(mileageSchema),
  fuel: orNull(fuelSchema),
  agreement: orNull(agreementSchema),
  completedAt: instantSchema,
});

/** What a phone knew of a car's history, in a draft and then in its record. */
export const knownHistorySchema = previousReadingSchema.extend({
  previousInspectionId: orNull(idSchema),
  previousInspection: orNull(otherInspectionSchema),
  /** The newest inspection that was made after this one was started. */
  laterInspection: orNull(otherInspectionSchema),
  /** Null in a record from an app that pinned the same damage again at every visit. */
  existingDamage: orNull(z.array(knownDamageSchema).max(LIMITS.existingDamage)),
  unlistedDamageCount: orNull(z.int().min(0)),
  /** The server had not answered, so a teammate may have known more. */
  previousMileageOffline: z.boolean().nullish().transform(Boolean),
  lastSyncAt: orNull(instantSchema),
});

export type PreviousReading = z.infer<typeof previousReadingSchema>;
export type OtherInspection = z.infer<typeof otherInspectionSchema>;
export type KnownHistory = z.infer<typeof knownHistorySchema>;
