import { LIMITS, type Damage, type MileagePick, type StepId } from "@onceover/core";
import { t } from "@/locales";
import type { Draft, DraftPhoto, Shot } from "@/stores/draft";
import { PlainFailure } from "../failures";
import type { DraftEdit } from "./editDraft";
import { picturesOf } from "./progress";

export const withShot =
  (shot: Shot): DraftEdit =>
  (draft) => {
    const shots = [...draft.shots, shot];
    if (picturesOf({ ...draft, shots }, "extra").length > LIMITS.extraPhotos) {
      throw new PlainFailure(t("extras.full", { most: LIMITS.extraPhotos }));
    }
    return { shots };
  };

export const withoutShot =
  (shotId: string): DraftEdit =>
  ({ shots }) => {
    const replacesId = shots.find(({ id }) => id === shotId)?.replacesId ?? null;
    // A retake of the dropped shot takes over what that one was to replace.
    const handedOn = shots.map((shot) =>
      shot.replacesId === shotId ? { ...shot, replacesId } : shot,
    );
    return { shots: handedOn.filter(({ id }) => id !== shotId) };
  };

/** Puts a stamped photo in its shot's place. Only now does a retake cost the old photo. */
export const withPhoto =
  (photo: DraftPhoto): DraftEdit =>
  (draft) => {
    const shot = draft.shots.find(({ id }) => id === photo.id);
    if (!shot) return {};
    const isRetake = draft.photos.some(({ id }) => id === shot.replacesId);
    return withoutOrphans({
      shots: draft.shots.filter((each) => each !== shot),
      photos: isRetake
        ? draft.photos.map((each) => (each.id === shot.replacesId ? photo : each))
        : [...draft.photos, photo],
      damages: draft.damages.map((pin) =>
        pin.id === shot.damageId ? { ...pin, closeUpPhotoId: photo.id } : pin,
      ),
    });
  };

export const withoutPicture =
  (pictureId: string): DraftEdit =>
  ({ shots, photos, damages }) => {
    const replacedId = shots.find(({ id }) => id === pictureId)?.replacesId;
    const isKept = ({ id }: { id: string }) => id !== pictureId && id !== replacedId;
    return withoutOrphans({ shots: shots.filter(isKept), photos: photos.filter(isKept), damages });
  };

export const withSkipped =
  (step: StepId): DraftEdit =>
  ({ skippedSteps }) => ({ skippedSteps: [...new Set([...skippedSteps, step])] });

export const withPin =
  (pin: Damage): DraftEdit =>
  ({ shots, photos, damages }) => {
    if (damages.length >= LIMITS.pins)
      throw new PlainFailure(t("marker.full", { most: LIMITS.pins }));
    return withoutOrphans({ shots, photos, damages: [...damages, pin] });
  };

export const withPinChanged =
  (pinId: string, change: Partial<Damage>): DraftEdit =>
  ({ damages }) => ({
    damages: damages.map((pin) => (pin.id === pinId ? { ...pin, ...change } : pin)),
  });

export const withoutPin =
  (pinId: string): DraftEdit =>
  ({ shots, photos, damages }) =>
    withoutOrphans({ shots, photos, damages: damages.filter(({ id }) => id !== pinId) });

/** A reading that arrives late never overwrites typing. */
export const withOdometer =
  (odometer: MileagePick): DraftEdit =>
  ({ mileageSource }) =>
    mileageSource === "manual"
      ? { odometer }
      : { odometer, mileage: odometer.value, mileageSource: "ocr" };

type Pictures = Pick<Draft, "shots" | "photos" | "damages">;

/** A pin goes with its photo, and a close-up with its pin. */
function withoutOrphans({ shots, photos, damages }: Pictures): Pictures {
  const pins = damages.filter(({ photoId }) => photos.some(({ id }) => id === photoId));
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
