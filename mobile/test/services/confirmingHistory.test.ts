import { asPrinted } from "@onceover/core";
import { describe, expect, test } from "vitest";
import { hire, ok } from "../../../backend/test/support";
import { finish, getCached, inspect, inspectAndUpload, latest, shoot, start } from "../support";
import { afterCheckOut, isCarLookUp } from "./checkedOutCar";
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

const world = await suiteWorld();
const { server, newStore, phoneOf, teammatePhone } = world;

describe("an answer that comes after Start", () => {
  async function startedBehindTheNews() {
    const { store, phone, managerPhone } = await afterCheckOut(world);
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
    const { phone, managerPhone } = await afterCheckOut(world);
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
    const { store } = await afterCheckOut(world);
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
    const visit = await afterCheckOut(world);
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

test("a record that a refresh brings before its own reply does is counted once", async () => {
  const { store, phone } = await newStore();
  await inspect(phone, { mileage: 1000 });
  phone.outcomeOf = () => "lostReply";
  await phone.app.uploads.flush();
  phone.goOnline();
  await inspectAndUpload(await teammatePhone(store), { mileage: 1500, kind: "checkin" });
  await phone.app.refresh();

  await phone.app.uploads.flush();
  expect(getCached(phone).vehicle).toMatchObject({ lastMileage: 1500, inspectionCount: 2 });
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
