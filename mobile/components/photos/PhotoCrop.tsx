import type { Frame } from "@onceover/core";
import type { StyleProp, ViewStyle } from "react-native";
import type { Size } from "@/device/types";
import { fitInside } from "@/services/photos/sizes";
import { CroppedPhoto } from "./CroppedPhoto";
import type { ShownPin } from "./Pin";
import type { StoredPhoto } from "./useStoredPhoto";

const CROP_SHARE_OF_LONG_SIDE = 0.3;
const FRAME_SHARE_OF_BOX = 0.8;

interface CropProps extends StoredPhoto {
  /** For screen readers, unless the text beside it says the same. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** The part of a photo around one mark, enlarged. */
export function PhotoCrop({
  pin,
  hasRing,
  ...props
}: CropProps & { pin: ShownPin; hasRing?: boolean }) {
  return (
    <CroppedPhoto
      {...props}
      copy="full"
      center={pin}
      scaleFor={({ width, height }, box) =>
        box.width / (CROP_SHARE_OF_LONG_SIDE * Math.max(width, height))
      }
      pins={hasRing ? [{ ...pin, number: undefined }] : []}
    />
  );
}

/** The part of a photo in a frame of its pixels, such as the odometer's digits. */
export function FrameCrop({ frame, ...props }: CropProps & { photo: Size; frame: Frame }) {
  return (
    <CroppedPhoto
      {...props}
      copy="full"
      center={{
        x: (frame.left + frame.width / 2) / props.photo.width,
        y: (frame.top + frame.height / 2) / props.photo.height,
      }}
      scaleFor={(_photo, box) => (FRAME_SHARE_OF_BOX * fitInside(frame, box).width) / frame.width}
      pins={[]}
    />
  );
}
