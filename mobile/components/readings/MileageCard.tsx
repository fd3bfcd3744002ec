import { formatMileage } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caveat, MileageConcern } from "@/components/mileage";
import { Card, Chip, Field, Figures, Icon, Inline, Inset, layout, Text } from "@/components/ui";
import { FONTS } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { MileageEntry } from "./useMileageEntry";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText } from "@/locales/wording";
import { draftMileage } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { OdometerPhoto } from "./OdometerPhoto";

export function MileageCard({ draft, entry }: { draft: Draft; entry: MileageEntry }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { odometer, mileage, mileageSource } = draft;
  const comparison = draftMileage(draft);
  const { previous, difference, caveat } = mileageWording(comparison, dayAndTimeText);
  const others = [odometer?.value ?? [], odometer?.alternatives.map(({ value }) => value) ?? []]
    .flat()
    .filter((value) => value !== mileage);
  const source = mileage !== null && mileageSource === "ocr" && (
    <Caveat text={t("mileage.source.ocr")} />
  );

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
        trailing={
          <>
            {!isNarrow && source}
            <Icon name="pencil" color="primary" size={18} />
          </>
        }
      />
      {isNarrow && source}
      {odometer?.value === null && entry.text === "" && <Caveat text={t("readings.notRead")} />}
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
      <Inset>
        <Figures
          figures={[
            { label: t("mileage.previous"), ...previous },
            { label: t("mileage.difference"), ...difference },
          ]}
        />
        <Caveat text={caveat} />
      </Inset>
      <MileageConcern comparison={comparison} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  digits: { paddingVertical: 10, fontFamily: FONTS.bold, fontSize: 26 },
});
