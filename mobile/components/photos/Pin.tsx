import { DAMAGE_COLORS, type Damage, type DamageType, type Numbered } from "@onceover/core";
import { StyleSheet, View } from "react-native";
import { layout, Text } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { t } from "@/locales";

export type NumberedPin = Numbered<Damage>;

export const pinLabel = ({ number, type }: NumberedPin) =>
  t("damage.pin", { number, type: t(`damage.${type}`) });

interface PinProps {
  type: DamageType;
  number?: number;
  size?: number;
}

export function Pin({ type, number, size = 28 }: PinProps) {
  const { fill, text } = DAMAGE_COLORS[type];
  return (
    <View
      style={[layout.centered, styles.pin, { width: size, height: size, backgroundColor: fill }]}
    >
      <Text variant="label" maxFontSizeMultiplier={1} style={{ color: text }}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    borderWidth: 2,
    borderColor: "white",
    borderRadius: RADIUS.pill,
    boxShadow: "0 0 0 1px rgba(15, 23, 42, 0.35)",
  },
});
