import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMileage, LIMITS } from "../../src";
import { DIALS } from "../support/clusters";
import { pick } from "../support/recognized";

const anyPrevious = fc.option(fc.oneof(fc.nat(2000), fc.nat(200_000), fc.nat(LIMITS.mileage)));
const OTHER_LINES = [...DIALS, "Range 312 mi", "Trip A 1204.6", "72°F", "12:45", "31.4 MPG"];

test("every number returned is made of digits that were recognized, in their order", () => {
  const scrap = fc.oneof(
    fc.nat(999).map(String),
    fc.constantFrom(" ", ",", ".", ":", "mi", "ODO", "Trip", "°", "İ", "🚗"),
  );
  const line = fc.array(scrap).map((scraps) => scraps.join(""));
  fc.assert(
    fc.property(fc.array(line), anyPrevious, (lines, previous) => {
      const { value, alternatives } = pick(lines, previous);
      const returned = value === null ? alternatives : [value, ...alternatives];
      const digitsByLine = lines.map((text) => text.replace(/\D/g, "")).join(" ");
      expect(new Set(returned).size).toBe(returned.length);
      for (const number of returned) {
        expect(digitsByLine).toContain(String(number));
        expect(number).toBeLessThanOrEqual(LIMITS.mileage);
      }
    }),
    { numRuns: 500 },
  );
});

test("a labeled odometer comes first whatever is round it and whatever came before", () => {
  fc.assert(
    fc.property(
      fc.nat(400_000),
      fc.shuffledSubarray(OTHER_LINES),
      anyPrevious,
      (mileage, others, previous) => {
        const { value, alternatives } = pick([...others, `ODO ${mileage} mi`, "418 mi"], previous);
        const isShorter = String(mileage).length < String(previous ?? 0).length;
        expect(isShorter ? alternatives[0] : value).toBe(mileage);
      },
    ),
  );
});

test("no digit dropped from the previous reading changes a mileage", () => {
  const mileages = fc.integer({ min: 10_000, max: 400_000 });
  fc.assert(
    fc.property(
      mileages,
      fc.nat(2500),
      fc.nat(5),
      fc.constantFrom("", " mi"),
      (mileage, driven, dropped, unit) => {
        const typo = [...String(mileage - driven)].filter((_, index) => index !== dropped).join("");
        const lines = [...OTHER_LINES, formatMileage(mileage) + unit];
        expect(pick(lines, Number(typo)).value).toBe(unit ? mileage : pick(lines).value);
      },
    ),
  );
});

test("spaces anywhere in a five-digit mileage change nothing", () => {
  const mileages = fc.integer({ min: 10_000, max: 99_999 });
  const gaps = fc.array(fc.constantFrom("", " "), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(mileages, gaps, (mileage, gapAfter) => {
      const spaced = [...String(mileage)].map((digit, index) => digit + gapAfter[index]).join("");
      expect(pick([...OTHER_LINES, `${spaced}mi`]).value).toBe(mileage);
    }),
  );
});
