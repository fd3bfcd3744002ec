import { compareMileage, toInstant } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Caveat } from "@/components/mileage";
import {
  Button,
  Fact,
  Figures,
  IconTile,
  Inline,
  Inset,
  layout,
  Notice,
  Text,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useStack } from "@/hooks/useStack";
import { useStoreName } from "@/hooks/useStoreName";
import { useVehicle } from "@/hooks/useVehicle";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText, dayText } from "@/locales/wording";
import { KnownDamageBrowser } from "./KnownDamageBrowser";
import { StartButtons } from "./StartButtons";

interface ScannedCarProps {
  mva: string;
  onOtherMva: (mva: string) => void;
}

/** What is known of a car just scanned, and what can be done with it. */
export function ScannedCar({ mva, onOtherMva }: ScannedCarProps) {
  const { t } = useTranslation();
  const { fleet } = useServices();
  const stack = useStack();
  const { known, isChecking } = useVehicle(mva);
  const { vehicle, history } = known;
  const storeName = useStoreName(vehicle.locationId);
  const [isShowingDamage, setIsShowingDamage] = useState(false);
  if (isShowingDamage)
    return <KnownDamageBrowser vehicle={vehicle} onBack={() => setIsShowingDamage(false)} />;

  const last = history.previousInspection;
  const knownSpelling = fleet.knownSpelling(vehicle);
  const comparison = compareMileage({ ...history, mileage: null }, toInstant(new Date()));
  const { previous } = mileageWording(comparison, dayText);
  const { caveat } = mileageWording(comparison, dayAndTimeText);
  const damageCount = vehicle.knownDamage.length;
  const figures = [
    comparison.previous && { label: t("mileage.previous"), ...previous },
    last?.fuel && { label: t("readings.fuel"), value: last.fuel },
    last && {
      label: t("damage.title"),
      value: damageCount,
      ...(damageCount > 0 && {
        tone: "primary" as const,
        note: t("scanner.seeDamage"),
        onPress: () => setIsShowingDamage(true),
      }),
    },
  ].flatMap((figure) => figure || []);

  return (
    <>
      <Inline gap={12}>
        <IconTile name="car" size={56} />
        <View style={layout.fill}>
          <Text role="heading" variant="display">
            {mva}
          </Text>
          <Text variant="caption" color="quiet">
            {last
              ? t(`scanner.last.${last.kind ?? "unknown"}`, {
                  time: dayAndTimeText(last.completedAt),
                })
              : t("scanner.last.none")}
          </Text>
          {storeName && <Fact icon="storefront-outline" text={storeName} />}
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
        {figures.length > 0 && <Figures figures={figures} />}
        <Caveat text={isChecking ? t("scanner.checking") : caveat} />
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
