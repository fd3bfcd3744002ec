import fc from "fast-check";
import { expect, test } from "vitest";
import { newestFirst, unseenVehicle, withInspection } from "../src";

const at = (hour: number) => new Date(Date.UTC(2026, 2, 8, hour)).toISOString();

const visit = (hour: number, mileage: number | null, id = `at-${hour}`) => ({
  id,
  mileage,
  kind: "checkin" as const,
  fuel: "F" as const,
  damages: [],
  completedAt: at(hour),
  orderedAt: at(hour),
});

const vehicleAfter = (visits: ReturnType<typeof visit>[]) =>
  visits.reduce(withInspection, unseenVehicle("airport", "A12345"));

test.each([
  ["the later of two phones", [visit(9, 48213), visit(12, 48620), visit(11, 48500)], 48620],
  ["the newest, never the highest", [visit(9, 482130), visit(10, 48500)], 48500],
  ["unchanged by a late upload", [visit(10, 48500), visit(9, 48213)], 48500],
  ["kept through a blank", [visit(9, 48213), visit(10, null)], 48213],
  ["taken from a late upload when the newer is blank", [visit(10, null), visit(9, 48213)], 48213],
  ["zero when that was read", [visit(9, 48213), visit(10, 0)], 0],
  ["the higher of two at one moment", [visit(9, 48500, "a"), visit(9, 48620, "b")], 48620],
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
    lastInspection: { id: "at-10" },
  });
});

test("lists are newest first, and the id settles a tie", () => {
  const visits = [visit(9, 1, "c"), visit(10, 2, "a"), visit(10, 3, "b")];
  expect(visits.sort(newestFirst).map(({ id }) => id)).toEqual(["b", "a", "c"]);
});

test("any order of arrival ends at the same vehicle", () => {
  // Only a few hours to choose from, so that inspections often tie.
  const histories = fc
    .array(fc.tuple(fc.nat(3), fc.option(fc.nat(99_999))))
    .map((entries) => entries.map(([hour, mileage], index) => visit(hour, mileage, `id-${index}`)));
  fc.assert(
    fc.property(histories, fc.gen(), (visits, draw) => {
      const shuffled = draw(fc.shuffledSubarray, visits, { minLength: visits.length });
      expect(vehicleAfter(shuffled)).toEqual(vehicleAfter(visits));
    }),
  );
});
