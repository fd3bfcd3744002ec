import type { InspectionRecord } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { HeaderGround, Icon, IconButton, layout, Stack, Text } from "@/components/ui";
import { RADIUS, STAGE } from "@/constants/theme";
import { dayAndTimeText, joined } from "@/locales/wording";

const SHORT_PHONE = 700;

export function FinishedHeader({
  record,
  onClose,
}: {
  record: InspectionRecord;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const hasRoom = useWindowDimensions().height >= SHORT_PHONE;
  return (
    <HeaderGround joinsBody>
      <IconButton icon="close" label={t("action.close")} onPress={onClose} style={styles.close} />
      <Stack gap={4} style={[layout.centered, hasRoom && styles.roomy]}>
        <View style={[layout.centered, styles.tick, hasRoom && styles.largeTick]}>
          <Icon name="checkmark" ink="onBrand" size={hasRoom ? 56 : 28} />
        </View>
        <Text role="heading" variant="display" ink="onBrand" centered maxFontSizeMultiplier={1.2}>
          {t(`finished.${record.kind}`)}
        </Text>
        <Text ink="onBrand" centered maxFontSizeMultiplier={1.3}>
          {joined(record.mva, dayAndTimeText(record.completedAt))}
        </Text>
      </Stack>
    </HeaderGround>
  );
}

const styles = StyleSheet.create({
  close: { zIndex: 1, marginBottom: -56 },
  roomy: { paddingTop: 36, paddingBottom: 12 },
  tick: { width: 44, height: 44, borderRadius: RADIUS.pill, backgroundColor: STAGE.control },
  largeTick: { width: 96, height: 96, marginBottom: 12 },
});
