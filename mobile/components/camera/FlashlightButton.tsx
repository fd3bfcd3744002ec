import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { BRAND_GRADIENT } from "@/constants/theme";
import type { CameraControl } from "@/hooks/useCamera";

export function FlashlightButton({
  camera: { isFlashlightOn, toggleFlashlight },
}: {
  camera: CameraControl;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="switch"
      aria-checked={isFlashlightOn}
      icon={isFlashlightOn ? "flashlight" : "flashlight-outline"}
      label={t("camera.flashlight")}
      onPress={toggleFlashlight}
      style={isFlashlightOn && { backgroundColor: BRAND_GRADIENT[0] }}
    />
  );
}
