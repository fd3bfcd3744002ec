import { numberPins, type InspectionRecord, type TakenPhoto } from "@onceover/core";
import { useWindowDimensions, type StyleProp, type ViewStyle } from "react-native";
import { SIZE } from "@/constants/theme";
import { photoName } from "@/locales/wording";
import { fitInside } from "@/services/photos/sizes";
import { PlacedPin } from "./PlacedPin";
import type { PhotoHandlers } from "./useZoomGestures";
import { ZoomablePhoto } from "./ZoomablePhoto";

// Leaves room round the photo from which the screen can still be scrolled.
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.5;

interface PinnedPhotoProps extends Pick<PhotoHandlers, "onSwipe"> {
  record: InspectionRecord;
  photo: TakenPhoto;
  style?: StyleProp<ViewStyle>;
}

export const pinsOn = ({ damages }: Pick<InspectionRecord, "damages">, photoId: string) =>
  numberPins(damages).filter((pin) => pin.photoId === photoId);

/** A finished inspection's photo with its pins, to look at. */
export function PinnedPhoto({ record, photo, onSwipe, style }: PinnedPhotoProps) {
  const window = useWindowDimensions();
  const { height } = fitInside(photo, {
    width: window.width - 2 * SIZE.gutter,
    height: window.height * MAX_SHARE_OF_WINDOW_HEIGHT,
  });
  return (
    <ZoomablePhoto
      inspection={record}
      photo={photo}
      label={photoName(record.photos, photo.id)}
      onSwipe={onSwipe}
      style={[{ height }, style]}
    >
      {(surface) =>
        pinsOn(record, photo.id).map((pin) => <PlacedPin key={pin.id} pin={pin} {...surface} />)
      }
    </ZoomablePhoto>
  );
}
