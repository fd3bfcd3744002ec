import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SectionTitle,
  Text,
} from "@/components/ui";
import { ShareButton, UploadStatus } from "@/components/uploads";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/hooks/useSession";
import { useUnsent } from "@/hooks/useUnsent";
import { inspectionTitle, whenText } from "@/locales/wording";
import { isMemberOf } from "@/stores/session";

export function UploadsScreen() {
  const { t } = useTranslation();
  const { uploads } = useServices();
  const session = useSession();
  const records = useUnsent().map(({ record }) => record);
  const maySend = records.some(({ locationId }) => isMemberOf(session, locationId));

  return (
    <Screen
      footer={
        maySend && (
          <Button
            icon="cloud-upload-outline"
            label={t("uploads.sendNow")}
            onPress={() => uploads.retry(records.map(({ id }) => id))}
          />
        )
      }
    >
      <Header title={t("uploads.title")} subtitle={t("uploads.count", { count: records.length })} />
      <PagedList
        items={records}
        renderItem={(record) => (
          <Card>
            <SectionTitle title={inspectionTitle(record)}>
              <Text variant="caption" color="quiet">
                {whenText(record.completedAt)}
              </Text>
            </SectionTitle>
            <UploadStatus inspectionId={record.id} />
            <ShareButton variant="soft" record={record} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t("uploads.emptyTitle")}
            body={t("uploads.emptyBody")}
          />
        }
      />
    </Screen>
  );
}
