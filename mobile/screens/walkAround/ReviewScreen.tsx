import { LIMITS, toInstant } from "@onceover/core";
import { useTranslation } from "react-i18next";
import {
  MileageConcern,
  MileageFigures,
  ReadingBadges,
  useMileageConfirmation,
} from "@/components/mileage";
import { DraftMenu, PhotoGrid } from "@/components/review";
import {
  Body,
  Button,
  Card,
  Header,
  Row,
  Screen,
  SectionTitle,
  Text,
  TextLink,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useDraft } from "@/hooks/useDraft";
import { inspectionTitle } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";
import { useResetAboveHome } from "@/hooks/useStack";
import { draftMileage, picturesOf, whatIsMissing } from "@/services/walkAround";

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<"Review">) {
  const { t } = useTranslation();
  const { walkAround, uploads } = useServices();
  const resetAboveHome = useResetAboveHome();
  const draft = useDraft(params.draftId);
  const { onceConfirmed, sheet } = useMileageConfirmation(draft.id);

  async function finish() {
    await walkAround.finish(draft.id);
    resetAboveHome([{ name: "Finished", params: { inspectionId: draft.id } }]);
    void uploads.flush();
  }

  async function walkAgain() {
    await walkAround.edit(draft.id, { skippedSteps: [] });
    resetAboveHome([{ name: "Capture", params }]);
  }

  return (
    <Screen
      footer={
        whatIsMissing(draft) === "photo" ? (
          <Button
            variant="soft"
            icon="camera-outline"
            label={t("missing.photo")}
            onPress={walkAgain}
          />
        ) : (
          <Button
            icon="checkmark"
            label={t(`review.finish.${draft.kind}`)}
            onPress={() => onceConfirmed(finish)}
          />
        )
      }
    >
      <Header
        title={t("review.title")}
        subtitle={inspectionTitle(draft)}
        action={<DraftMenu draft={draft} />}
      />
      <Body>
        <Card>
          <MileageFigures reading={draft} readAt={toInstant(new Date())} />
          <MileageConcern comparison={draftMileage(draft)} />
          <ReadingBadges readings={draft}>
            <TextLink small isInline label={t("review.edit")} onPress={() => navigation.goBack()} />
          </ReadingBadges>
        </Card>
        <SectionTitle title={t("review.photos")}>
          <Text variant="caption" color="quiet">
            {t("review.tapToMark")}
          </Text>
        </SectionTitle>
        <PhotoGrid draft={draft} />
        <Card>
          <Row
            icon="images-outline"
            tone="secondary"
            title={t("extras.title")}
            detail={t("extras.count", {
              taken: picturesOf(draft, "extra").length,
              most: LIMITS.extraPhotos,
            })}
            onPress={() => navigation.navigate("Extras", params)}
          />
        </Card>
      </Body>
      {sheet}
    </Screen>
  );
}
