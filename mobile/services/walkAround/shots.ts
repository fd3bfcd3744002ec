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

export function createShots({ device, stores }: Context, edit: EditDraft, darkroom: Darkroom) {
  /** Resolves once the picture would survive the app being killed, and does nothing slow first. */
  async function keepShot(
    draft: Draft,
    { step, replacesId, damageId }: ShotPurpose,
    exposure: Exposure,
  ) {
    const id = device.crypto.randomId();
    await device.files.adopt(exposure.uri, photoPaths(draft, id).raw);
    await edit(draft.id, (current) => {
      const replaced = findStep(step) ? picturesOf(current, step)[0]?.id : replacesId;
      const takenAt = toInstant(exposure.takenAt);
      return withShot({
        id,
        step,
        takenAt,
        replacesId: replaced ?? null,
        damageId: damageId ?? null,
      })(current);
    });
    darkroom.developInBackground(draft.id);
  }

  async function keepCloseUp(draft: Draft, damageId: string, uri: string | null) {
    if (uri) await keepShot(draft, { step: "close_up", damageId }, { uri, takenAt: new Date() });
    await edit(draft.id, { closeUpFor: null });
  }

  return {
    keepShot,

    async takeCloseUp(draft: Draft, damageId: string) {
      if (!(await device.camera.askPermission())) throw new PlainFailure(t("camera.deniedBody"));
      // Android may close the app while the system camera is open.
      await edit(draft.id, { closeUpFor: damageId });
      await keepCloseUp(draft, damageId, await device.picker.takePhoto());
    },

    /** Picks up the pictures that were under way when the app last ended. */
    async resumeShots() {
      for (const draft of stores.drafts.all()) {
        darkroom.developInBackground(draft.id);
        if (draft.closeUpFor)
          await keepCloseUp(draft, draft.closeUpFor, await device.picker.recoverPhoto());
      }
    },
  };
}
