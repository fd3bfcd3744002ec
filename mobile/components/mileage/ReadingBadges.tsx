import type { FuelLevel } from "@onceover/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Inline, layout } from "@/components/ui";

interface ReadingBadgesProps {
  readings: { fuel: FuelLevel | null; warningLights: boolean; lowTire: boolean };
  children?: ReactNode;
}

export function ReadingBadges({
  readings: { fuel, warningLights, lowTire },
  children,
}: ReadingBadgesProps) {
  const { t } = useTranslation();
  return (
    <Inline gap={6} style={[layout.wrap, layout.centered]}>
      {fuel && <Badge icon="water-outline" text={t("readings.fuelLevel", { fuel })} />}
      {warningLights && (
        <Badge tone="warning" icon="warning-outline" text={t("readings.warningLights")} />
      )}
      {lowTire && <Badge tone="warning" icon="disc-outline" text={t("readings.lowTire")} />}
      {children}
    </Inline>
  );
}
