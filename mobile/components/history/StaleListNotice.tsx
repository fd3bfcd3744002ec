import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import type { InspectionList } from "@/hooks/useInspections";
import { useIsOnline } from "@/hooks/useSession";
import { joined, whenText } from "@/locales/wording";
import { isUnreachable } from "@/services/api";

/** Marks a list that comes from the phone alone. */
export function StaleListNotice({ list: { request, savedAt } }: { list: InspectionList }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || isUnreachable(request.error);
  if (!isOffline && !request.isError) return null;
  return (
    <Notice
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      text={joined(
        t(isOffline ? "history.offline" : "history.notRefreshed"),
        savedAt ? t("history.savedAt", { time: whenText(savedAt) }) : t("history.phoneOnly"),
      )}
    />
  );
}
