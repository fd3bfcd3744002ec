import { formatMileage, lastInspectionOf, type Vehicle } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Badge, Card, Figures, Inline, layout } from "@/components/ui";
import { KIND_STYLES } from "@/constants/kinds";
import { dayAndTimeText } from "@/locales/wording";

/** A car that has been inspected here, in a few figures. */
export function VehicleSummary({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { lastMileage, inspectionCount, knownDamage } = vehicle;
  const last = lastInspectionOf(vehicle);
  return (
    <Card>
      <Figures
        figures={[
          ...(lastMileage === null
            ? []
            : [{ label: t("vehicle.lastMileage"), value: formatMileage(lastMileage) }]),
          { label: t("vehicle.inspections"), value: inspectionCount },
          { label: t("vehicle.knownDamage"), value: knownDamage.length },
        ]}
      />
      {last?.kind && (
        <Inline style={layout.centered}>
          <Badge
            {...KIND_STYLES[last.kind]}
            text={t(`vehicle.since.${last.kind}`, { time: dayAndTimeText(last.completedAt) })}
          />
        </Inline>
      )}
    </Card>
  );
}
