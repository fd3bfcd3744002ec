import type { InspectionRecord } from "@onceover/core";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { reportQuery } from "@/hooks/queries/reports";

export function ShareButton({ record, variant }: { record: InspectionRecord; variant?: "soft" }) {
  const { t } = useTranslation();
  const services = useServices();
  const queries = useQueryClient();

  async function share() {
    await services.reports.share(record);
    // Sharing makes the report if an earlier try failed.
    await queries.invalidateQueries(reportQuery(services, record.id));
  }

  return (
    <Button variant={variant} icon="share-outline" label={t("action.sharePdf")} onPress={share} />
  );
}
