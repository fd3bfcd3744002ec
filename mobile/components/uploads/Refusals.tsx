import { useTranslation } from "react-i18next";
import { Button, Notice, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { translateMessage } from "@/locales";
import { photoName } from "@/locales/wording";
import type { Unsent } from "@/stores/unsent";

/** What could not be uploaded and why, with the ways on. */
export function Refusals({ unsent: { record, refusals } }: { unsent: Unsent }) {
  const { t } = useTranslation();
  const { uploads } = useServices();
  const { ask, sheet } = useConfirm();
  const photoIds = refusals.flatMap(({ fileId }) => (fileId && fileId !== record.id ? fileId : []));
  const count = photoIds.length;

  function partName(fileId: string | null) {
    if (fileId === null) return t("uploads.theRecord");
    if (fileId === record.id) return t("uploads.theReport");
    return t("uploads.thePhoto", { name: photoName(record.photos, fileId) });
  }

  const askToLeaveOut = () =>
    ask({
      title: t("uploads.leaveOutTitle", { count }),
      body: t("uploads.leaveOutBody", { count }),
      confirmLabel: t("uploads.leaveOutConfirm", { count }),
      onConfirm: () => uploads.acceptLoss(record.id, photoIds),
    });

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
      {count > 0 && (
        <Button
          variant="soft"
          tone="error"
          label={t("uploads.leaveOut", { count })}
          onPress={askToLeaveOut}
        />
      )}
      {sheet}
    </>
  );
}
