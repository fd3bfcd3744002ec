import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import type { InspectionList } from "@/hooks/useInspections";
import { useIsOnline } from "@/hooks/useSession";
import { joined, whenText } from "@/locales/wording";
import { isUnreachable } from "@/services/api";

/** Says when a list comes from the phone alone, or leaves out what only a newer app can read. */
export function ListNotices({ list }: { list: InspectionList }) {
  const { t } = useTranslation();
  const { rows, request, savedAt, unreadableCount } = list;
  const isOffline = !useIsOnline() || isUnreachable(request.error);
  return (
    <>
      {rows.length > 0 && (isOffline || request.isError) && (
        <Notice
          icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
          text={joined(
            t(isOffline ? "history.offline" : "history.notRefreshed"),
            savedAt ? t("history.savedAt", { time: whenText(savedAt) }) : t("history.phoneOnly"),
          )}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="primary"
          icon="arrow-up-circle-outline"
          text={t("history.unreadable", { count: unreadableCount })}
        />
      )}
    </>
  );
}

/** Stands where the server's pages end, and the phone's own copies go on. */
export function GapNotice() {
  const { t } = useTranslation();
  return <Notice icon="cloud-offline-outline" text={t("history.gap")} />;
}
