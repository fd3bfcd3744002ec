import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, layout, Text } from "@/components/ui";
import { usePalette } from "@/contexts/ThemeContext";
import { useBoxSize } from "./useBoxSize";

const SENTENCE_FROM_WIDTH = 180;

const ICONS = {
  offline: "cloud-offline-outline",
  notUploaded: "cloud-upload-outline",
  notTaken: "play-skip-forward-outline",
  deleted: "trash-outline",
  failed: "alert-circle-outline",
} as const;

export type MissingReason = keyof typeof ICONS;

/** Fills a picture's place with why it is not there: a sentence, or two words in a thumbnail. */
export function MissingPhoto({ reason }: { reason: MissingReason | undefined }) {
  const { t } = useTranslation();
  const { box, onLayout } = useBoxSize();
  const backgroundColor = usePalette().tints.quiet;
  const hasRoom = box !== null && box.width >= SENTENCE_FROM_WIDTH;
  return (
    <View onLayout={onLayout} style={[layout.overlay, layout.centered, { backgroundColor }]}>
      {reason && hasRoom && (
        <View style={styles.sentence}>
          <Icon name={ICONS[reason]} color="quiet" size={28} />
          <Text color="quiet" centered maxFontSizeMultiplier={1.3}>
            {t(`photos.missing.${reason}.sentence`)}
          </Text>
        </View>
      )}
      {reason && !hasRoom && (
        <Text
          variant="caption"
          color="quiet"
          centered
          maxFontSizeMultiplier={1}
          style={styles.short}
        >
          {t(`photos.missing.${reason}.short`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { alignItems: "center", gap: 6, paddingHorizontal: 28 },
  short: { paddingHorizontal: 2 },
});
