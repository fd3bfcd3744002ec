import type { InspectionRecord } from "@onceover/core";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { IconButton, showSuccess, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useStack } from "@/hooks/useStack";

export function DeleteInspection({ record }: { record: InspectionRecord }) {
  const { t } = useTranslation();
  const { history, refresh } = useServices();
  const queries = useQueryClient();
  const stack = useStack();
  const { ask, sheet } = useConfirm();

  async function deleteIt() {
    await history.delete(record);
    if (stack.isFocused()) stack.goBack();
    showSuccess(t("detail.deleted"));
    // The car's last mileage may be an earlier reading now.
    await Promise.all([queries.resetQueries(), refresh()]);
  }

  const question = {
    title: t("detail.deleteTitle"),
    body: t("detail.deleteBody"),
    confirmLabel: t("action.delete"),
    onConfirm: deleteIt,
  };
  return (
    <>
      <IconButton icon="trash-outline" label={t("detail.delete")} onPress={() => ask(question)} />
      {sheet}
    </>
  );
}
