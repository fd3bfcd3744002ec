import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { showIfFails } from "./toasts";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  /** What a screen reader says; no control can be written without it. */
  label: string;
  /** May be async; a failure is then shown as a toast. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ label, onPress, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => {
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
