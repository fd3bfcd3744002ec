import type { z } from "zod";

/** What a form or the server would say is wrong with the input. */
export const problemsWith = (schema: z.ZodType, input: unknown): string[] =>
  schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];
