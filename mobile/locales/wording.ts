import {
  formatAsRecorded,
  localDate,
  recordedDate,
  stepCounter,
  STEPS,
  stepsWithoutPhoto,
  type InspectionKind,
  type Instant,
  type PhotoStep,
  type StepId,
} from "@onceover/core";
import { t } from ".";

// Phrases that several screens and the report share.

export const NO_VALUE = "—";

export const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

export const today = () => localDate(new Date());

const isThisYear = (instant: Instant) => instant.startsWith(today().slice(0, 4));

// With spaces at which no line breaks.
const formatted = (instant: Instant, pattern: string) =>
  formatAsRecorded(instant, pattern).replaceAll(" ", "\u00a0");

export const dayText = (instant: Instant) =>
  formatted(instant, t(isThisYear(instant) ? "format.day" : "format.dayWithYear"));

export const timeText = (instant: Instant) => formatted(instant, t("format.time"));

export const dayAndTimeText = (instant: Instant) => `${dayText(instant)}, ${timeText(instant)}`;

/** The time alone for today, else with its day. */
export const whenText = (instant: Instant) =>
  recordedDate(instant) === today() ? timeText(instant) : dayAndTimeText(instant);

export const inspectionTitle = ({ mva, kind }: { mva: string; kind: InspectionKind }) =>
  joined(mva, t(`kind.${kind}`));

export const stepName = (step: PhotoStep) => t(`step.names.${step}`);

/** "3/8 Passenger side". */
export const stepTitle = (step: StepId) =>
  [stepCounter(step), stepName(step)].filter(Boolean).join(" ");

/** A step's name, or "Extra photo 2". */
export function photoName(
  photos: readonly { id: string; step: PhotoStep }[],
  photoId: string,
): string {
  const step = photos.find(({ id }) => id === photoId)?.step ?? "extra";
  if (step !== "extra") return stepName(step);
  const extras = photos.filter((photo) => photo.step === "extra");
  return `${stepName(step)} ${extras.findIndex(({ id }) => id === photoId) + 1}`;
}

export const photographedText = (photos: Parameters<typeof stepsWithoutPhoto>[0]) =>
  t("step.photographed", {
    taken: STEPS.length - stepsWithoutPhoto(photos).length,
    all: STEPS.length,
  });

/** "Skipped: Trunk, Interior", or nothing. */
export function skippedText(photos: Parameters<typeof stepsWithoutPhoto>[0]): string {
  const steps = stepsWithoutPhoto(photos)
    .map(({ id }) => stepName(id))
    .join(", ");
  return steps && t("report.skippedSteps", { steps });
}
