import type { InspectionRecord } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { HeaderBackground, Icon, IconButton, layout, Stack, Text } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import { dayAndTimeText, joined } from "@/locales/wording";

const SHORT_PHONE = 700;

export function FinishedHeader({
  record,
  isDeleted,
  onClose,
}: {
  record: InspectionRecord;
  isDeleted: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const hasRoom = useWindowDimensions().height >= SHORT_PHONE;
  return (
    <HeaderBackground joinsBody>
      <IconButton icon="close" label={t("action.close")} onPress={onClose} style={styles.close} />
      <Stack gap={4} style={[layout.centered, hasRoom && styles.roomy]}>
        <View style={[layout.centered, styles.tick, hasRoom && styles.largeTick]}>
          <Icon
            name={isDeleted ? "trash-outline" : "checkmark"}
            color="onBrand"
            size={hasRoom ? 56 : 28}
          />
        </View>
        <Text role="heading" variant="display" color="onBrand" centered maxFontSizeMultiplier={1.2}>
          {t(isDeleted ? "uploads.deletedTitle" : `finished.${record.kind}`)}
        </Text>
        <Text color="onBrand" centered maxFontSizeMultiplier={1.3}>
          {joined(record.mva, dayAndTimeText(record.completedAt))}
        </Text>
      </Stack>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  close: { zIndex: 1, marginBottom: -56 },
  roomy: { paddingTop: 36, paddingBottom: 12 },
  tick: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.control,
  },
  largeTick: { width: 96, height: 96, marginBottom: 12 },
});
