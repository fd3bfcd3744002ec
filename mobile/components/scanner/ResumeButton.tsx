import type { OtherInspection } from "@onceover/core";
import { formatDistanceToNow } from "date-fns";
import { useTranslation } from "react-i18next";
import { Button, Stack, Text } from "@/components/ui";
import { useEditDraft } from "@/hooks/useDraft";
import { routesForDraft, useResetAboveHome } from "@/hooks/useStack";
import type { Draft } from "@/stores/draft";

interface ResumeButtonProps {
  draft: Draft;
  /** The car's last inspection, if that came after the draft was started. */
  laterInspection?: OtherInspection | null;
}

/** With the draft's age and author. */
export function ResumeButton({ draft, laterInspection }: ResumeButtonProps) {
  const { t } = useTranslation();
  const resetAboveHome = useResetAboveHome();
  const edit = useEditDraft(draft);
  const age = formatDistanceToNow(draft.startedAt);
  const started = draft.startedBy
    ? t("draft.startedBy", { age, name: draft.startedBy.displayName })
    : t("draft.started", { age });

  async function resume() {
    if (laterInspection) await edit({ laterInspection });
    resetAboveHome(routesForDraft(draft));
  }

  return (
    <Stack gap={4}>
      <Button
        variant={laterInspection ? "soft" : "main"}
        tone="warning"
        icon="play"
        label={t(`scanner.resume.${draft.kind}`)}
        onPress={resume}
      />
      <Text variant="caption" color={laterInspection ? "warning" : "quiet"} centered>
        {laterInspection ? `${started} ${t("draft.overtaken")}` : started}
      </Text>
    </Stack>
  );
}
