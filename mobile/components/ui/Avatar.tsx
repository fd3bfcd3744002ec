import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, CAMERA_COLORS } from "@/constants/theme";
import { Gradient } from "./Gradient";
import { layout } from "./layout";
import { Text } from "./Text";

function initialsOf(name: string): string {
  const [first = "", ...others] = name.split(" ");
  return [first, others.at(-1) ?? ""].map(([letter = ""]) => letter.toUpperCase()).join("");
}

export function Avatar({ name, isOnGradient }: { name: string; isOnGradient?: boolean }) {
  const Ground = isOnGradient ? View : Gradient;
  return (
    <Ground aria-hidden style={[layout.centered, styles.avatar]}>
      <Text variant="strong" color="onBrand" maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </Ground>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.control,
  },
});
