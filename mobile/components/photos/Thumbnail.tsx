import { View, type StyleProp, type ViewStyle } from "react-native";
import { layout, Spinner } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import type { Size } from "@/device/types";
import type { PendingPhoto } from "@/stores/draft";
import { CroppedPhoto, scaleToCover } from "./CroppedPhoto";
import type { ShownPin } from "./Pin";
import type { StoredPhoto } from "./useStoredPhoto";

// The share of the photo that is kept in view around the outermost pins.
const MARGIN = 0.2;

interface ThumbnailProps extends StoredPhoto {
  photo: StoredPhoto["photo"] | PendingPhoto;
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
  if ("replacesId" in props.photo)
    return <PendingThumbnail shot={props.photo} style={props.style} />;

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

/** Decoding the camera's own file would hold up the screen, and the stamp that it waits for. */
function PendingThumbnail({ shot, style }: { shot: PendingPhoto; style: StyleProp<ViewStyle> }) {
  const ground = { backgroundColor: usePalette().tints.quiet, borderRadius: RADIUS.tile };
  return <View style={[layout.centered, ground, style]}>{!shot.problem && <Spinner />}</View>;
}
