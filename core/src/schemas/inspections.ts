import { z } from "zod";
import { FUEL_LEVELS } from "../fuel";
import { LIMITS } from "../limits";
import { pageQuerySchema } from "./envelopes";
import {
  dateSchema,
  idSchema,
  instantSchema,
  mileageSchema,
  mvaSchema,
  orNull,
  sha256Schema,
  textSchema,
} from "./fields";
import {
  damageSchema,
  MAX_PHOTOS,
  photoSchema,
  photoStepSchema,
  skippedPhotoSchema,
  takenPhotoSchema,
} from "./photos";
import { RECORD_RULES } from "./recordRules";

export const kindSchema = z.enum(["checkout", "checkin"]);
export const fuelSchema = z.enum(FUEL_LEVELS, "Choose the fuel level");
export const mileageSourceSchema = z.enum(["ocr", "manual"]);

export const previousReadingSchema = z.object({
  previousMileage: orNull(mileageSchema),
  previousMileageAt: orNull(instantSchema),
  previousMileageOffline: z.boolean().nullish().transform(Boolean),
  lastSyncAt: orNull(instantSchema),
});

const recordFields = z.object({
  id: idSchema,
  locationId: idSchema,
  mva: mvaSchema,
  kind: kindSchema,
  createdBy: idSchema,
  /** The inspector's name as the report prints it. */
  inspectorName: orNull(textSchema(LIMITS.nameLength)),
  startedAt: instantSchema,
  completedAt: instantSchema,
  mileage: orNull(mileageSchema),
  mileageSource: orNull(mileageSourceSchema),
  ...previousReadingSchema.shape,
  fuel: fuelSchema,
  warningLights: z.boolean(),
  lowTire: z.boolean(),
  photos: z.array(photoSchema).max(MAX_PHOTOS),
  damages: z.array(damageSchema).max(LIMITS.pins, `At most ${LIMITS.pins} pins are allowed`),
});

/** A finished inspection as the phone freezes and sends it. */
export const recordSchema = recordFields.superRefine((record, context) => {
  for (const { path, message, holds } of RECORD_RULES) {
    if (!holds(record)) context.addIssue({ code: "custom", path: [path], message });
  }
});

const statusSchema = z.enum(["completed", "uploaded"]);

/** A record with what the server knows of it. A path is null until that file has arrived. */
export const inspectionSchema = recordFields.extend({
  status: statusSchema,
  /** Its place in the car's history, in UTC; see `placeInHistory`. */
  orderedAt: instantSchema,
  sentBy: idSchema,
  pdfPath: z.string().nullable(),
  photos: z.array(
    z.discriminatedUnion("skipped", [
      takenPhotoSchema.extend({ remotePath: z.string().nullable() }),
      skippedPhotoSchema,
    ]),
  ),
});

export const inspectionQuerySchema = pageQuerySchema
  .extend({
    locationId: idSchema.optional(),
    q: textSchema(LIMITS.searchLength).optional(),
    /** Whether 3/8 in `q` is the 3rd of August. */
    dayFirst: z.stringbool().optional(),
    mva: mvaSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "The range ends before it starts",
  });

export const fileUploadSchema = z.object({
  photoId: idSchema,
  step: z.enum([...photoStepSchema.options, "report"]),
  sha256: sha256Schema.optional(),
});

export const fileQuerySchema = z.object({ size: z.literal("thumb").optional() });

export const fileReceiptSchema = z.object({
  id: idSchema,
  sha256: sha256Schema,
  status: statusSchema,
});

export type InspectionKind = z.infer<typeof kindSchema>;
export type InspectionRecord = z.infer<typeof recordSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
export type InspectionQuery = z.infer<typeof inspectionQuerySchema>;
export type FileUpload = z.infer<typeof fileUploadSchema>;
export type FileReceipt = z.infer<typeof fileReceiptSchema>;
