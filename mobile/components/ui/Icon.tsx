import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import type { ColorName, Tone } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { layout } from "./layout";

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  color = "text",
  size = 20,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

export function IconTile({
  name,
  tone = "primary",
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = `${usePalette()[tone]}21`;
  return (
    <View
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} color={tone} size={size / 2} />
    </View>
  );
}
