import type { InspectionRecord } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { IconButton, showSuccess, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { deletionMutation } from "@/hooks/queries/inspections";
import { useStack } from "@/hooks/useStack";

export function DeleteInspection({ record }: { record: InspectionRecord }) {
  const { t } = useTranslation();
  const deletion = useMutation(deletionMutation(useServices(), record));
  const stack = useStack();
  const { ask, sheet } = useConfirm();

  async function deleteIt() {
    await deletion.mutateAsync();
    if (stack.isFocused()) stack.goBack();
    showSuccess(t("detail.deleted"));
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
