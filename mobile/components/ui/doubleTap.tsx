import { StyleSheet, type GestureResponderEvent } from "react-native";
import Animated, { makeMutable, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

/** A slow double tap is 0.4 s apart, and hurried deliberate taps are 0.7 s apart. */
const DOUBLE_TAP_MS = 500;
/** How far from its first tap a thumb's second one lands. */
const REACH = 32;

const OFF_SCREEN = { x: -2 * REACH, y: -2 * REACH, until: 0 };

const shield = makeMutable(OFF_SCREEN);
let lastTap = { x: 0, y: 0, time: -Infinity };

/** Keeps a second tap at this place in the window from whatever the first one puts there. */
export function shieldFromSecondTap(place: { x: number; y: number }, msSinceTap = 0) {
  const until = Date.now() + DOUBLE_TAP_MS - msSinceTap;
  shield.set({ ...place, until });
  // A timer on the JavaScript thread would run late while a photo is being stamped.
  scheduleOnUI(() => {
    setTimeout(() => shield.get().until === until && shield.set(OFF_SCREEN), until - Date.now());
  });
}

/**
 * False for the second half of a double tap. It goes by the touches' own times, because a busy
 * phone delivers both before the shield is up. A screen reader's press has no place, and counts.
 */
export function acceptTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y, timestamp: time = timeStamp } = nativeEvent;
  if (!x) return true;
  const isNear = Math.hypot(x - lastTap.x, y - lastTap.y) < REACH;
  if (isNear && time - lastTap.time < DOUBLE_TAP_MS) return false;
  lastTap = { x, y, time };
  shieldFromSecondTap({ x, y });
  return true;
}

/** Goes last in each window: after the screens, and in every sheet. */
export function DoubleTapShield() {
  const placed = useAnimatedStyle(() => {
    const { x, y } = shield.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View testID="double-tap-shield" style={[styles.shield, placed]} />;
}

const styles = StyleSheet.create({
  shield: { position: "absolute", left: -REACH, top: -REACH, width: 2 * REACH, height: 2 * REACH },
});
