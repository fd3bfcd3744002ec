import fc from "fast-check";
import { expect, test } from "vitest";
import { carAt, hoursFromNow } from "../car";
import { onBothStorages } from "../suite";
import { buildRecord, ok, openStore, pinOn } from "../support";

/** Each visit knows some of the earlier marks, repairs some of those, and makes its own. */
const anyVisits = fc.array(
  fc.record({
    marks: fc.nat(2),
    knows: fc.infiniteStream(fc.boolean()),
    repairs: fc.infiniteStream(fc.nat(3)),
    turn: fc.nat(20),
    deletedAfter: fc.option(fc.nat(20), { freq: 2 }),
  }),
  { minLength: 1, maxLength: 6 },
);

const asKnown = (record) =>
  record.damages.map(({ isNew, ...mark }) => ({
    ...mark,
    inspectionId: record.id,
    step: record.photos[0].step,
    recordedAt: record.completedAt,
  }));

onBothStorages((server) => {
  test("any order of arrival, repair and deletion ends at the same known damage", async () => {
    const store = await openStore(server);
    let cars = 0;
    const property = fc.asyncProperty(anyVisits, async (visits) => {
      const mva = `CAR${++cars}`;
      const car = carAt(store, mva);
      const [everMade, undeleted, events] = [[], [], []];
      for (const [index, { marks, knows, repairs, turn, deletedAfter }] of visits.entries()) {
        const existingDamage = everMade.filter(() => knows.next().value);
        const clearedDamageIds = existingDamage
          .filter(() => repairs.next().value === 0)
          .map(({ id }) => id);
        const record = buildRecord(store, {
          mva,
          completedAt: hoursFromNow(index - 9),
          existingDamage,
          clearedDamageIds,
        });
        record.damages = Array.from({ length: marks }, () => pinOn(record));
        everMade.push(...asKnown(record));
        events.push({ turn, play: () => car.send(record) });
        if (deletedAfter === null) undeleted.push(record);
        else events.push({ turn: turn + deletedAfter, play: () => car.remove(record) });
      }
      for (const { play } of events.sort((a, b) => a.turn - b.turn)) await play();

      const mentioned = undeleted
        .flatMap((each) => [...each.damages, ...each.existingDamage])
        .map(({ id }) => id);
      const cleared = undeleted.flatMap((each) => each.clearedDamageIds);
      const expected = everMade.filter(({ id }) => mentioned.includes(id) && !cleared.includes(id));
      const vehicle = await car.look();
      const times = (marks) => marks.map(({ recordedAt }) => recordedAt);
      expect(new Set(vehicle.knownDamage)).toEqual(new Set(expected));
      expect(times(vehicle.knownDamage)).toEqual(times(expected));
      expect((await ok(store.manager.get("/vehicles?limit=1"))).items).toEqual([vehicle]);
    });
    await fc.assert(property, { numRuns: 40 });
  });
});
