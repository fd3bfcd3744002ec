import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";
import { expect, test } from "vitest";
import { inDays, ok, operatorOf } from "../../../backend/test/support";
import { finish, getCached, inspectAndUpload, latest, shoot, start } from "../support";
import { createClocks } from "../support/clocks";
import { eventually, fetchHistory, figuresOf, historyRows, suiteWorld } from "./suite";

const { serverClock, setPhoneClock, letTimePass } = createClocks();
const { server, newStore, teammatePhone } = await suiteWorld({
  clock: serverClock,
  storage: "memory",
});

const PHONES = 3;
const FIRST_READING = 1000;

/** One phone's next step, with whatever signal and clock it has by then. */
const anyTurn = fc.record({
  who: fc.nat(PHONES - 1),
  isOnline: fc.boolean(),
  syncs: fc.boolean(),
  newHoursOff: fc.constantFrom(null, null, 0, 1, -1, 72, -720),
  driven: fc.integer({ min: 1, max: 150 }),
});

/** Takes an inspection one step on: Start, then the dashboard, then Finish. */
async function takeStep(inspector, { isOnline }, odometer) {
  const { phone, draft } = inspector;
  if (!draft) {
    inspector.draft = await start(phone);
    if (isOnline)
      await eventually(() => expect(latest(phone, inspector.draft).serverStartedAt).not.toBeNull());
  } else if (latest(phone, draft).mileage === null) {
    await shoot(phone, draft, "dashboard");
    await phone.app.walkAround.edit(draft.id, { mileage: odometer, mileageSource: "manual" });
  } else {
    inspector.draft = null;
    // The first tap may only bring news of the car.
    return finish(phone, draft).catch(() => finish(phone, draft));
  }
}

async function sync({ app }) {
  await app.uploads.flush();
  await app.refresh();
}

test("whatever the drafts, signal and clocks, everyone ends with the true distances", async () => {
  const turns = fc.array(anyTurn, { minLength: 12, maxLength: 30 });
  const property = fc.asyncProperty(turns, async (story) => {
    setPhoneClock(0);
    const { store, phone: first } = await newStore();
    await ok(
      (await operatorOf(server)).patch(`/locations/${store.id}`, { trialEndsAt: inDays(365) }),
    );
    await first.app.refresh();
    await inspectAndUpload(first, { mileage: FIRST_READING });
    const phones = [first, await teammatePhone(store), await teammatePhone(store)];
    const inspectors = phones.map((phone) => ({ phone, hoursOff: 0, draft: null }));
    const readings = [FIRST_READING];
    let odometer = FIRST_READING;

    for (const turn of story) {
      const inspector = inspectors[turn.who];
      inspector.hoursOff = turn.newHoursOff ?? inspector.hoursOff;
      letTimePass(7 * millisecondsInMinute);
      setPhoneClock(inspector.hoursOff * millisecondsInHour);
      inspector.phone.interfere(turn.isOnline ? "delivered" : "lostRequest");
      const record = await takeStep(inspector, turn, (odometer += turn.driven));
      if (record) readings.push(record.mileage);
      if (turn.isOnline && turn.syncs) await sync(inspector.phone);
    }

    readings.sort((a, b) => b - a);
    const distances = readings.map((mileage, index) => [
      mileage,
      mileage - readings[index + 1] || undefined,
    ]);
    for (const [round, { phone, hoursOff }] of [...inspectors, ...inspectors].entries()) {
      setPhoneClock(hoursOff * millisecondsInHour);
      phone.goOnline();
      await sync(phone);
      if (round < PHONES) continue;
      await fetchHistory(phone);
      expect(getCached(phone).vehicle.lastMileage).toBe(readings[0]);
      expect(
        historyRows(phone).map((row) => [row.mileage, figuresOf(row).difference?.value]),
      ).toEqual(distances);
    }
  });
  await fc.assert(property, { numRuns: 12, endOnFailure: true });
}, 600_000);
