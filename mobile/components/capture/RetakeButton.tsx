import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { layout, Text, Touchable } from "@/components/ui";
import { CAMERA_COLORS, RADIUS, SIZE } from "@/constants/theme";
import { useStack } from "@/hooks/useStack";
import type { Picture } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { QualityHint } from "./QualityHint";
import { useRetake } from "./useRetake";

interface RetakeProps {
  draft: Draft;
  picture: Picture | undefined;
}

function useRetakeInCamera(draft: Draft) {
  const stack = useStack();
  const { retake, sheet } = useRetake(draft);
  const openCamera = ({ id, step }: Picture) =>
    stack.navigate("SinglePhoto", { draftId: draft.id, step, replacesId: id });
  return { retake: (picture: Picture) => retake(picture, () => openCamera(picture)), sheet };
}

/** For the header of a screen that shows one photo. */
export function RetakeButton({ draft, picture }: RetakeProps) {
  const { t } = useTranslation();
  const { retake, sheet } = useRetakeInCamera(draft);
  if (!picture) return null;
  return (
    <>
      <Touchable
        label={t("capture.retake")}
        onPress={() => retake(picture)}
        style={[layout.centered, styles.pill]}
      >
        <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.2}>
          {t("capture.retake")}
        </Text>
      </Touchable>
      {sheet}
    </>
  );
}

/** The quality hint for a screen that has no camera of its own. */
export function RetakeHint({ draft, picture }: RetakeProps) {
  const { retake, sheet } = useRetakeInCamera(draft);
  return (
    <>
      {picture && <QualityHint shots={[picture]} onRetake={retake} />}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: SIZE.target,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.control,
  },
});
