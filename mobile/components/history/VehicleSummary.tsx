import { compareMileage, lastInspectionOf, toInstant } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KnownDamageBrowser } from "@/components/scanner/KnownDamageBrowser";
import { Badge, Card, Figures, Inline, layout, Sheet, Text } from "@/components/ui";
import { KIND_STYLES } from "@/constants/kinds";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText, whenText } from "@/locales/wording";
import type { KnownVehicle } from "@/services/fleet";

/** A car that has been inspected here, in a few figures. */
export function VehicleSummary({
  known,
  isChecking,
}: {
  known: KnownVehicle;
  isChecking: boolean;
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [isShowingDamage, setIsShowingDamage] = useState(false);
  const hideDamage = () => setIsShowingDamage(false);
  const { vehicle, history } = known;
  const last = lastInspectionOf(vehicle);
  const hasDamage = vehicle.knownDamage.length > 0;
  const comparison = compareMileage({ ...history, mileage: null }, toInstant(new Date()));
  const { previous } = comparison;
  const { mark } = mileageWording(comparison, whenText);

  return (
    <Card>
      <Figures
        figures={[
          ...(previous ? [{ label: t("vehicle.lastMileage"), value: previous.text }] : []),
          { label: t("vehicle.inspections"), value: vehicle.inspectionCount },
          {
            label: t(isNarrow ? "damage.title" : "damage.known"),
            value: vehicle.knownDamage.length,
            ...(hasDamage && { tone: "primary", onPress: () => setIsShowingDamage(true) }),
          },
        ]}
      />
      <Inline gap={6} style={[layout.centered, layout.wrap]}>
        {last?.kind && (
          <Badge
            {...KIND_STYLES[last.kind]}
            text={t(`vehicle.since.${last.kind}`, { time: dayAndTimeText(last.completedAt) })}
          />
        )}
        {mark && !isChecking && (
          <Text variant="caption" color="quiet">
            {mark}
          </Text>
        )}
      </Inline>
      {isShowingDamage && (
        <Sheet title={t("damage.known")} hidesTitle onClose={hideDamage}>
          <KnownDamageBrowser vehicle={vehicle} onBack={hideDamage} />
        </Sheet>
      )}
    </Card>
  );
}
