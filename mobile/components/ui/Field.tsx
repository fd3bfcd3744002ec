import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONTS, RADIUS, SIZE } from "@/constants/theme";
import { usePalette, useScheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Icon, type IconName } from "./Icon";
import { Inline, Stack } from "./layout";
import { Text } from "./Text";

export const FIELD_BOX = {
  minHeight: SIZE.control,
  paddingHorizontal: 14,
  borderWidth: 1.5,
  borderRadius: RADIUS.control,
};

/** False in a sheet that is still opening: Android gives no keyboard to a window without focus. */
export const WindowFocusContext = createContext(true);

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose shows from its place; screen readers still get the label. */
  hidesLabel?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hidesLabel,
  icon,
  trailing,
  error,
  style,
  ref,
  autoFocus,
  onFocus,
  onBlur,
  ...props
}: FieldProps) {
  const palette = usePalette();
  const [hasFocus, setHasFocus] = useState(false);
  const restingBorder = hasFocus ? palette.primary : palette.border;
  useAnnouncement(error);

  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  const takesFocus = use(WindowFocusContext) && autoFocus;
  useEffect(() => {
    if (takesFocus) input.current?.focus();
  }, [takesFocus]);

  return (
    <Stack gap={6}>
      {!hidesLabel && <Text variant="strong">{label}</Text>}
      <Inline
        style={[
          FIELD_BOX,
          { backgroundColor: palette.card, borderColor: error ? palette.error : restingBorder },
        ]}
      >
        {icon && <Icon name={icon} color="quiet" />}
        <TextInput
          ref={input}
          autoFocus={takesFocus}
          aria-label={label}
          placeholderTextColor={palette.quiet}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={2}
          style={[styles.input, { color: palette.text }, style]}
          onFocus={(event) => {
            setHasFocus(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </Inline>
      {error && (
        <Text role="alert" variant="label" color="error">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
