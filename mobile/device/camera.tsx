import { Camera as Permissions, CameraView } from "expo-camera";
import type { Ref } from "react";
import { Linking } from "react-native";
import type { Camera, CameraPreviewProps } from "./types";

function Preview({ shutterRef, ...props }: CameraPreviewProps) {
  return (
    <CameraView
      ref={shutterRef as Ref<CameraView>}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      {...props}
    />
  );
}

export const camera: Camera = {
  Preview,
  isAllowed: async () => (await Permissions.getCameraPermissionsAsync()).granted,
  askPermission: async () => (await Permissions.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
