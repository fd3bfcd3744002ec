import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, CAMERA_COLORS } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { IconButton } from "./IconButton";
import { Inline, layout } from "./layout";
import { Text } from "./Text";

interface CameraLayoutProps {
  title: string;
  onClose: () => void;
  action?: ReactNode;
  children: ReactNode;
}

/** The dark screen round the camera or a photo. */
export function CameraLayout({ title, onClose, action, children }: CameraLayoutProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + 14;
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      {isFocused && <StatusBar style="light" />}
      <Inline style={[styles.bar, { paddingTop }]}>
        <IconButton icon="close" label={t("action.close")} onPress={onClose} />
        <Text
          role="heading"

          variant="heading"
          color="onBrand"
          centered
          maxFontSizeMultiplier={1.4}
          style={layout.fill}
        >
          {title}
        </Text>
        <View style={styles.side}>{action}</View>
      </Inline>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  bar: { paddingHorizontal: SIZE.gutter, paddingBottom: 10 },
  side: { width: SIZE.target },
});
