import { NO_MILEAGE, ODOMETER_STEP } from "@onceover/core";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import type { Draft, DraftPhoto } from "@/stores/draft";
import type { Context } from "../context";
import { photoPaths } from "../paths";
import type { EditDraft } from "../walkAround/editDraft";
import { isStamped, pictureOf } from "../walkAround/progress";
import { withOdometer } from "../walkAround/readings";
import { readOdometerPhoto } from "./odometer";

const READING_TIMEOUT_MS = 60_000;

function unreadPhoto(draft?: Draft): DraftPhoto | undefined {
  const picture = draft?.odometer === null ? pictureOf(draft, ODOMETER_STEP) : undefined;
  return picture && isStamped(picture) ? picture : undefined;
}

/** Gives a function that fills a draft's `odometer` from its dashboard photo, if that is unread. */
export function createDashboardReader({ device, stores, log }: Context, edit: EditDraft) {
  const serially = pLimit(1);

  async function read(draft: Draft, photo: DraftPhoto) {
    const path = photoPaths(draft, photo.id).upright;
    // A retake, Finish and Discard remove the file, and the reading then ends at its next look.
    const isWanted = () => device.files.exists(path);
    const recognizeText = (uri: string) =>
      isWanted() ? device.recognizeText(uri) : Promise.reject(new Error("The photo is gone"));
    try {
      const reading = readOdometerPhoto(
        { ...device, recognizeText },
        { ...photo, path },
        draft.previousMileage,
      );
      return await pTimeout(reading, { milliseconds: READING_TIMEOUT_MS });
    } catch (error) {
      // A dashboard that cannot be read is still a good photo; the mileage is then typed.
      if (isWanted()) log.add("Recognizing text", error);
      return NO_MILEAGE;
    }
  }

  return (draftId: string) =>
    serially(async () => {
      const draft = stores.drafts.get(draftId);
      const photo = unreadPhoto(draft);
      if (!draft || !photo) return;
      const pick = await read(draft, photo);
      await edit(draftId, (current) =>
        unreadPhoto(current)?.id === photo.id ? withOdometer(pick)(current) : {},
      );
    });
}
