import { expect, test } from "vitest";
import { invalid, onBothStorages, refusal } from "../suite";
import { buildRecord, hire, inviteTo, ok, openStore, operatorOf, signIn } from "../support";

onBothStorages((server) => {
  async function asOperatorSees(store) {
    const { items } = await ok((await operatorOf(server)).get("/locations"));
    return items.find(({ id }) => id === store.id);
  }

  test("a name keeps its accents and script, and loses its stray spaces", async () => {
    const user = await signIn(server);
    await ok(user.patch("/me", { displayName: "  Søren   O'Neil 李 " }));
    expect((await ok(user.get("/me"))).displayName).toBe("Søren O'Neil 李");
    for (const displayName of ["   ", "x".repeat(121)]) {
      expect(await user.patch("/me", { displayName })).toMatchObject(invalid("displayName"));
    }
  });

  test("the location a manager switches to is the default at their next sign-in", async () => {
    const { manager, id: first } = await openStore(server);
    const second = await openStore(server, { manager, name: "Airport" });
    expect((await ok(manager.get("/me"))).currentLocationId).toBe(first);

    await ok(manager.patch("/me", { currentLocationId: second.id }));
    const newPhone = await signIn(server, manager.email);
    expect((await ok(newPhone.get("/me"))).currentLocationId).toBe(second.id);

    const foreign = { currentLocationId: (await openStore(server)).id };
    expect(await manager.patch("/me", foreign)).toMatchObject(refusal(404, "not_found"));
  });

  test("a deleted account frees its seat and its address, and its reports stay", async () => {
    const store = await openStore(server);
    const employee = await hire(server, store, "Mei Lin");
    const record = buildRecord(store, { createdBy: employee.id });
    await ok(employee.post("/inspections", record));

    await ok(employee.delete("/me"));

    expect((await employee.get("/me")).status).toBe(401);
    expect(await asOperatorSees(store)).toMatchObject({ status: "active", memberCount: 1 });
    const report = await ok(store.manager.get(`/inspections/${record.id}`));
    expect(report.inspectorName).toBe("Mei Lin");
    const returning = await signIn(server, employee.email);
    expect(returning.id).not.toBe(employee.id);
  });

  test("a manager's deletion suspends each location until another manager is named", async () => {
    const store = await openStore(server);
    const airport = await openStore(server, { manager: store.manager, name: "Airport" });
    const employee = await hire(server, store);
    const code = await inviteTo(store);
    const operator = await operatorOf(server);

    await ok(store.manager.delete("/me"));

    for (const each of [store, airport]) {
      expect(await asOperatorSees(each)).toMatchObject({ status: "suspended", manager: null });
    }
    expect((await (await signIn(server)).post("/invites/redeem", { code })).status).toBe(404);
    const requests = await operator.get("/location-requests");
    expect(requests.bytes.toString()).not.toContain(store.manager.id);

    const change = (body) => operator.patch(`/locations/${store.id}`, body);
    expect(await change({ status: "active" })).toMatchObject(refusal(409, "no_manager"));
    expect(await ok(change({ managerEmail: employee.email }))).toMatchObject({
      status: "active",
      memberCount: 1,
      manager: { email: employee.email },
    });
  });
});
