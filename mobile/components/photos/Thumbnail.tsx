import type { StyleProp, ViewStyle } from "react-native";
import type { Size } from "@/device/types";
import { CroppedPhoto, scaleToCover } from "./CroppedPhoto";
import type { ShownPin } from "./Pin";
import type { StoredPhoto } from "./useStoredPhoto";

// The share of the photo that is kept in view around the outermost pins.
const MARGIN = 0.2;

interface ThumbnailProps extends StoredPhoto {
  /** Any of the inspection's pins; those of other photos are left out. */
  pins?: (ShownPin & { photoId: string })[];
  style: StyleProp<ViewStyle>;
}

function extentOf(fractions: number[]) {
  const [least, most] = [Math.min(...fractions), Math.max(...fractions)];
  return { middle: (least + most) / 2, length: Math.min(most - least + MARGIN, 1) };
}

/** Fills its box as far as that hides no pin. */
export function Thumbnail({ pins = [], ...props }: ThumbnailProps) {
  const ownPins = pins.filter(({ photoId }) => photoId === props.photo.id);
  const inView = ownPins.length > 0 ? ownPins : [{ x: 0.5, y: 0.5 }];
  const across = extentOf(inView.map(({ x }) => x));
  const down = extentOf(inView.map(({ y }) => y));
  const scaleFor = (photo: Size, box: Size) =>
    Math.min(
      scaleToCover(photo, box),
      box.width / (photo.width * across.length),
      box.height / (photo.height * down.length),
    );
  return (
    <CroppedPhoto
      {...props}
      copy="thumb"
      center={{ x: across.middle, y: down.middle }}
      scaleFor={scaleFor}
      pins={ownPins}
    />
  );
}
