import { useTranslation } from "react-i18next";
import { MileageSummary } from "@/components/mileage";
import { Body, Button, Card, Screen } from "@/components/ui";
import { FinishedHeader, ReportStatus, ShareButton, UploadStatus } from "@/components/uploads";
import { useInspectionOnPhone, useIsDeleted } from "@/hooks/useInspections";
import { useLastKnown } from "@/hooks/useLastKnown";
import type { ScreenProps } from "@/constants/routes";

export function FinishedScreen({ navigation, route: { params } }: ScreenProps<"Finished">) {
  const { t } = useTranslation();
  const inspection = useLastKnown(useInspectionOnPhone(params.inspectionId));
  const isDeleted = useIsDeleted(inspection.id);
  return (
    <Screen
      footer={
        <>
          {!isDeleted && <ShareButton record={inspection} />}
          <Button
            variant={isDeleted ? "main" : "soft"}
            icon="barcode-outline"
            label={t("finished.nextCar")}
            onPress={() => navigation.replace("Scanner")}
          />
        </>
      }
    >
      <FinishedHeader
        record={inspection}
        isDeleted={isDeleted}
        onClose={() => navigation.goBack()}
      />
      <Body joinsHeader>
        <Card>
          {!isDeleted && <ReportStatus record={inspection} />}
          <UploadStatus inspectionId={inspection.id} />
        </Card>
        <Card>
          <MileageSummary inspection={inspection} />
        </Card>
      </Body>
    </Screen>
  );
}
