import type { KnownDamage } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhotoViewer } from "@/components/photos";
import { Chip, Inline, layout, Text } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { dayText, stepName } from "@/locales/wording";

/** The photo on which damage was marked, its close-up and its note. */
export function DamageDetails({ mark, locationId }: { mark: KnownDamage; locationId: string }) {
  const { t } = useTranslation();
  const { photoId, closeUpPhotoId, step, note } = mark;
  const [shownId, show] = useState(photoId);
  const nameOf = (id: string) => stepName(id === photoId ? step : "close_up");

  return (
    <>
      <PhotoViewer
        key={shownId}
        inspection={{ id: mark.inspectionId, locationId }}
        photo={{ id: shownId }}
        label={nameOf(shownId)}
        caption={dayText(mark.recordedAt)}
        pins={shownId === photoId ? [mark] : []}
        style={styles.photo}
      />
      {closeUpPhotoId && (
        <Inline role="radiogroup" aria-label={t("review.photos")}>
          {[photoId, closeUpPhotoId].map((id) => (
            <Chip
              key={id}
              label={nameOf(id)}
              isOn={id === shownId}
              onPress={() => show(id)}
              style={layout.shrink}
            />
          ))}
        </Inline>
      )}
      {note ? <Text>{note}</Text> : null}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.control },
});
