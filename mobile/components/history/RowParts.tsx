import type { FuelLevel } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Icon, Inline, layout, Text, type IconName, type TextProps } from "@/components/ui";
import { damageBadge } from "@/locales/damageWording";
import type { InspectionListItem } from "@/services/history";
import type { RowMileage } from "./rowMileage";

// The pieces that a list's cards and a car's timeline share.

export function RowLine({ children }: Pick<TextProps, "children">) {
  return <View style={styles.line}>{children}</View>;
}

function RowFact({ icon, color = "text", ...text }: TextProps & { icon: IconName }) {
  return (
    <Inline gap={3} style={styles.fact}>
      <Icon name={icon} color={color} size={14} />
      <Text variant={color === "quiet" ? "caption" : "label"} color={color} {...text} />
    </Inline>
  );
}

export function RowTitle({ title, row }: { title: string; row: InspectionListItem }) {
  const damage = damageBadge(row);
  return (
    <View style={[layout.spread, styles.line, styles.title]}>
      <Text variant="strong">{title}</Text>
      {damage && <Badge {...damage} />}
    </View>
  );
}

const STATUS_STYLES = {
  completed: { icon: "cloud-upload-outline", color: "warning" },
  uploaded: { icon: "cloud-done-outline", color: "quiet" },
} as const;

export function RowStatus({ row: { status } }: { row: InspectionListItem }) {
  const { t } = useTranslation();
  return <RowFact {...STATUS_STYLES[status]}>{t(`status.${status}`)}</RowFact>;
}

export function RowReading({ mileage: { reading, isVoid } }: { mileage: RowMileage }) {
  return (
    <RowFact icon="speedometer-outline" style={isVoid && styles.struck}>
      {reading}
    </RowFact>
  );
}

export const RowFuel = ({ fuel }: { fuel: FuelLevel }) => (
  <RowFact icon="water-outline">{fuel}</RowFact>
);

/** Why the mileage or its distance is not plain fact. */
export function RowMark({ mileage: { mark } }: { mileage: RowMileage }) {
  return (
    mark && (
      <RowFact icon="alert-circle-outline" color="warning">
        {mark}
      </RowFact>
    )
  );
}

export function RowAgreement({ row: { agreement } }: { row: InspectionListItem }) {
  return agreement ? (
    <RowFact icon="document-text-outline" color="secondary">
      {agreement}
    </RowFact>
  ) : null;
}

export function RowUpdateHint({ row: { needsUpdate } }: { row: InspectionListItem }) {
  const { t } = useTranslation();
  return (
    needsUpdate && (
      <RowFact icon="arrow-up-circle-outline" color="primary">
        {t("history.partlyShown")}
      </RowFact>
    )
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", columnGap: 5, rowGap: 1 },
  title: { minHeight: 24 },
  fact: { maxWidth: "100%" },
  struck: { textDecorationLine: "line-through" },
});
