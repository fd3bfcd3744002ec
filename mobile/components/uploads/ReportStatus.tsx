import type { InspectionRecord } from "@onceover/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Row, Spinner } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { reportQuery } from "@/hooks/queries/reports";
import { damageSummary } from "@/locales/damageWording";
import { joined, photographedText } from "@/locales/wording";
import { errorMessage } from "@/services/errors";

/** Has the report made as soon as it shows, so that Share rarely waits. */
export function ReportStatus({ record }: { record: InspectionRecord }) {
  const { t } = useTranslation();
  const { error, isPending } = useQuery(reportQuery(useServices(), record.id));
  if (error)
    return (
      <Row
        icon="alert-circle-outline"
        tone="error"
        title={t("finished.reportFailed")}
        detail={errorMessage(error)}
      />
    );

  return (
    <Row
      icon="document-text-outline"
      title={t(isPending ? "finished.reportMaking" : "finished.reportReady")}
      detail={joined(photographedText(record.photos), damageSummary(record))}
      trailing={isPending && <Spinner />}
    />
  );
}
