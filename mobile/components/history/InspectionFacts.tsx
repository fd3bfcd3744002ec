import { useTranslation } from "react-i18next";
import { Card, Row } from "@/components/ui";
import { useStack } from "@/hooks/useStack";
import { dayAndTimeText } from "@/locales/wording";
import type { InspectionListItem } from "@/services/history";
import { VoidAction } from "./MileageVoid";
import { RowStatus } from "./RowParts";

interface InspectionFactsProps {
  inspection: InspectionListItem;
  mayVoid: boolean;
}

/** Who made an inspection, and where it leads. */
export function InspectionFacts({ inspection, mayVoid }: InspectionFactsProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const { mva, inspectorName, startedByName, correctedCompletedAt } = inspection;
  return (
    <Card>
      {startedByName ? (
        <Row icon="person-outline" title={startedByName} detail={t("detail.startedIt")} />
      ) : null}
      {inspectorName ? (
        <Row
          icon="person-outline"
          title={inspectorName}
          detail={t(startedByName ? "detail.finishedIt" : "detail.inspector")}
          badge={<RowStatus row={inspection} />}
        />
      ) : null}
      {correctedCompletedAt && (
        <Row
          icon="alarm-outline"
          tone="warning"
          title={dayAndTimeText(correctedCompletedAt)}
          detail={t("detail.trueTime")}
        />
      )}
      <Row
        icon="time-outline"
        tone="secondary"
        title={t("detail.vehicleHistory")}
        onPress={() => stack.navigate("VehicleHistory", { mva }, { pop: true })}
      />
      {mayVoid && <VoidAction inspection={inspection} />}
    </Card>
  );
}
