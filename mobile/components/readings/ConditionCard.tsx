import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Chip, Inline, layout, Text } from "@/components/ui";
import { useEditDraft } from "@/hooks/useDraft";
import { fuelWording } from "@/locales/mileageWording";
import { joined } from "@/locales/wording";
import type { Draft } from "@/stores/draft";
import { FuelGauge } from "./FuelGauge";

const FLAGS = [
  { flag: "warningLights", icon: "warning-outline" },
  { flag: "lowTire", icon: "disc-outline" },
] as const;

export function ConditionCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const edit = useEditDraft(draft);
  const before = draft.previousInspection?.fuel;
  const hint = joined(before && t("readings.fuelBefore", { fuel: before }), t("readings.fuelHint"));
  return (
    <Card>
      <Inline style={layout.spread}>
        <Text variant="strong">{t("readings.fuel")}</Text>
        <Text variant={draft.fuel ? "strong" : "caption"} color={draft.fuel ? "primary" : "quiet"}>
          {draft.fuel ? fuelWording(draft.fuel, draft).levels : hint}
        </Text>
      </Inline>
      <FuelGauge fuel={draft.fuel} onChange={(fuel) => edit({ fuel })} />
      <Inline style={layout.wrap}>
        {FLAGS.map(({ flag, icon }) => (
          <Chip
            key={flag}
            kind="flag"
            icon={icon}
            label={t(`readings.${flag}`)}
            isOn={draft[flag]}
            onPress={() => edit((current) => ({ [flag]: !current[flag] }))}
            style={styles.flag}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  flag: { flexGrow: 1, paddingHorizontal: 8 },
});
