import { localDate, toInstant } from "@onceover/core";
import { max, min, subDays } from "date-fns";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Chip, DateField, Inline, Sheet } from "@/components/ui";
import { dayText } from "@/locales/wording";

export interface DateRange {
  from: Date;
  to: Date;
}

export type Period = "all" | "today" | DateRange;

export function datesOf(period: Period): { from?: string; to?: string } {
  if (period === "all") return {};
  const { from, to } = period === "today" ? { from: new Date(), to: new Date() } : period;
  return { from: localDate(from), to: localDate(to) };
}

const rangeText = ({ from, to }: DateRange) =>
  [...new Set([from, to].map(toInstant).map(dayText))].join(" – ");

const lastWeek = (): DateRange => ({ from: subDays(new Date(), 6), to: new Date() });

export function RangeFilter({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<DateRange | null>(null);
  const range = typeof period === "string" ? null : period;

  function apply(chosen: DateRange) {
    setEdited(null);
    onChange(chosen);
  }

  return (
    <Inline role="radiogroup" aria-label={t("history.period")} gap={6} style={styles.chips}>
      <Chip label={t("history.all")} isOn={period === "all"} onPress={() => onChange("all")} />
      <Chip
        label={t("history.today")}
        isOn={period === "today"}
        onPress={() => onChange("today")}
      />
      <Chip
        icon="calendar-outline"
        label={range ? rangeText(range) : t("history.dates")}
        isOn={range !== null}
        onPress={() => setEdited(range ?? lastWeek())}
      />
      {edited && (
        <Sheet title={t("history.dateRange")} onClose={() => setEdited(null)}>
          {/* Each end pushes the other along, so the range can never end before it starts. */}
          <DateField
            label={t("history.from")}
            value={edited.from}
            onChange={(from) => setEdited({ from, to: max([from, edited.to]) })}
          />
          <DateField
            label={t("history.to")}
            value={edited.to}
            onChange={(to) => setEdited({ from: min([edited.from, to]), to })}
          />
          <Button label={t("history.apply")} onPress={() => apply(edited)} />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: "wrap", maxWidth: "100%" },
});
