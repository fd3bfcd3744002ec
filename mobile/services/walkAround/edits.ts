import { LIMITS, ODOMETER_STEP, type StepId } from "@onceover/core";
import { t } from "@/locales";
import type { Draft, DraftPhoto, PendingPhoto } from "@/stores/draft";
import { UserFacingError } from "../errors";
import type { DraftEdit } from "./editDraft";
import { picturesOf } from "./progress";
import { withoutOdometer } from "./readings";

export const withPendingPhoto =
  (shot: PendingPhoto): DraftEdit =>
  (draft) => {
    const shots = [...draft.shots, shot];
    if (picturesOf({ ...draft, shots }, "extra").length > LIMITS.extraPhotos) {
      throw new UserFacingError(t("extras.full", { most: LIMITS.extraPhotos }));
    }
    return { shots, ...(shot.step === ODOMETER_STEP && withoutOdometer(draft)) };
  };

export const withUnreadable =
  (shotId: string): DraftEdit =>
  ({ shots }) => ({
    shots: shots.map((shot) => (shot.id === shotId ? { ...shot, problem: "unreadable" } : shot)),
  });

export const withoutPendingPhoto =
  (shotId: string): DraftEdit =>
  ({ shots }) => {
    const replacesId = shots.find(({ id }) => id === shotId)?.replacesId ?? null;
    // A retake of the dropped shot takes over what that one was to replace.
    const handedOn = shots.map((shot) =>
      shot.replacesId === shotId ? { ...shot, replacesId } : shot,
    );
    return { shots: handedOn.filter(({ id }) => id !== shotId) };
  };

/** A picture's id, and those of all the earlier takes that it is to replace. */
function takesUpTo(pictureId: string, shots: PendingPhoto[]): string[] {
  const replacesId = shots.find(({ id }) => id === pictureId)?.replacesId;
  return replacesId ? [pictureId, ...takesUpTo(replacesId, shots)] : [pictureId];
}

/** Puts a stamped photo in its shot's place. Only now does a retake cost the old photo. */
export const withPhoto =
  (photo: DraftPhoto): DraftEdit =>
  ({ shots, photos, damages }) => {
    const shot = shots.find(({ id }) => id === photo.id);
    if (!shot) return {};
    const takes = takesUpTo(shot.id, shots);
    const old = photos.find(({ id }) => takes.includes(id));
    return withoutOrphans({
      shots: shots.filter(({ id }) => !takes.includes(id)),
      photos: old ? photos.map((each) => (each === old ? photo : each)) : [...photos, photo],
      damages: damages.map((pin) =>
        pin.id === shot.damageId ? { ...pin, closeUpPhotoId: photo.id } : pin,
      ),
    });
  };

export const withoutPicture =
  (pictureId: string): DraftEdit =>
  ({ shots, photos, damages }) => {
    const takes = takesUpTo(pictureId, shots);
    const isKept = ({ id }: { id: string }) => !takes.includes(id);
    return withoutOrphans({ shots: shots.filter(isKept), photos: photos.filter(isKept), damages });
  };

export const withSkipped =
  (step: StepId): DraftEdit =>
  ({ skippedSteps }) => ({ skippedSteps: [...new Set([...skippedSteps, step])] });

type Pictures = Pick<Draft, "shots" | "photos" | "damages">;

/** A pin goes with its photo, and a close-up with its pin. */
export function withoutOrphans({ shots, photos, damages }: Pictures): Pictures {
  const markable = photos.filter(({ step }) => step !== "close_up");
  const pins = damages.filter(({ photoId }) => markable.some(({ id }) => id === photoId));
  return {
    damages: pins,
    photos: photos.filter(
      ({ id, step }) => step !== "close_up" || pins.some((pin) => pin.closeUpPhotoId === id),
    ),
    shots: shots.filter(
      ({ damageId }) => damageId === null || pins.some(({ id }) => id === damageId),
    ),
  };
}
