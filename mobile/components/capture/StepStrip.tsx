import { ODOMETER_STEP, STEP_IDS, type StepId } from "@onceover/core";
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { Inline, layout, Segments } from "@/components/ui";
import { CAMERA_COLORS, SIZE } from "@/constants/theme";
import { pictureOf, stepState } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

const { found, warning, open } = CAMERA_COLORS;
const STEP_COLORS = { taken: found, skipped: warning, open };

export const stepColor = (draft: Draft, step: StepId) =>
  pictureOf(draft, step)?.problem ? warning : STEP_COLORS[stepState(draft, step)];

/** Progress through the walk-around: a segment for each numbered step, then the dashboard. */
export function StepStrip({ draft, current }: { draft: Draft; current: StepId }) {
  const colorOf = (step: StepId) => (step === current ? "white" : stepColor(draft, step));
  return (
    <Inline aria-hidden testID="step-strip" gap={6} style={styles.strip}>
      <View style={layout.fill}>
        <Segments colors={STEP_IDS.filter((step) => step !== ODOMETER_STEP).map(colorOf)} />
      </View>
      <Ionicons name="speedometer" size={18} color={colorOf(ODOMETER_STEP)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SIZE.gutter, paddingBottom: 10 },
});
