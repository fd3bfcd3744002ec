import { STEP_IDS, type PhotoStep, type StepId } from "@onceover/core";
import { differenceInHours } from "date-fns";
import type { Draft, DraftPhoto, PendingPhoto } from "@/stores/draft";

const STALE_AFTER_HOURS = 24;
const PHOTO_ORDER: PhotoStep[] = [...STEP_IDS, "extra", "close_up"];

/** A stamped photo, or a shot on its way to being one. */
export type Picture = DraftPhoto | PendingPhoto;

export const isStamped = (picture: Picture): picture is DraftPhoto => "sha256" in picture;

export const inWalkingOrder = <Entry extends { step: PhotoStep }>(
  entries: readonly Entry[],
): Entry[] => PHOTO_ORDER.flatMap((step) => entries.filter((entry) => entry.step === step));

/** What the inspector sees: a retake stands in for the old photo from the moment it is taken. */
export function pictures({ shots, photos }: Draft): Picture[] {
  function latestTakes(picture: Picture): Picture[] {
    const retakes = shots.filter(({ replacesId }) => replacesId === picture.id);
    return retakes.length > 0 ? retakes.flatMap(latestTakes) : [picture];
  }
  const all = [...photos, ...shots];
  const firstTakes = shots.filter(({ replacesId }) => !all.some(({ id }) => id === replacesId));
  return inWalkingOrder([...photos, ...firstTakes].flatMap(latestTakes));
}

export const picturesOf = (draft: Draft, step: PhotoStep): Picture[] =>
  pictures(draft).filter((picture) => picture.step === step);

export const pictureOf = (draft: Draft, step: StepId): Picture | undefined =>
  picturesOf(draft, step)[0];

export type StepState = "taken" | "skipped" | "open";

export function stepState(draft: Draft, step: StepId): StepState {
  if (pictureOf(draft, step)) return "taken";
  return draft.skippedSteps.includes(step) ? "skipped" : "open";
}

/** The next step that is neither taken nor skipped, going on from `after` and round again. */
export function nextOpenStep(draft: Draft, after?: StepId): StepId | undefined {
  const start = after ? STEP_IDS.indexOf(after) + 1 : 0;
  return [...STEP_IDS.slice(start), ...STEP_IDS.slice(0, start)].find(
    (step) => stepState(draft, step) === "open",
  );
}

/** What stands between a draft and Finish. */
export function whatIsMissing(draft: Draft): "photo" | "fuel" | null {
  if (pictures(draft).length === 0) return "photo";
  return draft.fuel === null ? "fuel" : null;
}

export const isStale = ({ startedAt }: Draft): boolean =>
  differenceInHours(new Date(), startedAt) >= STALE_AFTER_HOURS;
