import { ODOMETER_STEP, type StepId } from "@onceover/core";
import { useEffect, useState } from "react";
import { FlashlightButton, Viewfinder } from "@/components/camera";
import { LastTime, PositionMap, StepStrip, useRetake, CaptureControls } from "@/components/capture";
import { CameraLayout } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useCamera } from "@/hooks/useCamera";
import { useDraft } from "@/hooks/useDraft";
import { stepTitle } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";
import { nextOpenStep, pictureOf } from "@/services/walkAround";

export function CaptureScreen({ navigation, route: { params } }: ScreenProps<"Capture">) {
  const { drafts } = useServices().stores;
  const draft = useDraft(params.draftId);
  const camera = useCamera();
  const { retake, sheet } = useRetake(draft);
  const [step, setStep] = useState(nextOpenStep(draft) ?? ODOMETER_STEP);

  // Android's back swipe is the system's own, and starts where a hand grips the phone.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (event.data.action.type === "GO_BACK") event.preventDefault();
      }),
    [navigation],
  );

  function advance() {
    const next = nextOpenStep(drafts.get(draft.id) ?? draft, step);
    if (next) setStep(next);
    else if (navigation.isFocused()) navigation.replace("Readings", params);
  }

  const retakeStep = (again: StepId) => retake(pictureOf(draft, again), () => setStep(again));

  return (
    <CameraLayout
      title={stepTitle(step)}
      onClose={() => navigation.pop()}
      action={<FlashlightButton camera={camera} />}
    >
      <StepStrip draft={draft} current={step} onJump={setStep} />
      <Viewfinder camera={camera} step={step}>
        <PositionMap draft={draft} step={step} />
        {draft.kind === "checkin" && draft.previousInspectionId && (
          <LastTime inspectionId={draft.previousInspectionId} step={step} />
        )}
      </Viewfinder>
      <CaptureControls
        draft={draft}
        step={step}
        camera={camera}
        onAdvance={advance}
        onRetake={retakeStep}
      />
      {sheet}
    </CameraLayout>
  );
}
