import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatAsRecorded, matchesFilter, parseSearch } from "../src";

const afternoon = { mva: "A12345", completedAt: "2026-03-08T14:30:02-07:00" };
const lateEvening = { ...afternoon, completedAt: "2026-03-08T23:30:00-07:00" };

const finds = (typed: string, inspection = afternoon) =>
  matchesFilter(inspection, { search: parseSearch(typed) });

describe("A12345, finished on March 8 at 14:30", () => {
  test.each([
    ...["", "a123", "234", " a123-45 ", "A12345 mar 8", "8 march a12345"],
    ...[
      "2026-03-08",
      "2026–03–08",
      "3/8/2026",
      "03/08/26",
      "3-8-2026",
      "\u200e3/\u200e8/\u200e2026",
    ],
    ...["Mar 8", "8 March", "March 8th, 2026", "8th of March", "Mar. 8"],
    ...["14:30", "14:30:02", "2:30 pm", "2:30PM", "2:30\u202fp.m.", "2:30", "at 2:30 pm"],
    ...["A12345 · 2026-03-08 14:30", "a12345 on Mar 8, 2026 at 2:30 PM"],
  ])("is found by %j", (typed) => {
    expect(finds(typed)).toBe(true);
  });

  test.each([
    ...["B123", "Mar 9", "3/8/2025", "2:30 am", "02:30", "A12345 mar 9", "B123 mar 8"],
    ...["1430", "2026", "20260308", "%", "A_2345"],
  ])("is not found by %j", (typed) => {
    expect(finds(typed)).toBe(false);
  });

  test("is in the history of its own MVA only", () => {
    expect(matchesFilter(afternoon, { mva: "A12345" })).toBe(true);
    expect(matchesFilter(afternoon, { mva: "A1234" })).toBe(false);
  });
});

describe("23:30 in Los Angeles, already the next day in UTC", () => {
  test("is found under March 8", () => {
    expect(finds("mar 8", lateEvening)).toBe(true);
    expect(finds("mar 9", lateEvening)).toBe(false);
  });

  test.each([
    [{ from: "2026-03-08", to: "2026-03-08" }, true],
    [{ from: "2026-03-09" }, false],
    [{ to: "2026-03-07" }, false],
  ])("in the range %j: %s", (range, isInside) => {
    expect(matchesFilter(lateEvening, range)).toBe(isInside);
  });
});

test("a slashed date follows the phone's locale, unless only one order can be meant", () => {
  expect(parseSearch("3/8/2026").day).toEqual({ year: 2026, monthDay: "03-08" });
  expect(parseSearch("3/8", { dayFirst: true }).day).toEqual({ year: null, monthDay: "08-03" });
  expect(parseSearch("25/3").day?.monthDay).toBe("03-25");
});

test("2pm is a time beside other words, and part of an MVA on its own", () => {
  expect(parseSearch("mar 8 2pm")).toMatchObject({ mvaPart: "", times: ["14:00"] });
  expect(parseSearch("2pm")).toMatchObject({ mvaPart: "2PM", times: [] });
});

test("an MVA typed with hyphens is not a date", () => {
  expect(finds("5123-45-62", { ...afternoon, mva: "51234562" })).toBe(true);
});

test.each(["feb 30", "2/29/2026", "13/13", "25:00", "14:60", "14:30 am"])(
  "%s is named as impossible",
  (words) => {
    expect(parseSearch(`A12345 ${words}`).impossible).toBe(words);
    expect(finds(`A12345 ${words}`)).toBe(false);
  },
);

test("any inspection is found by part of its MVA with its date and time, however written", () => {
  const searches = fc.record({
    mva: fc.stringMatching(/^[A-Z]\d{5,9}$/),
    moment: fc.date({
      min: new Date("2020-01-01"),
      max: new Date("2040-01-01"),
      noInvalidDate: true,
    }),
    date: fc.constantFrom("yyyy-MM-dd", "M/d/yyyy", "MMM d", "d MMMM", "MMMM do, yyyy"),
    time: fc.constantFrom("HH:mm", "h:mm a", "h:mm"),
  });
  fc.assert(
    fc.property(searches, ({ mva, moment, date, time }) => {
      const completedAt = moment.toISOString();
      const typed = `${mva.slice(-4)} ${formatAsRecorded(completedAt, `${date} ${time}`)}`;
      expect(finds(typed, { mva, completedAt }), typed).toBe(true);
    }),
  );
});
