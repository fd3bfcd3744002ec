import { StyleSheet } from "react-native";
import { RADIUS, type Tone } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./layout";
import { Text } from "./Text";

const ON_GRADIENT = "rgba(15, 23, 42, 0.22)";

interface BadgeProps {
  text: string;
  icon?: IconName;
  tone?: Tone | "onBrand";
}

export function Badge({ text, icon, tone = "primary" }: BadgeProps) {
  const { tints } = usePalette();
  return (
    <Inline
      gap={4}
      style={[styles.badge, { backgroundColor: tone === "onBrand" ? ON_GRADIENT : tints[tone] }]}
    >
      {icon && <Icon name={icon} color={tone} size={15} />}
      <Text variant="label" color={tone}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill },
});
