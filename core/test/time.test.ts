import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import {
  clockCorrection,
  formatAsRecorded,
  printedTime,
  printedZone,
  reportFileName,
  stampText,
  toInstant,
} from "../src";

const ZONES = [
  "America/Los_Angeles",
  "America/St_Johns",
  "UTC",
  "Asia/Kolkata",
  "Pacific/Auckland",
];

const movePhoneTo = (zone: string) => vi.stubEnv("TZ", zone);

afterEach(() => vi.unstubAllEnvs());

describe("a stamp shows the phone's local time", () => {
  test.each([
    ["America/Los_Angeles", "2026-03-08T09:59:59Z", "2026-03-08 01:59", "UTC−08:00"],
    ["America/Los_Angeles", "2026-03-08T10:00:00Z", "2026-03-08 03:00", "UTC−07:00"],
    ["America/Los_Angeles", "2026-03-09T06:30:00Z", "2026-03-08 23:30", "UTC−07:00"],
    ["America/Los_Angeles", "2026-11-01T08:30:00Z", "2026-11-01 01:30", "UTC−07:00"],
    ["America/Los_Angeles", "2026-11-01T09:30:00Z", "2026-11-01 01:30", "UTC−08:00"],
    ["Asia/Kolkata", "2026-03-08T18:35:00Z", "2026-03-09 00:05", "UTC+05:30"],
  ])("in %s, %s is %s %s", (zone, moment, time, offset) => {
    movePhoneTo(zone);
    const takenAt = toInstant(new Date(moment));
    expect(stampText("A12345", takenAt)).toBe(`A12345 · ${time}`);
    expect(printedZone(takenAt)).toBe(offset);
  });
});

describe("a recorded time", () => {
  test("keeps its moment, and reads the same in every zone", () => {
    const moments = fc.date({
      min: new Date("2020-01-01"),
      max: new Date("2040-01-01"),
      noInvalidDate: true,
    });
    const zones = fc.constantFrom(...ZONES);
    fc.assert(
      fc.property(moments, zones, zones, (moment, recordedIn, readIn) => {
        movePhoneTo(recordedIn);
        const instant = toInstant(moment);
        movePhoneTo(readIn);
        expect(new Date(instant)).toEqual(moment);
        expect(formatAsRecorded(instant, "yyyy-MM-dd HH:mm")).toBe(printedTime(instant));
      }),
    );
  });

  test("can be an hour that the reader's own clocks skipped", () => {
    movePhoneTo("America/Los_Angeles");
    expect(formatAsRecorded("2026-03-08T02:30:00-07:00", "MMM d, h:mm a")).toBe("Mar 8, 2:30 AM");
  });

  test("ending in Z is in UTC", () => {
    expect(printedZone("2026-03-08T14:30:02Z")).toBe("UTC+00:00");
  });

  test("names the report's file", () => {
    const completedAt = "2026-03-08T14:30:02-07:00";
    const name = reportFileName({ mva: "A12345", kind: "checkin", completedAt });
    expect(name).toBe("A12345_checkin_2026-03-08_1430.pdf");
  });
});

test.each([
  ["an hour fast", 3_600_000, -3_600_000],
  ["an hour slow", -3_600_000, 3_600_000],
  ["behind by a slow request's time", -20_000, 0],
])("the correction for a clock that is %s", (_state, error, correction) => {
  const serverMs = Date.parse("2026-03-08T21:30:00Z");
  expect(clockCorrection(serverMs + error, serverMs)).toBe(correction);
});
