import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, IconTile, layout, Stack, Text, TouchableCard } from "@/components/ui";
import { KIND_STYLES } from "@/constants/kinds";
import { usePalette } from "@/contexts/ThemeContext";
import { useStack } from "@/hooks/useStack";
import { damageBadge } from "@/locales/damageWording";
import { dayAndTimeText, joined } from "@/locales/wording";
import type { InspectionListItem } from "@/services/history";
import { rowMileage } from "./rowMileage";
import {
  RowAgreement,
  RowFuel,
  RowLine,
  RowMark,
  RowReading,
  RowTitle,
  RowUpdateHint,
} from "./RowParts";

const TILE = 40;

/** One inspection in a car's history, and below it the distance driven since the reading before. */
export function TimelineEntry({ row, isLast }: { row: InspectionListItem; isLast: boolean }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { border } = usePalette();
  const mileage = rowMileage(row);
  const { distance } = mileage;
  const kind = t(`kind.${row.kind}`);
  const whenAndWho = joined(dayAndTimeText(row.completedAt), row.inspectorName);
  const { icon, tone } = KIND_STYLES[row.kind];

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile name={icon} tone={tone} size={TILE} />
        {!isLast && <View style={[styles.line, { backgroundColor: border }]} />}
      </View>
      <Stack gap={10} style={layout.fill}>
        <TouchableCard
          label={joined(
            kind,
            mileage.spoken,
            whenAndWho,
            t("history.fuel", { fuel: row.fuel }),
            row.agreement,
            damageBadge(row)?.text,
          )}
          onPress={() => stack.navigate("InspectionDetail", { inspectionId: row.id })}
          style={styles.card}
        >
          <RowTitle title={kind} row={row} />
          <Text variant="caption" color="quiet">
            {whenAndWho}
          </Text>
          <RowLine>
            <RowReading mileage={mileage} />
            {!distance && <RowMark mileage={mileage} />}
            <RowFuel fuel={row.fuel} />
            <RowAgreement row={row} />
          </RowLine>
          <RowUpdateHint row={row} />
        </TouchableCard>
        {distance && (
          <RowLine>
            <Badge tone={distance.tone} text={`${distance.value} ${distance.note ?? ""}`.trim()} />
            <Text variant="caption" color="quiet">
              {distance.from}
            </Text>
            <RowMark mileage={mileage} />
          </RowLine>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center", paddingTop: 16 },
  line: { position: "absolute", top: 16 + TILE + 6, bottom: -20, width: 2 },
  card: { gap: 2, paddingVertical: 12 },
});
