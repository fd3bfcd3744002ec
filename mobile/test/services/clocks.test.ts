import { trialDaysLeft } from "@onceover/core";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { afterEach, describe, expect, test, vi } from "vitest";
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
import { messageOf, onServer, sharedReport, suiteWorld } from "./suite";

const RealDate = Date;
let serverAheadMs = 0;

const { server, newStore, teammatePhone } = await suiteWorld({
  clock: () => new RealDate(RealDate.now() + serverAheadMs),
});

/** Sets every phone's clock this far from the true time. The server's stays right. */
function setPhoneClock(aheadMs) {
  const now = () => RealDate.now() + aheadMs;
  const PhoneDate = new Proxy(RealDate, {
    construct: (_, given) => new RealDate(...(given.length > 0 ? given : [now()])),
    get: (_, name) => (name === "now" ? now : RealDate[name]),
  });
  vi.stubGlobal("Date", PhoneDate);
}

afterEach(() => {
  vi.unstubAllGlobals();
  serverAheadMs = 0;
});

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
    async function holdReply() {
      serverAheadMs = 4 * millisecondsInMinute;
      setPhoneClock(serverAheadMs);
    }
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
