import { numberPins, STEP_IDS, type StepId } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SideAction } from "@/components/camera";
import { Thumbnail } from "@/components/photos";
import { IconButton, Inline, layout, Row, Sheet } from "@/components/ui";
import { SIZE } from "@/constants/theme";
import { useStack } from "@/hooks/useStack";
import { stepName, stepTitle } from "@/locales/wording";
import { pictureOf, stepState } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { useRetake } from "./useRetake";

interface AllStepsProps {
  draft: Draft;
  current: StepId;
  onJump: (step: StepId) => void;
}

/** The button that lists every step, to go to it or to mark its photo. */
export function AllSteps({ draft, current, onJump }: AllStepsProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const { retake, sheet } = useRetake(draft);
  const [isOpen, setIsOpen] = useState(false);

  function jumpTo(step: StepId) {
    setIsOpen(false);
    onJump(step);
  }

  function markDamage(pictureId: string) {
    setIsOpen(false);
    stack.navigate("DamageMarker", { draftId: draft.id, pictureId });
  }

  function stepRow(step: StepId) {
    const picture = pictureOf(draft, step);
    const state = stepState(draft, step);
    const problem = picture?.problem;
    return (
      <Inline key={step}>
        <View style={layout.fill}>
          <Row
            icon={state === "skipped" ? "play-skip-forward-outline" : "camera-outline"}
            tone={step === current ? "primary" : "quiet"}
            leading={
              picture && (
                <Thumbnail
                  inspection={draft}
                  photo={picture}
                  pins={numberPins(draft.damages)}
                  style={styles.thumbnail}
                />
              )
            }
            title={stepTitle(step)}
            detail={t(problem ? `quality.${problem}` : `step.${state}`)}
            trailing={picture && false}
            onPress={() => retake(picture, () => jumpTo(step))}
          />
        </View>
        {picture && (
          <IconButton
            icon="locate-outline"
            tone="primary"
            label={t("capture.markDamage", { step: stepName(step) })}
            onPress={() => markDamage(picture.id)}
          />
        )}
      </Inline>
    );
  }

  return (
    <>
      <SideAction
        icon="grid-outline"
        label={t("capture.allSteps")}
        onPress={() => setIsOpen(true)}
      />
      {sheet ??
        (isOpen && (
          <Sheet title={t("capture.allSteps")} onClose={() => setIsOpen(false)}>
            {STEP_IDS.map(stepRow)}
          </Sheet>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE.target, height: SIZE.target },
});
