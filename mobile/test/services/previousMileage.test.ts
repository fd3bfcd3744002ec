import { asPrinted } from "@onceover/core";
import { describe, expect, test } from "vitest";
import { ok } from "../../../backend/test/support";
import {
  finish,
  getCached,
  inspect,
  inspectAndUpload,
  isFile,
  isRecord,
  latest,
  shoot,
  start,
} from "../support";
import { afterCheckOut, isCarLookUp } from "./checkedOutCar";
import {
  createGate,
  eventually,
  figuresOf,
  messageOf,
  onServer,
  sharedReport,
  suiteWorld,
} from "./suite";

const world = await suiteWorld();
const { newStore } = world;

const lastMileageOnServer = async (store) =>
  (await ok(store.manager.get(`/vehicles/${store.id}_A12345`))).lastMileage;

describe("how sure the previous mileage is", () => {
  test("with the server's answer it is plain, with its date", async () => {
    const { phone, checkOut } = await afterCheckOut(world);
    const record = await inspect(phone, { mileage: 48500 });

    expect(figuresOf(record)).toMatchObject({
      certainty: "confirmed",
      previous: { text: "48,213", at: checkOut.completedAt },
      difference: { value: 287 },
    });
    expect(await sharedReport(phone, record)).not.toMatch(/last sync/i);
  });

  test("from a cold start with no signal it is as of the last sync", async () => {
    const { store, phone } = await afterCheckOut(world);
    const { syncedAt } = phone.app.stores.fleetSyncs.get(store.id);
    phone.goOffline();
    await phone.restart();
    await phone.app.sync();
    const record = await inspect(phone, { mileage: 48500 });

    expect(figuresOf(record)).toMatchObject({ certainty: "asOfLastSync", syncedAt });
    expect(await sharedReport(phone, record)).toMatch(/48,213.*\+287.*mileage as of last sync/s);
  });

  test.for([
    ["delivered", "No previous reading"],
    ["lostRequest", "Previous mileage unavailable (offline)"],
    [200, "Previous mileage unavailable (offline)"],
    [404, "Previous mileage unavailable (offline)"],
  ])("a new car whose look-up ends as %s prints %s", async ([outcome, words]) => {
    const { phone } = await newStore();
    phone.interfere(outcome);
    expect(await sharedReport(phone, await inspect(phone))).toContain(words);
  });
});

describe("the phone's own unsent inspections", () => {
  test("count, and a blank among them keeps the reading before it", async () => {
    const { phone } = await afterCheckOut(world);
    await inspect(phone, { mileage: 48500 });
    await inspect(phone, { mileage: null });
    await inspect(phone, { mva: "B77777", mileage: 9 });

    expect((await inspect(phone, { mileage: 48620 })).previousMileage).toBe(48500);
    phone.goOffline();
    expect((await inspect(phone, { mileage: 48700 })).previousMileage).toBe(48620);
  });

  test.for([
    ["the reply to the record is lost", "lostReply", isRecord],
    ["only the record gets through", 200, isFile],
    ["all of it gets through", "delivered", isFile],
  ])("still count when %s and the signal goes", async ([, outcome, matches]) => {
    const { phone } = await afterCheckOut(world);
    phone.interfere(outcome, matches);
    await inspectAndUpload(phone, { mileage: 48500 });
    phone.goOffline();
    await phone.restart();

    expect(getCached(phone).vehicle).toMatchObject({ lastMileage: 48500, inspectionCount: 2 });
  });

  test("count once when the server has one that it could not confirm", async () => {
    const { phone } = await afterCheckOut(world);
    phone.interfere("lostReply", isRecord);
    await inspectAndUpload(phone, { mileage: 48500 });
    await phone.app.refresh();

    expect(getCached(phone).vehicle).toMatchObject({ lastMileage: 48500, inspectionCount: 2 });
  });

  test("are not undone by a slow answer from before their upload", async () => {
    const { store, phone } = await afterCheckOut(world);
    await inspect(phone, { mileage: 48500 });
    const answer = createGate();
    phone.interfere({ holdReply: answer.pass }, isCarLookUp);
    const asking = phone.app.fleet.fetch({ locationId: store.id, mva: "A12345" });
    await answer.reached;

    const uploading = phone.app.uploads.flush();
    await eventually(async () => expect(await lastMileageOnServer(store)).toBe(48500));
    answer.open();
    await Promise.all([asking, uploading]);
    expect(getCached(phone).history.previousMileage).toBe(48500);
  });
});

test("two offline phones print 287 and 407, and the car ends at the later reading", async () => {
  const { store, phone, managerPhone } = await afterCheckOut(world);
  for (const each of [phone, managerPhone]) each.goOffline();
  const earlier = await inspect(phone, { mileage: 48500 });
  const later = await inspect(managerPhone, { mileage: 48620 });

  for (const each of [managerPhone, phone]) {
    each.goOnline();
    await each.app.sync();
  }
  await phone.app.refresh();

  expect(figuresOf(asPrinted(await onServer(store, earlier))).difference.value).toBe(287);
  expect(figuresOf(asPrinted(await onServer(store, later))).difference.value).toBe(407);
  expect(await lastMileageOnServer(store)).toBe(48620);
  expect(getCached(phone).history.previousMileage).toBe(48620);
});

test("deleting a typo restores the reading before it, also in a draft under way", async () => {
  const { phone, managerPhone } = await afterCheckOut(world);
  const typo = await inspectAndUpload(phone, { mileage: 485000 });
  const draft = await start(phone);
  await eventually(() => expect(latest(phone, draft).previousMileageOffline).toBe(false));
  expect(latest(phone, draft).previousMileage).toBe(485000);

  await managerPhone.app.history.delete(typo);
  await phone.app.refresh();

  expect(getCached(phone).history.previousMileage).toBe(48213);
  expect(latest(phone, draft).previousMileage).toBe(48213);
});

test("a lower mileage must be confirmed, again if it changes, and then prints −1", async () => {
  const { phone } = await afterCheckOut(world);
  const draft = await start(phone);
  await shoot(phone, draft, "front");

  expect(await messageOf(finish(phone, draft, 48212))).toMatch(/lower/i);
  await phone.app.walkAround.edit(draft.id, { confirmedDifference: -1 });
  expect(await messageOf(finish(phone, draft, 4821))).toMatch(/lower/i);
  expect(await sharedReport(phone, await finish(phone, draft, 48212))).toContain("−1");
});

test("zero is a reading", async () => {
  const { phone } = await newStore();
  await inspectAndUpload(phone, { mileage: 0 });
  expect(figuresOf(await inspect(phone, { mileage: 7 })).difference.value).toBe(7);
});
