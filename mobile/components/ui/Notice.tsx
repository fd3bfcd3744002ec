import { StyleSheet } from "react-native";
import { RADIUS, SIZE, type Tone } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Inline, layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface NoticeProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => unknown;
}

export function Notice({ text, icon, tone = "warning", onPress }: NoticeProps) {
  const banner = (
    <Inline
      role="alert"
      gap={10}
      style={[styles.notice, { backgroundColor: usePalette().tints[tone] }]}
    >
      <Icon name={icon} color={tone} />
      <Text variant="label" color={tone} style={layout.fill}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" color={tone} size={16} />}
    </Inline>
  );
  return onPress ? (
    <Touchable label={text} onPress={onPress}>
      {banner}
    </Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZE.target,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
