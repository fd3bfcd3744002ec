import { useIsFocused } from "@react-navigation/native";
import type { CameraViewProps } from "expo-camera";
import { useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button, EmptyState, layout } from "@/components/ui";
import { CAMERA_COLORS } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { SchemeContext } from "@/contexts/ThemeContext";
import type { CameraControl } from "@/hooks/useCamera";

interface PreviewProps extends Pick<
  CameraViewProps,
  "barcodeScannerSettings" | "onBarcodeScanned"
> {
  camera: CameraControl;
  /** What the inspector is asked to point at. */
  subject: string;
}

/** The live picture with `children` over it, or the reason why there is none. */
export function CameraFeed({ children, ...props }: PreviewProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { isAllowed, state, mounts, restart } = props.camera;
  // On Android a second preview disconnects the first, so only the screen in front has one.
  const isFocused = useIsFocused();

  if (isAllowed === false) {
    return (
      <CameraProblem title={t("camera.deniedTitle")} body={t("camera.deniedBody")}>
        <Button
          icon="settings-outline"
          label={t("camera.openSettings")}
          onPress={device.camera.openSettings}
        />
      </CameraProblem>
    );
  }
  return (
    <>
      {isAllowed && isFocused && <Preview key={mounts} {...props} />}
      {state === "failed" ? (
        <CameraProblem title={t("camera.failedTitle")} body={t("camera.failedBody")}>
          <Button icon="refresh" label={t("action.tryAgain")} onPress={restart} />
        </CameraProblem>
      ) : (
        children
      )}
    </>
  );
}

function Preview({
  camera: { setState, shutterRef, isFlashlightOn },
  subject,
  ...scanning
}: PreviewProps) {
  const { device } = useServices();
  useLayoutEffect(() => {
    setState("starting");
    return () => setState("off");
  }, [setState]);

  return (
    <device.camera.Preview
      {...scanning}
      testID={subject}
      shutterRef={shutterRef}
      enableTorch={isFlashlightOn}
      onCameraReady={() => setState((state) => (state === "starting" ? "ready" : state))}
      onMountError={() => setState("failed")}
      style={layout.overlay}
    />
  );
}

function CameraProblem(props: { title: string; body: string; children: ReactNode }) {
  return (
    <SchemeContext value="dark">
      <ScrollView style={styles.problem} contentContainerStyle={styles.content}>
        <EmptyState icon="camera-outline" {...props} />
      </ScrollView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  problem: { position: "absolute", inset: 0, backgroundColor: CAMERA_COLORS.background },
  content: { flexGrow: 1 },
});
