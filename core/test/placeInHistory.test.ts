import fc from "fast-check";
import { expect, test } from "vitest";
import { placeInHistory } from "../src";

const HOUR = 3_600_000;

const received = {
  completedAt: "2026-03-08T14:30:00-07:00",
  clockCorrectionMs: 0,
  citedOrderedAt: "2026-03-08T16:00:00.000Z",
  now: new Date("2026-03-08T23:00:00.000Z"),
};

test.each([
  ["at its completion, in UTC", {}, "2026-03-08T21:30:00.000Z"],
  ["the same on a car's first visit", { citedOrderedAt: null }, "2026-03-08T21:30:00.000Z"],
  ["earlier when the clock was fast", { clockCorrectionMs: -HOUR }, "2026-03-08T20:30:00.000Z"],
  ["later when the clock was slow", { clockCorrectionMs: HOUR }, "2026-03-08T22:30:00.000Z"],
  [
    "after the reading it cites",
    { completedAt: "2001-01-01T00:00:00Z" },
    "2026-03-08T16:00:00.001Z",
  ],
  [
    "no later than its receipt",
    { completedAt: "2036-01-01T00:00:00Z" },
    "2026-03-08T23:00:00.000Z",
  ],
])("an inspection is placed %s", (_place, times, orderedAt) => {
  expect(placeInHistory({ ...received, ...times })).toBe(orderedAt);
});

test("no clock can place it before the reading it cites or after its receipt", () => {
  fc.assert(
    fc.property(fc.integer({ min: -48 * HOUR, max: 48 * HOUR }), (clockCorrectionMs) => {
      const placed = Date.parse(placeInHistory({ ...received, clockCorrectionMs }));
      expect(placed).toBeGreaterThan(Date.parse(received.citedOrderedAt));
      expect(placed).toBeLessThanOrEqual(received.now.getTime());
    }),
  );
});
