import { STEP_IDS } from "@onceover/core";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { FlashlightButton, Viewfinder } from "@/components/camera";
import {
  CaptureControls,
  LastTimeButton,
  PositionMap,
  QualityHint,
  StepStrip,
  useCurrentStep,
  useRetake,
  type StepPicture,
} from "@/components/capture";
import { CameraLayout, NextFrame } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useServices } from "@/contexts/ServicesContext";
import { useCamera } from "@/hooks/useCamera";
import { useDraft } from "@/hooks/useDraft";
import { inspectionTitle, stepTitle } from "@/locales/wording";
import { nextOpenStep, pictureOf } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

// A photo is judged in the background, by when the next one may have been taken.
const HINTED_SHOTS = 2;

const inOrderTaken = (draft: Draft): StepPicture[] =>
  STEP_IDS.flatMap((step) => {
    const picture = pictureOf(draft, step);
    return picture ? { ...picture, step } : [];
  }).sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));

/** After a shot the title, prompt and outline come first: they tell the inspector where to go. */
export function CaptureScreen({ navigation, route: { params } }: ScreenProps<"Capture">) {
  const { drafts } = useServices().stores;
  const draft = useDraft(params.draftId);
  const camera = useCamera();
  const { retake, sheet } = useRetake(draft);
  const [step, setStep] = useCurrentStep(draft);
  const shots = inOrderTaken(draft);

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

  const retakeShot = (shot: StepPicture) => retake(shot, () => setStep(shot.step));

  return (
    <CameraLayout
      title={stepTitle(step)}
      subtitle={inspectionTitle(draft)}
      onClose={() => navigation.pop()}
      action={<FlashlightButton camera={camera} />}
    >
      <NextFrame>
        <StepStrip draft={draft} current={step} />
      </NextFrame>
      <Viewfinder camera={camera} step={step}>
        <NextFrame>
          <View style={styles.corners}>
            <PositionMap draft={draft} step={step} />
            <LastTimeButton draft={draft} step={step} />
          </View>
          <QualityHint
            shots={shots.slice(-HINTED_SHOTS).filter((shot) => shot.step !== step)}
            onRetake={retakeShot}
          />
        </NextFrame>
      </Viewfinder>
      <CaptureControls
        draft={draft}
        step={step}
        last={shots.at(-1)}
        camera={camera}
        onAdvance={advance}
        onJump={setStep}
        onRetake={retakeShot}
      />
      {sheet}
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  corners: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
});
