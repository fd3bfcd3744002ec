import { compareMileage, toInstant } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Caveat } from "@/components/mileage";
import { Button, Figures, IconTile, Inline, Inset, layout, Notice, Text } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useVehicle } from "@/hooks/useVehicle";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText, NO_VALUE } from "@/locales/wording";
import { useStack } from "@/hooks/useStack";
import { StartButtons } from "./StartButtons";

/** What is known of a car just scanned, and what can be done with it. */
export function ScannedCar({
  mva,
  onOtherMva,
}: {
  mva: string;
  onOtherMva: (mva: string) => void;
}) {
  const { t } = useTranslation();
  const stack = useStack();
  const { known, isChecking } = useVehicle(mva);
  const { lastInspection: last, lastInspectionAt } = known.vehicle;
  const knownSpelling = useServices().fleet.knownSpelling(known.vehicle);
  const comparison = compareMileage({ ...known.history, mileage: null }, toInstant(new Date()));
  const { previous, caveat } = mileageWording(comparison, dayAndTimeText);

  return (
    <>
      <Inline gap={12}>
        <IconTile name="car" size={56} />
        <View style={layout.fill}>
          <Text role="heading" variant="display">
            {mva}
          </Text>
          <Text variant="caption" color="quiet">
            {last?.kind && lastInspectionAt
              ? t(`scanner.last.${last.kind}`, { time: dayAndTimeText(lastInspectionAt) })
              : t("scanner.last.none")}
          </Text>
        </View>
      </Inline>
      {knownSpelling && (
        <Notice
          tone="primary"
          icon="swap-horizontal"
          text={t("scanner.didYouMean", { mva: knownSpelling })}
          onPress={() => onOtherMva(knownSpelling)}
        />
      )}
      <Inset>
        <Figures
          figures={[
            { label: t("mileage.previous"), ...previous },
            { label: t("readings.fuel"), value: last?.fuel ?? NO_VALUE },
            { label: t("damage.marks"), value: last?.damageCount ?? NO_VALUE },
          ]}
        />
        {!isChecking && <Caveat text={caveat} />}
      </Inset>
      <StartButtons known={known} offersBothKinds />
      <Button
        variant="plain"
        icon="time-outline"
        label={t("scanner.viewHistory")}
        onPress={() => stack.navigate("VehicleHistory", { mva })}
      />
    </>
  );
}
