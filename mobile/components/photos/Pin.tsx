import {
  DAMAGE_COLORS,
  numberPins,
  type Damage,
  type DamageType,
  type Numbered,
} from "@onceover/core";
import { StyleSheet, View } from "react-native";
import { layout, Text } from "@/components/ui";
import { FONTS, PALETTES, RADIUS } from "@/constants/theme";
import type { Point } from "./zoom";

export type NumberedPin = Numbered<Damage>;

/** What is drawn of a mark. Earlier damage has no number, and a fresh pin no type at first. */
export interface ShownPin extends Point {
  id: string;
  type: DamageType | null;
  number?: number;
}

export const pinsOn = ({ damages }: { damages: Damage[] }, photoId: string) =>
  numberPins(damages).filter((pin) => pin.photoId === photoId);

export const pinColors = (type: DamageType | null) =>
  type ? DAMAGE_COLORS[type] : { fill: "white", text: PALETTES.light.text };

interface PinProps extends Pick<ShownPin, "type" | "number"> {
  size?: number;
}

/** A disc in a type's color, with a pin's number. */
export function Pin({ type, number, size = 28 }: PinProps) {
  const { fill, text } = pinColors(type);
  const fontSize = Math.min(0.66 * size, 13);
  return (
    <View
      style={[
        layout.centered,
        styles.pin,
        { width: size, height: size, borderWidth: size / 14, backgroundColor: fill },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={{ color: text, fontFamily: FONTS.bold, fontSize, lineHeight: 1.25 * fontSize }}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    borderColor: "white",
    borderRadius: RADIUS.pill,
    boxShadow: "0 0 0 1px rgba(15, 23, 42, 0.35)",
  },
});
