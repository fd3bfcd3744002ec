import { ShutterBar, FlashlightButton, Viewfinder } from "@/components/camera";
import { CameraLayout } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useCamera } from "@/hooks/useCamera";
import { useDraft } from "@/hooks/useDraft";
import { stepName } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";

/** One photo outside the walk: an extra, a retake, or a step that was skipped. */
export function SinglePhotoScreen({ navigation, route: { params } }: ScreenProps<"SinglePhoto">) {
  const { walkAround } = useServices();
  const draft = useDraft(params.draftId);
  const camera = useCamera();
  const close = () => void (navigation.isFocused() && navigation.goBack());

  return (
    <CameraLayout
      title={stepName(params.step)}
      onClose={close}
      action={<FlashlightButton camera={camera} />}
    >
      <Viewfinder camera={camera} step={params.step} />
      <ShutterBar
        camera={camera}
        onShot={(capture) => walkAround.saveCapture(draft, params, capture).then(close)}
      />
    </CameraLayout>
  );
}
