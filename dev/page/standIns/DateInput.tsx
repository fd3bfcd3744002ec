import { format, parseISO } from "date-fns";
import { useState } from "react";
import { FONTS, PALETTES } from "@/constants/theme";
import type { DateInputProps } from "@/device/types";

const asField = (date: Date) => format(date, "yyyy-MM-dd");

export function DateInput({ label, value, earliest, scheme, onChange }: DateInputProps) {
  // A date passes through impossible values while it is typed.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      required
      min={earliest ? asField(earliest) : "2000-01-01"}
      max="2999-12-31"
      value={unfinished ?? asField(value)}
      style={{
        border: 0,
        background: "none",
        colorScheme: scheme,
        color: PALETTES[scheme].primary,
        font: `16px ${FONTS.semibold}`,
      }}
      onBlur={() => setUnfinished(null)}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(parseISO(target.value));
      }}
    />
  );
}
