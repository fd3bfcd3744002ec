import { StyleSheet, View } from "react-native";
import { BRAND_GRADIENT, RADIUS, SIZE } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  /** For a switch beside text that says the same. */
  hidesLabel?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** A switch whose whole row takes the tap. */
export function Toggle({ label, hidesLabel, isOn, onChange }: ToggleProps) {
  const { quiet, onBrand } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      style={[layout.row, layout.spread, styles.row]}
    >
      {!hidesLabel && <Text>{label}</Text>}
      <View style={[styles.track, isOn ? styles.on : { backgroundColor: quiet }]}>
        <View style={[styles.thumb, { backgroundColor: onBrand }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, gap: 12 },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: "flex-end", backgroundColor: BRAND_GRADIENT[0] },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
