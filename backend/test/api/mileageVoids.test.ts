import { expect, test } from "vitest";
import { carAt, hoursFromNow } from "../car";
import { invalid, onBothStorages, refusal } from "../suite";
import { ok, openStore } from "../support";

onBothStorages((server) => {
  /** Readings of 154,700, a typo of 157,454, and 154,756. */
  async function withTypo() {
    const store = await openStore(server);
    const { manager } = store;
    const car = carAt(store);
    const first = await car.send(car.reading(154700, hoursFromNow(-3)));
    const typo = await car.send(car.reading(157454, hoursFromNow(-2), first));
    const sendLast = () => car.send(car.reading(154756, hoursFromNow(-1), typo));
    return {
      ...car,
      manager,
      first,
      typo,
      sendLast,
      reread: ({ id }) => ok(manager.get(`/inspections/${id}`)),
      voidMileage: ({ id }, reason) =>
        manager.send("PUT", `/inspections/${id}/mileage-void`, { reason }),
      restore: ({ id }) => ok(manager.delete(`/inspections/${id}/mileage-void`)),
    };
  }

  test("a voided mileage counts as a blank until that is undone, and its record stays", async () => {
    const { manager, typo, look, voidMileage, restore } = await withTypo();

    const voided = await ok(voidMileage(typo, " Digits  swapped "));
    expect(voided).toEqual({
      ...typo,
      mileageVoid: {
        reason: "Digits swapped",
        voidedBy: manager.id,
        voidedByName: "Sam Rivera",
        voidedAt: expect.any(String),
      },
    });
    expect(await ok(voidMileage(typo, "Digits swapped"))).toEqual(voided);
    expect(await look()).toMatchObject({ lastMileage: 154700, lastInspection: { id: typo.id } });
    expect((await ok(manager.get("/vehicles"))).items).toEqual([await look()]);

    expect(await restore(typo)).toEqual(typo);
    expect((await look()).lastMileage).toBe(157454);
  });

  test("a void needs a reason, and a mileage that is still there", async () => {
    const { typo, send, reading, remove, voidMileage } = await withTypo();
    const blank = await send(reading(null, hoursFromNow(-1)));
    expect(await voidMileage(typo, " ")).toMatchObject(invalid("reason"));
    expect(await voidMileage(blank, "Typo")).toMatchObject(refusal(409, "no_mileage"));
    await remove(typo);
    expect(await voidMileage(typo, "Typo")).toMatchObject(refusal(410, "inspection_deleted"));
  });

  test("the next inspection is revised while the typo is voided or deleted", async () => {
    const { first, typo, sendLast, reread, remove, voidMileage, restore } = await withTypo();
    const last = await sendLast();
    const revised = {
      previousMileage: 157454,
      revised: { previousReadingId: first.id, previousMileage: 154700 },
    };

    await voidMileage(typo, "Typo");
    expect(await reread(last)).toMatchObject(revised);
    await restore(typo);
    expect((await reread(last)).revised).toBeNull();
    await remove(typo);
    expect(await reread(last)).toMatchObject(revised);
  });

  test("deleting a reading moves back those that only it had pushed later", async () => {
    const { first, typo, send, reading, remove, reread } = await withTypo();
    const higher = await send(reading(157500, hoursFromNow(-2.5), first));
    expect(higher.orderedAt > typo.orderedAt).toBe(true);
    await remove(typo);
    expect((await reread(higher)).orderedAt).toBe(higher.completedAt);
  });
});
