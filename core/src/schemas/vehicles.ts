import { z } from "zod";
import { pageOf, pageQuerySchema } from "./envelopes";
import {
  agreementSchema,
  fuelSchema,
  idSchema,
  instantSchema,
  kindSchema,
  mileageSchema,
  mvaSchema,
  orNull,
} from "./fields";
import { readableKnownDamageSchema, readableListOf } from "./newerVersions";
import { otherInspectionSchema } from "./previous";

// A kind or a fuel level that only a newer app knows reads as null.
const lastVisitSchema = z.object({
  id: idSchema,
  kind: kindSchema.nullable().catch(null),
  agreement: orNull(agreementSchema),
});

export const vehicleSchema = z.object({
  id: z.string(),
  mva: z.string(),
  locationId: idSchema,
  lastMileage: mileageSchema.nullable(),
  /** The completion time of that reading, as its report prints it. */
  lastMileageAt: instantSchema.nullable(),
  lastMileageOrderedAt: instantSchema.nullable(),
  lastReading: orNull(lastVisitSchema),
  lastInspectionAt: instantSchema.nullable(),
  lastInspection: lastVisitSchema
    .extend({
      fuel: fuelSchema.nullable().catch(null),
      damageCount: z.int(),
      orderedAt: instantSchema,
    })
    .nullable(),
  inspectionCount: z.int(),
  /** Oldest first. */
  knownDamage: z.array(readableKnownDamageSchema).default([]),
});

/** The vehicle as it stood earlier, with the newest inspection that came after. */
export const earlierVehicleSchema = vehicleSchema.extend({
  laterInspection: orNull(otherInspectionSchema.extend({ kind: lastVisitSchema.shape.kind })).catch(
    null,
  ),
});

/** Reads a vehicle's id as its location and its MVA. */
export const vehicleIdSchema = z
  .string()
  .transform((id) => id.split("_"))
  .pipe(z.tuple([idSchema, mvaSchema]));

export const vehicleQuerySchema = z.object({
  /** Asks for the vehicle as it stood at this time on the phone's clock. */
  asOf: instantSchema.optional(),
  /** An inspection that is known to be earlier, whatever the clock says. */
  after: idSchema.optional(),
  /** A mileage read since, which a higher reading cannot have come before. */
  mileage: z.coerce.number().pipe(mileageSchema).optional(),
});

export const vehicleChangesQuerySchema = pageQuerySchema.extend({
  locationId: idSchema.optional(),
  since: instantSchema.optional(),
});

export const vehicleChangesSchema = pageOf(vehicleSchema).extend({
  items: readableListOf(vehicleSchema),
  /** The first page's value is the `since` of the next refresh. */
  nextSince: instantSchema,
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;
export type VehicleChanges = z.infer<typeof vehicleChangesSchema>;
export type VehicleChangesQuery = z.infer<typeof vehicleChangesQuerySchema>;
