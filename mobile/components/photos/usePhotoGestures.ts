import { pinLayout } from "@onceover/core";
import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { shieldFromSecondTap } from "@/components/ui";
import { SIZE } from "@/constants/theme";
import {
  clamp,
  isZoomed,
  keptInBox,
  photoPointAt,
  zoomHolding,
  type Fit,
  type Point,
  type Zoom,
} from "./zoom";

const SWIPE_DISTANCE = 60;
const DOUBLE_TAP_SCALE = 2.5;
const SECOND_TAP_WITHIN_MS = 280;
// A scroll view takes a drag after 8 points on Android, and 10 on iOS.
const BEFORE_SCROLLING = 6;
const AFTER_SCROLLING = 14;

export type PinPlace = Point & { id: string };

/** Points are fractions of the photo. */
export interface Marking {
  pins: PinPlace[];
  /** The only pin that can be dragged, so that no other is moved by accident. */
  selected?: PinPlace;
  onTap: (point: Point, pinId?: string) => void;
  onMove?: (point: Point) => void;
}

export interface PhotoHandlers {
  onSwipe?: (by: 1 | -1) => void;
  marking?: Marking;
}

/** Every gesture on a photo and its pins, in one place so that none is taken for another. */
export function usePhotoGestures(
  zoom: SharedValue<Zoom>,
  fit: Fit,
  { onSwipe, marking }: PhotoHandlers,
) {
  const { pins = [], selected, onTap, onMove } = marking ?? {};
  const ringRadius = pinLayout({ x: 0, y: 0 }, fit.shown).ring.radius;
  const dragged = useSharedValue<PinPlace | null>(null);
  const grip = useSharedValue<Point | null>(null);
  const pinchCenter = useSharedValue<Point | null>(null);

  const [isEnlarged, setIsEnlarged] = useState(false);
  useAnimatedReaction(
    () => isZoomed(zoom.get()),
    (now, before) => now !== before && scheduleOnRN(setIsEnlarged, now),
  );
  const takesVerticalDrags = isEnlarged || marking !== undefined;

  function zoomAbout(point: Point, scale: number) {
    "worklet";
    zoom.set(zoomHolding(photoPointAt(point, zoom.get(), fit), point, scale, fit));
  }

  function isOnPin(point: Point, pin: Point) {
    "worklet";
    const across = (point.x - pin.x) * fit.shown.width;
    const down = (point.y - pin.y) * fit.shown.height;
    return Math.hypot(across, down) <= ringRadius + SIZE.target / 4 / zoom.get().scale;
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const center = pinchCenter.get();
    if (center) zoomAbout(center, zoom.get().scale * scaleChange);
  });

  const pan = Gesture.Pan()
    .withTestId(marking ? "marker-drag" : "photo-drag")
    .averageTouches(true)
    .minDistance(takesVerticalDrags ? BEFORE_SCROLLING : AFTER_SCROLLING)
    .onBegin((finger) => {
      const point = photoPointAt(finger, zoom.get(), fit);
      grip.set(selected && isOnPin(point, selected) ? point : null);
    })
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      pinchCenter.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      // The first finger turns out to be half of a pinch, so the pin goes back.
      dragged.set(null);
    })
    .onChange((finger) => {
      const [from, { scale, x, y }] = [grip.get(), zoom.get()];
      if (!from || !selected || pinchCenter.get())
        return zoom.set(keptInBox({ scale, x: x + finger.changeX, y: y + finger.changeY }, fit));
      const to = photoPointAt(finger, zoom.get(), fit);
      dragged.set({
        id: selected.id,
        x: clamp(selected.x + to.x - from.x, 0, 1),
        y: clamp(selected.y + to.y - from.y, 0, 1),
      });
    })
    .onEnd(({ translationX }) => {
      if (pinchCenter.get()) return;
      const place = grip.get() && dragged.get();
      const isSwipe = !isZoomed(zoom.get()) && Math.abs(translationX) > SWIPE_DISTANCE;
      if (place && onMove) scheduleOnRN(onMove, { x: place.x, y: place.y });
      else if (isSwipe && onSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => pinchCenter.set(null));

  const doubleTap = Gesture.Tap()
    .withTestId("photo-double-tap")
    .numberOfTaps(2)
    .maxDelay(SECOND_TAP_WITHIN_MS)
    .maxDistance(SIZE.target)
    .onStart((finger) => zoomAbout(finger, isZoomed(zoom.get()) ? 1 : DOUBLE_TAP_SCALE));

  const tap = Gesture.Tap()
    .withTestId(marking ? "marker-tap" : "photo-tap")
    .maxDistance(10)
    // It is known only once no second tap has come, and must not end a pinch begun meanwhile.
    .simultaneousWithExternalGesture(pinch, pan)
    .onStart((finger) => {
      const point = photoPointAt(finger, zoom.get(), fit);
      const isOnPhoto = point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1;
      const pinId = pins.findLast((pin) => isOnPin(point, pin))?.id;
      if (!onTap || !(isOnPhoto || pinId)) return;
      const inWindow = { x: finger.absoluteX, y: finger.absoluteY };
      scheduleOnRN(shieldFromSecondTap, inWindow, SECOND_TAP_WITHIN_MS);
      scheduleOnRN(onTap, point, pinId);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap)),
    dragged,
  };
}
