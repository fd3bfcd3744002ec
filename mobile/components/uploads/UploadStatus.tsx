import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button, Notice, ProgressBar, Row } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useIsOnline, useSession } from "@/hooks/useSession";
import { translateMessage } from "@/locales";
import { photoName } from "@/locales/wording";
import { partsOf } from "@/services/uploads";
import { isMemberOf } from "@/stores/session";
import type { Unsent } from "@/stores/unsent";

/** How far an inspection of this phone is on its way to the server. */
export function UploadStatus({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const { stores } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const unsent = useStore(stores.unsent, (all) => all[inspectionId]);
  const isSending = useStore(stores.runtime, ({ sending }) => sending[inspectionId]);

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
  if (unsent.refusals.length > 0) return <Refusals unsent={unsent} />;

  const files = { done: unsent.confirmedFileIds.length, total: partsOf(unsent.record).length };
  const progress = <ProgressBar label={t("uploads.progress", files)} {...files} />;
  if (isSending && isOnline) {
    return (
      <Row icon="cloud-upload-outline" tone="secondary" title={t("uploads.progress", files)}>
        {progress}
      </Row>
    );
  }
  return (
    <Row
      icon={isOnline ? "time-outline" : "cloud-offline-outline"}
      tone="warning"
      title={t(isOnline ? "uploads.waiting" : "uploads.waitingForSignal")}
      detail={t("uploads.waitingDetail")}
    >
      {files.done > 0 && progress}
    </Row>
  );
}

function Refusals({ unsent: { record, refusals } }: { unsent: Unsent }) {
  const { t } = useTranslation();
  const { uploads } = useServices();

  function partName(fileId: string | null) {
    if (fileId === null) return t("uploads.theRecord");
    return fileId === record.id ? t("uploads.theReport") : photoName(record.photos, fileId);
  }

  return (
    <>
      {refusals.map(({ fileId, reason }) => (
        <Notice
          key={fileId}
          tone="error"
          icon="alert-circle-outline"
          text={t("uploads.refused", { part: partName(fileId), reason: translateMessage(reason) })}
        />
      ))}
      <Button
        variant="soft"
        icon="refresh"
        label={t("uploads.retry")}
        onPress={() => uploads.retry([record.id])}
      />
    </>
  );
}
