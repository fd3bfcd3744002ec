import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { useStack } from "@/hooks/useStack";
import type { Picture } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { useRetake } from "./useRetake";

export function RetakeButton({ draft, picture }: { draft: Draft; picture: Picture | undefined }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { retake, sheet } = useRetake(draft);
  if (!picture) return null;

  const openCamera = () =>
    stack.navigate("SinglePhoto", {
      draftId: draft.id,
      step: picture.step,
      replacesId: picture.id,
    });
  return (
    <>
      <IconButton
        icon="refresh"
        label={t("capture.retake")}
        onPress={() => retake(picture, openCamera)}
      />
      {sheet}
    </>
  );
}
