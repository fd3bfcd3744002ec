import { filesOf, toInstant } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ProgressBar, Row } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useIsDeleted } from "@/hooks/useInspections";
import { useIsOnline, useSession } from "@/hooks/useSession";
import { useUploadActivity } from "@/hooks/useUnsent";
import { timeText } from "@/locales/wording";
import { ApiError } from "@/services/api";
import { errorMessage } from "@/services/errors";
import { isMemberOf } from "@/stores/session";
import type { Unsent } from "@/stores/unsent";
import { Refusals } from "./Refusals";

/** How far an inspection of this phone is on its way to the server. */
export function UploadStatus({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const isDeleted = useIsDeleted(inspectionId);
  const unsent = useStore(useServices().stores.unsent, (all) => all[inspectionId]);

  if (isDeleted) {
    return (
      <Row
        icon="trash-outline"
        tone="error"
        title={t("uploads.deleted")}
        detail={t("uploads.deletedDetail")}
      />
    );
  }
  if (!unsent) {
    return (
      <Row
        icon="cloud-done-outline"
        tone="success"
        title={t("status.uploaded")}
        detail={t("uploads.safe")}
      />
    );
  }
  if (!isMemberOf(session, unsent.record.locationId)) {
    return (
      <Row
        icon="people-outline"
        tone="warning"
        title={t("uploads.forTeammate")}
        detail={t("uploads.forTeammateDetail")}
      />
    );
  }
  return unsent.refusals.length > 0 ? <Refusals unsent={unsent} /> : <OnItsWay unsent={unsent} />;
}

function OnItsWay({ unsent: { record, confirmedFileIds, lostFileIds } }: { unsent: Unsent }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSending, pause } = useUploadActivity(record.id);
  const files = {
    done: confirmedFileIds.length,
    total: filesOf(record).length - lostFileIds.length,
  };
  const progress = <ProgressBar label={t("uploads.progress", files)} {...files} />;

  if (isOnline && isSending) {
    return (
      <Row icon="cloud-upload-outline" tone="secondary" title={t("uploads.progress", files)}>
        {progress}
      </Row>
    );
  }
  const words =
    isOnline && pause
      ? {
          title: t("uploads.paused", { time: timeText(toInstant(new Date(pause.until))) }),
          detail:
            pause.error instanceof ApiError ? t("uploads.pausedDetail") : errorMessage(pause.error),
        }
      : {
          title: t(isOnline ? "uploads.waiting" : "uploads.waitingForSignal"),
          detail: t("uploads.waitingDetail"),
        };
  return (
    <Row icon={isOnline ? "time-outline" : "cloud-offline-outline"} tone="warning" {...words}>
      {files.done > 0 && progress}
    </Row>
  );
}
