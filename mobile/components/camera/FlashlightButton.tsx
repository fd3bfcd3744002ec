import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { BRAND_GRADIENT } from "@/constants/theme";
import type { CameraControl } from "@/hooks/useCamera";

export function TorchButton({ camera: { isTorchOn, toggleTorch } }: { camera: CameraControl }) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? "flashlight" : "flashlight-outline"}
      label={t("camera.torch")}
      onPress={toggleTorch}
      style={isTorchOn && { backgroundColor: BRAND_GRADIENT[0] }}
    />
  );
}
