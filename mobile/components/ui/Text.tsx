import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { TYPE, type Ink } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = "body", ink = "text", centered, style, ...props }: TextProps) {
  const color = usePalette()[ink];
  return (
    <NativeText
      // Titles are large already, and doubled they would break in mid-word.
      maxFontSizeMultiplier={TYPE[variant].fontSize > TYPE.heading.fontSize ? 1.4 : 2}
      style={[
        TYPE[variant],
        { color, flexShrink: 1, maxWidth: "100%" },
        centered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
