import { Camera as Permissions, CameraView } from "expo-camera";
import type { Ref } from "react";
import { Linking } from "react-native";
import type { Camera, CameraPreviewProps } from "./types";

function Preview({ shutterRef, ...props }: CameraPreviewProps) {
  return (
    <CameraView
      ref={shutterRef as Ref<CameraView>}
      // With a ratio Android shows the whole photo; without one it fills the scanner's view.
      ratio={props.barcodeScannerSettings ? undefined : "4:3"}
      responsiveOrientationWhenOrientationLocked
      {...props}
    />
  );
}

const isAllowed = async () => (await Permissions.getCameraPermissionsAsync()).granted;

export const camera: Camera = {
  Preview,
  isAllowed,
  // A request can pause an Android app even when the permission is granted already.
  askPermission: async () =>
    (await isAllowed()) || (await Permissions.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
