import { numberPins, takenPhotos, type InspectionRecord } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  clamp,
  DamageRow,
  NamedTile,
  Pager,
  PinnedPhoto,
  pinsOn,
  Thumbnail,
  TileGrid,
} from "@/components/photos";
import { Button, layout, SectionTitle, Sheet, Text } from "@/components/ui";
import { photographedText, photoName, skippedText } from "@/locales/wording";

/** A finished inspection's photos by name. Each opens large, with a way on to the others. */
export function PhotoBrowser({ record }: { record: InspectionRecord }) {
  const { t } = useTranslation();
  const photos = takenPhotos(record.photos).filter(({ step }) => step !== "close_up");
  const [index, setIndex] = useState(-1);
  const opened = photos[index];
  const skipped = skippedText(record.photos);
  const turn = (by: number) => setIndex(clamp(index + by, 0, photos.length - 1));
  const close = () => setIndex(-1);

  return (
    <>
      <SectionTitle title={t("detail.photos")}>
        <Text variant="caption" color="quiet">
          {photographedText(record.photos)}
        </Text>
      </SectionTitle>
      <TileGrid columns={photos.length > 2 ? 3 : 2}>
        {photos.map((photo, position) => {
          const name = photoName(photos, photo.id);
          return (
            <NamedTile
              key={photo.id}
              name={name}
              label={t("detail.show", { name })}
              onPress={() => setIndex(position)}
            >
              <Thumbnail
                inspection={record}
                photo={photo}
                pins={numberPins(record.damages)}
                style={layout.fill}
              />
            </NamedTile>
          );
        })}
      </TileGrid>
      {skipped !== "" && (
        <Text variant="caption" color="quiet">
          {skipped}
        </Text>
      )}
      {opened && (
        <Sheet title={t("detail.photos")} hidesTitle onClose={close}>
          <PinnedPhoto record={record} photo={opened} onSwipe={turn} />
          {pinsOn(record, opened.id).map((pin) => (
            <DamageRow key={pin.id} pin={pin} />
          ))}
          <Pager index={index} count={photos.length} onTurn={turn}>
            {photoName(photos, opened.id)}
          </Pager>
          <Button variant="soft" label={t("action.done")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
