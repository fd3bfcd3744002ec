import { useLayoutEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { layout } from "@/components/ui";
import { CAMERA_COLORS } from "@/constants/theme";
import { SchemeContext } from "@/contexts/ThemeContext";
import type { Size } from "@/device/types";
import { fitInside } from "@/services/photos/sizes";
import { useBoxSize } from "./useBoxSize";
import { usePhotoGestures, type PhotoHandlers, type PinPlace } from "./usePhotoGestures";
import { useStoredPhoto, type StoredPhoto } from "./useStoredPhoto";
import { NO_ZOOM, zoomAfterResize, type Fit, type Zoom } from "./zoom";

/** What a thing drawn on the photo needs in order to follow it. */
export interface PhotoSurface {
  shown: Size;
  zoom: SharedValue<Zoom>;
  dragged: SharedValue<PinPlace | null>;
}

interface SurfaceProps extends PhotoHandlers {
  firstZoom?: (fit: Fit) => Zoom;
  children?: (surface: PhotoSurface) => ReactNode;
}

export interface ZoomablePhotoProps extends StoredPhoto, SurfaceProps {
  label: string;
  /** Laid over the photo, unless that is missing. */
  controls?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** A whole photo that can be pinched, double-tapped and dragged. */
export function ZoomablePhoto(props: ZoomablePhotoProps) {
  const { inspection, photo, label, controls, style, children, ...surface } = props;
  const { box, onLayout } = useBoxSize();
  const { size, image, missing } = useStoredPhoto({ inspection, photo }, "full", {
    label,
    isZoomable: true,
  });
  return (
    <View onLayout={onLayout} style={[styles.box, style]}>
      {box && (
        <Surface
          key={photo.id}
          {...surface}
          image={image}
          fit={{ box, shown: fitInside(size ?? box, box) }}
        >
          {size && !missing ? children : undefined}
        </Surface>
      )}
      <SchemeContext value="dark">{missing || controls}</SchemeContext>
    </View>
  );
}

function Surface(props: SurfaceProps & { image: ReactNode; fit: Fit }) {
  const { image, fit, firstZoom = () => NO_ZOOM, children, ...handlers } = props;
  const zoom = useSharedValue(firstZoom(fit));
  const { gesture, dragged } = usePhotoGestures(zoom, fit, handlers);
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // A pin's editor takes room from the box, and the photo must stay large enough to mark.
  const lastFit = useRef(fit);
  useLayoutEffect(() => {
    const [before, selected] = [lastFit.current, handlers.marking?.selected];
    lastFit.current = fit;
    if (before.box.height === fit.box.height) return;
    zoom.set(selected ? zoomAfterResize(zoom.get(), before, fit, selected) : firstZoom(fit));
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, layout.centered]}>
        <Animated.View style={[fit.shown, zoomed]}>
          {image}
          {children?.({ shown: fit.shown, zoom, dragged })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden", backgroundColor: CAMERA_COLORS.background },
});
