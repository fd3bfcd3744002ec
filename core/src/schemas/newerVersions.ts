import { z } from "zod";
import { pageOf } from "./envelopes";
import { orNull } from "./fields";
import { inspectionSchema, remotePhotoSchema } from "./inspections";
import { damageSchema, knownDamageSchema, photoStepSchema, skippedPhotoSchema } from "./photos";
import { previousReadingSchema } from "./previous";

// Phones update weeks apart, so these read what a newer app made as well as this one can.

const typeOrOther = damageSchema.shape.type.catch("other");
const stepOrExtra = photoStepSchema.catch("extra");
const previousReading = previousReadingSchema.shape.previousReading.catch(null);

const readableOf = <Item>(item: z.ZodType<Item>, entries: unknown[]): Item[] =>
  entries.flatMap((entry) => {
    const { success, data } = item.safeParse(entry);
    return success ? [data] : [];
  });

/** A list without the entries that cannot be read. */
export const readableListOf = <Item>(item: z.ZodType<Item>) =>
  z.array(z.unknown()).transform((entries) => readableOf(item, entries));

export const readableKnownDamageSchema = knownDamageSchema.extend({
  type: typeOrOther,
  step: stepOrExtra,
});

const readablePhotoSchema = remotePhotoSchema.extend({ step: stepOrExtra }).or(skippedPhotoSchema);

/** `needsUpdate` is set when only a part of it could be read. */
export const readableInspectionSchema = z.union([
  inspectionSchema.extend({ needsUpdate: z.boolean().optional() }),
  inspectionSchema.extend({
    photos: readableListOf(readablePhotoSchema),
    damages: z.array(damageSchema.extend({ type: typeOrOther })),
    existingDamage: z.array(readableKnownDamageSchema).nullable().catch(null),
    previousReading,
    previousInspection: inspectionSchema.shape.previousInspection.catch(null),
    laterInspection: inspectionSchema.shape.laterInspection.catch(null),
    revised: orNull(previousReadingSchema.extend({ previousReading })),
    needsUpdate: z.boolean().default(true),
  }),
]);

/** A page of the items that can be read, and the number of those that cannot. */
export const readablePageOf = <Item>(item: z.ZodType<Item>) =>
  pageOf(z.unknown()).transform(({ items: all, nextCursor }) => {
    const items = readableOf(item, all);
    return { items, nextCursor, unreadableCount: all.length - items.length };
  });

export type ReadableInspection = z.infer<typeof inspectionSchema> & { needsUpdate?: boolean };
