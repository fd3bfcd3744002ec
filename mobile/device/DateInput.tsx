import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, Pressable } from "react-native";
import type { DateInputProps } from "./types";

export function DateInput({ label, value, earliest, scheme, onChange, children }: DateInputProps) {
  const options = {
    mode: "date",
    value,
    minimumDate: earliest,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={16}
      onPress={() => DateTimePickerAndroid.open(options)}
    >
      {children}
    </Pressable>
  );
}
