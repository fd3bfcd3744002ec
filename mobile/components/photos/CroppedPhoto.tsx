import { pinLayout } from "@onceover/core";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { layout } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import type { Size } from "@/device/types";
import type { ShownPin } from "./Pin";
import { Ring, squareAround } from "./Ring";
import { useBoxSize } from "./useBoxSize";
import { useStoredPhoto, type StoredPhoto } from "./useStoredPhoto";
import { clamp, type Point } from "./zoom";

const MIN_RING_SHARE_OF_WIDTH = 0.11;

interface CroppedPhotoProps extends StoredPhoto {
  copy: "thumb" | "full";
  /** The fractions of the photo to show in the middle, as nearly as its edges allow. */
  center: Point;
  scaleFor: (photo: Size, box: Size) => number;
  pins: ShownPin[];
  label?: string;
  style: StyleProp<ViewStyle>;
}

export const scaleToCover = (photo: Size, box: Size) =>
  Math.max(box.width / photo.width, box.height / photo.height);

function offset(fraction: number, length: number, room: number) {
  const spare = room - length;
  return spare > 0 ? spare / 2 : clamp(room / 2 - fraction * length, spare, 0);
}

/** As much of a photo as its box shows, with rings. */
export function CroppedPhoto(props: CroppedPhotoProps) {
  const { copy, center, scaleFor, pins, label = "", style, ...stored } = props;
  const { size, image, missing } = useStoredPhoto(stored, copy, { label, fit: "cover" });
  const { box, onLayout } = useBoxSize();
  const backgroundColor = usePalette().tints.quiet;

  function placeIn(room: Size, photo: Size) {
    const scale = scaleFor(photo, room);
    const [width, height] = [photo.width * scale, photo.height * scale];
    const left = offset(center.x, width, room.width);
    return { left, top: offset(center.y, height, room.height), width, height };
  }
  const shown = box && size && placeIn(box, size);

  return (
    <View onLayout={onLayout} style={[styles.box, { backgroundColor }, style]}>
      <View style={shown ? [styles.placed, shown] : layout.overlay}>
        {image}
        {shown &&
          pins.map((pin) => {
            const { ring, number } = pinLayout(pin, shown, MIN_RING_SHARE_OF_WIDTH * box.width);
            return (
              <View
                key={pin.id}
                aria-hidden
                style={[styles.placed, squareAround(ring, ring.radius)]}
              >
                <Ring pin={pin} ring={ring} number={number} />
              </View>
            );
          })}
      </View>
      {missing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden", borderRadius: RADIUS.tile },
  placed: { position: "absolute" },
});
