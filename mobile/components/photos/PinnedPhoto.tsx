import type { InspectionRecord, TakenPhoto } from "@onceover/core";
import { photoName } from "@/locales/wording";
import { PhotoViewer } from "./PhotoViewer";
import { pinsOn } from "./Pin";
import type { PhotoHandlers } from "./usePhotoGestures";
import { useSheetPhotoStyle } from "./useSheetPhotoStyle";

interface PinnedPhotoProps extends Pick<PhotoHandlers, "onSwipe"> {
  record: InspectionRecord;
  photo: TakenPhoto;
}

/** A finished inspection's photo with its pins, for a sheet. */
export function PinnedPhoto({ record, photo, onSwipe }: PinnedPhotoProps) {
  const style = useSheetPhotoStyle(photo);
  return (
    <PhotoViewer
      inspection={record}
      photo={photo}
      pins={pinsOn(record, photo.id)}
      label={photoName(record.photos, photo.id)}
      onSwipe={onSwipe}
      style={style}
    />
  );
}
