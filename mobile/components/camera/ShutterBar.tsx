import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Inline, layout, Text, Touchable, type TouchableProps } from "@/components/ui";
import { RADIUS, SIZE } from "@/constants/theme";
import type { CameraControl } from "@/hooks/useCamera";
import { DOUBLE_TAP_MS, useSinglePress } from "@/hooks/useSinglePress";
import type { CameraCapture } from "@/services/walkAround";

interface ShutterBarProps {
  camera: CameraControl;
  onShot: (capture: CameraCapture) => Promise<void>;
  left?: ReactNode;
  right?: ReactNode;
}

export function ShutterBar({ camera, onShot, left, right }: ShutterBarProps) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + 14;
  // A quick camera could otherwise fit a whole photo between the two halves of a double tap.
  const { press, isRunning } = useSinglePress(() =>
    Promise.all([
      camera.takePicture().then(onShot),
      new Promise((done) => setTimeout(done, DOUBLE_TAP_MS)),
    ]),
  );
  const isLocked = isRunning || camera.state !== "ready";

  return (
    <Inline style={[layout.spread, styles.bar, { paddingBottom }, isRunning && layout.untouchable]}>
      <View style={styles.side}>{left}</View>
      <Touchable
        label={t("camera.shutter")}
        disabled={isLocked}
        onPress={press}
        style={styles.ring}
      >
        <View style={[styles.disc, isLocked && styles.dimmed]} />
      </Touchable>
      <View style={styles.side}>{right}</View>
    </Inline>
  );
}

/** A picture or icon with a word under it, beside the shutter. */
export function SideAction({ caption, children, ...props }: TouchableProps & { caption?: string }) {
  return (
    <Touchable {...props} style={styles.action}>
      {children}
      <Text variant="caption" color="onBrand" maxFontSizeMultiplier={1.4}>
        {caption ?? props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, paddingHorizontal: SIZE.gutter, paddingTop: 12 },
  side: { width: 80 },
  action: { alignItems: "center", gap: 4 },
  ring: { padding: 3, borderWidth: 4, borderColor: "white", borderRadius: RADIUS.pill },
  disc: {
    width: SIZE.shutter,
    height: SIZE.shutter,
    borderRadius: RADIUS.pill,
    backgroundColor: "white",
  },
  dimmed: { opacity: 0.5 },
});
