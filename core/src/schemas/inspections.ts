import { z } from "zod";
import { LIMITS } from "../limits";
import { pageQuerySchema } from "./envelopes";
import {
  agreementSchema,
  dateSchema,
  fuelSchema,
  idSchema,
  instantSchema,
  kindSchema,
  lineSchema,
  mileageSchema,
  mvaSchema,
  orNull,
  sha256Schema,
  textSchema,
} from "./fields";
import {
  damageSchema,
  frameSchema,
  MAX_PHOTOS,
  photoSchema,
  photoStepSchema,
  skippedPhotoSchema,
  takenPhotoSchema,
} from "./photos";
import { knownHistorySchema, previousReadingSchema } from "./previous";
import { RECORD_RULES } from "./recordRules";

export const mileageSourceSchema = z.enum(["ocr", "manual"]);

const recordFields = z.object({
  id: idSchema,
  locationId: idSchema,
  mva: mvaSchema,
  kind: kindSchema,
  createdBy: idSchema,
  /** The inspector's name as the report prints it. */
  inspectorName: orNull(textSchema(LIMITS.nameLength)),
  /** Who started it, when a teammate finished it. */
  startedByName: orNull(textSchema(LIMITS.nameLength)),
  agreement: orNull(agreementSchema),
  startedAt: instantSchema,
  completedAt: instantSchema,
  /** The completion time by the server's clock, when the phone's was known to be wrong. */
  correctedCompletedAt: orNull(instantSchema),
  mileage: orNull(mileageSchema),
  mileageSource: orNull(mileageSourceSchema),
  /** Where the mileage was read on the dashboard photo. */
  odometerFrame: orNull(frameSchema),
  ...knownHistorySchema.shape,
  fuel: fuelSchema,
  warningLights: z.boolean(),
  lowTire: z.boolean(),
  photos: z.array(photoSchema).max(MAX_PHOTOS),
  damages: z.array(damageSchema).max(LIMITS.pins, `At most ${LIMITS.pins} pins are allowed`),
  clearedDamageIds: orNull(z.array(idSchema).max(LIMITS.existingDamage)),
});

/** The fields that a record may leave out, with the values that they then have. */
export const OPTIONAL_RECORD_FIELDS: Partial<InspectionRecord> = recordFields.partial().parse({});

/** A finished inspection as the phone freezes and sends it. */
export const recordSchema = recordFields.superRefine((record, context) => {
  for (const { path, message, holds } of RECORD_RULES) {
    if (!holds(record)) context.addIssue({ code: "custom", path: [path], message });
  }
});

export const voidRequestSchema = z.object({
  reason: lineSchema("Say why the mileage is wrong", LIMITS.noteLength),
});

const mileageVoidSchema = voidRequestSchema.extend({
  voidedBy: idSchema,
  voidedByName: z.string(),
  voidedAt: instantSchema,
});

const statusSchema = z.enum(["completed", "uploaded"]);

export const remotePhotoSchema = takenPhotoSchema.extend({ remotePath: z.string().nullable() });

/** A record with what the server knows of it. A path is null until that file has arrived. */
export const inspectionSchema = recordFields.extend({
  status: statusSchema,
  /** Its place in the car's history, in UTC; see `orderHistory`. */
  orderedAt: instantSchema,
  sentBy: idSchema,
  mileageVoid: orNull(mileageVoidSchema),
  /** The reading that now comes before it, when that is not the one that its report printed. */
  revised: orNull(previousReadingSchema),
  pdfPath: z.string().nullable(),
  photos: z.array(z.discriminatedUnion("skipped", [remotePhotoSchema, skippedPhotoSchema])),
});

export const inspectionQuerySchema = pageQuerySchema
  .extend({
    locationId: idSchema.optional(),
    q: textSchema(LIMITS.searchLength).optional(),
    /** Whether 3/8 in `q` is the 3rd of August. */
    dayFirst: z.stringbool().optional(),
    mva: mvaSchema.optional(),
    newDamage: z.stringbool().optional(),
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

export const fileQuerySchema = z.object({ size: z.enum(["thumb", "medium"]).optional() });

export const fileReceiptSchema = z.object({
  id: idSchema,
  sha256: sha256Schema,
  status: statusSchema,
});

export type InspectionKind = z.infer<typeof kindSchema>;
export type InspectionRecord = z.infer<typeof recordSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
export type InspectionQuery = z.infer<typeof inspectionQuerySchema>;
export type MileageVoid = z.infer<typeof mileageVoidSchema>;
export type PhotoSize = NonNullable<z.infer<typeof fileQuerySchema>["size"]>;
export type FileUpload = z.infer<typeof fileUploadSchema>;
export type FileReceipt = z.infer<typeof fileReceiptSchema>;
