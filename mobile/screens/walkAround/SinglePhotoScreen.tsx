import { ShutterBar, FlashlightButton, Viewfinder } from "@/components/camera";
import { CameraLayout } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useCamera } from "@/hooks/useCamera";
import { useDraft } from "@/hooks/useDraft";
import { inspectionTitle, stepName } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";

/** One photo outside the walk: an extra, a close-up, a retake, or a step that was skipped. */
export function SinglePhotoScreen({ navigation, route: { params } }: ScreenProps<"SinglePhoto">) {
  const { walkAround } = useServices();
  const draft = useDraft(params.draftId);
  const camera = useCamera();
  const close = () => void (navigation.isFocused() && navigation.goBack());

  return (
    <CameraLayout
      title={stepName(params.step)}
      subtitle={inspectionTitle(draft)}
      onClose={close}
      action={<FlashlightButton camera={camera} />}
    >
      <Viewfinder camera={camera} step={params.step} prompt={params.prompt} />
      <ShutterBar
        camera={camera}
        onShot={(capture) => walkAround.saveCapture(draft, params, capture).then(close)}
      />
    </CameraLayout>
  );
}
