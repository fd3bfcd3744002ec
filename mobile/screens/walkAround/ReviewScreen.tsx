import { LIMITS, toInstant } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { DamageList } from "@/components/damage";
import {
  MileageConcern,
  MileageFigures,
  ReadingBadges,
  RentalNotes,
  useMileageConfirmation,
} from "@/components/mileage";
import { Agreement, DraftMenu, PhotoGrid } from "@/components/review";
import {
  Body,
  Button,
  Card,
  Header,
  Inline,
  layout,
  Row,
  Screen,
  SectionTitle,
  Text,
  TextLink,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useDraft } from "@/hooks/useDraft";
import { useStoreName } from "@/hooks/useStoreName";
import { inspectionTitle, joined } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";
import { useResetAboveHome } from "@/hooks/useStack";
import {
  agreementOf,
  draftMileage,
  odometerFrameOf,
  picturesOf,
  whatIsMissing,
  withCleared,
} from "@/services/walkAround";

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<"Review">) {
  const { t } = useTranslation();
  const { walkAround, uploads } = useServices();
  const resetAboveHome = useResetAboveHome();
  const draft = useDraft(params.draftId);
  const storeName = useStoreName(draft.locationId);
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
        subtitle={joined(inspectionTitle(draft), storeName)}
        action={<DraftMenu draft={draft} />}
      />
      <Body>
        <Card>
          <MileageFigures
            reading={draft}
            proof={{ ...draft, odometerFrame: odometerFrameOf(draft) }}
            readAt={toInstant(new Date())}
          />
          <MileageConcern comparison={draftMileage(draft)} />
          <RentalNotes inspection={{ ...draft, agreement: agreementOf(draft) }} />
          <ReadingBadges readings={draft}>
            {/* On two lines, their touch targets would overlap. */}
            <Inline gap={6} style={layout.shrink}>
              <Agreement draft={draft} />
              <TextLink
                small
                isInline
                label={t("review.edit")}
                caption={t("action.edit")}
                onPress={() => navigation.goBack()}
              />
            </Inline>
          </ReadingBadges>
        </Card>
        <DamageList
          inspection={draft}
          onEdit={({ id, photoId }) =>
            navigation.navigate("DamageMarker", { ...params, pictureId: photoId, pinId: id })
          }
          onClear={({ id }, isCleared) => walkAround.edit(draft.id, withCleared(id, isCleared))}
        />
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
