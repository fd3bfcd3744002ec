import { z } from "zod";
import { DAMAGE_TYPES } from "../damage";
import { LIMITS } from "../limits";
import { STEP_IDS } from "../steps";
import { idSchema, instantSchema, orNull, sha256Schema, textSchema } from "./fields";

/** Every step, every extra, and a close-up for every pin. */
export const MAX_PHOTOS = STEP_IDS.length + LIMITS.extraPhotos + LIMITS.pins;

export const photoStepSchema = z.enum([...STEP_IDS, "extra", "close_up"]);

const indexSchema = z.int().min(0).max(9999);
const sideSchema = z.int().min(1).max(65_535);
const fractionSchema = z.number().min(0).max(1);

/** A box on a photo, in pixels. */
export const frameSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});

export const takenPhotoSchema = z.object({
  id: idSchema,
  step: photoStepSchema,
  index: indexSchema,
  skipped: z.literal(false),
  takenAt: instantSchema,
  stampText: textSchema(LIMITS.nameLength),
  width: sideSchema,
  height: sideSchema,
  sha256: sha256Schema,
});

export const skippedPhotoSchema = z.object({
  id: idSchema,
  step: z.enum(STEP_IDS),
  index: indexSchema,
  skipped: z.literal(true),
});

export const photoSchema = z.discriminatedUnion("skipped", [takenPhotoSchema, skippedPhotoSchema]);

export const damageSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  /** Fractions of the photo's width and height. */
  x: fractionSchema,
  y: fractionSchema,
  type: z.enum(DAMAGE_TYPES),
  isNew: z.boolean().nullish().transform(Boolean),
  note: orNull(textSchema(LIMITS.noteLength)),
  closeUpPhotoId: orNull(idSchema),
});

/** A mark as it was first made, with where and when that was. */
export const knownDamageSchema = damageSchema
  .omit({ isNew: true })
  .extend({ inspectionId: idSchema, step: photoStepSchema, recordedAt: instantSchema });

export type Photo = z.infer<typeof photoSchema>;
export type TakenPhoto = z.infer<typeof takenPhotoSchema>;
export type Damage = z.infer<typeof damageSchema>;
export type KnownDamage = z.infer<typeof knownDamageSchema>;

export const takenPhotos = <Entry extends Photo>(photos: readonly Entry[]) =>
  photos.filter((photo): photo is Extract<Entry, { skipped: false }> => !photo.skipped);
