import { useEffect, useImperativeHandle, useRef } from "react";
import { useStore } from "zustand";
import { camera } from "@/device/camera";
import type { Camera, CameraPreviewProps, Shutter } from "@/device/types";
import type { Subject } from "../../sample/scenes";
import { devControls } from "../devControls";
import { fakeCamera } from "./fakeCamera";

// The real expo-camera runs here, and reads barcodes from the stream that the browser gives it.
const openWebcam = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
navigator.mediaDevices.getUserMedia = async (constraints) => {
  const { source, isCameraAllowed } = devControls.getState();
  if (!isCameraAllowed) throw new DOMException("Permission denied", "NotAllowedError");
  return source === "webcam" ? openWebcam(constraints) : fakeCamera.stream();
};

function Preview({ shutterRef, onBarcodeScanned, ...props }: CameraPreviewProps) {
  const source = useStore(devControls, (state) => state.source);
  const subject = props.testID as Subject;
  const webcam = useRef<Shutter>(null);
  const hasReadBarcode = useRef(false);

  useEffect(() => fakeCamera.aimAt(subject), [subject]);
  // A picked barcode has done its job when the scanner closes.
  useEffect(() => () => void (hasReadBarcode.current && fakeCamera.nextFile()), []);

  useImperativeHandle(shutterRef, () => ({
    takePictureAsync: async (options) =>
      source === "webcam" && webcam.current
        ? webcam.current.takePictureAsync(options)
        : { uri: await fakeCamera.takeStill(subject) },
  }));

  const onRead: typeof onBarcodeScanned = (barcode) => {
    hasReadBarcode.current = true;
    onBarcodeScanned?.(barcode);
  };
  return (
    <camera.Preview
      key={source}
      {...props}
      shutterRef={webcam}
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
