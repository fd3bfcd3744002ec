import { BlurView } from "expo-blur";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { acceptTap, DoubleTapShield } from "./doubleTap";
import { WindowFocusContext } from "./Field";
import { layout } from "./layout";
import { Text } from "./Text";

/** The rounded panel at the foot of the screen. */
export function Panel({ style, footer, children }: ViewProps & { footer?: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <View style={[styles.panel, { backgroundColor: usePalette().card }, style]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? 6 : paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

interface SheetProps {
  title: string;
  /** For content that shows its own title. */
  hidesTitle?: boolean;
  /** Leaves what is behind sharp, such as the label that was just scanned. */
  isBackdropClear?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, hidesTitle, isBackdropClear, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const minHeight = useSafeAreaInsets().top + 44;
  // The modal itself is not animated, because iOS drops one that opens while another fades out.
  const [rise] = useState(() => new Animated.Value(0));
  const [hasFocus, setHasFocus] = useState(false);
  const onShow = () =>
    Animated.timing(rise, { toValue: 1, duration: 140, useNativeDriver: false }).start(() =>
      setHasFocus(true),
    );
  const translateY = rise.interpolate({ inputRange: [0, 1], outputRange: [60, 0] });

  return (
    <Modal
      transparent

      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={layout.fill}>
        {!isBackdropClear && (
          <BlurView intensity={30} tint="dark" style={layout.overlay}>
            <View style={[layout.overlay, styles.shade]} />
          </BlurView>
        )}
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <Pressable
            role="button"
            aria-label={t("action.dismiss")}
            style={[styles.outside, { minHeight }]}
            onPress={(event) => acceptTap(event) && onClose()}
          />
          <Animated.View style={[layout.shrink, { transform: [{ translateY }] }]}>
            <Panel>
              {!hidesTitle && (
                <Text role="heading" variant="title">
                  {title}
                </Text>
              )}
              <WindowFocusContext value={hasFocus}>{children}</WindowFocusContext>
            </Panel>
          </Animated.View>
        </KeyboardAvoidingView>
        <DoubleTapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: "rgba(15, 23, 42, 0.3)" },
  outside: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
  panel: {
    flexShrink: 1,
    overflow: "hidden",
    boxShadow: "0 -1px 0 rgba(255, 255, 255, 0.14)",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  footer: { paddingHorizontal: 20, paddingTop: 6 },
  content: { gap: 12, padding: 20 },
});
