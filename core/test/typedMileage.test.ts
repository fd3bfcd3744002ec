import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMileage, LIMITS, parseTypedMileage, withoutOwnCommas } from "../src";

test.each([
  ...["48500", "48,500", "48 500", "48.500", "48'500", "48, 500", "048500", " 48  500 "],
  ...["48500.6", "48,500.6", "48500.", "48500mi", "48,500 Miles", "48 500 km", "48500 mi."],
  ...["48\u202f500", "\u200e48,500\n", "４８５００"],
])("%j is 48500", (typed) => {
  expect(parseTypedMileage(typed)).toEqual({ value: 48500 });
});

test("zero is a reading, and an empty field is neither a reading nor a mistake", () => {
  expect(parseTypedMileage("0")).toEqual({ value: 0 });
  expect(parseTypedMileage("  ")).toEqual({ value: null });
});

test.each(["48,50", "4,8500", "1,234.567", "-48500", "48k", "48S00", "1e5", "mi"])(
  "%j is not guessed at",
  (typed) => {
    expect(parseTypedMileage(typed)).toEqual({ value: null, problem: "notANumber" });
  },
);

test("the largest mileage is 9,999,999", () => {
  expect(parseTypedMileage("9,999,999")).toEqual({ value: 9_999_999 });
  expect(parseTypedMileage("10,000,000")).toEqual({ value: null, problem: "tooLarge" });
});

test("any mileage can be typed as it is shown", () => {
  fc.assert(
    fc.property(fc.nat(LIMITS.mileage), (value) => {
      expect(formatMileage(value)).toBe(value.toLocaleString("en-US"));
      expect(parseTypedMileage(formatMileage(value))).toEqual({ value });
    }),
  );
});

test.each([
  [2692, "2,6921", 26921],
  [2692, "12,692", 12692],
  [149028, "149,02", 14902],
  [149028, "149,0", 1490],
  [149028, "149,128", 149128],
  [48213, "48500,6", 48500],
  [null, "48500,6", 48500],
])("the app's own commas never get in the way: %s edited to %j", (shown, edited, value) => {
  expect(parseTypedMileage(withoutOwnCommas(shown, edited))).toEqual({ value });
});
