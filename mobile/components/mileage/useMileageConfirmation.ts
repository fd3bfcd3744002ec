import { useTranslation } from "react-i18next";
import { useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { mileageWording } from "@/locales/mileageWording";
import { dayText } from "@/locales/wording";
import { draftMileage, needsMileageConfirmed } from "@/services/walkAround";

/** Goes on at once, unless the mileage is below the previous one and nobody has confirmed it. */
export function useMileageConfirmation(draftId: string) {
  const { t } = useTranslation();
  const { stores, walkAround } = useServices();
  const { ask, sheet } = useConfirm();

  function onceConfirmed(goOn: () => unknown) {
    // The odometer or the server may have answered since the screen was drawn.
    const draft = stores.drafts.get(draftId);
    if (!draft || !needsMileageConfirmed(draft)) return goOn();
    const comparison = draftMileage(draft);
    const { previous, current } = mileageWording(comparison, dayText);
    const confirmedDifference = comparison.difference?.value ?? null;
    return ask({
      title: t("mileage.lowerTitle"),
      body: t("mileage.lowerBody", { current, previous: previous.value }),
      confirmLabel: t("mileage.lowerConfirm", { current }),
      isHarmless: true,
      onConfirm: () => walkAround.edit(draftId, { confirmedDifference }).then(goOn),
    });
  }

  return { onceConfirmed, sheet };
}
