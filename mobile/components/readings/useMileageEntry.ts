import { formatMileage, ODOMETER_STEP, parseTypedMileage, withoutOwnCommas } from "@onceover/core";
import { useState } from "react";
import { showFailure } from "@/components/ui";
import { useEditDraft } from "@/hooks/useDraft";
import { pictureOf } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

export type MileageEntry = ReturnType<typeof useMileageEntry>;

/** The mileage field: it shows the draft's reading until the inspector types, and saves each key. */
export function useMileageEntry(draft: Draft) {
  const edit = useEditDraft(draft);
  const [typing, setTyping] = useState<{ text: string; photoId?: string }>();
  const photoId = pictureOf(draft, ODOMETER_STEP)?.id;
  // After a retake the draft decides again: it keeps a typed number, and else takes the new reading.
  const typed = typing?.photoId === photoId ? typing?.text : undefined;
  const { problem } = parseTypedMileage(typed ?? "");
  const stopTyping = () => setTyping(undefined);

  return {
    text: typed ?? (draft.mileage === null ? "" : formatMileage(draft.mileage)),
    problem,

    type: (edited: string) => {
      const text = typed === undefined ? withoutOwnCommas(draft.mileage, edited) : edited;
      setTyping({ text, photoId });
      edit({ mileage: parseTypedMileage(text).value, mileageSource: "manual" }).catch(
        (error: unknown) => {
          // The field must not go on showing a number that the report would not print.
          stopTyping();
          showFailure(error);
        },
      );
    },

    tidy: () => problem ?? stopTyping(),

    /** Takes a number that was recognized in the photo. */
    choose: async (mileage: number) => {
      await edit({ mileage, mileageSource: "ocr" });
      stopTyping();
    },
  };
}
