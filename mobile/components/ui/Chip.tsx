import { StyleSheet } from "react-native";
import { BRAND_GRADIENT, RADIUS, SIZE } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  icon?: IconName;
  isOn?: boolean;
  /** A filter is one of several; a flag is raised or not; an action just acts. */
  kind?: "filter" | "flag" | "action";
}

const ROLES = { filter: "radio", flag: "switch", action: "button" } as const;

export function Chip({ icon, isOn = false, kind = "filter", style, ...props }: ChipProps) {
  const palette = usePalette();
  const looks = {
    off: { color: "text", backgroundColor: palette.card, borderColor: palette.border },
    flag: {
      color: "warning",
      backgroundColor: palette.tints.warning,
      borderColor: palette.warning,
    },
    filter: {
      color: "onBrand",
      backgroundColor: BRAND_GRADIENT[0],
      borderColor: BRAND_GRADIENT[0],
    },
  } as const;
  const { color, ...ground } = looks[isOn && kind !== "action" ? kind : "off"];

  return (
    <Touchable
      role={ROLES[kind]}
      aria-checked={kind === "action" ? undefined : isOn}
      style={[layout.row, styles.chip, ground, style]}
      {...props}
    >
      {icon && (
        <Icon name={isOn && kind === "flag" ? "checkmark-circle" : icon} color={color} size={18} />
      )}
      <Text variant="label" color={color} style={styles.text}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.target,
    maxWidth: "100%",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  text: { fontSize: 14 },
});
