import fc from "fast-check";
import { expect, test } from "vitest";
import { carAt, clockOffBy, hoursFromNow } from "../car";
import { onBothStorages } from "../suite";
import { ok, openStore } from "../support";

const mileage = fc.nat(200_000);
const hoursOff = fc.constantFrom(0, 7, -7, 9000, -9000);

/** Visits in the order they really happened. Each arrives on its turn, and may be deleted later. */
const visitsWith = (reading) =>
  fc.array(
    fc.record({
      mileage: reading,
      hoursOff,
      turn: fc.nat(20),
      deletedAfter: fc.option(fc.nat(20), { freq: 2 }),
    }),
    { minLength: 1, maxLength: 6 },
  );

onBothStorages((server) => {
  /** Plays each run on a new car, and expects the last true reading that was not deleted. */
  async function holdsInAnyOrder(visits, { cites, tellsClock }) {
    const store = await openStore(server);
    let cars = 0;
    const property = fc.asyncProperty(visits, async (history) => {
      const car = carAt(store, `CAR${++cars}`);
      let previous;
      const events = history.flatMap(({ mileage, hoursOff, turn, deletedAfter }, index) => {
        const record = car.reading(mileage, hoursFromNow(index - 6 + hoursOff), previous);
        if (cites) previous = record;
        const arrival = {
          turn,
          play: () => car.send(record, tellsClock ? clockOffBy(hoursOff) : {}),
        };
        const deletion = { turn: turn + deletedAfter, play: () => car.remove(record) };
        return deletedAfter === null ? [arrival] : [arrival, deletion];
      });
      for (const { play } of events.sort((a, b) => a.turn - b.turn)) await play();

      const standing = history.filter(({ deletedAfter }) => deletedAfter === null);
      const lastMileage = standing.findLast((visit) => visit.mileage !== null)?.mileage ?? null;
      const vehicle = await car.look();
      expect(vehicle).toMatchObject({ lastMileage, inspectionCount: standing.length });
      expect((await ok(store.manager.get("/vehicles?limit=1"))).items).toEqual([vehicle]);
    });
    await fc.assert(property, { numRuns: 50 });
  }

  test("any order of arrival and deletion ends at the same reading, whatever the clocks", () =>
    holdsInAnyOrder(visitsWith(fc.option(mileage)), { cites: false, tellsClock: true }));

  test("so it does when nothing but each record's previous reading tells the order", () =>
    holdsInAnyOrder(visitsWith(mileage), { cites: true, tellsClock: false }));
});
