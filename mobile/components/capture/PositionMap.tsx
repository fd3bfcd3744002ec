import { STEPS, type StepId } from "@onceover/core";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { CAR_FROM_ABOVE } from "@/constants/drawings";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { Draft } from "@/stores/draft";
import { stepColor } from "./StepStrip";

const SPOTS = STEPS.map(({ id, stand }) => ({
  id,
  x: stand.x * 24,
  y: stand.y * 28,
  isOutside: Math.hypot(stand.x, stand.y) >= 1,
}));

/** The car from above, with where to stand now and where the inspector has been. */
export function PositionMap({ draft, step }: { draft: Draft; step: StepId }) {
  const here = SPOTS.find(({ id }) => id === step);
  return (
    <View aria-hidden style={[styles.plate, { width: useIsNarrow() ? 72 : 88 }]}>
      <Svg viewBox="-37 -37 74 74">
        {here?.isOutside && (
          <Path
            d={`M${here.x} ${here.y}L${here.y * 0.7} ${-here.x * 0.9}L${-here.y * 0.7} ${here.x * 0.9}Z`}
            fill={CAMERA_COLORS.here}
            opacity={0.35}
          />
        )}
        <Path d={CAR_FROM_ABOVE} fill="white" fillRule="evenodd" />
        {SPOTS.filter(({ isOutside }) => isOutside).map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={3} fill={stepColor(draft, id)} />
        ))}
        {here && (
          <Circle
            cx={here.x}
            cy={here.y}
            r={5}
            fill={CAMERA_COLORS.here}
            stroke="white"
            strokeWidth={1.5}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    aspectRatio: 1,
    borderRadius: RADIUS.control,
    backgroundColor: CAMERA_COLORS.plate,
  },
});
