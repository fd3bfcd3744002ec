import { z } from "zod";

export const letterheadSchema = z.object({
  companyName: z.string(),
  companyAddress: z.string(),
  companyPhone: z.string(),
  locationName: z.string(),
  locationAddress: z.string(),
});

export type Letterhead = z.infer<typeof letterheadSchema>;
