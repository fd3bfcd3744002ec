import { z } from "zod";
import { LIMITS } from "../limits";

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Tells apart problems that share a code. */
  reason: z.string().optional(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});

export type ProblemBody = z.infer<typeof problemSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.largestPageSize).default(LIMITS.defaultPageSize),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
