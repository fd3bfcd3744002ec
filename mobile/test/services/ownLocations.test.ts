import { expect, test } from "vitest";
import { hire, ok, openStore, operatorOf, signIn } from "../../../backend/test/support";
import { locationOf } from "../support";
import { suiteWorld } from "./suite";

const { server, phoneOf, newStore } = await suiteWorld();

const noticesOn = ({ app }) => app.stores.session.getState().notices;

test("a new manager stays at their store when a second is approved, and is told until they go there", async () => {
  const manager = await signIn(server);
  const phone = await phoneOf(manager);
  const harbor = await openStore(server, { manager });
  await phone.app.sync();
  expect(noticesOn(phone)).toEqual([]);

  const airport = await openStore(server, { manager, name: "Airport" });
  await phone.app.sync();
  await phone.restart();
  expect(locationOf(phone).id).toBe(harbor.id);
  expect(noticesOn(phone)).toMatchObject([{ name: "Airport", change: "added" }]);

  await phone.app.account.switchLocation(airport.id);
  await phone.app.sync();
  expect([locationOf(phone).id, noticesOn(phone)]).toEqual([airport.id, []]);
});

test("a phone that stored no choice stays too, whatever another phone chooses", async () => {
  const { store, phone } = await newStore();
  await phone.app.stores.session.update({ chosenLocationId: null });
  const airport = await openStore(server, { manager: store.manager, name: "Airport" });
  await ok(store.manager.patch("/me", { currentLocationId: airport.id }));
  await phone.app.sync();
  expect(locationOf(phone).id).toBe(store.id);
});

test("losing the current store moves the phone and says so, and regaining it moves nothing", async () => {
  const { store, phone } = await newStore();
  const { manager } = store;
  const airport = await openStore(server, { manager, name: "Airport" });
  await phone.app.sync();
  await phone.app.account.dismissNotice(airport.id);

  const operator = await operatorOf(server);
  await ok(operator.delete(`/locations/${store.id}/managers/${manager.id}`));
  await phone.app.sync();
  expect(noticesOn(phone)).toMatchObject([{ name: "Harbor Street", change: "lost" }]);

  await ok(operator.patch(`/locations/${store.id}`, { managerEmail: manager.email }));
  await phone.app.sync();
  expect(noticesOn(phone)).toMatchObject([{ name: "Harbor Street", change: "added" }]);
  expect(locationOf(phone).id).toBe(airport.id);
});

test("someone who was removed while signed out is told at their next sign-in", async () => {
  const store = await openStore(server);
  const employee = await hire(server, store);
  await ok(store.manager.delete(`/locations/${store.id}/members/${employee.id}`));
  expect(noticesOn(await phoneOf(employee))).toMatchObject([
    { name: "Harbor Street", change: "lost" },
  ]);
});
