import { numberPins, STEP_IDS } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PROBLEM_ICONS } from "@/components/capture";
import { EmptyFrame, NamedTile, Thumbnail, TileGrid } from "@/components/photos";
import { Badge, Icon, layout, Text } from "@/components/ui";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useStack } from "@/hooks/useStack";
import { photoName, stepName } from "@/locales/wording";
import { pictureOf, pictures, type Picture } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

/** A draft's photo, which opens in the damage marker. */
export function PhotoTile({ draft, picture }: { draft: Draft; picture: Picture }) {
  const { t } = useTranslation();
  const stack = useStack();
  const name = photoName(pictures(draft), picture.id);
  const { problem } = picture;
  return (
    <NamedTile
      name={name}
      label={t("capture.markDamage", { step: name })}
      accessibilityHint={problem ? t(`quality.${problem}`) : undefined}
      onPress={() => stack.navigate("DamageMarker", { draftId: draft.id, pictureId: picture.id })}
    >
      <Thumbnail
        inspection={draft}
        photo={picture}
        pins={numberPins(draft.damages)}
        style={layout.fill}
      />
      {problem && (
        <View style={styles.problem}>
          <Badge tone="warning" icon={PROBLEM_ICONS[problem]} text={t(`quality.${problem}`)} />
        </View>
      )}
    </NamedTile>
  );
}

export function PhotoGrid({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <TileGrid columns={useIsNarrow() ? 2 : 3}>
      {STEP_IDS.map((step) => {
        const picture = pictureOf(draft, step);
        return picture ? (
          <PhotoTile key={step} draft={draft} picture={picture} />
        ) : (
          <NamedTile
            key={step}
            name={stepName(step)}
            label={t("review.stepSkipped", { step: stepName(step) })}
            onPress={() => stack.navigate("SinglePhoto", { draftId: draft.id, step })}
          >
            <EmptyFrame tone="quiet">
              <Icon name="camera-outline" color="quiet" size={22} />
              <Text variant="label" color="quiet" maxFontSizeMultiplier={1.2}>
                {t("step.skipped")}
              </Text>
            </EmptyFrame>
          </NamedTile>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  problem: { position: "absolute", left: 0, right: 0, bottom: 4, alignItems: "center" },
});
