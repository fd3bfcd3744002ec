import { z } from "zod";
import { LIMITS } from "../limits";
import { idSchema } from "./fields";

/** The inspections of which a phone holds copies. */
export const copyCheckSchema = z.object({
  locationId: idSchema,
  ids: z.array(idSchema).max(LIMITS.largestPageSize),
});

/** What became of them. One that the server has whole is in none of these lists. */
export const copyCheckResultSchema = z.object({
  deletedIds: z.array(idSchema),
  unknownIds: z.array(idSchema),
  incomplete: z.array(z.object({ id: idSchema, missingFileIds: z.array(idSchema) })),
});

export type CopyCheck = z.infer<typeof copyCheckSchema>;
export type CopyCheckResult = z.infer<typeof copyCheckResultSchema>;
