import { expect, test } from "vitest";
import { findStep, stepCounter, STEP_IDS, STEPS, stepsWithoutPhoto } from "../src";

test("eight steps are numbered, and the dashboard follows with no number", () => {
  expect(STEPS.map(({ id, name }) => [stepCounter(id), name])).toEqual([
    ["1/8", "Front driver corner"],
    ["2/8", "Front"],
    ["3/8", "Passenger side"],
    ["4/8", "Rear passenger corner"],
    ["5/8", "Back"],
    ["6/8", "Driver side"],
    ["7/8", "Interior"],
    ["8/8", "Trunk"],
    [null, "Dashboard"],
  ]);
});

test("extras and close-ups are not steps", () => {
  expect(findStep("trunk")?.name).toBe("Trunk");
  expect(findStep("extra")).toBeUndefined();
  expect(findStep("close_up")).toBeUndefined();
});

test("a step lacks its photo whether it was skipped or never reached", () => {
  const photos = STEP_IDS.slice(0, 8).map((step) => ({ step, skipped: step === "back" }));
  expect(stepsWithoutPhoto(photos).map(({ id }) => id)).toEqual(["back", "dashboard"]);
});
