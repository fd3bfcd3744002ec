import { ODOMETER_STEP, photoProblem, pickMileage, stampText } from "@onceover/core";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import type { Size } from "@/device/types";
import { t } from "@/locales";
import { stepName } from "@/locales/wording";
import type { Draft, PendingPhoto } from "@/stores/draft";
import type { Context } from "../context";
import { UserFacingError } from "../errors";
import { photoPaths } from "../paths";
import type { EditDraft } from "../walkAround/editDraft";
import { withoutPendingPhoto, withPhoto } from "../walkAround/edits";
import { withOdometer } from "../walkAround/readings";
import { STAMPED, UPRIGHT } from "./sizes";

const NEXT_PROMPT_FIRST_MS = 100;
const RECOGNITION_TIMEOUT_MS = 60_000;

class NotAnImage extends UserFacingError {}

export type PhotoProcessor = ReturnType<typeof createPhotoProcessor>;

/** Turns raw shots into stamped photos, one at a time, while the inspector walks on. */
export function createPhotoProcessor({ device, stores, log }: Context, edit: EditDraft) {
  const { files, images } = device;
  const serially = pLimit(1);
  const report = (error: unknown) => stores.runtime.setState({ backgroundFailure: { error } });

  // A dashboard that cannot be read is still a good photo; the mileage is then typed.
  const recognize = (path: string) =>
    pTimeout(device.recognizeText(files.uri(path)), { milliseconds: RECOGNITION_TIMEOUT_MS }).catch(
      (error: unknown) => {
        log.add("Recognizing text", error);
        return { blocks: [] };
      },
    );

  async function processPhoto(draft: Draft, shot: PendingPhoto) {
    const { id, step, takenAt } = shot;
    const paths = photoPaths(draft, id);
    const upright = await images
      .resize(files.uri(paths.raw), UPRIGHT)
      .catch(log.failed("Decoding a photo"));
    if (!upright) throw new NotAnImage(t("failure.notAnImage", { step: stepName(step) }));
    await files.moveIn(upright.uri, paths.upright);

    // Before the stamp, whose digits could pass for a mileage.
    if (step === ODOMETER_STEP) {
      const text = await recognize(paths.upright);
      await edit(draft.id, (current) => withOdometer(pickMileage(text, current))(current));
    }

    const label = stampText(draft.mva, takenAt);
    const { full, small, sample } = await images.stamp(
      await files.read(paths.upright),
      label,
      STAMPED,
    );
    await files.write(paths.stamped, full);
    await files.write(paths.small, small);

    const { width, height } = upright;
    const sha256 = await device.crypto.sha256(full);
    await edit(
      draft.id,
      withPhoto({
        id,
        step,
        takenAt,
        stampText: label,
        width,
        height,
        sha256,
        problem: photoProblem(sample, step),
      }),
    );
    await Promise.all([paths.raw, paths.upright].map(files.remove));
  }

  const pendingPhotos = (draftId: string) => stores.drafts.get(draftId)?.shots ?? [];

  /** Tries each waiting shot once, and gives the failures by shot id. */
  async function tryEach(draft: Draft) {
    const failures = new Map<string, unknown>();
    for (;;) {
      const untried = pendingPhotos(draft.id).filter(({ id }) => !failures.has(id));
      // The inspector is waiting for the mileage, and for nothing else.
      const shot = untried.find(({ step }) => step === ODOMETER_STEP) ?? untried[0];
      if (!shot) return failures;
      await processPhoto(draft, shot).catch((error: unknown) => failures.set(shot.id, error));
    }
  }

  /** Fails if any shot does. One that is no image is dropped; any other waits for the next try. */
  const processPending = (draftId: string) =>
    serially(async () => {
      const draft = stores.drafts.get(draftId);
      if (!draft) return;
      const failures = await tryEach(draft);
      // A shot that was deleted or retaken meanwhile no longer matters.
      const failedIds = pendingPhotos(draftId)
        .map(({ id }) => id)
        .filter((id) => failures.has(id));
      for (const id of failedIds) {
        if (failures.get(id) instanceof NotAnImage) await edit(draftId, withoutPendingPhoto(id));
      }
      if (failedIds[0]) throw failures.get(failedIds[0]);
    });

  return {
    processPending,
    processInBackground(draftId: string) {
      setTimeout(() => void processPending(draftId).catch(report), NEXT_PROMPT_FIRST_MS);
    },
  };
}
