import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { layout } from "@/components/ui";
import { SIZE } from "@/constants/theme";
import { Pin, pinLabel, type NumberedPin } from "./Pin";
import { clamp, type Point } from "./zoom";
import type { PhotoSurface } from "./ZoomablePhoto";

interface PlacedPinProps extends PhotoSurface {
  pin: NumberedPin;
  isSelected?: boolean;
  onSelect?: () => void;
  onMove?: (point: Point) => void;
}

/** A pin on a zoomable photo. It keeps its size under any zoom, and can be dragged if `onMove` is given. */
export function PlacedPin({ pin, shown, zoom, isSelected, onSelect, onMove }: PlacedPinProps) {
  const place = useSharedValue<Point>({ x: pin.x, y: pin.y });
  const finger = useSharedValue<Point>({ x: 0, y: 0 });

  // Window coordinates are the only ones that no platform adjusts for the zoom.
  const drag = Gesture.Pan()
    .enabled(onMove !== undefined)
    .minDistance(4)
    .withTestId(`pin-${pin.number}`)
    .onBegin(({ absoluteX, absoluteY }) => finger.set({ x: absoluteX, y: absoluteY }))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { scale } = zoom.get();
      place.set({
        x: clamp(place.get().x + (absoluteX - finger.get().x) / (shown.width * scale), 0, 1),
        y: clamp(place.get().y + (absoluteY - finger.get().y) / (shown.height * scale), 0, 1),
      });
      finger.set({ x: absoluteX, y: absoluteY });
    })
    .onEnd(() => onMove && scheduleOnRN(onMove, place.get()));

  const tap = Gesture.Tap()
    .enabled(onSelect !== undefined)
    .onEnd(() => onSelect && scheduleOnRN(onSelect));

  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: place.get().x * shown.width },
      { translateY: place.get().y * shown.height },
      { scale: 1 / zoom.get().scale },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <Animated.View
        accessible
        role={onSelect ? "button" : "img"}
        aria-label={pinLabel(pin)}
        accessibilityActions={onSelect && [{ name: "activate" }]}
        onAccessibilityAction={onSelect}
        style={[layout.centered, styles.target, placed]}
      >
        <Pin {...pin} size={isSelected ? 36 : 28} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    left: -SIZE.target / 2,
    top: -SIZE.target / 2,
    width: SIZE.target,
    height: SIZE.target,
  },
});
