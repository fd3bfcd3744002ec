import { useTranslation } from "react-i18next";
import { DamageList } from "@/components/damage";
import { DeleteInspection, InspectionFacts, PhotoBrowser, VoidNotice } from "@/components/history";
import { MileageSummary } from "@/components/mileage";
import { Body, Card, EmptyState, Header, Notice, QueryFallback, Screen } from "@/components/ui";
import { ShareButton, UploadStatus } from "@/components/uploads";
import type { ScreenProps } from "@/constants/routes";
import { useInspection } from "@/hooks/useInspections";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useIsOnline, useUser } from "@/hooks/useSession";
import { dayAndTimeText, inspectionTitle, joined } from "@/locales/wording";

export function InspectionDetailScreen({ route: { params } }: ScreenProps<"InspectionDetail">) {
  const { t } = useTranslation();
  const { inspection, isUnsent, isDeleted, request } = useInspection(params.inspectionId);
  const mayManage = useUser().role === "manager" && !isUnsent;
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();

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

  const { mva, kind, completedAt } = inspection;

  return (
    <Screen footer={<ShareButton record={inspection} />}>
      <Header
        title={isNarrow ? inspectionTitle(inspection) : mva}
        subtitle={joined(!isNarrow && t(`kind.${kind}`), dayAndTimeText(completedAt))}
        action={mayManage && <DeleteInspection record={inspection} />}
      />
      <Body onRefresh={isUnsent ? undefined : request.refetch}>
        {inspection.needsUpdate && (
          <Notice tone="primary" icon="arrow-up-circle-outline" text={t("detail.partlyShown")} />
        )}
        <Card>
          <MileageSummary inspection={inspection} />
          <VoidNotice inspection={inspection} />
          {isUnsent && <UploadStatus inspectionId={inspection.id} />}
        </Card>
        {!isUnsent && !isOnline && (
          <Notice icon="cloud-offline-outline" text={t("detail.offline")} />
        )}
        {!isUnsent && inspection.pdfPath === null && (
          <Notice icon="time-outline" text={t("detail.reportNotUploaded")} />
        )}
        <DamageList inspection={inspection} />
        <PhotoBrowser record={inspection} />
        <InspectionFacts inspection={inspection} mayVoid={mayManage} />
      </Body>
    </Screen>
  );
}
