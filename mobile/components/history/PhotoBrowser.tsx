import { numberPins, takenPhotos, type InspectionRecord, type TakenPhoto } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  clamp,
  DamageRow,
  Pager,
  PhotoSheet,
  PinnedPhoto,
  pinsOn,
  Thumbnail,
  TileGrid,
} from "@/components/photos";
import { Card, layout, Stack, Touchable } from "@/components/ui";
import { usePalette } from "@/contexts/ThemeContext";
import { photoName, stepName } from "@/locales/wording";

/** A finished inspection's photos, opened on the first one that has damage. */
export function PhotoBrowser({ record }: { record: InspectionRecord }) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const taken = takenPhotos(record.photos);
  const photos = taken.filter(({ step }) => step !== "close_up");
  const [index, setIndex] = useState(
    Math.max(
      0,
      photos.findIndex(({ id }) => pinsOn(record, id).length > 0),
    ),
  );
  const [openCloseUp, setOpenCloseUp] = useState<TakenPhoto>();
  const turn = (by: number) => setIndex(clamp(index + by, 0, photos.length - 1));
  const photo = photos[index];
  if (!photo) return null;

  return (
    <>
      <Card style={styles.card}>
        <PinnedPhoto record={record} photo={photo} onSwipe={turn} />
        <Stack gap={6} style={styles.caption}>
          <Pager index={index} count={photos.length} onTurn={turn}>
            {photoName(photos, photo.id)}
          </Pager>
          {pinsOn(record, photo.id).map((pin) => {
            const closeUp = taken.find(({ id }) => id === pin.closeUpPhotoId);
            return (
              <DamageRow key={pin.id} pin={pin}>
                {closeUp && (
                  <Touchable
                    label={t("detail.closeUpOf", { number: pin.number })}
                    onPress={() => setOpenCloseUp(closeUp)}
                  >
                    <Thumbnail inspection={record} photo={closeUp} style={styles.closeUp} />
                  </Touchable>
                )}
              </DamageRow>
            );
          })}
        </Stack>
      </Card>
      <TileGrid columns={4}>
        {photos.map((each, position) => (
          <Touchable
            key={each.id}
            label={t("detail.show", { name: photoName(photos, each.id) })}
            onPress={() => setIndex(position)}
            style={layout.fill}
          >
            <Thumbnail
              inspection={record}
              photo={each}
              pins={numberPins(record.damages)}
              style={[layout.fill, each === photo && { boxShadow: `0 0 0 3px ${primary}` }]}
            />
          </Touchable>
        ))}
      </TileGrid>
      {openCloseUp && (
        <PhotoSheet
          title={stepName("close_up")}
          record={record}
          photo={openCloseUp}
          onClose={() => setOpenCloseUp(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  caption: { padding: 14 },
  closeUp: { width: 58, height: 44 },
});
