import type { PhotoStep } from "@onceover/core";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import outlines from "@/assets/outlines.json";
import { useBoxSize } from "@/components/photos";
import { layout } from "@/components/ui";
import type { CameraControl } from "@/hooks/useCamera";
import { fitInside } from "@/services/photos/sizes";
import { CameraFeed } from "./CameraFeed";
import { Prompt } from "./Prompt";

// iOS crops the photo to the preview, so the preview has the sensor's shape.
const SENSOR = { width: 3, height: 4 };
const OUTLINES: Partial<Record<PhotoStep, { path: string }[]>> = outlines;

interface ViewfinderProps {
  camera: CameraControl;
  step: PhotoStep;
  /** In place of the step's own. */
  prompt?: string;
  /** Shown at the foot of the picture. */
  children?: ReactNode;
}

export function Viewfinder({ camera, step, prompt, children }: ViewfinderProps) {
  const { t } = useTranslation();
  const { box, onLayout } = useBoxSize();
  const fullHeight = (useWindowDimensions().width * SENSOR.height) / SENSOR.width;
  return (
    <View onLayout={onLayout} style={[layout.centered, layout.shrink, { flexBasis: fullHeight }]}>
      <View style={[layout.spread, styles.picture, box && fitInside(SENSOR, box)]}>
        <CameraFeed camera={camera} subject={step}>
          <Outline step={step} />
          <Prompt text={prompt ?? t(`step.prompts.${step}`)} />
          <View style={styles.foot}>{children}</View>
        </CameraFeed>
      </View>
    </View>
  );
}

const Outline = memo(function Outline({ step }: { step: PhotoStep }) {
  const drawing = OUTLINES[step]?.map(({ path }) => path).join("");
  return (
    drawing && (
      <View aria-hidden style={layout.overlay}>
        <Svg viewBox="0 0 400 300" width="100%" height="100%" fill="none" strokeLinejoin="round">
          <Path d={drawing} stroke="black" strokeOpacity={0.35} strokeWidth={4} />
          <Path d={drawing} stroke="white" strokeWidth={1.5} />
        </Svg>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  picture: { position: "absolute", overflow: "hidden" },
  foot: { gap: 8, padding: 10 },
});
