import { z } from "zod";

export const letterheadSchema = z.object({
  companyName: z.string(),
  companyAddress: z.string(),
  companyPhone: z.string(),
  /** The logo's path on the server. */
  logoPath: z.string().nullable().default(null),
  locationName: z.string(),
  locationAddress: z.string(),
  locationPhone: z.string().nullable().default(null),
});

export type Letterhead = z.infer<typeof letterheadSchema>;
