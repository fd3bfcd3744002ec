import { useTranslation } from "react-i18next";
import { Button, EmptyState, layout, Spinner, Stack, Text } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import type { Draft, PendingPhoto } from "@/stores/draft";

/** In the place of a shot that is still being processed, or that could not be. */
export function UnstampedPicture({ draft, shot }: { draft: Draft; shot: PendingPhoto }) {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  if (!shot.problem) {
    return (
      <Stack style={[layout.centered, { flexGrow: 1, padding: 24 }]}>
        <Spinner size="large" />
        <Text color="quiet">{t("marker.preparing")}</Text>
      </Stack>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t("quality.unreadableTitle")}
      body={t("quality.unreadableBody")}
    >
      <Button
        variant="soft"
        icon="refresh"
        label={t("action.tryAgain")}
        onPress={() => walkAround.processPending(draft.id)}
      />
      <Button
        variant="plain"
        label={t("quality.skip")}
        onPress={() => walkAround.skipUnreadable(draft.id, shot.id)}
      />
    </EmptyState>
  );
}
