import { asPrinted } from "@onceover/core";
import { describe, expect, test } from "vitest";
import { hire, ok } from "../../../backend/test/support";
import {
  finish,
  inspect,
  inspectAndUpload,
  isFile,
  isRecord,
  latest,
  getCached,
  shoot,
  start,
} from "../support";
import {
  createGate,
  eventually,
  figuresOf,
  messageOf,
  never,
  onServer,
  sharedReport,
  suiteWorld,
} from "./suite";

const { server, newStore, phoneOf, teammatePhone } = await suiteWorld();

const isCarLookUp = ({ route }) => route.startsWith("GET /vehicles/");

/** The manager has checked A12345 out at 48213, and a teammate's phone has synced since. */
async function afterCheckOut() {
  const { store, phone: managerPhone } = await newStore();
  const checkOut = await inspectAndUpload(managerPhone, { mileage: 48213 });
  return { store, managerPhone, checkOut, phone: await teammatePhone(store) };
}

const lastMileageOnServer = async (store) =>
  (await ok(store.manager.get(`/vehicles/${store.id}_A12345`))).lastMileage;

describe("how sure the previous mileage is", () => {
  test("with the server's answer it is plain, with its date", async () => {
    const { phone, checkOut } = await afterCheckOut();
    const record = await inspect(phone, { mileage: 48500 });

    expect(figuresOf(record)).toMatchObject({
      certainty: "confirmed",
      previous: { text: "48,213", at: checkOut.completedAt },
      difference: { value: 287 },
    });
    expect(await sharedReport(phone, record)).not.toMatch(/last sync/i);
  });

  test("from a cold start with no signal it is as of the last sync", async () => {
    const { store, phone } = await afterCheckOut();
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
    const { phone } = await afterCheckOut();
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
    const { phone } = await afterCheckOut();
    phone.interfere(outcome, matches);
    await inspectAndUpload(phone, { mileage: 48500 });
    phone.goOffline();
    await phone.restart();

    expect(getCached(phone).vehicle).toMatchObject({ lastMileage: 48500, inspectionCount: 2 });
  });

  test("count once when the server has one that it could not confirm", async () => {
    const { phone } = await afterCheckOut();
    phone.interfere("lostReply", isRecord);
    await inspectAndUpload(phone, { mileage: 48500 });
    await phone.app.refresh();

    expect(getCached(phone).vehicle).toMatchObject({ lastMileage: 48500, inspectionCount: 2 });
  });

  test("are not undone by a slow answer from before their upload", async () => {
    const { store, phone } = await afterCheckOut();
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

describe("an answer that comes after Start", () => {
  async function startedBehindTheNews() {
    const { store, phone, managerPhone } = await afterCheckOut();
    await inspectAndUpload(managerPhone, { mileage: 48400 });
    const answer = createGate();
    phone.interfere({ holdReply: answer.pass }, isCarLookUp);
    const draft = await start(phone);
    await shoot(phone, draft, "front");
    return { store, phone, draft, answer };
  }

  test("is taken until Finish", async () => {
    const { phone, draft, answer } = await startedBehindTheNews();
    expect(latest(phone, draft).previousMileage).toBe(48213);
    answer.open();
    await eventually(() => expect(latest(phone, draft).previousMileageOffline).toBe(false));

    expect(figuresOf(await finish(phone, draft, 48500)).difference.value).toBe(100);
  });

  test("changes nothing after Finish", async () => {
    const { store, phone, draft, answer } = await startedBehindTheNews();
    const confirming = phone.app.walkAround.confirmPrevious(draft);
    const record = await finish(phone, draft, 48500);
    answer.open();
    await confirming;
    await phone.app.sync();

    expect(figuresOf(asPrinted(await onServer(store, record))).difference.value).toBe(287);
    expect(latest(phone, draft)).toBeUndefined();
  });

  test("gives the newest reading from before the start, and none from after it", async () => {
    const { phone, managerPhone } = await afterCheckOut();
    phone.goOffline();
    await inspectAndUpload(managerPhone, { mileage: 48400 });
    const draft = await start(phone);
    await inspectAndUpload(managerPhone, { mileage: 48900 });
    await inspect(phone, { mileage: 48950 });

    phone.goOnline();
    await phone.app.refresh();
    expect(latest(phone, draft)).toMatchObject({
      previousMileage: 48400,
      previousMileageOffline: false,
    });
  });

  test("to a removed member does not count as a confirmation that there is none", async () => {
    const { store } = await afterCheckOut();
    const employee = await hire(server, store);
    const phone = await phoneOf(employee);
    await ok(store.manager.delete(`/locations/${store.id}/members/${employee.id}`));

    const draft = await start(phone);
    await phone.app.walkAround.confirmPrevious(draft).catch(() => {});
    expect(latest(phone, draft)).toMatchObject({
      previousMileage: 48213,
      previousMileageOffline: true,
    });
  });
});

describe("Finish asks once more", () => {
  async function inReview() {
    const visit = await afterCheckOut();
    const teammates = await inspect(visit.managerPhone, { mileage: 48400 });
    const draft = await start(visit.phone, "A12345", "checkin");
    await shoot(visit.phone, draft, "front");
    await eventually(() => expect(latest(visit.phone, draft).previousMileageOffline).toBe(false));
    return { ...visit, teammates, draft };
  }

  test.for([
    [
      "a teammate's earlier check-out arrives",
      ({ managerPhone }) => managerPhone.app.uploads.flush(),
      48400,
    ],
    [
      "the previous reading is deleted",
      ({ managerPhone, checkOut }) => managerPhone.app.history.delete(checkOut),
      null,
    ],
  ])(
    "and when %s, freezes nothing until that has been seen",
    async ([, happen, previousMileage]) => {
      const review = await inReview();
      const { phone, draft } = review;
      await happen(review);

      expect(await messageOf(finish(phone, draft, 48500))).toMatch(/has just changed/);
      expect(latest(phone, draft).previousMileage).toBe(previousMileage);
      expect(await finish(phone, draft)).toMatchObject({
        previousMileage,
        previousMileageOffline: false,
      });
    },
  );

  test("and with no answer the record is as of the last one", async () => {
    const { phone, draft } = await inReview();
    const { lastSyncAt } = latest(phone, draft);
    phone.interfere({ holdReply: never });
    expect(await finish(phone, draft, 48500)).toMatchObject({
      previousMileage: 48213,
      previousMileageOffline: true,
      lastSyncAt,
    });
  });

  test("with one request, and with none when the phone knows that it has no signal", async () => {
    for (const isOnline of [true, false]) {
      const { phone, draft } = await inReview();
      phone.app.stores.runtime.setState({ isOnline });
      phone.calls.length = 0;
      await finish(phone, draft, 48500);
      expect(phone.calls.filter(isCarLookUp)).toHaveLength(Number(isOnline));
    }
  });
});

test("a draft left at 1,000 says what came since, and leaves the car checked in at 1,500", async () => {
  const { store, phone } = await newStore();
  const teammate = await teammatePhone(store);
  const draft = await start(phone);
  await shoot(phone, draft, "dashboard");
  await eventually(() => expect(latest(phone, draft).previousMileageOffline).toBe(false));
  await inspectAndUpload(teammate, { mileage: 1000 });
  await inspectAndUpload(teammate, { mileage: 1500, kind: "checkin" });

  expect(await messageOf(finish(phone, draft, 1000))).toMatch(/has just changed/);
  const record = await finish(phone, draft);
  expect(await sharedReport(phone, record)).toMatch(
    /checked in .* after this inspection was started/,
  );
  await phone.app.sync();
  await phone.app.refresh();
  expect(getCached(phone).vehicle).toMatchObject({
    lastMileage: 1500,
    lastInspection: { kind: "checkin" },
    inspectionCount: 3,
  });
});

test("scanning and starting a new car takes two requests", async () => {
  const { store, phone } = await newStore();
  phone.calls.length = 0;
  await phone.app.fleet.fetch({ locationId: store.id, mva: "A12345" });
  const draft = await start(phone);
  await shoot(phone, draft, "front");
  await eventually(() => expect(latest(phone, draft).previousMileageOffline).toBe(false));
  expect(phone.calls).toHaveLength(2);
});

test("two offline phones print 287 and 407, and the car ends at the later reading", async () => {
  const { store, phone, managerPhone } = await afterCheckOut();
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
  const { phone, managerPhone } = await afterCheckOut();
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
  const { phone } = await afterCheckOut();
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
