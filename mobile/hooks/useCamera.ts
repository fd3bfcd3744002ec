import pTimeout from "p-timeout";
import { useEffect, useRef, useState } from "react";
import { create } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import type { Shutter } from "@/device/types";
import { t } from "@/locales";
import { isDiskFull, UserFacingError } from "@/services/errors";
import type { CameraCapture } from "@/services/walkAround";
import { useOnForeground } from "./useOnForeground";

const CAMERA_TIMEOUT_MS = 8000;
// High enough that the stamped copy loses nothing visible, and quicker to save than full quality.
const QUALITY = 0.92;
// Android would otherwise decode, turn and encode the whole picture before it answers.
const PICTURE_OPTIONS = { quality: QUALITY, imageType: "jpg", skipProcessing: true } as const;

// Shared by every screen's camera, so that it stays on from the scan to the last close-up.
const useIsFlashlightOn = create<boolean>(() => false);
const toggleFlashlight = () => useIsFlashlightOn.setState((isOn) => !isOn);
export const turnFlashlightOff = () => useIsFlashlightOn.setState(false);

export type CameraControl = ReturnType<typeof useCamera>;

/** The permission, state, flashlight and shutter of one screen's camera. */
export function useCamera() {
  const { device, log } = useServices();
  const { camera } = device;
  const shutterRef = useRef<Shutter>(null);
  const [isAllowed, setIsAllowed] = useState<boolean | null>(null);
  const [state, setState] = useState<"off" | "starting" | "ready" | "failed">("off");
  const [mounts, setMounts] = useState(0);
  const isFlashlightOn = useIsFlashlightOn();

  useEffect(() => {
    camera.askPermission().then(setIsAllowed, (error: unknown) => {
      log.add("Asking for the camera", error);
      setIsAllowed(false);
    });
  }, [camera, log]);
  // The user may be coming back from Settings.
  useOnForeground(() => void (isAllowed === false && camera.isAllowed().then(setIsAllowed)));

  useEffect(() => {
    if (state !== "starting") return;
    const timer = setTimeout(() => setState("failed"), CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  const restart = () => setMounts((count) => count + 1);

  async function takePicture(): Promise<CameraCapture> {
    const takenAt = new Date();
    try {
      if (!shutterRef.current) throw new Error("The camera is closed");
      const taking = shutterRef.current.takePictureAsync({ ...PICTURE_OPTIONS });
      const { uri } = await pTimeout(taking, { milliseconds: CAMERA_TIMEOUT_MS });
      return { uri, takenAt };
    } catch (cause) {
      // A capture that never ends blocks all later ones until the preview is mounted anew.
      restart();
      throw isDiskFull(cause) ? cause : new UserFacingError(t("camera.shotFailed"), { cause });
    }
  }

  return {
    isAllowed,
    state,
    setState,
    mounts,
    restart,
    isFlashlightOn,
    toggleFlashlight,
    shutterRef,
    takePicture,
  };
}
