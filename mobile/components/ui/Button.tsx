import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SHADOW, SIZE, type Tone } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { useSinglePress } from "@/hooks/useSinglePress";
import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ButtonProps extends TouchableProps {
  icon?: IconName;
  variant?: "main" | "soft" | "plain";
  tone?: Tone;
  large?: boolean;
  /** For work that something other than this button started. */
  isBusy?: boolean;
}

export function Button({
  icon,
  variant = "main",
  tone = "primary",
  large,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { press, isRunning } = useSinglePress(onPress);
  const isWorking = isBusy || isRunning;
  const color = variant === "main" ? "onBrand" : tone;
  const grounds = {
    main: styles.main,
    soft: { backgroundColor: palette.tints[tone] },
    plain: styles.plain,
  };

  return (
    <Touchable
      {...props}
      onPress={press}
      disabled={isWorking}
      aria-busy={isWorking}
      style={[layout.row, styles.button, grounds[variant], large && styles.large, style]}
    >
      {variant === "main" && (
        <Gradient
          style={[layout.overlay, { borderRadius: large ? RADIUS.card : RADIUS.control }]}
        />
      )}
      {isWorking && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isWorking && icon && <Icon name={icon} color={color} size={large ? 28 : 20} />}
      <Text variant={large ? "heading" : "strong"} color={color} centered>
        {props.label}
      </Text>
    </Touchable>
  );
}

interface TextLinkProps extends TouchableProps {
  small?: boolean;
  /** Keeps a full-size target without making its line of text any taller. */
  isInline?: boolean;
  /** Shown in place of the label, where what is beside it says the rest. */
  caption?: string;
}

export function TextLink({ small, isInline, caption, ...props }: TextLinkProps) {
  return (
    <Touchable {...props} style={[layout.centered, styles.link, isInline && layout.tallTarget]}>
      <Text variant={small ? "label" : "strong"} color="primary">
        {caption ?? props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  main: { boxShadow: SHADOW.action },
  plain: { minHeight: SIZE.target },
  large: { minHeight: SIZE.shutter, borderRadius: RADIUS.card },
  link: { minHeight: SIZE.target, minWidth: SIZE.target },
});
