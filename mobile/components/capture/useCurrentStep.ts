import { ODOMETER_STEP, type StepId } from "@onceover/core";
import { useState } from "react";
import { nextOpenStep, pictureOf } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

/** The step to shoot. It moves on in the very render that brings its photo, not a frame later. */
export function useCurrentStep(draft: Draft) {
  const asItIs = (step: StepId) => ({ step, pictureId: pictureOf(draft, step)?.id });
  const [current, setCurrent] = useState(() => asItIs(nextOpenStep(draft) ?? ODOMETER_STEP));

  const { pictureId } = asItIs(current.step);
  const next = pictureId && pictureId !== current.pictureId && nextOpenStep(draft, current.step);
  if (next) setCurrent(asItIs(next));

  const goTo = (step: StepId) => setCurrent((now) => (now.step === step ? now : asItIs(step)));
  return [current.step, goTo] as const;
}
