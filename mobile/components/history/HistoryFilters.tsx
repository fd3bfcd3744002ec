import { localDate, toInstant } from "@onceover/core";
import { subDays } from "date-fns";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { dayText } from "@/locales/wording";
import { RangeSheet, type DateRange } from "./RangeSheet";

export interface Filters {
  period: "all" | "today" | DateRange;
  newDamage: boolean;
}

export function datesOf(period: Filters["period"]): { from?: string; to?: string } {
  if (period === "all") return {};
  const { from, to } = period === "today" ? { from: new Date(), to: new Date() } : period;
  return { from: localDate(from), to: localDate(to) };
}

const rangeText = ({ from, to }: DateRange) =>
  [...new Set([from, to].map(toInstant).map(dayText))].join(" – ");

const lastWeek = (): DateRange => ({ from: subDays(new Date(), 6), to: new Date() });

const FilterChip = (props: ComponentProps<typeof Chip>) => <Chip {...props} style={styles.chip} />;

export function HistoryFilters(props: Filters & { onChange: (filters: Filters) => void }) {
  const { period, newDamage, onChange } = props;
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [isChoosing, setIsChoosing] = useState(false);
  const range = typeof period === "string" ? null : period;

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t("history.period")} style={[styles.row, styles.periods]}>
        {(["all", "today"] as const).map((each) => (
          <FilterChip
            key={each}
            label={t(`history.${each}`)}
            isOn={period === each}
            onPress={() => onChange({ period: each, newDamage })}
          />
        ))}
        <FilterChip
          icon={isNarrow ? undefined : "calendar-outline"}
          label={range ? rangeText(range) : t("history.dates")}
          isOn={range !== null}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <FilterChip
        role="switch"
        label={t("history.newDamage")}
        isOn={newDamage}
        onPress={() => onChange({ period, newDamage: !newDamage })}
      />
      {isChoosing && (
        <RangeSheet
          initial={range ?? lastWeek()}
          onApply={(chosen) => onChange({ period: chosen, newDamage })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

// The chips share out the width, so that all four fit one line of a small phone.
const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 5 },
  periods: { flexGrow: 3, maxWidth: "100%" },
  chip: { flexGrow: 1, paddingHorizontal: 8 },
});
