import { StyleSheet, View } from "react-native";
import { usePalette } from "@/contexts/ThemeContext";
import { Gradient } from "./Gradient";
import { Inline, layout } from "./layout";

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuenow={done}
      aria-valuemax={total}
      style={[styles.bar, styles.track, { backgroundColor: usePalette().border }]}
    >
      <Gradient style={[styles.bar, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

/** A bar in equal pieces, one for each color. */
export function Segments({ colors }: { colors: string[] }) {
  return (
    <Inline gap={5}>
      {colors.map((backgroundColor, index) => (
        <View key={index} style={[layout.fill, styles.bar, { backgroundColor }]} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  track: { marginTop: 6 },
});
