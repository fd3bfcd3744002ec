import { numberPins, STEP_IDS, type StepId } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Thumbnail } from "@/components/photos";
import { IconButton, Inline, layout, Row, Segments, Sheet, Touchable } from "@/components/ui";
import { SIZE } from "@/constants/theme";
import { stepName, stepTitle } from "@/locales/wording";
import { useStack } from "@/hooks/useStack";
import { pictureOf, stepState } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { STEP_COLORS } from "./PositionMap";
import { useRetake } from "./useRetake";

interface StepStripProps {
  draft: Draft;
  current: StepId;
  onJump: (step: StepId) => void;
}

/** Progress through the walk-around. A tap lists every step. */
export function StepStrip({ draft, current, onJump }: StepStripProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const { retake, sheet } = useRetake(draft);
  const [isOpen, setIsOpen] = useState(false);
  const closeAnd = (then: () => void) => () => {
    setIsOpen(false);
    then();
  };

  function stepRow(step: StepId) {
    const picture = pictureOf(draft, step);
    const state = stepState(draft, step);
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
            detail={t(`step.${state}`)}
            trailing={picture && false}
            onPress={() =>
              retake(
                picture,
                closeAnd(() => onJump(step)),
              )
            }
          />
        </View>
        {picture && (
          <IconButton
            icon="locate-outline"
            tone="primary"
            label={t("capture.markDamage", { step: stepName(step) })}
            onPress={closeAnd(() =>
              stack.navigate("DamageMarker", { draftId: draft.id, pictureId: picture.id }),
            )}
          />
        )}
      </Inline>
    );
  }

  return (
    <>
      <Touchable label={t("capture.allSteps")} onPress={() => setIsOpen(true)} style={styles.strip}>
        <Segments
          colors={STEP_IDS.map((step) =>
            step === current ? "white" : STEP_COLORS[stepState(draft, step)],
          )}
        />
      </Touchable>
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
  // A thumb-high target round a thin bar, without the room that it would take.
  strip: {
    zIndex: 1,
    height: SIZE.target,
    justifyContent: "center",
    marginTop: -10,
    marginBottom: -8,
    paddingHorizontal: SIZE.gutter,
  },
  thumbnail: { width: SIZE.target, height: SIZE.target },
});
