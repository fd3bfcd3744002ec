import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QualityHint } from "@/components/capture";
import { PhotoViewer, Thumbnail, useSheetPhotoStyle } from "@/components/photos";
import { Button, Inline, layout, Sheet, showWarning, Touchable, useConfirm } from "@/components/ui";
import { SIZE } from "@/constants/theme";
import { useEditDraft } from "@/hooks/useDraft";
import { useStack } from "@/hooks/useStack";
import { stepName } from "@/locales/wording";
import { isStamped, withoutCloseUp, closeUpOf } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { UnstampedPicture } from "./UnstampedPicture";

interface CloseUpProps {
  draft: Draft;
  pinId: string;
  /** What the pin needs before it is in the draft, where a close-up can join it. */
  missing: string | null;
}

/** Takes a pin's close-up, and then shows it, to be retaken or removed. */
export function CloseUp({ draft, pinId, missing }: CloseUpProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const edit = useEditDraft(draft);
  const { ask, sheet } = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const closeUp = closeUpOf(draft, pinId);
  const style = useSheetPhotoStyle(closeUp && isStamped(closeUp) ? closeUp : undefined);
  const name = stepName("close_up");

  function take() {
    setIsOpen(false);
    if (missing) return showWarning(missing);
    stack.navigate("SinglePhoto", { draftId: draft.id, step: "close_up", damageId: pinId });
  }

  function askToRemove() {
    setIsOpen(false);
    ask({
      title: t("closeUp.removeTitle"),
      body: t("closeUp.removeBody"),
      confirmLabel: t("closeUp.removeConfirm"),
      onConfirm: () => edit(withoutCloseUp(pinId)),
    });
  }

  if (!closeUp) return <Button variant="soft" icon="camera-outline" label={name} onPress={take} />;
  return (
    <>
      <Touchable label={t("closeUp.view")} onPress={() => setIsOpen(true)}>
        <Thumbnail inspection={draft} photo={closeUp} style={styles.thumbnail} />
      </Touchable>
      {closeUp.problem && (
        <View style={styles.ownLine}>
          <QualityHint shots={[closeUp]} onRetake={take} />
        </View>
      )}
      {sheet}
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          {isStamped(closeUp) ? (
            <PhotoViewer inspection={draft} photo={closeUp} label={name} style={style} />
          ) : (
            <UnstampedPicture draft={draft} shot={closeUp} />
          )}
          <Inline>
            <Button
              variant="soft"
              tone="error"
              icon="trash-outline"
              label={t("closeUp.remove")}
              onPress={askToRemove}
              style={layout.fill}
            />
            <Button
              variant="soft"
              icon="camera-outline"
              label={t("capture.retake")}
              onPress={take}
              style={layout.fill}
            />
          </Inline>
          <Button label={t("action.done")} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 75, height: SIZE.control },
  ownLine: { width: "100%" },
});
