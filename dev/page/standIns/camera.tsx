import { useEffect, useImperativeHandle, useRef } from "react";
import { useStore } from "zustand";
import { camera } from "@/device/camera";
import type { Camera, CameraPreviewProps } from "@/device/types";
import type { Subject } from "../../sample/scenes";
import { devControls } from "../devControls";
import { BarcodeDetector, takeWebcamStill } from "./cameraFrames";
import { fakeCamera } from "./fakeCamera";

// The real expo-camera runs here, and reads barcodes from the stream that the browser gives it.
Object.assign(window, { BarcodeDetector });
const openWebcam = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
navigator.mediaDevices.getUserMedia = async (constraints) => {
  const { source, isCameraAllowed } = devControls.getState();
  if (!isCameraAllowed) throw new DOMException("Permission denied", "NotAllowedError");
  return source === "webcam" ? openWebcam(constraints) : fakeCamera.stream();
};

function Preview({ shutterRef, onBarcodeScanned, ...props }: CameraPreviewProps) {
  const source = useStore(devControls, (state) => state.source);
  const subject = props.testID as Subject;
  const hasReadBarcode = useRef(false);

  useEffect(() => fakeCamera.aimAt(subject), [subject]);
  // A picked barcode has done its job when the scanner closes.
  useEffect(() => () => void (hasReadBarcode.current && fakeCamera.nextFile()), []);

  useImperativeHandle(shutterRef, () => ({
    takePictureAsync: async ({ quality }) => ({
      uri: await (source === "webcam" ? takeWebcamStill(quality) : fakeCamera.takeStill(subject)),
    }),
  }));

  const onRead: typeof onBarcodeScanned = (barcode) => {
    hasReadBarcode.current = true;
    onBarcodeScanned?.(barcode);
  };
  return (
    <camera.Preview
      key={source}
      {...props}

      onBarcodeScanned={onBarcodeScanned && onRead}
    />
  );
}

export const browserCamera: Camera = {
  Preview,
  askPermission: camera.askPermission,
  isAllowed: camera.askPermission,
  openSettings() {
    devControls.setState({
      isCameraAllowed: window.confirm("Settings: allow Onceover to use the camera?"),
    });
    // What the app sees on a phone when the user comes back from Settings.
    document.dispatchEvent(new Event("visibilitychange"));
    return Promise.resolve();
  },
};
