import { findStep, takenPhotos, type PhotoStep } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { usePreviousInspection } from "@/hooks/usePreviousInspection";
import { dayText, joined, stepName } from "@/locales/wording";
import type { Draft } from "@/stores/draft";

const WHY_NO_PHOTO = { loading: undefined, deleted: "deleted", notOnPhone: "offline" } as const;

export type LastTime = NonNullable<ReturnType<typeof useLastTime>>;

/** The same step in the car's previous inspection. Null for a first visit, and for an extra photo. */
export function useLastTime(draft: Draft, step: PhotoStep) {
  const { t } = useTranslation();
  const { inspection, missing } = usePreviousInspection(draft.previousInspectionId);
  if (missing === "none" || !findStep(step)) return null;

  const photo = takenPhotos(inspection?.photos ?? []).find((each) => each.step === step);
  const { kind, completedAt } = inspection ?? draft.previousInspection ?? {};
  return {
    /** "Check-out · Mar 5". */
    caption: joined(
      t(kind ? `kind.${kind}` : "capture.lastTime"),
      completedAt && dayText(completedAt),
    ),
    label: t("capture.lastTimeOf", { step: stepName(step) }),
    /** Its pins have no numbers, which belong to today's. */
    shown: inspection &&
      photo && {
        inspection,
        photo,
        pins: inspection.damages.filter(({ photoId }) => photoId === photo.id),
      },
    whyMissing: missing ? WHY_NO_PHOTO[missing] : ("notTaken" as const),
  };
}
