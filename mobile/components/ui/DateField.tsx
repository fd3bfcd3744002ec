import { toInstant } from "@onceover/core";
import { useServices } from "@/contexts/ServicesContext";
import { usePalette, useScheme } from "@/contexts/ThemeContext";
import type { DateInputProps } from "@/device/types";
import { dayText } from "@/locales/wording";
import { FIELD_BOX } from "./Field";
import { Inline, layout } from "./layout";
import { Text } from "./Text";

export function DateField(props: Omit<DateInputProps, "scheme" | "children">) {
  const { DateInput } = useServices().device;
  return (
    <Inline style={[layout.spread, FIELD_BOX, { borderColor: usePalette().border }]}>
      <Text variant="strong">{props.label}</Text>
      <DateInput {...props} scheme={useScheme()}>
        <Text variant="strong" color="primary">
          {dayText(toInstant(props.value))}
        </Text>
      </DateInput>
    </Inline>
  );
}
