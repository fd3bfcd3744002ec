/**
 * The walk-around, in order. `stand` is where the inspector stands, seen from above with the nose
 * up: x runs from the driver's side (-1) to the passenger's (1), y from ahead (-1) to behind (1).
 */
export const STEPS = [
  {
    id: "front_driver_corner",
    name: "Front driver corner",
    prompt: "Show the front and this side",
    stand: { x: -0.8, y: -0.7 },
  },
  {
    id: "front",
    name: "Front",
    prompt: "Stand square to the bumper",
    stand: { x: 0, y: -1 },
  },
  {
    id: "passenger_side",
    name: "Passenger side",
    prompt: "Step back until both wheels fit",
    stand: { x: 1, y: 0 },
  },
  {
    id: "rear_passenger_corner",
    name: "Rear passenger corner",
    prompt: "Show the back and this side",
    stand: { x: 0.8, y: 0.7 },
  },
  { id: "back", name: "Back", prompt: "Stand square to the bumper", stand: { x: 0, y: 1 } },
  {
    id: "driver_side",
    name: "Driver side",
    prompt: "Step back until both wheels fit",
    stand: { x: -1, y: 0 },
  },
  { id: "interior", name: "Interior", prompt: "Show both front seats", stand: { x: 0, y: 0.05 } },
  {
    id: "trunk",
    name: "Trunk",
    prompt: "Open it and show the floor",
    stand: { x: 0, y: 0.5 },
  },
  {
    id: "dashboard",
    name: "Dashboard",
    prompt: "Ignition on, odometer in view",
    stand: { x: 0, y: -0.35 },
  },
] as const;

export type Step = (typeof STEPS)[number];
export type StepId = Step["id"];
export type PhotoStep = StepId | "extra" | "close_up";

export const STEP_IDS = STEPS.map((step) => step.id);

/** The step whose photo shows the odometer. It carries no number. */
export const ODOMETER_STEP: StepId = "dashboard";

const NUMBERED_STEPS: StepId[] = STEP_IDS.filter((id) => id !== ODOMETER_STEP);

/** "3/8" for a numbered step, and null for the dashboard. */
export function stepCounter(id: StepId): string | null {
  const position = NUMBERED_STEPS.indexOf(id);
  return position < 0 ? null : `${position + 1}/${NUMBERED_STEPS.length}`;
}

export const findStep = (id: PhotoStep): Step | undefined => STEPS.find((step) => step.id === id);

/** The steps that have no picture, whether skipped or never reached. */
export function stepsWithoutPhoto(
  photos: readonly { step: PhotoStep; skipped?: boolean }[],
): Step[] {
  return STEPS.filter(({ id }) => !photos.some((photo) => photo.step === id && !photo.skipped));
}
