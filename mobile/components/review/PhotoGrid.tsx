import { numberPins, STEP_IDS } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { EmptyTile, Thumbnail, TileGrid } from "@/components/photos";
import { layout, Touchable } from "@/components/ui";
import { photoName, stepName } from "@/locales/wording";
import { useStack } from "@/hooks/useStack";
import { pictureOf, pictures, type Picture } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

/** A draft's photo, which opens in the damage marker. */
export function PhotoTile({ draft, picture }: { draft: Draft; picture: Picture }) {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Touchable
      label={t("capture.markDamage", { step: photoName(pictures(draft), picture.id) })}
      onPress={() => stack.navigate("DamageMarker", { draftId: draft.id, pictureId: picture.id })}
      style={layout.fill}
    >
      <Thumbnail
        inspection={draft}
        photo={picture}
        pins={numberPins(draft.damages)}
        style={layout.fill}
      />
    </Touchable>
  );
}

export function PhotoGrid({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <TileGrid columns={3}>
      {STEP_IDS.map((step) => {
        const picture = pictureOf(draft, step);
        return picture ? (
          <PhotoTile key={step} draft={draft} picture={picture} />
        ) : (
          <EmptyTile
            key={step}
            tone="quiet"
            label={t("review.stepSkipped", { step: stepName(step) })}
            onPress={() => stack.navigate("SinglePhoto", { draftId: draft.id, step })}
          />
        );
      })}
    </TileGrid>
  );
}
