import { asPrinted, compareMileage, type InspectionRecord, type Reading } from "@onceover/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Notice } from "@/components/ui";
import { MileageFigures } from "./MileageFigures";
import { ReadingBadges } from "./ReadingBadges";
import { RentalNotes } from "./RentalNotes";

interface MileageSummaryProps {
  inspection: InspectionRecord & Reading;
  /** More badges. */
  children?: ReactNode;
}

/** A finished inspection's readings as they now hold and, if that differs, as they were printed. */
export function MileageSummary({ inspection, children }: MileageSummaryProps) {
  const { t } = useTranslation();
  const { completedAt, agreement, revised } = inspection;
  const { previous, difference } = compareMileage(asPrinted(inspection), completedAt);
  const printed = previous
    ? t("mileage.printed", {
        previous: previous.text,
        difference: difference?.text,
        context: difference ? "difference" : undefined,
      })
    : t("mileage.printedNone");

  return (
    <>
      <MileageFigures reading={inspection} proof={inspection} readAt={completedAt} />
      {revised ? (
        <Notice tone="quiet" icon="document-text-outline" text={printed} />
      ) : (
        <RentalNotes inspection={inspection} />
      )}
      <ReadingBadges readings={inspection}>
        {agreement ? (
          <Badge tone="secondary" icon="document-text-outline" text={agreement} />
        ) : null}
        {children}
      </ReadingBadges>
    </>
  );
}
