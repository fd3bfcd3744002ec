import { formatMileage, toInstant } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caveat, MileageConcern, MileageFigures } from "@/components/mileage";
import { Card, Chip, Field, Icon, Inline, Inset, layout, Notice, Text } from "@/components/ui";
import { FONTS } from "@/constants/theme";
import { contradictingReading, draftMileage } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { OdometerPhoto } from "./OdometerPhoto";
import type { MileageEntry } from "./useMileageEntry";

export function MileageCard({ draft, entry }: { draft: Draft; entry: MileageEntry }) {
  const { t } = useTranslation();
  const { odometer, mileage } = draft;
  const contradicting = contradictingReading(draft);
  const others = (odometer ? [odometer, ...odometer.alternatives] : [])
    .flatMap(({ value }) => value ?? [])
    .filter((value) => value !== mileage && value !== contradicting);

  return (
    <Card style={styles.card}>
      <OdometerPhoto draft={draft} />
      <Field
        label={t("mileage.label")}
        hidesLabel
        placeholder={t("mileage.label")}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        value={entry.text}
        error={entry.problem && t(`mileage.${entry.problem}`)}
        onChangeText={entry.type}
        onBlur={entry.tidy}
        style={styles.digits}
        trailing={<Icon name="pencil" color="primary" size={18} />}
      />
      {contradicting !== null && (
        <Notice
          icon="camera-outline"
          text={t("mileage.contradicted", { mileage: formatMileage(contradicting) })}
          onPress={() => entry.choose(contradicting)}
        />
      )}
      {odometer?.value === null && entry.text === "" && (
        <Caveat text={t(others.length > 0 ? "readings.notSure" : "readings.notRead")} />
      )}
      {others.length > 0 && (
        <Inline style={layout.wrap}>
          <Text variant="caption" color="quiet">
            {t("readings.alsoSeen")}
          </Text>
          {others.map((value) => (
            <Chip
              key={value}
              kind="action"
              label={formatMileage(value)}
              onPress={() => entry.choose(value)}
            />
          ))}
        </Inline>
      )}
      <MileageConcern comparison={draftMileage(draft)} />
      <Inset>
        <MileageFigures reading={draft} readAt={toInstant(new Date())} />
      </Inset>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  digits: { paddingVertical: 10, fontFamily: FONTS.bold, fontSize: 26 },
});
