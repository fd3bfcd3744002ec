import { Camera as Permissions, CameraView } from "expo-camera";
import type { Ref } from "react";
import { Linking, Platform } from "react-native";
import type { Camera, CameraPreviewProps } from "./types";

// With a ratio Android shows the whole photo; without one it fills the scanner's view. It shoots
// at its largest size up to this one, where it would otherwise use the whole sensor.
const FOR_PHOTOS = {
  ratio: "4:3",
  pictureSize: Platform.select({ android: "2592x1944" }),
} as const;

function Preview({ shutterRef, ...props }: CameraPreviewProps) {
  return (
    <CameraView
      ref={shutterRef as Ref<CameraView>}
      {...(!props.barcodeScannerSettings && FOR_PHOTOS)}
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
