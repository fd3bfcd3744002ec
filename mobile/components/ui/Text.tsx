import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { TYPE, type ColorName } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = "body", color = "text", centered, style, ...props }: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      // Titles are large already, and doubled they would break in mid-word.
      maxFontSizeMultiplier={TYPE[variant].fontSize > TYPE.heading.fontSize ? 1.4 : 2}
      style={[
        TYPE[variant],
        { color: palette[color], flexShrink: 1, maxWidth: "100%" },
        centered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
