import { ODOMETER_STEP, pickMileage, stampText } from "@onceover/core";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import type { Size } from "@/device/types";
import { t } from "@/locales";
import { stepName } from "@/locales/wording";
import type { Draft, Shot } from "@/stores/draft";
import type { Context } from "../context";
import { PlainFailure } from "../failures";
import { photoPaths } from "../paths";
import type { EditDraft } from "../walkAround/editDraft";
import { withOdometer, withoutShot, withPhoto } from "../walkAround/edits";
import { SMALL, SMALL_MOST_BYTES, SMALLER, STAMPED_QUALITY, UPRIGHT } from "./sizes";

const NEXT_PROMPT_FIRST_MS = 100;
const RECOGNITION_TIMEOUT_MS = 60_000;

class NotAnImage extends PlainFailure {}

export type Darkroom = ReturnType<typeof createDarkroom>;

/** Turns raw shots into stamped photos, one at a time, while the inspector walks on. */
export function createDarkroom({ device, stores }: Context, edit: EditDraft) {
  const { files, images } = device;
  const inTurn = pLimit(1);
  const report = (error: unknown) => stores.live.setState({ backgroundFailure: { error } });

  // A dashboard that cannot be read is still a good photo; the mileage is then typed.
  const recognize = (path: string) =>
    pTimeout(device.recognizeText(files.uri(path)), { milliseconds: RECOGNITION_TIMEOUT_MS }).catch(
      () => ({ blocks: [] }),
    );

  async function makeSmallCopy(paths: { stamped: string; small: string }, knownSize: Size) {
    for (const size of [SMALL, SMALLER]) {
      const copy = await images.resize(files.uri(paths.stamped), { ...size, knownSize });
      if (!copy) throw new Error("The stamped photo could not be read back");
      await files.adopt(copy.uri, paths.small);
      if ((await files.read(paths.small)).length <= SMALL_MOST_BYTES) return;
    }
  }

  async function develop(draft: Draft, shot: Shot) {
    const { id, step, takenAt } = shot;
    const paths = photoPaths(draft, id);
    const upright = await images.resize(files.uri(paths.raw), UPRIGHT);
    if (!upright) throw new NotAnImage(t("failure.notAnImage", { step: stepName(step) }));
    await files.adopt(upright.uri, paths.upright);

    // Before the stamp, whose digits could pass for a mileage.
    if (step === ODOMETER_STEP) {
      const text = await recognize(paths.upright);
      await edit(draft.id, (current) => withOdometer(pickMileage(text, current))(current));
    }

    const label = stampText(draft.mva, takenAt);
    const stamped = await images.stamp(await files.read(paths.upright), label, STAMPED_QUALITY);
    await files.write(paths.stamped, stamped);
    await makeSmallCopy(paths, upright);

    const { width, height } = upright;
    const sha256 = await device.crypto.sha256(stamped);
    await edit(draft.id, withPhoto({ id, step, takenAt, stampText: label, width, height, sha256 }));
    await Promise.all([paths.raw, paths.upright].map(files.remove));
  }

  /** Tries every waiting shot once, then fails with the first failure, if there was one. */
  const developAll = (draftId: string) =>
    inTurn(async () => {
      const failures = new Map<string, unknown>();
      for (;;) {
        const draft = stores.drafts.get(draftId);
        if (!draft) return;
        const waiting = draft.shots.filter(({ id }) => !failures.has(id));
        // The inspector is waiting for the mileage, and for nothing else.
        const shot = waiting.find(({ step }) => step === ODOMETER_STEP) ?? waiting[0];
        if (!shot) break;
        await develop(draft, shot).catch(async (error: unknown) => {
          // A picture that was deleted meanwhile took its files along, which is no failure.
          if (!stores.drafts.get(draftId)?.shots.some(({ id }) => id === shot.id)) return;
          failures.set(shot.id, error);
          // Any other failure may pass, so that shot waits for the next try.
          if (error instanceof NotAnImage) await edit(draftId, withoutShot(shot.id));
        });
      }
      for (const failure of failures.values()) throw failure;
    });

  return {
    developAll,
    developInBackground(draftId: string) {
      setTimeout(() => void developAll(draftId).catch(report), NEXT_PROMPT_FIRST_MS);
    },
  };
}
