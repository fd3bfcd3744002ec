import { findStep, toInstant, type PhotoStep } from "@onceover/core";
import { t } from "@/locales";
import { stepName } from "@/locales/wording";
import type { Draft } from "@/stores/draft";
import type { Context } from "../context";
import { UserFacingError } from "../errors";
import { folderOf, photoPaths } from "../paths";
import type { PhotoProcessor } from "../photos/photoProcessor";
import type { EditDraft } from "./editDraft";
import { withoutPendingPhoto, withPendingPhoto } from "./edits";
import { picturesOf } from "./progress";

/** A picture as the camera hands it over. */
export interface CameraCapture {
  uri: string;
  takenAt: Date;
}

export interface CapturePurpose {
  step: PhotoStep;
  /** The extra photo to retake. A step's own photo is always replaced. */
  replacesId?: string;
  damageId?: string;
}

/** The picture that a new shot is another take of, if there is one. */
function earlierTake(draft: Draft, { step, replacesId, damageId }: CapturePurpose) {
  if (damageId) return draft.shots.findLast((shot) => shot.damageId === damageId)?.id;
  return findStep(step) ? picturesOf(draft, step)[0]?.id : replacesId;
}

export function createCaptures(
  { device, stores }: Context,
  edit: EditDraft,
  photoProcessor: PhotoProcessor,
) {
  /** Resolves once the picture would survive the app being killed, and does nothing slow first. */
  async function saveCapture(
    draft: Draft,
    purpose: CapturePurpose,
    { uri, takenAt }: CameraCapture,
  ) {
    const { step, damageId = null } = purpose;
    const shot = { id: device.crypto.randomId(), step, damageId, takenAt: toInstant(takenAt) };
    const { raw } = photoPaths(draft, shot.id);
    await device.files.moveIn(uri, raw);
    try {
      const hasPicture = device.files
        .list(folderOf(draft))
        .some(({ name, bytes }) => raw.endsWith(name) && bytes > 0);
      if (!hasPicture) throw new UserFacingError(t("failure.notAnImage", { step: stepName(step) }));
      await edit(draft.id, (current) => {
        const replacesId = earlierTake(current, purpose) ?? null;
        return withPendingPhoto({ ...shot, replacesId, problem: null })(current);
      });
    } catch (error) {
      await device.files.remove(raw);
      throw error;
    }
    photoProcessor.processInBackground(draft.id);
  }

  return {
    saveCapture,

    /** Gives up on a shot that cannot be stamped. The photo that it was to replace comes back. */
    async skipUnreadable(draftId: string, shotId: string) {
      await edit(draftId, withoutPendingPhoto(shotId));
      photoProcessor.processInBackground(draftId);
    },

    /** Picks up the pictures that were under way when the app last ended. */
    resumePending: () =>
      Promise.all(stores.drafts.all().map(({ id }) => photoProcessor.processPending(id))),
  };
}
