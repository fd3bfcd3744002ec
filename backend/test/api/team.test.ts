import { inviteSchema, memberSchema, pageOf } from "@onceover/core";
import { expect, test } from "vitest";
import { onBothStorages, refusal } from "../suite";
import { buildRecord, hire, inviteTo, ok, openStore, signIn } from "../support";

const redeem = (user, code) => user.post("/invites/redeem", { code });

const removeFrom = (store, member) =>
  store.manager.delete(`/locations/${store.id}/members/${member.id}`);

onBothStorages((server) => {
  test("an invite, typed in any case, makes a new user an employee", async () => {
    const store = await openStore(server);
    const invite = inviteSchema.parse(
      await ok(store.manager.post(`/locations/${store.id}/invites`)),
    );
    expect(invite.code).toMatch(/^[^01OIL]{8}$/);

    const newcomer = await signIn(server, "jo@example.com", "Jo Okafor");
    const typed = ` ${invite.code.toLowerCase().replace(/..../, "$&-")} `;
    expect(await ok(redeem(newcomer, typed))).toMatchObject({
      role: "employee",
      locationIds: [store.id],
      currentLocationId: store.id,
    });

    const members = await ok(store.manager.get(`/locations/${store.id}/members`));
    expect(pageOf(memberSchema).parse(members).items).toMatchObject([
      { displayName: "Jo Okafor", email: "jo@example.com", role: "employee" },
      { displayName: "Sam Rivera", role: "manager" },
    ]);
  });

  test("unknown, used, revoked and week-old codes answer the same 404, and are not listed", async () => {
    const store = await openStore(server);
    const invites = `/locations/${store.id}/invites`;
    const expired = await inviteTo(store);
    server.advance({ hours: 1 });
    const [used, revoked, open] = await Promise.all([store, store, store].map(inviteTo));
    await ok(redeem(await signIn(server), used));
    await ok(store.manager.delete(`${invites}/${revoked}`));
    await ok(store.manager.delete(`${invites}/${revoked}`));
    server.advance({ days: 6, hours: 23 });

    const newcomer = await signIn(server);
    const { status, body } = await redeem(newcomer, "K7QM4XTP");
    expect(status).toBe(404);
    for (const code of [used, revoked, expired]) {
      expect(await redeem(newcomer, code)).toMatchObject({ status, body });
    }
    expect((await ok(store.manager.get(invites))).items).toMatchObject([{ code: open }]);
  });

  test("a manager cannot revoke another location's invite", async () => {
    const [store, rival] = [await openStore(server), await openStore(server)];
    const code = await inviteTo(store);
    await rival.manager.delete(`/locations/${rival.id}/invites/${code}`);
    expect((await redeem(await signIn(server), code)).status).toBe(200);
  });

  test("a fifth member is refused, and their code works once a seat is free", async () => {
    const store = await openStore(server);
    const [leaver] = await Promise.all([1, 2, 3].map(() => hire(server, store)));
    const [fifth, code] = [await signIn(server), await inviteTo(store)];

    expect(await redeem(fifth, code)).toMatchObject({
      status: 409,
      body: { code: "location_full", message: "Location is full" },
    });
    expect((await ok(fifth.get("/me"))).locationIds).toEqual([]);

    await ok(removeFrom(store, leaver));
    expect((await redeem(fifth, code)).status).toBe(200);
  });

  test("a removed member loses access at once, leaves their reports, and can return", async () => {
    const store = await openStore(server);
    const employee = await hire(server, store);
    const record = buildRecord(store, { createdBy: employee.id });
    const report = `/inspections/${record.id}`;
    await ok(employee.post("/inspections", record));

    await ok(removeFrom(store, employee));
    await ok(removeFrom(store, employee));
    expect(await employee.get(report)).toMatchObject(refusal(404, "not_found"));
    expect(await ok(employee.get("/me"))).toMatchObject({
      locationIds: [],
      currentLocationId: null,
    });
    expect((await store.manager.get(report)).status).toBe(200);
    const removedFrom = async () => (await signIn(server, employee.email)).removedFrom;
    expect(await removedFrom()).toEqual({ id: store.id, name: "Harbor Street" });

    await ok(redeem(employee, await inviteTo(store)));
    expect((await employee.get(report)).status).toBe(200);
    expect(await removedFrom()).toBeNull();
  });

  test("a location's last manager cannot be removed", async () => {
    const store = await openStore(server);
    await hire(server, store);
    expect(await removeFrom(store, store.manager)).toMatchObject(refusal(409, "last_manager"));
  });
});
