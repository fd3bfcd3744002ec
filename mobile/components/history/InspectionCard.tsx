import { compareMileage, takenPhotos } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Thumbnail } from "@/components/photos";
import { Badge, Icon, Inline, layout, Stack, Text, TouchableCard } from "@/components/ui";
import { mileageWording } from "@/locales/mileageWording";
import { dayText, joined, timeText, whenText } from "@/locales/wording";
import { useStack } from "@/hooks/useStack";
import type { InspectionListItem } from "@/services/history";

const STATUS_STYLES = {
  completed: { icon: "cloud-upload-outline", tone: "warning" },
  uploaded: { icon: "checkmark-circle", tone: "success" },
} as const;

export function StatusBadge({ status }: Pick<InspectionListItem, "status">) {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} text={t(`status.${status}`)} />;
}

/** `isUnderDay` when a heading above it already names the day. */
export function InspectionCard({
  row,
  isUnderDay,
}: {
  row: InspectionListItem;
  isUnderDay?: boolean;
}) {
  const { t } = useTranslation();
  const stack = useStack();
  const [photo] = takenPhotos(row.photos);
  const { previous, current, difference } = mileageWording(
    compareMileage(row, row.completedAt),
    dayText,
  );
  const when = joined(t(`kind.${row.kind}`), (isUnderDay ? timeText : whenText)(row.completedAt));
  const fuel = t("readings.fuelLevel", { fuel: row.fuel });
  const from = difference.tone && t("mileage.from", { previous: previous.value });

  return (
    <TouchableCard
      label={joined(
        row.mva,
        when,
        current,
        from && `${difference.value} ${from}`,
        fuel,
        t(`status.${row.status}`),
      )}
      onPress={() => stack.push("InspectionDetail", { inspectionId: row.id })}
      style={[layout.row, styles.card]}
    >
      {photo && (
        <Thumbnail key={row.status} inspection={row} photo={photo} style={styles.thumbnail} />
      )}
      <Stack gap={2} style={layout.fill}>
        <Inline style={[layout.spread, styles.wrapping]}>
          <Text variant="strong">{row.mva}</Text>
          <StatusBadge status={row.status} />
        </Inline>
        <Inline style={styles.wrapping}>
          <Text variant="caption" color="quiet">
            {when}
          </Text>
          <Inline gap={2}>
            <Icon name="water-outline" size={14} />
            <Text variant="label">{row.fuel}</Text>
          </Inline>
        </Inline>
        <Inline gap={4} style={styles.wrapping}>
          <Icon name="speedometer-outline" size={15} />
          <Text variant="label">{current}</Text>
          {from && (
            <>
              <Text variant="label" color={difference.tone}>
                {difference.value}
              </Text>
              <Text variant="caption" color="quiet">
                {from}
              </Text>
            </>
          )}
        </Inline>
      </Stack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  thumbnail: { width: "22%", maxWidth: 84, height: 60 },
  wrapping: { flexWrap: "wrap", rowGap: 0 },
});
