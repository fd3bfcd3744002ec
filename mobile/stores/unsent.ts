import {
  idSchema,
  instantSchema,
  orNull,
  previousReadingSchema,
  recordSchema,
  type InspectionRecord,
} from "@onceover/core";
import { z } from "zod";
import { letterheadSchema, type Letterhead } from "./letterhead";

/** A finished inspection, from Finish until the server has confirmed all of it. */
export const unsentSchema = z.object({
  record: recordSchema,
  letterhead: letterheadSchema,
  /** The phone's estimate, until the server gives its own. */
  orderedAt: instantSchema,
  /** Set when the reading that it cites is deleted or voided before the server has the record. */
  revised: orNull(previousReadingSchema),
  isRecordConfirmed: z.boolean(),
  /** Photo ids, and the inspection's own id for the PDF. */
  confirmedFileIds: z.array(idSchema),
  /** What cannot be sent as it is; a null file is the record itself. */
  refusals: z.array(z.object({ fileId: idSchema.nullable(), reason: z.string() })),
  /** The photos whose loss the user has accepted. */
  lostFileIds: z.array(idSchema).default([]),
});

export type Unsent = z.infer<typeof unsentSchema>;

export const newUnsent = (
  record: InspectionRecord,
  letterhead: Letterhead,
  orderedAt: string,
): Unsent => ({
  record,
  letterhead,
  orderedAt,
  revised: null,
  isRecordConfirmed: false,
  confirmedFileIds: [],
  refusals: [],
  lostFileIds: [],
});
