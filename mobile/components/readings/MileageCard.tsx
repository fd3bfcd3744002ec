import { formatMileage } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caveat, MileageConcern } from "@/components/mileage";
import { Card, Chip, Field, Figures, Icon, Inline, Inset, layout, Text } from "@/components/ui";
import { FONTS } from "@/constants/theme";
import type { MileageEntry } from "@/hooks/useMileageEntry";
import { dayAndTimeText, mileageWording } from "@/locales/wording";
import { draftMileage } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { OdometerPhoto } from "./OdometerPhoto";

export function MileageCard({ draft, entry }: { draft: Draft; entry: MileageEntry }) {
  const { t } = useTranslation();
  const { odometer, mileage, mileageSource } = draft;
  const comparison = draftMileage(draft);
  const { previous, difference, caveat } = mileageWording(comparison, dayAndTimeText);
  const others = [odometer?.value ?? [], odometer?.alternatives ?? []]
    .flat()
    .filter((value) => value !== mileage);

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
        value={entry.text}
        error={entry.problem && t(`mileage.${entry.problem}`)}
        onChangeText={entry.type}
        onBlur={entry.tidy}
        style={styles.digits}
        trailing={
          <>
            {mileage !== null && mileageSource === "ocr" && (
              <Text variant="caption" ink="quiet" style={styles.source}>
                {t("mileage.source.ocr")}
              </Text>
            )}
            <Icon name="pencil" ink="primary" size={18} />
          </>
        }
      />
      {odometer?.value === null && entry.text === "" && <Caveat text={t("readings.notRead")} />}
      {others.length > 0 && (
        <Inline style={layout.wrap}>
          <Text variant="caption" ink="quiet">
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
  source: { maxWidth: "44%", textAlign: "right" },
});
