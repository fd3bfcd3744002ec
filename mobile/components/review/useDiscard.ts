import { useTranslation } from "react-i18next";
import { useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useStack } from "@/hooks/useStack";
import type { Draft } from "@/stores/draft";

export function useDiscard() {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  const stack = useStack();
  const { ask, sheet } = useConfirm();

  const discard = (draft: Draft) =>
    ask({
      title: t("draft.discardTitle", { mva: draft.mva }),
      body: t("draft.discardBody"),
      confirmLabel: t("draft.discardConfirm"),
      onConfirm() {
        stack.popTo("Home");
        return walkAround.discard(draft);
      },
    });

  return { discard, sheet };
}
