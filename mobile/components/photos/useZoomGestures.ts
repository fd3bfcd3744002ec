import { Gesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { keptInBox, photoPointAt, zoomHolding, type Fit, type Point, type Zoom } from "./zoom";

const SWIPE_DISTANCE = 60;
const DOUBLE_TAP_SCALE = 2.5;

export interface PhotoHandlers {
  /** Given fractions of the photo. Without it, a double tap zooms. */
  onTap?: (point: Point) => void;
  onSwipe?: (by: 1 | -1) => void;
}

export function useZoomGestures(
  zoom: SharedValue<Zoom>,
  fit: Fit,
  { onTap, onSwipe }: PhotoHandlers,
) {
  function zoomAbout(point: Point, scale: number) {
    "worklet";
    zoom.set(zoomHolding(photoPointAt(point, zoom.get(), fit), point, scale, fit));
  }

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    zoomAbout({ x: focalX, y: focalY }, zoom.get().scale * scaleChange);
  });

  const pan = Gesture.Pan()
    // Slower to start upward, so that a screen round the photo can still be scrolled.
    .activeOffsetX([-12, 12])
    .activeOffsetY([-30, 30])
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(keptInBox({ scale, x: x + changeX, y: y + changeY }, fit));
    })
    .onEnd(({ translationX }) => {
      const isSwipe = zoom.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const tap = Gesture.Tap()
    .numberOfTaps(onTap ? 1 : 2)
    .maxDistance(10)
    .withTestId("photo-tap")
    .onEnd(({ x, y }, isTap) => {
      if (!isTap) return;
      if (!onTap) return zoomAbout({ x, y }, zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE);
      const point = photoPointAt({ x, y }, zoom.get(), fit);
      const isOnPhoto = point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1;
      if (isOnPhoto) scheduleOnRN(onTap, point);
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
}
