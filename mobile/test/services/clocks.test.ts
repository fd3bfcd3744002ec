import { trialDaysLeft } from "@onceover/core";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { afterEach, describe, expect, test } from "vitest";
import { serverNow } from "@/stores/session";
import { inDays, ok, operatorOf } from "../../../backend/test/support";
import {
  finish,
  inspect,
  inspectAndUpload,
  isFile,
  latest,
  locationOf,
  getCached,
  shoot,
  start,
} from "../support";
import { createClocks } from "../support/clocks";
import { eventually, messageOf, onServer, sharedReport, suiteWorld } from "./suite";

const { serverClock, setPhoneClock, letTimePass } = createClocks();
const { server, newStore, teammatePhone } = await suiteWorld({ clock: serverClock });

afterEach(() => setPhoneClock(0));

const changeStore = async (store, change) =>
  ok((await operatorOf(server)).patch(`/locations/${store.id}`, change));

describe.for([-3, 3])("on a phone that is %i days off", (days) => {
  const offMs = days * millisecondsInDay;

  test("a reading takes its true place, and its report keeps the phone's time", async () => {
    const { store, phone } = await newStore();
    const wrongPhone = await teammatePhone(store);
    await inspectAndUpload(phone, { mileage: 48213 });

    setPhoneClock(offMs);
    const record = await inspectAndUpload(wrongPhone, { mileage: 48500 });
    setPhoneClock(0);

    expect(record.previousMileage).toBe(48213);
    const { completedAt } = await onServer(store, record);
    expect(Math.round((Date.parse(completedAt) - Date.now()) / millisecondsInDay)).toBe(days);
    expect((await inspectAndUpload(phone, { mileage: 48620 })).previousMileage).toBe(48500);
    await wrongPhone.app.refresh();
    expect(getCached(wrongPhone).history.previousMileage).toBe(48620);
  });

  test("unsent readings stay in order when the clock is put right between them", async () => {
    const { phone } = await newStore();
    phone.goOffline();
    await inspect(phone, { mileage: 48213 });
    setPhoneClock(offMs);
    await inspect(phone, { mileage: 48500 });
    setPhoneClock(0);

    expect((await inspect(phone, { mileage: 48620 })).previousMileage).toBe(48500);
    phone.goOnline();
    await phone.app.uploads.flush();
    expect(getCached(phone).history.previousMileage).toBe(48620);
  });

  test("a draft keeps its previous mileage when the signal puts the clock right", async () => {
    const { phone } = await newStore();
    await inspectAndUpload(phone, { mileage: 48213 });
    phone.goOffline();
    setPhoneClock(offMs);
    await inspect(phone, { mileage: 48500 });
    const draft = await start(phone);
    await shoot(phone, draft, "front");

    setPhoneClock(0);
    phone.goOnline();
    await phone.app.uploads.flush();
    await phone.app.refresh();
    expect(latest(phone, draft)).toMatchObject({
      previousMileage: 48500,
      previousMileageOffline: false,
    });
  });

  test("the same holds when the car's last inspection has no mileage", async () => {
    const { phone } = await newStore();
    await inspectAndUpload(phone, { mileage: 48213 });
    await inspectAndUpload(phone, { mileage: null });
    phone.goOffline();
    setPhoneClock(offMs);
    const draft = await start(phone);
    await shoot(phone, draft, "front");

    setPhoneClock(0);
    phone.goOnline();
    await phone.app.refresh();
    expect(latest(phone, draft).previousMileage).toBe(48213);
  });

  test("the trial goes by the server's time, also offline after a restart", async () => {
    const { store, phone } = await newStore();
    const [tomorrow, yesterday] = [inDays(1), inDays(-1)];
    setPhoneClock(offMs);
    async function hearOfTrialEnd(trialEndsAt) {
      await changeStore(store, { trialEndsAt });
      phone.goOnline();
      await phone.app.refresh();
      phone.goOffline();
      await phone.restart();
    }

    await hearOfTrialEnd(tomorrow);
    const now = serverNow(phone.app.stores.session.getState());
    expect(trialDaysLeft(locationOf(phone).trialEndsAt, now)).toBe(1);
    await start(phone);

    await hearOfTrialEnd(yesterday);
    expect(await messageOf(start(phone))).toMatch(/trial has ended/);
  });
});

describe.for([
  ["a known", true],
  ["a new", false],
])("on %s car", ([, isKnown]) => {
  test.for([
    [1, 0],
    [0, -1],
    [-1, 0],
    [24, 1],
    [1, -720],
  ])(
    "a reading made offline %i hours off, and sent %i hours off, stays before a later one",
    async ([hoursThen, hoursNow]) => {
      const { store, phone } = await newStore();
      if (isKnown) await inspectAndUpload(phone, { mileage: 900 });
      const wrongPhone = await teammatePhone(store);
      wrongPhone.goOffline();
      setPhoneClock(hoursThen * millisecondsInHour);
      await inspect(wrongPhone, { mileage: 1000 });

      setPhoneClock(0);
      letTimePass(10 * millisecondsInMinute);
      await inspectAndUpload(phone, { mileage: 1500 });
      letTimePass(2 * millisecondsInHour);
      setPhoneClock(hoursNow * millisecondsInHour);
      wrongPhone.goOnline();
      await wrongPhone.app.refresh();
      expect(getCached(wrongPhone).vehicle.lastMileage).toBe(1500);
      await wrongPhone.app.uploads.flush();
      await wrongPhone.app.refresh();
      expect(getCached(wrongPhone).vehicle).toMatchObject({
        lastMileage: 1500,
        inspectionCount: isKnown ? 3 : 2,
      });
    },
  );
});

describe("on a phone that the server has shown to be 30 days slow", () => {
  async function finishAfter(meanwhile) {
    const { phone } = await newStore();
    setPhoneClock(-30 * millisecondsInDay);
    const draft = await start(phone);
    await shoot(phone, draft, "front");
    await eventually(() => expect(latest(phone, draft).serverStartedAt).not.toBeNull());
    meanwhile(phone);
    return (await finish(phone, draft)).correctedCompletedAt;
  }

  test.for([
    ["stays", () => {}],
    ["goes", (phone) => phone.goOffline()],
  ])("the record has the true time when the signal %s", async ([, meanwhile]) => {
    const trueTime = Date.parse(await finishAfter(meanwhile));
    expect(Math.abs(trueTime - serverClock().getTime())).toBeLessThan(5 * millisecondsInMinute);
  });

  test("putting the clock right with no signal does not end a trial of 14 days", async () => {
    const { phone } = await newStore();
    setPhoneClock(-30 * millisecondsInDay);
    await phone.app.refresh();
    phone.goOffline();
    setPhoneClock(0);
    expect(await messageOf(start(phone))).toBe("It succeeded");
  });

  test("a clock that is put right with no signal is not corrected twice", async () => {
    const putRight = (phone) => [phone.goOffline(), setPhoneClock(0)];
    expect(await finishAfter(putRight)).toBeNull();
  });
});

describe("on a phone whose clock is about right", () => {
  test("a few seconds slow do not hide the reading that the scan showed", async () => {
    const { store, phone } = await newStore();
    await inspectAndUpload(phone, { mileage: 48213 });
    setPhoneClock(-15_000);
    const record = await inspect(await teammatePhone(store), { mileage: 48500 });
    expect(record.previousMileage).toBe(48213);
  });

  test("an upload that takes minutes is not taken for a wrong clock", async () => {
    const { phone } = await newStore();
    const corrections = [];
    phone.app.stores.session.subscribe((now) => corrections.push(now.clockCorrectionMs));
    const holdReply = async () => letTimePass(4 * millisecondsInMinute);
    phone.interfere({ holdReply }, isFile);

    await inspectAndUpload(phone);
    expect(corrections.filter(Boolean)).toEqual([]);
  });

  test.for([
    ["an ended trial", { trialEndsAt: inDays(-1) }, /trial has ended/],
    ["a suspension", { status: "suspended" }, /suspended/],
  ])("%s blocks Start and nothing else", async ([, change, message]) => {
    const { store, phone } = await newStore();
    const draft = await start(phone);
    await changeStore(store, change);
    await phone.app.refresh();

    expect(await messageOf(start(phone, "B77777"))).toMatch(message);
    await shoot(phone, draft, "front");
    const record = await finish(phone, draft);
    await phone.app.uploads.flush();
    expect((await onServer(store, record)).status).toBe("uploaded");
    expect(await sharedReport(phone, record)).toContain("A12345");
  });
});
