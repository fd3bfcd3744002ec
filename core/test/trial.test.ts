import fc from "fast-check";
import { expect, test } from "vitest";
import { startBlock, trialDaysLeft, trialEndIn, toInstant } from "../src";

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const now = new Date("2026-03-01T17:00:00Z");
const fromNow = (ms: number) => new Date(now.getTime() + ms).toISOString();

test.each([
  ["just approved for 14 days", 14, 14 * DAY],
  ["approved by a clock a few seconds ahead", 14, 14 * DAY + 20_000],
  ["an hour into its second day", 13, 13 * DAY - HOUR],
  ["on its last day", 1, DAY],
  ["in its last second", 1, 1000],
  ["at its end", 0, 0],
  ["long over", 0, -30 * DAY],
])("a trial %s has %i left", (_when, days, remaining) => {
  expect(trialDaysLeft(fromNow(remaining), now)).toBe(days);
});

test("a location with no trial end can start, unless it is suspended", () => {
  expect(startBlock({ status: "active", trialEndsAt: null }, now)).toBeNull();
  expect(startBlock({ status: "suspended", trialEndsAt: null }, now)).toBe("suspended");
});

test("Start is blocked from the very moment that the trial ends", () => {
  fc.assert(
    fc.property(fc.integer({ min: -DAY, max: DAY }), (remaining) => {
      const block = startBlock({ status: "active", trialEndsAt: fromNow(remaining) }, now);
      expect(block).toBe(remaining > 0 ? null : "trialEnded");
    }),
    { examples: [[0], [1]] },
  );
});

test("a trial that ends today lasts the day, and any other reads as long as it was made", () => {
  const morning = new Date(2026, 2, 1, 9, 30);
  expect(toInstant(trialEndIn(0, morning))).toMatch(/^2026-03-01T23:59:59/);
  expect(trialDaysLeft(trialEndIn(0, morning).toISOString(), morning)).toBe(1);
  expect(trialDaysLeft(trialEndIn(14, morning).toISOString(), morning)).toBe(14);
});
