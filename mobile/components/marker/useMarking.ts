import { useState } from "react";
import { Keyboard } from "react-native";
import { pinsOn, type Point } from "@/components/photos";
import { showIfFails } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useEditDraft } from "@/hooks/useDraft";
import {
  withoutPin,
  freshPin,
  reopenedPin,
  withOpenPin,
  type OpenPin,
} from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

export type PhotoMarking = ReturnType<typeof useMarking>;
export type PinEditing = NonNullable<PhotoMarking["editing"]>;

/** A photo's pins, and the one being edited, whose every change is saved once it is complete. */
export function useMarking(draft: Draft, photoId: string, firstPinId?: string) {
  const { randomId } = useServices().device.crypto;
  const edit = useEditDraft(draft);
  const [open, setOpen] = useState(() => reopenedPin(draft, firstPinId));
  const saved = pinsOn(draft, photoId);
  const close = () => setOpen(null);
  const savedNumber = saved.find(({ id }) => id === open?.id)?.number;

  const editing = open && {
    pin: {
      ...open,
      number: savedNumber ?? draft.damages.length + 1,
    },
    isBlank: open.type === null && open.note === null,
    change(fields: Partial<OpenPin>) {
      setOpen({ ...open, ...fields });
      showIfFails(edit(withOpenPin({ ...open, ...fields })));
    },
    save: () => edit(withOpenPin(open)).then(close),
    remove() {
      close();
      return edit(withoutPin(open.id));
    },
  };

  const select = (pinId: string) => setOpen(reopenedPin(draft, pinId));

  function tap(point: Point, pinId?: string) {
    if (editing && !editing.isBlank) Keyboard.dismiss();
    else if (pinId && pinId !== open?.id) select(pinId);
    else setOpen(freshPin(draft, { ...point, id: randomId(), photoId }));
  }

  const pins = editing ? [...saved.filter(({ id }) => id !== open.id), editing.pin] : saved;
  const hasUnsavedWork = editing !== null && !editing.isBlank && savedNumber === undefined;
  return { pins, editing, hasUnsavedWork, select, tap };
}
