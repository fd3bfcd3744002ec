import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Inline, layout } from "@/components/ui";
import { fuelWording } from "@/locales/mileageWording";
import type { Draft } from "@/stores/draft";

interface ReadingBadgesProps {
  readings: Pick<Draft, "fuel" | "warningLights" | "lowTire" | "previousInspection">;
  children?: ReactNode;
}

export function ReadingBadges({ readings, children }: ReadingBadgesProps) {
  const { t } = useTranslation();
  const { fuel, warningLights, lowTire } = readings;
  return (
    <Inline gap={6} style={[layout.wrap, layout.centered]}>
      {fuel && (
        <Badge
          icon="water-outline"
          text={t("readings.fuelLevel", { fuel: fuelWording(fuel, readings).levels })}
        />
      )}
      {warningLights && (
        <Badge tone="warning" icon="warning-outline" text={t("readings.warningLights")} />
      )}
      {lowTire && <Badge tone="warning" icon="disc-outline" text={t("readings.lowTire")} />}
      {children}
    </Inline>
  );
}
