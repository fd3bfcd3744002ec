import {
  groupDamage,
  isSameSpot,
  type Damage,
  type DamageType,
  type KnownDamage,
} from "@onceover/core";
import type { Draft } from "@/stores/draft";
import type { DraftEdit } from "./editDraft";
import { withPin, withPinChanged } from "./pinEdits";
import type { Picture } from "./progress";
import { newDamageDefault } from "./rental";

type PinPlace = Pick<Damage, "id" | "photoId" | "x" | "y">;

/** The pin being edited. Null stands for what the inspector has not chosen yet. */
export interface OpenPin extends PinPlace {
  type: DamageType | null;
  isNew: boolean | null;
  note: string | null;
  /** Known damage that the inspector has said is not this. */
  differsFromIds: string[];
}

export function freshPin(draft: Draft, place: PinPlace): OpenPin {
  const start = newDamageDefault(draft);
  const isNew = start === "ask" ? null : start === "on";
  return { ...place, type: null, isNew, note: null, differsFromIds: [] };
}

export function reopenedPin(draft: Draft, pinId: string | undefined): OpenPin | null {
  const saved = draft.damages.find(({ id }) => id === pinId);
  if (!saved) return null;
  const { closeUpPhotoId, ...pin } = saved;
  return { ...pin, differsFromIds: knownDamageAt(draft, pin).map(({ id }) => id) };
}

function knownDamageAt(draft: Draft, { photoId, x, y }: PinPlace): KnownDamage[] {
  const step = draft.photos.find(({ id }) => id === photoId)?.step;
  return groupDamage(draft).existing.filter((known) => step && isSameSpot(known, { step, x, y }));
}

/** The known damage that this pin may be marking a second time. */
export const possibleDuplicates = (draft: Draft, pin: OpenPin): KnownDamage[] =>
  knownDamageAt(draft, pin).filter(({ id }) => !pin.differsFromIds.includes(id));

export function missingChoice({ type, isNew }: OpenPin): "type" | "isNew" | null {
  if (type === null) return "type";
  return isNew === null ? "isNew" : null;
}

/** Puts the pin in the draft, unless a choice is missing: no report prints a guess. */
export const withOpenPin =
  ({ differsFromIds, type, isNew, note, ...place }: OpenPin): DraftEdit =>
  (draft) => {
    if (type === null || isNew === null) return {};
    const pin = { ...place, type, isNew, note: note?.trim() || null };
    const isSaved = draft.damages.some(({ id }) => id === pin.id);
    return (isSaved ? withPinChanged(pin.id, pin) : withPin({ ...pin, closeUpPhotoId: null }))(
      draft,
    );
  };

export function closeUpOf({ shots, photos, damages }: Draft, pinId: string): Picture | undefined {
  const photoId = damages.find(({ id }) => id === pinId)?.closeUpPhotoId;
  return (
    shots.findLast(({ damageId }) => damageId === pinId) ?? photos.find(({ id }) => id === photoId)
  );
}
