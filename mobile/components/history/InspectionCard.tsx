import { takenPhotos } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Thumbnail } from "@/components/photos";
import { layout, Stack, Text, TouchableCard } from "@/components/ui";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useStack } from "@/hooks/useStack";
import { damageBadge } from "@/locales/damageWording";
import { joined, timeText, whenText } from "@/locales/wording";
import type { InspectionListItem } from "@/services/history";
import { rowMileage } from "./rowMileage";
import {
  RowAgreement,
  RowFuel,
  RowLine,
  RowMark,
  RowReading,
  RowStatus,
  RowTitle,
  RowUpdateHint,
} from "./RowParts";

interface InspectionCardProps {
  row: InspectionListItem;
  /** A heading above it already names the day. */
  isUnderDay?: boolean;
  showsAgreement?: boolean;
}

export function InspectionCard({ row, isUnderDay, showsAgreement }: InspectionCardProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const isNarrow = useIsNarrow();
  const [photo] = takenPhotos(row.photos);
  const mileage = rowMileage(row);
  const { distance } = mileage;
  const when = joined(t(`kind.${row.kind}`), (isUnderDay ? timeText : whenText)(row.completedAt));

  return (
    <TouchableCard
      label={joined(
        row.mva,
        when,
        damageBadge(row)?.text,
        mileage.spoken,
        t("history.fuel", { fuel: row.fuel }),
        showsAgreement && row.agreement,
        row.needsUpdate && t("history.partlyShown"),
        t(`status.${row.status}`),
      )}
      onPress={() => stack.navigate("InspectionDetail", { inspectionId: row.id })}
      style={[layout.row, styles.card]}
    >
      {photo && <Thumbnail inspection={row} photo={photo} style={styles.thumbnail} />}
      <Stack gap={1} style={layout.fill}>
        <RowTitle title={row.mva} row={row} />
        <RowLine>
          <Text variant="caption" color="quiet">
            {when}
          </Text>
          <RowStatus row={row} />
          {isNarrow && <RowFuel fuel={row.fuel} />}
        </RowLine>
        <RowLine>
          <RowReading mileage={mileage} />
          {distance && (
            <>
              <Text variant="label" color={distance.tone}>
                {distance.value}
              </Text>
              <Text variant="caption" color="quiet">
                {distance.from}
              </Text>
            </>
          )}
          {!isNarrow && <RowFuel fuel={row.fuel} />}
          <RowMark mileage={mileage} />
        </RowLine>
        {showsAgreement && <RowAgreement row={row} />}
        <RowUpdateHint row={row} />
      </Stack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 11 },
  thumbnail: { width: "22%", maxWidth: 84, height: 60 },
});
