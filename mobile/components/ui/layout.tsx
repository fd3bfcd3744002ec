import { StyleSheet, View, type ViewProps } from "react-native";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  /** A taller touch target that takes no more room in its line. */
  tallTarget: { paddingVertical: 10, marginVertical: -10 },
  untouchable: { pointerEvents: "none" },
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});

interface StackProps extends ViewProps {
  gap?: number;
}

export function Stack({ gap = 12, style, ...props }: StackProps) {
  return <View style={[{ gap }, style]} {...props} />;
}

export function Inline({ gap = 8, style, ...props }: StackProps) {
  return <View style={[layout.row, { gap }, style]} {...props} />;
}
