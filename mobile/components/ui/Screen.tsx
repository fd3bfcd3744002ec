import { useIsFocused } from "@react-navigation/native";
import { StatusBar, type StatusBarStyle } from "expo-status-bar";
import { type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { HeaderExtension } from "./Header";
import { layout } from "./layout";
import { usePullToRefresh } from "./usePullToRefresh";

interface ScreenProps {
  /** The main action, under the thumb and clear of the keyboard. */
  footer?: ReactNode;
  statusBar?: StatusBarStyle;
  children: ReactNode;
}

export function Screen({ footer, statusBar = "light", children }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: usePalette().background }]}
    >
      {isFocused && <StatusBar style={statusBar} />}
      <View style={[layout.fill, { paddingBottom: bottom }]}>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

interface BodyProps {
  joinsHeader?: boolean;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function Body({ joinsHeader, onRefresh, ref, children }: BodyProps) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh, joinsHeader)}
      contentContainerStyle={[styles.body, joinsHeader && styles.joined]}
    >
      {joinsHeader && <HeaderExtension />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  body: { flexGrow: 1, gap: 12, padding: SIZE.gutter },
  joined: { paddingTop: 0 },
  footer: { gap: 10, padding: SIZE.gutter, paddingTop: 8 },
});
