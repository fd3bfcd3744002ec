import type { InspectionRecord, TakenPhoto } from "@onceover/core";
import { useWindowDimensions, type StyleProp, type ViewStyle } from "react-native";
import { SIZE } from "@/constants/theme";
import { photoName } from "@/locales/wording";
import { fitInside } from "@/services/photos/sizes";
import { PhotoViewer } from "./PhotoViewer";
import { pinsOn } from "./Pin";
import type { PhotoHandlers } from "./usePhotoGestures";

// Leaves room around the photo from which the screen can still be scrolled.
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.55;

interface PinnedPhotoProps extends Pick<PhotoHandlers, "onSwipe"> {
  record: InspectionRecord;
  photo: TakenPhoto;
  style?: StyleProp<ViewStyle>;
}

/** A finished inspection's photo with its pins, at the height that suits its shape. */
export function PinnedPhoto({ record, photo, onSwipe, style }: PinnedPhotoProps) {
  const window = useWindowDimensions();
  const { height } = fitInside(photo, {
    width: window.width - 2 * SIZE.gutter,
    height: window.height * MAX_SHARE_OF_WINDOW_HEIGHT,
  });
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
