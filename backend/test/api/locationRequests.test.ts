import { locationRequestSchema, locationSchema, trialDaysLeft } from "@onceover/core";
import { expect, test, vi } from "vitest";
import { cleanUp } from "../../src/services/cleanUp";
import { idsOf, invalid, onBothStorages, refusal } from "../suite";
import {
  formOf,
  inDays,
  inviteTo,
  newEmail,
  ok,
  openStore,
  operatorOf,
  picture,
  signIn,
  STORE_DETAILS,
} from "../support";

onBothStorages((server) => {
  async function pendingRequest(form: unknown = STORE_DETAILS, requester?) {
    requester ??= await signIn(server, newEmail(), "Sam Rivera");
    const request = locationRequestSchema.parse(
      await ok(requester.post("/location-requests", form)),
    );
    const operator = await operatorOf(server);
    const path = `/operator/requests/${request.id}`;
    return {
      requester,
      request,
      operator,
      approve: (days = 14) => operator.post(`${path}/approve`, { trialEndsAt: inDays(days) }),
      reject: (reason = "No such address") => operator.post(`${path}/reject`, { reason }),
      decisionMails: () => server.outbox.filter(({ to }) => to === requester.email).slice(1),
    };
  }

  test("a request waits as pending, seen by its maker and the operator alone", async () => {
    const { requester, request, operator } = await pendingRequest();
    expect(request).toMatchObject({
      ...STORE_DETAILS,
      status: "pending",
      requester: { displayName: "Sam Rivera", email: requester.email },
    });
    expect((await ok(requester.get("/location-requests"))).items).toEqual([request]);
    expect(idsOf(await ok(operator.get("/location-requests?status=pending")))).toContain(
      request.id,
    );
    expect(idsOf(await ok(operator.get("/location-requests?status=rejected")))).not.toContain(
      request.id,
    );
    expect(idsOf(await ok((await signIn(server)).get("/location-requests")))).toEqual([]);
  });

  test("approval makes one location with a trial, seats its manager and mails them", async () => {
    const { requester, approve, reject, decisionMails } = await pendingRequest();
    const location = locationSchema.parse(await ok(approve(14)));

    expect(location).toMatchObject({
      name: "Harbor Street",
      status: "active",
      memberCount: 1,
      company: { name: "Bayline Rentals", ownerId: requester.id },
    });
    expect(trialDaysLeft(location.trialEndsAt, server.now())).toBe(14);
    expect(await ok(approve(30))).toEqual(location);
    expect(await reject()).toMatchObject(refusal(409, "already_decided"));
    expect(await ok(requester.get("/me"))).toMatchObject({
      role: "manager",
      locationIds: [location.id],
      currentLocationId: location.id,
    });
    expect(decisionMails()).toMatchObject([
      { subject: "Harbor Street is approved", text: expect.stringContaining("14 days") },
    ]);
  });

  test("a rejection carries its reason, which the mail shows as typed", async () => {
    const { requester, approve, reject, decisionMails } = await pendingRequest();
    const reason = "<b>O'Neil & Søn</b> is not at that address";
    expect(await reject(" ")).toMatchObject(invalid("reason"));
    await ok(reject(reason));
    await ok(reject(reason));

    expect(await approve()).toMatchObject(refusal(409, "already_decided"));
    const { items } = await ok(requester.get("/location-requests"));
    expect(items).toMatchObject([{ status: "rejected", reason }]);
    expect(decisionMails()).toMatchObject([
      {
        text: expect.stringContaining(reason),
        html: expect.stringContaining("&lt;b&gt;O&#39;Neil &amp; Søn&lt;/b&gt;"),
      },
    ]);
  });

  test("a resubmitted request can keep its own earlier logo, and nobody else's", async () => {
    const logo = await picture().png().toBuffer();
    const { requester, request, reject } = await pendingRequest(formOf({ ...STORE_DETAILS, logo }));
    await ok(reject());

    const form = { ...STORE_DETAILS, logoFromRequestId: request.id };
    const again = await ok(requester.post("/location-requests", form));
    const { bytes } = await requester.get(request.logoPath);
    expect(await requester.get(again.logoPath)).toMatchObject({ status: 200, bytes });
    expect((await (await signIn(server)).post("/location-requests", form)).status).toBe(404);
  });

  test("a further location joins the manager's own company of that name, and no other", async () => {
    const { manager, companyId } = await openStore(server);
    const namesake = await openStore(server, { manager, companyName: " bayline  RENTALS. " });
    const venture = await openStore(server, { manager, companyName: "Summit Vans" });
    const competitor = await openStore(server);
    expect(namesake.companyId).toBe(companyId);
    expect([venture.companyId, competitor.companyId]).not.toContain(companyId);
  });

  test("a request stays with its company through a rename, and keeps its own phone", async () => {
    const { manager, companyId } = await openStore(server);
    const airport = { ...STORE_DETAILS, name: "Airport", phone: "619 555 0199" };
    const { approve } = await pendingRequest(airport, manager);
    await ok(manager.patch(`/companies/${companyId}`, { companyName: "Summit Vans" }));
    const underOldName = await pendingRequest({ ...STORE_DETAILS, companyId }, manager);

    const { items } = await ok(manager.get("/location-requests?status=pending"));
    expect(items).toMatchObject(Array(2).fill({ companyName: "Summit Vans" }));
    expect(await ok(approve())).toMatchObject({ companyId, phone: airport.phone });
    expect(await ok(underOldName.approve())).toMatchObject({ companyId });
  });

  test("a newcomer's two requests make one company, though it is renamed in between", async () => {
    const first = await pendingRequest();
    const second = await pendingRequest({ ...STORE_DETAILS, name: "Airport" }, first.requester);
    const { companyId } = await ok(first.approve());
    await ok(first.requester.patch(`/companies/${companyId}`, { companyName: "Summit Vans" }));
    expect(await ok(second.approve())).toMatchObject({ companyId });
  });

  test("nobody gets into a company that is not theirs, or that they have left", async () => {
    const { id, manager, companyId } = await openStore(server);
    const outsider = await pendingRequest({ ...STORE_DETAILS, companyId });
    const leaver = await pendingRequest(STORE_DETAILS, manager);
    await ok(leaver.operator.delete(`/locations/${id}/managers/${manager.id}`));
    for (const { approve } of [outsider, leaver]) {
      expect((await ok(approve())).companyId).not.toBe(companyId);
    }
  });

  test("a repeat gives the same request and a sixth is refused, and neither stores its logo", async () => {
    const requester = await signIn(server);
    const logo = await picture().png().toBuffer();
    const send = (name) =>
      requester.post("/location-requests", formOf({ ...STORE_DETAILS, name, logo }));
    const first = await ok(send("Airport"));
    for (const name of ["B", "C", "D", "E"]) await ok(send(name));

    const storing = vi.spyOn(server.context.media, "put");
    expect(await ok(send("airport "))).toEqual(first);
    expect(await send("F")).toMatchObject(refusal(409, "too_many_pending"));
    expect(storing).not.toHaveBeenCalled();
  });

  test("a rejection stands until it is dismissed or resubmitted", async () => {
    const { requester, request, reject } = await pendingRequest();
    const later = await pendingRequest({ ...STORE_DETAILS, name: "Airport" }, requester);
    const dismiss = () => requester.post(`/location-requests/${later.request.id}/dismiss`);
    const standing = async () => {
      const { items } = await ok(requester.get("/location-requests?status=rejected"));
      return items.flatMap(({ name, dismissed }) => (dismissed ? [] : name)).sort();
    };
    expect(await dismiss()).toMatchObject(refusal(409, "not_rejected"));
    await Promise.all([ok(reject()), ok(later.reject())]);
    expect(await standing()).toEqual(["Airport", "Harbor Street"]);

    await ok(dismiss());
    expect(await standing()).toEqual(["Harbor Street"]);
    await pendingRequest({ ...STORE_DETAILS, replacesId: request.id }, requester);
    expect(await standing()).toEqual([]);
  });

  test("someone who has since joined a team is not approved as a manager", async () => {
    const { requester, approve } = await pendingRequest();
    await ok(requester.post("/invites/redeem", { code: await inviteTo(await openStore(server)) }));
    expect(await approve()).toMatchObject(refusal(409, "cannot_manage"));
  });

  test("the form takes what people type, and names each field that is wrong", async () => {
    const typed = { ...STORE_DETAILS, name: "  Montréal   東 ", phone: " +1 619.555.0142" };
    const { requester, request } = await pendingRequest(formOf(typed));
    expect(request).toMatchObject({ name: "Montréal 東", phone: "+1 619.555.0142" });

    const wrong = { name: " ", address: "x".repeat(301), phone: "call me" };
    const answer = await requester.post("/location-requests", wrong);
    expect(answer).toMatchObject(invalid("name", "companyName", "address", "phone"));
  });

  test("a rejected request's logo is cleared after a month, and a pending one's is not", async () => {
    const form = formOf({ ...STORE_DETAILS, logo: await picture().png().toBuffer() });
    const [rejected, pending] = [await pendingRequest(form), await pendingRequest(form)];
    await ok(rejected.reject());
    const logoStatus = async ({ requester, request }) =>
      (await requester.get(request.logoPath)).status;
    const removing = vi.spyOn(server.context.media, "removeFolder");

    server.advance({ days: 29 });
    await cleanUp(server.context);
    expect(await logoStatus(rejected)).toBe(200);
    server.advance({ days: 2 });
    await cleanUp(server.context);
    expect([await logoStatus(rejected), await logoStatus(pending)]).toEqual([404, 200]);
    expect(removing).toHaveBeenCalledWith(`logos/${rejected.request.logoPath.split("=")[1]}`);
  });
});
