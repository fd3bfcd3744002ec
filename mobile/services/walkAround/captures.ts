import { findStep, toInstant, type PhotoStep } from "@onceover/core";
import { t } from "@/locales";
import type { Draft } from "@/stores/draft";
import type { Context } from "../context";
import { PlainFailure } from "../failures";
import { photoPaths } from "../paths";
import type { Darkroom } from "../photos/darkroom";
import type { EditDraft } from "./editDraft";
import { withShot } from "./edits";
import { picturesOf } from "./progress";

/** A picture as the camera hands it over. */
export interface Exposure {
  uri: string;
  takenAt: Date;
}

export interface ShotPurpose {
  step: PhotoStep;
  /** The extra photo to retake. A step's own photo is always replaced. */
  replacesId?: string;
  damageId?: string;
}

/** The picture that a new shot is another take of, if there is one. */
function earlierTake(draft: Draft, { step, replacesId, damageId }: ShotPurpose) {
  if (damageId) return draft.shots.findLast((shot) => shot.damageId === damageId)?.id;
  return findStep(step) ? picturesOf(draft, step)[0]?.id : replacesId;
}

export function createShots({ device, stores }: Context, edit: EditDraft, darkroom: Darkroom) {
  /** Resolves once the picture would survive the app being killed, and does nothing slow first. */
  async function keepShot(draft: Draft, purpose: ShotPurpose, { uri, takenAt }: Exposure) {
    const { step, damageId = null } = purpose;
    const shot = { id: device.crypto.randomId(), step, damageId, takenAt: toInstant(takenAt) };
    const { raw } = photoPaths(draft, shot.id);
    await device.files.adopt(uri, raw);
    try {
      await edit(draft.id, (current) =>
        withShot({ ...shot, replacesId: earlierTake(current, purpose) ?? null })(current),
      );
    } catch (error) {
      await device.files.remove(raw);
      throw error;
    }
    darkroom.developInBackground(draft.id);
  }

  async function keepCloseUp(draft: Draft, damageId: string, taking: Promise<string | null>) {
    try {
      const uri = await taking;
      if (uri) await keepShot(draft, { step: "close_up", damageId }, { uri, takenAt: new Date() });
    } finally {
      await edit(draft.id, { closeUpFor: null });
    }
  }

  return {
    keepShot,

    async takeCloseUp(draft: Draft, damageId: string) {
      if (!(await device.camera.askPermission())) throw new PlainFailure(t("camera.deniedBody"));
      // Android may close the app while the system camera is open.
      await edit(draft.id, { closeUpFor: damageId });
      await keepCloseUp(draft, damageId, device.picker.takePhoto());
    },

    /** Picks up the pictures that were under way when the app last ended. */
    async resumeShots() {
      const drafts = stores.drafts.all();
      for (const { id } of drafts) darkroom.developInBackground(id);
      for (const draft of drafts) {
        if (draft.closeUpFor)
          await keepCloseUp(draft, draft.closeUpFor, device.picker.recoverPhoto());
      }
    },
  };
}
