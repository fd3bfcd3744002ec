import { compareMileage, numberPins } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pin } from "@/components/photos";
import { Badge, IconTile, Inline, layout, Stack, Text, TouchableCard } from "@/components/ui";
import { KIND_STYLES } from "@/constants/kinds";
import { usePalette } from "@/contexts/ThemeContext";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText, dayText, joined } from "@/locales/wording";
import { useStack } from "@/hooks/useStack";
import type { InspectionListItem } from "@/services/history";

const TILE = 40;

interface TimelineEntryProps {
  row: InspectionListItem;
  /** The car's inspections before this one, newest first. */
  earlier: InspectionListItem[];
}

/** One inspection in a car's history, and the distance driven since the reading below it. */
export function TimelineEntry({ row, earlier }: TimelineEntryProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const { border } = usePalette();
  const before = earlier.find(({ mileage }) => mileage !== null);
  const comparison = compareMileage(
    {
      ...row,
      previousMileage: before?.mileage ?? null,
      previousMileageAt: before?.completedAt ?? null,
    },
    row.completedAt,
  );
  const { current, difference } = mileageWording(comparison, dayText);
  const detail = joined(
    dayAndTimeText(row.completedAt),
    t("readings.fuelLevel", { fuel: row.fuel }),
  );
  const { icon, tone } = KIND_STYLES[row.kind];

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile name={icon} tone={tone} size={TILE} />
        {earlier.length > 0 && <View style={[styles.line, { backgroundColor: border }]} />}
      </View>
      <Stack gap={10} style={layout.fill}>
        <TouchableCard
          label={joined(
            t(`kind.${row.kind}`),
            current,
            detail,
            t("damage.count", { count: row.damages.length }),
          )}
          onPress={() => stack.push("InspectionDetail", { inspectionId: row.id })}
          style={styles.card}
        >
          <Inline style={[layout.spread, layout.wrap]}>
            <Text variant="strong">{t(`kind.${row.kind}`)}</Text>
            <Text variant="strong">{current}</Text>
          </Inline>
          <Inline gap={4} style={layout.wrap}>
            <Text variant="caption" color="quiet" style={styles.detail}>
              {detail}
            </Text>
            {numberPins(row.damages).map((pin) => (
              <Pin key={pin.id} {...pin} size={23} />
            ))}
          </Inline>
        </TouchableCard>
        {difference.tone && (
          <Inline style={styles.distance}>
            <Badge
              tone={difference.tone}
              icon={comparison.concern === "lower" ? "arrow-down" : "arrow-up"}
              text={`${difference.value} ${difference.note ?? ""}`.trim()}
            />
          </Inline>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center", paddingTop: 16 },
  line: { position: "absolute", top: 16 + TILE + 6, bottom: -20, width: 2 },
  card: { gap: 4, paddingVertical: 13 },
  detail: { flexGrow: 1 },
  distance: { paddingLeft: 16 },
});
