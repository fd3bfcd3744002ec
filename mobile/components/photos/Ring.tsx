import type { PinLayout } from "@onceover/core";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { Pin, pinColors, type ShownPin } from "./Pin";
import type { Point } from "./zoom";

const MIN_LINE_WIDTH = 2;

/** The place of a `Ring`'s parent. */
export function squareAround({ x, y }: Point, radius: number) {
  "worklet";
  return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

/** Fills its parent. Its line and number keep their size when a zoom makes that larger. */
export function Ring({ pin, ring, number }: { pin: ShownPin } & PinLayout) {
  const away = { x: number.x - ring.x, y: number.y - ring.y };
  const distance = Math.hypot(away.x, away.y);
  const pastRim = 1 - ring.radius / distance;
  const line = {
    borderWidth: Math.max(ring.lineWidth, MIN_LINE_WIDTH),
    borderColor: pinColors(pin.type).fill,
  };
  return (
    <>
      <View style={[layout.overlay, styles.ring, line]} />
      {pin.number !== undefined && (
        <View
          style={{
            position: "absolute",
            left: `${50 + (50 * away.x) / distance}%`,
            top: `${50 + (50 * away.y) / distance}%`,
            marginLeft: away.x * pastRim - number.radius,
            marginTop: away.y * pastRim - number.radius,
          }}
        >
          <Pin {...pin} size={2 * number.radius} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The dark edges set it off from paint of its own color.
  ring: {
    borderRadius: RADIUS.pill,
    boxShadow: "0 0 0 1px rgba(15, 23, 42, 0.55), inset 0 0 0 1px rgba(15, 23, 42, 0.55)",
  },
});
