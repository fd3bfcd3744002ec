import { vehicleId } from "@onceover/core";
import { expect, test } from "vitest";
import { carAt, clockOffBy, hoursFromNow } from "../car";
import { onBothStorages, refusal } from "../suite";
import { openStore } from "../support";

const YEAR = 365 * 24;

onBothStorages((server) => {
  /** A car that was checked out at 48213, five hours ago. */
  async function checkedOut() {
    const car = carAt(await openStore(server));
    return { ...car, first: await car.send(car.reading(48213, hoursFromNow(-5))) };
  }

  test("a car is unknown until its first record, and then has that reading and its time", async () => {
    const store = await openStore(server);
    const { reading, send, look } = carAt(store);
    const id = vehicleId(store.id, "A12345");
    expect(await store.manager.get(`/vehicles/${id}`)).toMatchObject(refusal(404, "not_found"));

    const inspection = await send(reading(0, "2026-03-05T09:12:40-08:00"));
    expect(await look()).toMatchObject({
      id,
      lastMileage: 0,
      lastMileageAt: "2026-03-05T09:12:40-08:00",
      lastInspection: { id: inspection.id, kind: "checkout", fuel: "3/4", damageCount: 0 },
      inspectionCount: 1,
    });
  });

  test("the newest reading counts, and not the highest or the last to arrive", async () => {
    const { reading, send, look } = await checkedOut();
    await send(reading(48212, hoursFromNow(-1)));
    await send(reading(90000, hoursFromNow(-30)));
    expect(await look()).toMatchObject({ lastMileage: 48212, inspectionCount: 3 });
  });

  test("a blank keeps the old reading", async () => {
    const { first, reading, send, look } = await checkedOut();
    const blank = await send(reading(null, hoursFromNow(-1), first));
    expect(await look()).toMatchObject({
      lastMileage: 48213,
      lastMileageAt: first.completedAt,
      lastInspectionAt: blank.completedAt,
    });
  });

  test("deleting a typo restores the reading before it", async () => {
    const { first, reading, send, remove, look } = await checkedOut();
    await remove(await send(reading(485000, hoursFromNow(-1), first)));
    expect(await look()).toMatchObject({ lastMileage: 48213, inspectionCount: 1 });
    await remove(first);
    expect(await look()).toMatchObject({ lastMileage: null, lastInspection: null });
  });

  test("two offline phones keep what they printed, and the car ends at the later one", async () => {
    const { first, reading, send, look } = await checkedOut();
    const records = [
      reading(48620, hoursFromNow(-1), first),
      reading(48500, hoursFromNow(-2), first),
    ];
    const taken = await Promise.all(records.map((record) => send(record)));
    expect(taken.map((each) => each.mileage - each.previousMileage)).toEqual([407, 287]);
    expect((await look()).lastMileage).toBe(48620);
  });

  test.each([YEAR, -YEAR])(
    "a clock %i hours off is corrected, and its time is kept",
    async (off) => {
      const { reading, send, look } = await checkedOut();
      const completedAt = hoursFromNow(off - 3);
      await send(reading(48500, completedAt), clockOffBy(off));
      expect(await look()).toMatchObject({ lastMileage: 48500, lastMileageAt: completedAt });
      await send(reading(48620, hoursFromNow(-2)), clockOffBy(0));
      expect((await look()).lastMileage).toBe(48620);
    },
  );

  test("an inspection is never placed later than its receipt", async () => {
    const { reading, send } = await checkedOut();
    const { orderedAt } = await send(reading(48500, hoursFromNow(YEAR)));
    expect(Date.parse(orderedAt)).toBeLessThanOrEqual(server.now().getTime());
  });

  test("an inspection is never placed before the reading that it cites", async () => {
    const { first, reading, send, look } = await checkedOut();
    await send(reading(48500, hoursFromNow(-YEAR), first));
    expect((await look()).lastMileage).toBe(48500);
  });

  test("citing a reading from a fast clock does not pull an inspection forward", async () => {
    const { reading, send, look } = await checkedOut();
    const fast = await send(reading(48300, hoursFromNow(YEAR - 4)), clockOffBy(YEAR));
    await send(reading(48620, hoursFromNow(-1)));
    await send(reading(48500, hoursFromNow(-3), fast));
    expect((await look()).lastMileage).toBe(48620);
  });

  test("a cited reading that arrives late goes before the inspection that cites it", async () => {
    const { reading, send, look } = await checkedOut();
    const beforeClockWasSet = reading(48300, hoursFromNow(YEAR));
    await send(reading(48500, hoursFromNow(-1), beforeClockWasSet));
    await send(beforeClockWasSet);
    expect((await look()).lastMileage).toBe(48500);
  });

  test("records that cite each other, or themselves, are still taken", async () => {
    const { reading, send, look } = await checkedOut();
    const [a, b, c] = [3, 2, 1].map((ago) => ({
      mileage: 49000 - ago,
      completedAt: hoursFromNow(-ago),
    }));
    for (const [own, cited] of [
      [a, b],
      [b, a],
      [c, c],
    ])
      await send(reading(own.mileage, own.completedAt, cited));
    expect(await look()).toMatchObject({ lastMileage: c.mileage, inspectionCount: 4 });
  });

  test("asOf gives the car as it stood at that time on the phone's clock", async () => {
    const { reading, send, look } = await checkedOut();
    await send(reading(48500, hoursFromNow(-1)));
    const asOf = (hours, off = 0) => look(`?asOf=${hoursFromNow(hours + off)}`, clockOffBy(off));
    expect(await asOf(-6)).toMatchObject({ lastMileage: null, inspectionCount: 0 });
    expect(await asOf(-2)).toMatchObject({ lastMileage: 48213, inspectionCount: 1 });
    expect(await asOf(-2, YEAR)).toMatchObject({ lastMileage: 48213 });
    expect(await asOf(0, -YEAR)).toMatchObject({ lastMileage: 48500 });
  });
});
