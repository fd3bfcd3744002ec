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
