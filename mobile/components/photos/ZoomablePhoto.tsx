import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { layout } from "@/components/ui";
import { CAMERA_COLORS } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { Size } from "@/device/types";
import type { InspectionRef } from "@/services/paths";
import { fitInside } from "@/services/photos/sizes";
import { StoredImage } from "./StoredImage";
import { useBoxSize } from "./useBoxSize";
import { useZoomGestures, type PhotoHandlers } from "./useZoomGestures";
import { NO_ZOOM, type Fit, type Zoom } from "./zoom";

/** What a thing drawn on the photo needs in order to follow it. */
export interface PhotoSurface {
  shown: Size;
  zoom: SharedValue<Zoom>;
}

interface ZoomablePhotoProps extends PhotoHandlers {
  inspection: InspectionRef;
  photo: { id: string } & Size;
  label: string;
  firstZoom?: (fit: Fit) => Zoom;
  style: StyleProp<ViewStyle>;
  children?: (surface: PhotoSurface) => ReactNode;
}

/** A whole photo that can be pinched and dragged. */
export function ZoomablePhoto({ style, ...props }: ZoomablePhotoProps) {
  const { box, onLayout } = useBoxSize();
  return (
    <View onLayout={onLayout} style={[styles.box, style]}>
      {box && (
        <FittedPhoto
          key={props.photo.id}
          {...props}
          fit={{ box, shown: fitInside(props.photo, box) }}
        />
      )}
    </View>
  );
}

function FittedPhoto({
  inspection,
  photo,
  label,
  firstZoom,
  fit,
  children,
  ...handlers
}: Omit<ZoomablePhotoProps, "style"> & { fit: Fit }) {
  const address = useServices().imageSources.photo(inspection, photo.id, "full");
  const zoom = useSharedValue(firstZoom?.(fit) ?? NO_ZOOM);
  const gesture = useZoomGestures(zoom, fit, handlers);
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, layout.centered]}>
        <Animated.View style={[fit.shown, zoomed]}>
          <StoredImage {...address} label={label} isZoomable style={layout.overlay} />
          {children?.({ shown: fit.shown, zoom })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden", backgroundColor: CAMERA_COLORS.background },
});
