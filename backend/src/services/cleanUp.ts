import { subDays, subHours } from "date-fns";
import type { Context } from "../context";
import { removeStaleScratchFiles } from "../media";
import { logoFolder } from "./logos";

// Long enough to resubmit a request with its logo.
const REJECTED_LOGO_DAYS = 30;

/** Clears what has expired and what a crash left behind. Several servers may do so at once. */
export async function cleanUp({ models, media, clock }: Context): Promise<void> {
  const now = clock();
  // A sign-in also counts its address's codes of the last day.
  await models.signIns.removeExpired(subHours(now, 24));
  await models.sessions.removeExpired(now);
  await models.invites.removeExpired(now);
  await models.locationRequests.dropRejectedLogos(subDays(now, REJECTED_LOGO_DAYS));

  // No request is still at work on anything that has lain untouched for an hour.
  const settled = subHours(now, 1);
  await removeStaleScratchFiles(media, settled);
  for (const { folder } of await models.discards.list(settled)) {
    await media.removeFolder(folder);
    await models.discards.remove(folder);
  }
  for (const { id } of await models.logos.listUnused(settled)) {
    await media.removeFolder(logoFolder(id));
    await models.logos.remove(id);
  }
}
