import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, CAMERA_COLORS } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { IconButton } from "./IconButton";
import { Inline } from "./layout";
import { ScreenTitle } from "./ScreenTitle";

interface CameraLayoutProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  action?: ReactNode;
  children: ReactNode;
}

/** The dark screen around the camera or a photo. */
export function CameraLayout({ title, subtitle, onClose, action, children }: CameraLayoutProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();
  const paddingTop = useSafeAreaInsets().top + 10;
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Inline gap={4} style={[styles.bar, isNarrow && styles.narrowBar, { paddingTop }]}>
        <IconButton icon="close" label={t("action.close")} onPress={onClose} />
        <ScreenTitle title={title} subtitle={subtitle} />
        <View style={styles.side}>{action}</View>
      </Inline>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  bar: { paddingHorizontal: SIZE.gutter, paddingBottom: 10 },
  narrowBar: { paddingHorizontal: 8 },
  side: { minWidth: SIZE.target },
});
