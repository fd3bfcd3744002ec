import { expect, test } from "vitest";
import { MAX_CARS } from "@/services/fleet/savedVehicles";
import { buildRecord, ok, openStore } from "../../../backend/test/support";
import { fleetMva, inspectAndUpload, getCached } from "../support";
import { suiteWorld } from "./suite";

const { server, newStore, addCars, teammatePhone } = await suiteWorld();

const isCarList = ({ route }) => route === "GET /vehicles";

const indexes = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

const forgottenAmong = (phone, cars) =>
  cars.filter((index) => getCached(phone, fleetMva(index)).history.previousMileage !== index);

test("the 5,000 newest cars are kept, and a larger fleet leaves room for unsent work", async () => {
  const { store, phone } = await newStore();
  const longAgo = buildRecord(store, {
    mva: "OLD77",
    mileage: 77,
    completedAt: "2020-03-08T14:30:00Z",
  });
  await ok(store.manager.post("/inspections", longAgo));
  await addCars(store, 6500);
  await phone.app.refresh();
  await phone.restart();

  expect(forgottenAmong(phone, indexes(1500, 6500))).toEqual([]);
  expect(phone.disk.storedBytes).toBeLessThan(3e6);

  // A car from long ago is fetched when it is scanned, and stays while newer ones come in.
  await phone.app.fleet.fetch({ locationId: store.id, mva: "OLD77" });
  await inspectAndUpload(await teammatePhone(store));
  await phone.app.refresh();
  expect(getCached(phone).history.previousMileage).toBe(48213);
  expect(getCached(phone, "OLD77").history.previousMileage).toBe(77);
  expect(forgottenAmong(phone, indexes(0, 6500))).toEqual(indexes(0, 6501 - MAX_CARS));
}, 300_000);

test("a refresh that is cut off halfway misses no car the next time", async () => {
  const { store, phone } = await newStore();
  await addCars(store, 450);
  let pages = 0;
  phone.interfere("lostReply", (call) => isCarList(call) && ++pages === 2);
  await phone.app.refresh();
  expect(forgottenAmong(phone, indexes(0, 450))).toHaveLength(250);

  await phone.app.refresh();
  expect(forgottenAmong(phone, indexes(0, 450))).toEqual([]);

  phone.calls = [];
  await phone.app.refresh();
  expect(phone.calls.filter(isCarList)).toHaveLength(1);
});

test("cars that could not be read are fetched again, even if a scan comes first", async () => {
  const { store, phone } = await newStore();
  await addCars(store, 300);
  await phone.app.refresh();
  const [key] = [...phone.disk.values].find(([, text]) => text.includes(`"${fleetMva(7)}"`));
  await phone.disk.storage.setItem(key, "{cut off");

  await phone.restart();
  await phone.app.fleet.fetch({ locationId: store.id, mva: fleetMva(7) });
  expect(forgottenAmong(phone, indexes(0, 300))).not.toEqual([]);
  await phone.app.refresh();
  expect(forgottenAmong(phone, indexes(0, 300))).toEqual([]);
});

test("each of a manager's locations has its own cars, and can be switched to offline", async () => {
  const { store, phone } = await newStore();
  const airport = await openStore(server, { manager: store.manager, name: "Airport" });
  await inspectAndUpload(await teammatePhone(store), { mileage: 48213 });
  await inspectAndUpload(await teammatePhone(airport), { mileage: 700 });
  await phone.app.refresh();
  phone.goOffline();

  expect(getCached(phone).history.previousMileage).toBe(48213);
  await phone.app.account.switchLocation(airport.id);
  await phone.restart();
  expect(getCached(phone).history.previousMileage).toBe(700);
});
