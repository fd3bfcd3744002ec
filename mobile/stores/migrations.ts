import { z } from "zod";

/** By store: how to read a value of one format version as a value of the next. */
type Migration = Partial<Record<string, z.ZodType>>;

const FROM_VERSION_1: Migration = {
  draft: z
    .looseObject({
      previousInspectionId: z.unknown(),
      odometer: z
        .looseObject({
          alternatives: z.array(z.number().transform((value) => ({ value, frame: null }))),
        })
        .nullable(),
    })
    .transform((draft) => ({ ...draft, lastAtStartId: draft.previousInspectionId })),
  // The saved cars lack their known damage, so all of them are fetched again.
  fleetSync: z.looseObject({ since: z.string().transform(() => new Date(0).toISOString()) }),
};

/** A new field needs only a default in its schema. Any other change needs an entry here. */
const MIGRATIONS = [FROM_VERSION_1];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

const envelopeSchema = z.object({
  version: z.int().min(1).max(FORMAT_VERSION),
  value: z.unknown(),
});

/**
 * A stored value of any earlier version, in today's shape. Nothing is written until the value
 * next changes, so neither a kill nor a full disk can leave a migration half done.
 */
export function migrate(store: string, stored: unknown): unknown {
  const { version, value } = envelopeSchema.parse(stored);
  return MIGRATIONS.slice(version - 1).reduce(
    (older, migration) => migration[store]?.parse(older) ?? older,
    value,
  );
}
