import { useTranslation } from "react-i18next";
import { pinsOn } from "@/components/photos";
import { useConfirm } from "@/components/ui";
import type { Picture } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

/** Opens the camera for a picture again, asking first if that would cost its pins. */
export function useRetake(draft: Draft) {
  const { t } = useTranslation();
  const { ask, sheet } = useConfirm();

  function retake(picture: Picture | undefined, openCamera: () => void) {
    const count = picture ? pinsOn(draft, picture.id).length : 0;
    if (count === 0) return openCamera();
    ask({
      title: t("capture.retakeTitle"),
      body: t("capture.retakeBody", { count }),
      confirmLabel: t("capture.retakeConfirm"),
      onConfirm: openCamera,
    });
  }

  return { retake, sheet };
}
