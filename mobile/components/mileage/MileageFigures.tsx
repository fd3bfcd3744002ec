import { compareMileage, type Instant, type Reading } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Figures, Stack } from "@/components/ui";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText, dayText } from "@/locales/wording";
import { Caveat } from "./Caveat";
import { OdometerDigits, type OdometerProof } from "./OdometerDigits";
import { usePreviousFigure } from "./usePreviousFigure";

interface MileageFiguresProps {
  reading: Reading;
  readAt: Instant;
  /** Left out where the mileage has a field of its own. */
  proof?: OdometerProof;
}

/** The previous mileage, the mileage and the difference, with a sentence for what is unknown. */
export function MileageFigures({ reading, readAt, proof }: MileageFiguresProps) {
  const { t } = useTranslation();
  const comparison = compareMileage(reading, readAt);
  const { current, difference, origin, caveat } = mileageWording(comparison, dayAndTimeText);
  const previous = usePreviousFigure(comparison, (reading.revised ?? reading).previousReadingId);
  const hasMileage = reading.mileage !== null;

  const figures = [
    comparison.previous && {
      ...previous.figure,
      label: t(proof ? "mileage.previousShort" : "mileage.previous"),
    },
    proof &&
      hasMileage && {
        label: t("mileage.label"),
        value: current,
        note: comparison.isVoid ? t("mileage.voided") : dayText(readAt),
        isStruck: comparison.isVoid,
        picture: <OdometerDigits proof={proof} label={t("mileage.digits")} />,
      },
    comparison.difference && { label: t("mileage.difference"), ...difference },
  ].flatMap((figure) => figure || []);

  return (
    <Stack gap={8}>
      {figures.length > 0 && <Figures figures={figures} />}
      {proof && !hasMileage && <Caveat text={t("mileage.notRecorded")} />}
      <Caveat text={origin} />
      <Caveat text={caveat} />
      {previous.sheet}
    </Stack>
  );
}
