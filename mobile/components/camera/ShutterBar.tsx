import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, layout, Text, Touchable, type IconName, type TouchableProps } from "@/components/ui";
import { CAMERA_COLORS, RADIUS, SIZE } from "@/constants/theme";
import type { CameraControl } from "@/hooks/useCamera";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useSinglePress } from "@/hooks/useSinglePress";
import type { CameraCapture } from "@/services/walkAround";

interface ShutterBarProps {
  camera: CameraControl;
  onShot: (capture: CameraCapture) => Promise<void>;
  left?: ReactNode;
  right?: ReactNode;
}

export function ShutterBar({ camera, onShot, left, right }: ShutterBarProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const padding = {
    paddingBottom: useSafeAreaInsets().bottom + 12,
    paddingHorizontal: isNarrow ? 2 : 10,
  };
  const { press, isRunning } = useSinglePress(() => camera.takePicture().then(onShot));
  const isReady = camera.state === "ready";
  const isLocked = isRunning || !isReady;

  return (
    <View style={[layout.row, styles.bar, padding, isRunning && layout.untouchable]}>
      <View style={[layout.row, layout.fill]}>{left}</View>
      <Touchable
        label={t("camera.shutter")}
        // Disabled, it would lose the keyboard's focus at every shot.
        disabled={!isReady}
        aria-busy={isRunning}
        onPress={press}
        style={styles.ring}
      >
        <View style={[styles.disc, isNarrow && styles.smallDisc, isLocked && styles.dimmed]} />
      </Touchable>
      <View style={[layout.row, layout.fill]}>{right}</View>
    </View>
  );
}

interface SideActionProps extends TouchableProps {
  /** Shown unless there is a picture as `children`. */
  icon: IconName;
  caption?: string;
  isDimmed?: boolean;
}

/** An icon or a picture with a word under it, beside the shutter. */
export function SideAction({ icon, caption, isDimmed, children, ...props }: SideActionProps) {
  return (
    <Touchable {...props} style={[styles.action, isDimmed && styles.dimmed]}>
      {children || (
        <View style={[layout.centered, styles.round]}>
          <Icon name={icon} color="onBrand" size={22} />
        </View>
      )}
      <Text
        variant="caption"
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {caption ?? props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, gap: 2, paddingTop: 12 },
  action: { flex: 1, alignItems: "center", gap: 5 },
  round: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.control,
  },
  ring: { padding: 3, borderWidth: 4, borderColor: "white", borderRadius: RADIUS.pill },
  disc: {
    width: SIZE.shutter,
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: "white",
  },
  smallDisc: { width: 60 },
  dimmed: { opacity: 0.55 },
});
