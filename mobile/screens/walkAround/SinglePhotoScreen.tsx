import { ShutterBar, TorchButton, Viewfinder } from "@/components/camera";
import { Stage } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useCamera } from "@/hooks/useCamera";
import { useDraft } from "@/hooks/useDraft";
import { stepName } from "@/locales/wording";
import type { ScreenProps } from "@/navigation/routes";

/** One photo outside the walk: an extra, a retake, or a step that was skipped. */
export function SingleShotScreen({ navigation, route: { params } }: ScreenProps<"SingleShot">) {
  const { walkAround } = useServices();
  const draft = useDraft(params.draftId);
  const camera = useCamera();
  const close = () => void (navigation.isFocused() && navigation.goBack());

  return (
    <Stage title={stepName(params.step)} onClose={close} action={<TorchButton camera={camera} />}>
      <Viewfinder camera={camera} step={params.step} />
      <ShutterBar
        camera={camera}
        onShot={(exposure) => walkAround.keepShot(draft, params, exposure).then(close)}
      />
    </Stage>
  );
}
