import { compareMileage, type Instant } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Figures, Text } from "@/components/ui";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText, dayText } from "@/locales/wording";

export function Caveat({ text }: { text?: string }) {
  return (
    text && (
      <Text variant="caption" color="quiet" centered>
        {text}
      </Text>
    )
  );
}

interface MileageFiguresProps {
  reading: Parameters<typeof compareMileage>[0];
  readAt: Instant;
}

/** Previous, now and the difference, side by side. */
export function MileageFigures({ reading, readAt }: MileageFiguresProps) {
  const { t } = useTranslation();
  const comparison = compareMileage(reading, readAt);
  const { previous, current, difference } = mileageWording(comparison, dayText);
  return (
    <>
      <Figures
        figures={[
          { label: t("mileage.previousShort"), ...previous },
          { label: t("mileage.label"), value: current, note: dayText(readAt) },
          { label: t("mileage.difference"), ...difference },
        ]}
      />
      <Caveat text={mileageWording(comparison, dayAndTimeText).caveat} />
    </>
  );
}
