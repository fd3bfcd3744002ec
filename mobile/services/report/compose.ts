import type { ReportFacts } from "./content";
import { reportDocument } from "./document";
import { gatherPictures, type PictureTools } from "./pictures";

/** Android may print nothing for HTML over 14 MB. */
const MAX_CHARACTERS = 13_500_000;
// A JPEG's bytes fall a little more slowly than its area.
const UNDERSHOOT = 0.9;

/** A report's HTML. One with very many pictures has them at a lower resolution. */
export async function composeReport(
  facts: ReportFacts,
  tools: PictureTools,
  scale = 1,
): Promise<string> {
  const document = reportDocument({ ...facts, ...(await gatherPictures(facts, tools, scale)) });
  const fit = MAX_CHARACTERS / document.length;
  return fit >= 1
    ? document.toString()
    : composeReport(facts, tools, scale * UNDERSHOOT * Math.sqrt(fit));
}
