import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { newestFirst, orderHistory, revisedReadings } from "../../src";
import { at, CAR, HOUR, vehicleAfter, visit } from "../support/history";

const mileagesOf = (...visits) => orderHistory(visits).map(({ mileage }) => mileage);
const photo = (step, hour) => ({ step, takenAt: at(hour), skipped: false });
const first = visit(1, 900);

describe("an inspection is placed", () => {
  test.each([
    ["at its dashboard photo", { photos: [photo("dashboard", 5), photo("front", 6)] }, at(5)],
    [
      "else at its last step photo",
      { photos: [photo("front", 6), photo("back", 4), photo("extra", 7)] },
      at(6),
    ],
    ["earlier when the clock was fast", { clockCorrectionMs: -HOUR }, at(8)],
    ["later when the clock was slow", { clockCorrectionMs: HOUR }, at(10)],
    ["after the reading that it cites", { completedAt: at(-999) }, at(1 + 1 / HOUR)],
    ["no later than its receipt", { completedAt: at(999) }, at(100)],
  ])("%s", (_place, change, orderedAt) => {
    expect(orderHistory([first, visit(9, 1000, first, change)])[1].orderedAt).toBe(orderedAt);
  });

  test("after the inspection that it names, though that has no mileage", () => {
    const blank = visit(9, null, first);
    expect(
      mileagesOf(first, blank, visit(2, 950, first, { previousInspectionId: blank.id })),
    ).toEqual([900, null, 950]);
  });
});

describe("odometers only go up", () => {
  test("so of two readings from one earlier reading, the higher is the later", () => {
    expect(mileagesOf(first, visit(9, 1000, first), visit(8, 1500, first))).toEqual([
      900, 1000, 1500,
    ]);
  });

  test("also between the readings of a longer line, and past a blank", () => {
    const out = visit(2, 1000, first);
    const back = visit(3, 1500, out);
    expect(mileagesOf(first, out, back, visit(4, null, back), visit(9, 1200, first))).toEqual([
      900,
      1000,
      1200,
      1500,
      null,
    ]);
  });

  test.each([
    ["offline", visit(9, 1000, null, { previousMileageOffline: true })],
    ["by a clock that has been put back since", visit(101, 1000)],
  ])("also on a new car whose reading was made %s", (_how, lower) => {
    expect(mileagesOf(lower, visit(8, 1500))).toEqual([1000, 1500]);
  });

  test("but the clock decides between readings more than 5,000 apart", () => {
    expect(mileagesOf(first, visit(9, 1000, first), visit(8, 6000, first)).at(-1)).toBe(6000);
    expect(mileagesOf(first, visit(9, 1000, first), visit(8, 6001, first)).at(-1)).toBe(1000);
  });

  test("so a high typo stands until it is voided, or a later inspection cites it", () => {
    const [typo, other] = [visit(2, 1900, first), visit(3, 1200, first)];
    expect(vehicleAfter([first, typo, other]).lastMileage).toBe(1900);
    expect(vehicleAfter([first, { ...typo, mileageVoid: {} }, other]).lastMileage).toBe(1200);
    expect(vehicleAfter([first, typo, other, visit(4, 1300, typo)]).lastMileage).toBe(1300);
  });

  test("yet a confirmed lower reading brings no old one back", () => {
    const [overtaken, later] = [visit(2, 1000, first), visit(3, 1100, first)];
    expect(mileagesOf(first, overtaken, later, visit(9, 950, later))).toEqual([
      900, 1000, 1100, 950,
    ]);
  });
});

test.each([
  ["the later of two phones", [visit(9, 48213), visit(12, 48620), visit(11, 48500)], 48620],
  ["the newest, never the highest", [visit(9, 482130), visit(10, 48500)], 48500],
  ["kept through a blank", [visit(10, null), visit(9, 48213)], 48213],
  ["zero when that was read", [visit(9, 48213), visit(10, 0)], 0],
  [
    "the higher of two at one moment",
    [visit(9, 48500, null, { id: "b" }), visit(9, 48620, null, { id: "a" })],
    48620,
  ],
  ["unknown until one is read", [visit(9, null)], null],
])("the last mileage is %s", (_rule, visits, mileage) => {
  expect(vehicleAfter(visits).lastMileage).toBe(mileage);
});

test("a blank is still the last inspection, and the reading keeps its own date", () => {
  expect(vehicleAfter([visit(9, 48213), visit(10, null)])).toMatchObject({
    id: "airport_A12345",
    inspectionCount: 2,
    lastMileageAt: at(9),
    lastInspectionAt: at(10),
  });
});

test("only a report that printed another previous mileage is revised", () => {
  const [second, third] = [visit(2, 1000, first), visit(3, 1100, first)];
  expect([...revisedReadings(CAR, orderHistory([first, second, third]))]).toMatchObject([
    [third.id, { previousReadingId: second.id, previousMileage: 1000 }],
  ]);
});

test("lists are newest first, and the id settles a tie", () => {
  const rows = [
    { id: "c", orderedAt: at(9) },
    { id: "a", orderedAt: at(10) },
    { id: "b", orderedAt: at(10) },
  ];
  expect(rows.sort(newestFirst).map(({ id }) => id)).toEqual(["b", "a", "c"]);
});

test("any records, even in rings, get one order that follows citations and receipts", () => {
  // Few values to choose from, so that they often tie.
  const entry = fc.record({
    hour: fc.nat(5),
    received: fc.nat(5),
    mileage: fc.option(fc.nat(5)),
    cites: fc.nat(12),
  });
  fc.assert(
    fc.property(fc.array(entry), fc.boolean(), fc.gen(), (entries, hasRings, draw) => {
      const visits = entries.map(({ hour, received, mileage, cites }, index) =>
        visit(hour, mileage, null, {
          id: `id-${index}`,
          previousReadingId: hasRings || cites < index ? `id-${cites}` : null,
          receivedAt: new Date(at(received)),
        }),
      );
      const history = orderHistory(visits);
      const ids = history.map(({ id }) => id);

      expect(orderHistory(draw(fc.shuffledSubarray, visits, { minLength: visits.length }))).toEqual(
        history,
      );
      expect(history.toSorted(newestFirst).reverse()).toEqual(history);
      expect(ids).toHaveLength(visits.length);
      for (const { id, previousReadingId, orderedAt, receivedAt } of history) {
        expect(Date.parse(orderedAt)).toBeLessThanOrEqual(receivedAt.getTime());
        if (!hasRings) expect(ids.indexOf(previousReadingId)).toBeLessThan(ids.indexOf(id));
      }
    }),
  );
});
