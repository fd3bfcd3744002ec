import { z } from "zod";
import { pageOf, pageQuerySchema } from "./envelopes";
import { idSchema, instantSchema, mileageSchema, mvaSchema } from "./fields";
import { fuelSchema, kindSchema } from "./inspections";

export const vehicleSchema = z.object({
  id: z.string(),
  mva: z.string(),
  locationId: idSchema,
  lastMileage: mileageSchema.nullable(),
  /** The completion time of that reading, as its report prints it. */
  lastMileageAt: instantSchema.nullable(),
  lastMileageOrderedAt: instantSchema.nullable(),
  lastInspectionAt: instantSchema.nullable(),
  lastInspection: z
    .object({
      id: idSchema,
      kind: kindSchema,
      fuel: fuelSchema,
      damageCount: z.int(),
      orderedAt: instantSchema,
    })
    .nullable(),
  inspectionCount: z.int(),
});

/** Reads a vehicle's id as its location and its MVA. */
export const vehicleIdSchema = z
  .string()
  .transform((id) => id.split("_"))
  .pipe(z.tuple([idSchema, mvaSchema]));

export const vehicleQuerySchema = z.object({
  /** Asks for the vehicle as it stood at this time on the phone's clock. */
  asOf: instantSchema.optional(),
});

export const vehicleChangesQuerySchema = pageQuerySchema.extend({
  locationId: idSchema.optional(),
  since: instantSchema.optional(),
});

export const vehicleChangesSchema = pageOf(vehicleSchema).extend({
  /** The first page's value is the `since` of the next refresh. */
  nextSince: instantSchema,
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleChanges = z.infer<typeof vehicleChangesSchema>;
export type VehicleChangesQuery = z.infer<typeof vehicleChangesQuerySchema>;
