import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Row, Sheet } from "@/components/ui";
import { KIND_STYLES } from "@/constants/kinds";
import { useServices } from "@/contexts/ServicesContext";
import type { Draft } from "@/stores/draft";
import { useDiscard } from "./useDiscard";

export function DraftMenu({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  const { discard, sheet } = useDiscard();
  const [isOpen, setIsOpen] = useState(false);
  const otherKind = draft.kind === "checkin" ? "checkout" : "checkin";

  function askToDiscard() {
    setIsOpen(false);
    discard(draft);
  }

  function changeKind() {
    setIsOpen(false);
    return walkAround.edit(draft.id, { kind: otherKind });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("review.more")}
        onPress={() => setIsOpen(true)}
      />
      {sheet ??
        (isOpen && (
          <Sheet title={draft.mva} onClose={() => setIsOpen(false)}>
            <Row
              {...KIND_STYLES[otherKind]}
              title={t(`review.changeTo.${otherKind}`)}
              onPress={changeKind}
            />
            <Row
              icon="trash-outline"
              tone="error"
              title={t("draft.discard")}
              onPress={askToDiscard}
            />
          </Sheet>
        ))}
    </>
  );
}
