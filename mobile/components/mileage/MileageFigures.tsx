import type { MileageComparison } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Figures, Text } from "@/components/ui";
import { dayAndTimeText, dayText, mileageWording } from "@/locales/wording";

export function Caveat({ text }: { text?: string }) {
  return (
    text && (
      <Text variant="caption" ink="quiet" centered>
        {text}
      </Text>
    )
  );
}

/** Previous, now and the difference, side by side. */
export function MileageFigures({ comparison }: { comparison: MileageComparison }) {
  const { t } = useTranslation();
  const { previous, current, difference } = mileageWording(comparison, dayText);
  return (
    <>
      <Figures
        figures={[
          { label: t("mileage.previousShort"), ...previous },
          { label: t("mileage.now"), value: current },
          { label: t("mileage.difference"), ...difference },
        ]}
      />
      <Caveat text={mileageWording(comparison, dayAndTimeText).caveat} />
    </>
  );
}
