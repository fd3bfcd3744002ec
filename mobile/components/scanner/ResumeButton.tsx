import { formatDistanceToNow } from "date-fns";
import { useTranslation } from "react-i18next";
import { Button, Stack, Text } from "@/components/ui";
import { routesForDraft, useResetAboveHome } from "@/hooks/useStack";
import type { Draft } from "@/stores/draft";

/** With the draft's age and author, and whether the car has been inspected since. */
export function ResumeButton({ draft, isOvertaken }: { draft: Draft; isOvertaken?: boolean }) {
  const { t } = useTranslation();
  const resetAboveHome = useResetAboveHome();
  const age = formatDistanceToNow(draft.startedAt);
  const started = draft.startedBy
    ? t("draft.startedBy", { age, name: draft.startedBy.displayName })
    : t("draft.started", { age });

  return (
    <Stack gap={4}>
      <Button
        variant={isOvertaken ? "soft" : "main"}
        tone="warning"
        icon="play"
        label={t(`scanner.resume.${draft.kind}`)}
        onPress={() => resetAboveHome(routesForDraft(draft))}
      />
      <Text variant="caption" color={isOvertaken ? "warning" : "quiet"} centered>
        {isOvertaken ? `${started} ${t("draft.overtaken")}` : started}
      </Text>
    </Stack>
  );
}
