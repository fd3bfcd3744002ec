import { formatMileage, parseTypedMileage } from "@onceover/core";
import { useState } from "react";
import { showFailure } from "@/components/ui";
import type { Draft } from "@/stores/draft";
import { useEditDraft } from "@/hooks/useDraft";

export type MileageEntry = ReturnType<typeof useMileageEntry>;

/** The mileage field: it shows the draft's reading until the inspector types, and saves each key. */
export function useMileageEntry(draft: Draft) {
  const edit = useEditDraft(draft);
  const [typed, setTyped] = useState<string | null>(null);
  const { problem } = parseTypedMileage(typed ?? "");

  return {
    text: typed ?? (draft.mileage === null ? "" : formatMileage(draft.mileage)),
    problem,

    type: (text: string) => {
      setTyped(text);
      edit({ mileage: parseTypedMileage(text).value, mileageSource: "manual" }).catch(
        (error: unknown) => {
          // The field must not go on showing a number that the report would not print.
          setTyped(null);
          showFailure(error);
        },
      );
    },

    tidy: () => problem ?? setTyped(null),

    /** Takes another number that was recognised in the photo. */
    choose: async (mileage: number) => {
      await edit({ mileage, mileageSource: "ocr" });
      setTyped(null);
    },
  };
}
