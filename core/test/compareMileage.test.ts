import { describe, expect, test } from "vitest";
import { asPrinted, compareMileage } from "../src";

const CHECKED_OUT = "2026-03-05T09:12:40-08:00";
const LAST_SYNC = "2026-03-08T08:00:00-07:00";
const CHECKED_IN = "2026-03-08T14:30:02-07:00";

const compare = (mileage: number | null, known = {}) =>
  compareMileage(
    {
      mileage,
      previousMileage: 48213,
      previousMileageAt: CHECKED_OUT,
      previousMileageOffline: false,
      lastSyncAt: LAST_SYNC,
      ...known,
    },
    CHECKED_IN,
  );

describe("from 48213", () => {
  test("48500 is 287 further, three days later", () => {
    expect(compare(48500)).toEqual({
      certainty: "confirmed",
      syncedAt: LAST_SYNC,
      isVoid: false,
      previous: { text: "48,213", at: CHECKED_OUT },
      current: "48,500",
      difference: { value: 287, text: "+287", days: 3 },
      concern: null,
    });
  });

  test.each([
    [48620, "+407", null],
    [48213, "0", null],
    [53213, "+5,000", null],
    [53214, "+5,001", "large"],
    [48212, "−1", "lower"],
    [0, "−48,213", "lower"],
  ])("%i prints %s, and its concern is %s", (mileage, text, concern) => {
    expect(compare(mileage)).toMatchObject({ difference: { text }, concern });
  });

  test("no mileage gives no difference, but the previous reading still shows", () => {
    expect(compare(null)).toMatchObject({
      previous: { text: "48,213" },
      current: null,
      difference: null,
      concern: null,
    });
  });
});

test("zero is a previous reading", () => {
  expect(compare(7, { previousMileage: 0 })).toMatchObject({
    previous: { text: "0" },
    difference: { value: 7 },
  });
});

test("without the server's answer the previous reading is as of the last sync", () => {
  expect(compare(48500, { previousMileageOffline: true })).toMatchObject({
    certainty: "asOfLastSync",
    syncedAt: LAST_SYNC,
    previous: { text: "48,213" },
    difference: { value: 287 },
  });
});

test("only the server can say that there is no previous reading", () => {
  const unknown = { previousMileage: null, previousMileageAt: null };
  const offline = { ...unknown, previousMileageOffline: true };
  expect(compare(48500, unknown)).toMatchObject({
    certainty: "confirmed",
    previous: null,
    difference: null,
  });
  expect(compare(48500, offline)).toMatchObject({ certainty: "asOfLastSync", previous: null });
});

test.each([
  ["this morning", "2026-03-08T00:10:00-08:00", 0],
  ["late last night", "2026-03-07T23:50:00-08:00", 1],
  ["tomorrow, by a wrong clock", "2026-03-09T10:00:00-07:00", null],
  ["an unknown day", null, null],
])("days since a reading from %s are counted by the calendar", (_when, previousMileageAt, days) => {
  expect(compare(48500, { previousMileageAt }).difference).toMatchObject({ value: 287, days });
});

test("a revised reading gives the distance that now holds, and its report's is still there", () => {
  const revised = { previousMileage: 48500, previousMileageAt: LAST_SYNC };
  expect(compare(48620, { revised })).toMatchObject({
    certainty: "revised",
    difference: { value: 120 },
  });
  expect(compare(48620, asPrinted({ revised })).difference.value).toBe(407);
});

test("a voided mileage still shows, and gives no difference", () => {
  expect(compare(485000, { mileageVoid: { reason: "Typo" } })).toMatchObject({
    current: "485,000",
    isVoid: true,
    difference: null,
    concern: null,
  });
});
