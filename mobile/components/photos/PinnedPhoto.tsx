import type { InspectionRecord, TakenPhoto } from "@onceover/core";
import type { StyleProp, ViewStyle } from "react-native";
import { photoName } from "@/locales/wording";
import { PhotoViewer } from "./PhotoViewer";
import { pinsOn } from "./Pin";
import type { PhotoHandlers } from "./usePhotoGestures";
import { useViewerHeight } from "./useViewerHeight";

interface PinnedPhotoProps extends Pick<PhotoHandlers, "onSwipe"> {
  record: InspectionRecord;
  photo: TakenPhoto;
  style?: StyleProp<ViewStyle>;
}

/** A finished inspection's photo with its pins, at the height that suits its shape. */
export function PinnedPhoto({ record, photo, onSwipe, style }: PinnedPhotoProps) {
  const height = useViewerHeight(photo);
  return (
    <PhotoViewer
      inspection={record}
      photo={photo}
      pins={pinsOn(record, photo.id)}
      label={photoName(record.photos, photo.id)}
      onSwipe={onSwipe}
      style={[{ height }, style]}
    />
  );
}
