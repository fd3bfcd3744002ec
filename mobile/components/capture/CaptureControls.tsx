import type { StepId } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ShutterBar, SideAction } from "@/components/camera";
import { Thumbnail } from "@/components/photos";
import { NextFrame, nextFrame, showWarning } from "@/components/ui";
import { CAMERA_COLORS, SIZE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { CameraControl } from "@/hooks/useCamera";
import { useStack } from "@/hooks/useStack";
import { stepName } from "@/locales/wording";
import {
  isStamped,
  pictureOf,
  withSkipped,
  type CameraCapture,
  type Picture,
} from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { AllSteps } from "./AllSteps";

export type StepPicture = Picture & { step: StepId };

interface LastPhotoProps {
  draft: Draft;
  last: StepPicture | undefined;
  onRetake: (picture: StepPicture) => void;
}

interface CaptureControlsProps extends LastPhotoProps {
  step: StepId;
  camera: CameraControl;
  onAdvance: () => void;
  onJump: (step: StepId) => void;
}

/** The shutter, between Retake and Damage for the last photo, and Skip and All steps. */
export function CaptureControls({
  step,
  camera,
  onAdvance,
  onJump,
  ...lastPhoto
}: CaptureControlsProps) {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  const { draft } = lastPhoto;
  const skip = () => walkAround.edit(draft.id, withSkipped(step)).then(onAdvance);
  // The shutter stays locked until it is drawn for the next step.
  const save = (capture: CameraCapture) =>
    walkAround.saveCapture(draft, { step }, capture).then(onAdvance).then(nextFrame);

  return (
    <ShutterBar
      camera={camera}
      onShot={save}
      left={<LastPhotoActions {...lastPhoto} />}
      right={
        <>
          {pictureOf(draft, step) ? (
            <SideAction icon="checkmark" label={t("capture.keep")} onPress={onAdvance} />
          ) : (
            <SideAction icon="play-skip-forward" label={t("capture.skip")} onPress={skip} />
          )}
          <NextFrame>
            <AllSteps draft={draft} current={step} onJump={onJump} />
          </NextFrame>
        </>
      }
    />
  );
}

function LastPhotoActions({ draft, last, onRetake }: LastPhotoProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const sayNoPhoto = () => showWarning(t("capture.noPhotoYet"));
  const markDamage = ({ id }: Picture) =>
    stack.navigate("DamageMarker", { draftId: draft.id, pictureId: id });

  return (
    <>
      <SideAction
        icon="refresh"
        label={last ? t("capture.retakeStep", { step: stepName(last.step) }) : t("capture.retake")}
        caption={t("capture.retake")}
        isDimmed={!last}
        onPress={last ? () => onRetake(last) : sayNoPhoto}
      >
        {/* Decoding the camera's own file would hold up the next prompt. */}
        {last && isStamped(last) && (
          <Thumbnail inspection={draft} photo={last} style={styles.thumbnail} />
        )}
      </SideAction>
      <SideAction
        icon="locate-outline"
        label={t("capture.damage")}
        isDimmed={!last}
        onPress={last ? () => markDamage(last) : sayNoPhoto}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 52,
    maxWidth: "76%",
    height: SIZE.target,
    boxShadow: `0 0 0 1px ${CAMERA_COLORS.control}`,
  },
});
