import type { InspectionRecord } from "@onceover/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Row, Spinner } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { reportQuery } from "@/hooks/queries/reports";
import { joined, photographedText } from "@/locales/wording";
import { errorMessage } from "@/services/errors";

/** Has the report made as soon as it shows, so that Share rarely waits. */
export function ReportStatus({ record: { id, photos, damages } }: { record: InspectionRecord }) {
  const { t } = useTranslation();
  const { error, isPending } = useQuery(reportQuery(useServices(), id));
  if (error)
    return (
      <Row
        icon="alert-circle-outline"
        tone="error"
        title={t("finished.reportFailed")}
        detail={errorMessage(error)}
      />
    );

  const newCount = damages.filter(({ isNew }) => isNew).length;
  const marks = t("damage.count", { count: damages.length });
  return (
    <Row
      icon="document-text-outline"
      title={t(isPending ? "finished.reportMaking" : "finished.reportReady")}
      detail={joined(
        photographedText(photos),
        newCount > 0 ? t("damage.ofWhichNew", { marks, count: newCount }) : marks,
      )}
      trailing={isPending && <Spinner />}
    />
  );
}
