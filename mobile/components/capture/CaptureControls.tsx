import { STEP_IDS, type StepId } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ShutterBar, SideAction } from "@/components/camera";
import { Thumbnail } from "@/components/photos";
import { Icon, layout } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { CameraControl } from "@/hooks/useCamera";
import { stepName } from "@/locales/wording";
import { pictureOf, withSkipped } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

interface CaptureControlsProps {
  draft: Draft;
  step: StepId;
  camera: CameraControl;
  onAdvance: () => void;
  onRetake: (step: StepId) => void;
}

function latestShot(draft: Draft) {
  const taken = STEP_IDS.flatMap((step) => {
    const picture = pictureOf(draft, step);
    return picture ? { step, picture } : [];
  });
  return taken.sort((a, b) => Date.parse(a.picture.takenAt) - Date.parse(b.picture.takenAt)).at(-1);
}

/** The shutter, with Retake on the last photo and Skip. */
export function CaptureControls({
  draft,
  step,
  camera,
  onAdvance,
  onRetake,
}: CaptureControlsProps) {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  const latest = latestShot(draft);
  const hasPhoto = pictureOf(draft, step) !== undefined;

  return (
    <ShutterBar
      camera={camera}
      onShot={(capture) => walkAround.saveCapture(draft, { step }, capture).then(onAdvance)}
      left={
        latest && (
          <SideAction
            label={t("capture.retakeStep", { step: stepName(latest.step) })}
            caption={t("capture.retake")}
            onPress={() => onRetake(latest.step)}
          >
            <Thumbnail inspection={draft} photo={latest.picture} style={styles.thumbnail} />
          </SideAction>
        )
      }
      right={
        <SideAction
          label={t(hasPhoto ? "capture.keep" : "capture.skip")}
          onPress={() =>
            hasPhoto ? onAdvance() : walkAround.edit(draft.id, withSkipped(step)).then(onAdvance)
          }
        >
          <View style={[layout.centered, styles.round]}>
            <Icon name={hasPhoto ? "checkmark" : "play-skip-forward"} color="onBrand" />
          </View>
        </SideAction>
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 48, backgroundColor: CAMERA_COLORS.control },
  round: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.control,
  },
});
