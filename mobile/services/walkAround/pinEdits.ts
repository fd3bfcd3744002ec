import { LIMITS, type Damage } from "@onceover/core";
import { t } from "@/locales";
import { UserFacingError } from "../errors";
import type { DraftEdit } from "./editDraft";
import { withoutOrphans } from "./edits";

export const withPin =
  (pin: Damage): DraftEdit =>
  ({ shots, photos, damages }) => {
    if (damages.length >= LIMITS.pins)
      throw new UserFacingError(t("marker.full", { most: LIMITS.pins }));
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

export const withoutCloseUp =
  (pinId: string): DraftEdit =>
  (draft) =>
    withoutOrphans({
      ...draft,
      ...withPinChanged(pinId, { closeUpPhotoId: null })(draft),
      shots: draft.shots.filter(({ damageId }) => damageId !== pinId),
    });
