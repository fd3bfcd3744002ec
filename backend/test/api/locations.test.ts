import { expect, test } from "vitest";
import { allPages, idsOf, invalid, onBothStorages, refusal } from "../suite";
import {
  buildInspection,
  hire,
  inDays,
  newEmail,
  ok,
  openStore,
  OPERATOR_EMAIL,
  operatorOf,
  sendInspection,
  signIn,
  STORE_DETAILS,
} from "../support";

onBothStorages((server) => {
  const change = async (store, body) =>
    (await operatorOf(server)).patch(`/locations/${store.id}`, body);

  test("the operator opens a location for a manager who has never signed in", async () => {
    const managerEmail = newEmail();
    const form = {
      ...STORE_DETAILS,
      managerEmail: managerEmail.toUpperCase(),
      trialEndsAt: inDays(30),
    };
    const location = await ok((await operatorOf(server)).post("/locations", form));

    const manager = await signIn(server, managerEmail);
    expect((await ok(manager.get("/me"))).role).toBe("manager");
    expect((await ok(manager.get("/locations"))).items).toEqual([location]);
  });

  test("the operator moves a trial, lifts it, suspends and restores, each by itself", async () => {
    const store = await openStore(server);
    const trialEndsAt = inDays(60);
    const after = (body) => ok(change(store, body));
    expect(await after({ trialEndsAt })).toMatchObject({ status: "active", trialEndsAt });
    expect(await after({ status: "suspended" })).toMatchObject({
      status: "suspended",
      trialEndsAt,
    });
    expect(await after({ trialEndsAt: null })).toMatchObject({
      status: "suspended",
      trialEndsAt: null,
    });
    expect(await after({ status: "active" })).toMatchObject({ status: "active" });
  });

  test("after the trial and under suspension, a started inspection is taken and shown", async () => {
    const store = await openStore(server);
    await ok(change(store, { trialEndsAt: inDays(-1), status: "suspended" }));
    await sendInspection(store.manager, await buildInspection(store));
    expect((await ok(store.manager.get("/inspections"))).items).toMatchObject([
      { status: "uploaded" },
    ]);
  });

  test("a newly named manager can remove the earlier one", async () => {
    const store = await openStore(server);
    const successor = await signIn(server);
    const location = await ok(change(store, { managerEmail: successor.email }));
    expect(location).toMatchObject({ memberCount: 2, manager: { email: successor.email } });

    await ok(successor.delete(`/locations/${store.id}/members/${store.manager.id}`));
    expect((await ok(store.manager.get("/me"))).locationIds).toEqual([]);
    expect((await store.manager.patch(`/companies/${store.companyId}`, {})).status).toBe(404);
  });

  test("a full location's next manager comes from its own team", async () => {
    const store = await openStore(server);
    const [employee] = await Promise.all([1, 2, 3].map(() => hire(server, store)));
    expect(await change(store, { managerEmail: newEmail() })).toMatchObject(
      refusal(409, "location_full"),
    );
    expect((await ok(change(store, { managerEmail: employee.email }))).memberCount).toBe(4);
    expect((await ok(employee.get("/me"))).role).toBe("manager");
  });

  test("neither an operator nor another location's employee can be named manager", async () => {
    const store = await openStore(server);
    const outsider = await hire(server, await openStore(server));
    for (const managerEmail of [OPERATOR_EMAIL, outsider.email]) {
      expect(await change(store, { managerEmail })).toMatchObject(refusal(409, "cannot_manage"));
    }
  });

  test("a manager corrects the store's details, and nothing else", async () => {
    const { id, manager } = await openStore(server);
    const correct = (body) => manager.patch(`/locations/${id}`, body);
    const details = { name: "Harbor Drive", address: "12 Harbor Drive", phone: "619 555 0100" };
    const corrected = await ok(correct(details));
    expect(corrected).toMatchObject({ ...details, company: { address: STORE_DETAILS.address } });

    expect(await correct({ name: " " })).toMatchObject(invalid("name"));
    for (const more of [
      { trialEndsAt: null },
      { status: "active" },
      { managerEmail: newEmail() },
    ]) {
      expect(await correct({ name: "Airport", ...more })).toMatchObject(refusal(403, "forbidden"));
    }
    expect((await ok(manager.get("/locations"))).items).toEqual([corrected]);
  });

  test("the operator undoes the naming of a stranger, an employee and an only manager", async () => {
    const store = await openStore(server);
    const [operator, employee] = [await operatorOf(server), await hire(server, store)];
    const remove = ({ id }) => ok(operator.delete(`/locations/${store.id}/managers/${id}`));
    async function expectUndone(managerEmail) {
      const before = await ok(change(store, {}));
      await ok(change(store, { managerEmail }));
      const [named] = (await ok(change(store, { managerEmail }))).managers;
      expect(named.email).toBe(managerEmail);
      await remove(named);
      await remove(named);
      expect(await ok(change(store, {}))).toEqual(before);
    }

    await expectUndone(newEmail());
    await expectUndone(employee.email);
    expect(await ok(employee.get("/me"))).toMatchObject({
      role: "employee",
      locationIds: [store.id],
    });
    await remove(store.manager);
    expect(await ok(change(store, {}))).toMatchObject({ status: "suspended", manager: null });
    await expectUndone(newEmail());
  });

  test("the operator finds a location by any words of its details or its manager", async () => {
    const manager = await signIn(server, "zq.lin@example.com", "Mei Zhao");
    const details = { name: "Del Mar 100%", companyName: "O'Neil Vans", address: "Carlsbad" };
    const { id } = await openStore(server, { manager, ...details });
    const found = async (asker, q) =>
      idsOf(await ok(asker.get(`/locations?q=${encodeURIComponent(q)}`)));

    const operator = await operatorOf(server);
    for (const q of [" del  MAR ", "%", "o'neil carlsbad", "zhao", "ZQ.lin@"]) {
      expect(await found(operator, q), q).toEqual([id]);
    }
    for (const q of ["_", "del airport"]) expect(await found(operator, q), q).toEqual([]);
    expect(await found((await openStore(server)).manager, "del")).toEqual([]);
  });

  test("every list pages without a gap or a repeat", async () => {
    const store = await openStore(server);
    const { manager } = store;
    for (const name of ["Airport", "Old Town"]) {
      await openStore(server, { manager, name });
      await hire(server, store);
    }
    const team = `/locations/${store.id}`;
    await Promise.all([1, 2, 3].map(() => ok(manager.post(`${team}/invites`))));

    for (const list of ["/locations", "/location-requests", `${team}/members`, `${team}/invites`]) {
      const { items } = await ok(manager.get(list));
      expect(items).toHaveLength(3);
      expect(await allPages(manager, `${list}?limit=2`)).toEqual(items);
    }
    expect(idsOf(await ok(manager.get("/locations"))).at(-1)).toBe(store.id);
    expect(await manager.get("/locations?limit=201")).toMatchObject(invalid("limit"));
    expect(await manager.get("/locations?cursor=next")).toMatchObject(invalid("cursor"));
  });
});
