import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { acceptTap } from "./doubleTap";
import { showIfFails } from "./toasts";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  /** What a screen reader says; no control can be written without it. */
  label: string;
  /** May be async; a failure is then shown as a toast. */
  onPress: () => unknown;
  /** Every tap counts, however quick, as on an arrow that pages. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ label, onPress, isRepeatable, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        if (!isRepeatable && !acceptTap(event)) return;
        void selectionAsync();
        showIfFails(onPress());
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
