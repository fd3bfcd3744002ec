import { ODOMETER_STEP } from "@onceover/core";
import pLimit from "p-limit";
import { t } from "@/locales";
import { photoName } from "@/locales/wording";
import type { Draft, PendingPhoto } from "@/stores/draft";
import type { Context } from "../context";
import { isDiskFull, UserFacingError } from "../errors";
import { photoPaths } from "../paths";
import type { EditDraft } from "../walkAround/editDraft";
import { withPhoto, withUnreadable } from "../walkAround/edits";
import { pictures } from "../walkAround/progress";
import { createDashboardReader } from "./dashboardReader";
import { removePhotoFiles } from "./removePhotoFiles";
import { stampPhoto } from "./stampPhoto";

const NEXT_PROMPT_FIRST_MS = 40;

export type PhotoProcessor = ReturnType<typeof createPhotoProcessor>;

/** Turns raw shots into stamped photos, one at a time, while the inspector walks on. */
export function createPhotoProcessor(context: Context, edit: EditDraft) {
  const { device, stores, log } = context;
  const serially = pLimit(1);
  const readDashboard = createDashboardReader(context, edit);
  const report = (error: unknown) => stores.runtime.setState({ backgroundFailure: { error } });
  const unneededFiles: string[] = [];

  /** Deleting megabytes holds up a save, so it is done just after a shot and not just before one. */
  const removeUnneededFiles = () => void removePhotoFiles(context, unneededFiles.splice(0));

  async function processShot(draft: Draft, shot: PendingPhoto) {
    removeUnneededFiles();
    const photo = await stampPhoto(device, draft, shot).catch(async (cause: unknown) => {
      if (isDiskFull(cause)) throw cause;
      // Low memory looks just like a broken file, so the only copy is kept for another try.
      log.add("Stamping a photo", cause);
      await edit(draft.id, withUnreadable(shot.id));
      throw new UserFacingError(
        t("failure.photoFailed", { photo: photoName(pictures(draft), shot.id) }),
      );
    });
    await edit(draft.id, withPhoto(photo));

    const { raw, upright } = photoPaths(draft, shot.id);
    unneededFiles.push(raw);
    // The odometer is read from the copy with no stamp, whose digits could pass for a mileage.
    if (shot.step === ODOMETER_STEP) readDashboard(draft.id).catch(report);
    else unneededFiles.push(upright);
  }

  /** Tries each shot that is due once, and then fails if any did. */
  const processShots = (draftId: string, isDue: (shot: PendingPhoto) => boolean) =>
    serially(async () => {
      const failures = new Map<string, unknown>();
      for (;;) {
        const draft = stores.drafts.get(draftId);
        if (!draft) return;
        const untried = draft.shots.filter((shot) => isDue(shot) && !failures.has(shot.id));
        // The inspector is waiting for the mileage, and for nothing else.
        const shot = untried.find(({ step }) => step === ODOMETER_STEP) ?? untried[0];
        if (!shot) return throwFirst(failures, draft);
        await processShot(draft, shot).catch((error: unknown) => failures.set(shot.id, error));
      }
    });

  return {
    /** Does all that Finish waits for. A typed mileage need not wait for the odometer's reading. */
    async processPending(draftId: string) {
      await processShots(draftId, () => true).finally(removeUnneededFiles);
      const reading = readDashboard(draftId);
      if (stores.drafts.get(draftId)?.mileageSource === null) await reading;
      else reading.catch(report);
    },

    /** Leaves an unreadable shot alone: the inspector has been told of it. */
    processInBackground(draftId: string) {
      const processNew = () => processShots(draftId, ({ problem }) => problem === null);
      setTimeout(() => {
        Promise.all([processNew(), readDashboard(draftId)]).catch(report);
      }, NEXT_PROMPT_FIRST_MS);
    },
  };
}

/** A shot that was deleted or retaken meanwhile does not count. */
function throwFirst(failures: Map<string, unknown>, draft: Draft) {
  const failed = pictures(draft).find(({ id }) => failures.has(id));
  if (failed) throw failures.get(failed.id);
}
