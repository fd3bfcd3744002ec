import { useTranslation } from "react-i18next";
import { DeleteInspection, PhotoBrowser } from "@/components/history";
import { MileageFigures, ReadingBadges } from "@/components/mileage";
import {
  Body,
  Card,
  EmptyState,
  Header,
  Notice,
  Row,
  Screen,
  QueryFallback,
} from "@/components/ui";
import { ShareButton, UploadStatus } from "@/components/uploads";
import { useInspection } from "@/hooks/useInspections";
import { useIsOnline, useUser } from "@/hooks/useSession";
import { dayAndTimeText, joined, NO_VALUE, photographedText, skippedText } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";

export function InspectionDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<"InspectionDetail">) {
  const { t } = useTranslation();
  const { inspection, isUnsent, isDeleted, request } = useInspection(params.inspectionId);
  const mayDelete = useUser().role === "manager" && !isUnsent;
  const isOnline = useIsOnline();

  if (!inspection) {
    return (
      <Screen>
        <Header title={t("detail.title")} />
        {isDeleted ? (
          <EmptyState
            icon="trash-outline"
            title={t("detail.goneTitle")}
            body={t("detail.goneBody")}
          />
        ) : (
          <QueryFallback request={request} />
        )}
      </Screen>
    );
  }

  const { mva, kind, completedAt, photos } = inspection;

  return (
    <Screen footer={<ShareButton record={inspection} />}>
      <Header
        title={mva}
        subtitle={joined(t(`kind.${kind}`), dayAndTimeText(completedAt))}
        action={mayDelete && <DeleteInspection record={inspection} />}
      />
      <Body onRefresh={isUnsent ? undefined : request.refetch}>
        <Card>
          <MileageFigures reading={inspection} readAt={completedAt} />
          <ReadingBadges readings={inspection}></ReadingBadges>
          {isUnsent && <UploadStatus inspectionId={inspection.id} />}
        </Card>
        {!isUnsent && !isOnline && (
          <Notice icon="cloud-offline-outline" text={t("detail.offline")} />
        )}
        {request.data?.pdfPath === null && (
          <Notice icon="time-outline" text={t("detail.reportNotUploaded")} />
        )}
        <PhotoBrowser record={inspection} />
        <Card>
          <Row
            icon="person-outline"
            title={inspection.inspectorName || NO_VALUE}
            detail={t("report.inspector")}
          />
          <Row
            icon="camera-outline"
            tone="secondary"
            title={photographedText(photos)}
            detail={skippedText(photos)}
          />
          <Row
            icon="time-outline"
            title={t("detail.vehicleHistory")}
            onPress={() => navigation.navigate("VehicleHistory", { mva }, { pop: true })}
          />
        </Card>
      </Body>
    </Screen>
  );
}
