import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { layout } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { usePalette } from "@/contexts/ThemeContext";
import type { Size } from "@/device/types";
import type { InspectionRef } from "@/services/paths";
import { fitInside } from "@/services/photos/sizes";
import { Pin, type NumberedPin } from "./Pin";
import { StoredImage } from "./StoredImage";
import { useBoxSize } from "./useBoxSize";

const PIN_SIZE = 22;

interface ThumbnailProps {
  inspection: InspectionRef;
  /** A shot that is not stamped yet has no size. */
  photo: { id: string } & Partial<Size>;
  /** Any of the inspection's pins; those of other photos are left out. */
  pins?: NumberedPin[];
  style: StyleProp<ViewStyle>;
}

/** Fills its box, unless cropping could hide a pin. */
export function Thumbnail({
  inspection,
  photo: { id, width, height },
  pins = [],
  style,
}: ThumbnailProps) {
  const address = useServices().imageSources.photo(inspection, id, "thumb");
  const { inset } = usePalette();
  const { box, onLayout } = useBoxSize();
  const ownPins = pins.filter(({ photoId }) => photoId === id);
  const whole =
    ownPins.length > 0 && box && width && height ? fitInside({ width, height }, box) : null;

  return (
    <View
      onLayout={onLayout}
      style={[
        layout.centered,
        styles.box,
        { backgroundColor: whole ? CAMERA_COLORS.background : inset },
        style,
      ]}
    >
      <View style={whole ?? layout.overlay}>
        <StoredImage {...address} label="" fit="cover" style={layout.overlay} />
        {ownPins.map((pin) => (
          <View
            key={pin.id}
            style={[styles.pin, { left: `${pin.x * 100}%`, top: `${pin.y * 100}%` }]}
          >
            <Pin {...pin} size={PIN_SIZE} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden", borderRadius: RADIUS.tile },
  pin: { position: "absolute", margin: -PIN_SIZE / 2 },
});
