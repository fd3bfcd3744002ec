import { afterAll, expect, test } from "vitest";
import { openDatabase } from "../../src/config/database";
import { refusal, suiteServer } from "../suite";
import { bearer, createClient, inDays, ok, operatorOf, runSql, silentLogger } from "../support";
import { restoreReleasedData } from "../support/releasedData";

const released = await restoreReleasedData();
// In that release's tables: a code that is out after four wrong tries, and two rejected requests.
await runSql(
  released.databaseUrl,
  `update sign_ins set wrong_tries = 4, code_hash = encode(sha256((email || '482913')::bytea), 'hex'),
     codes_sent_at = (expires_at - interval '1 hour') || codes_sent_at;
   insert into location_requests
     select gen_random_uuid(), store, 'Elsewhere', phone, created_at - interval '1 day',
       requester_id, company_name, null, 'rejected', 'No such address'
     from location_requests, unnest(array['Airport', 'Old Town']) as store where status = 'pending'`,
);
const { models, close } = await openDatabase(released.databaseUrl, silentLogger);
afterAll(() => close().then(released.remove));
const server = await suiteServer({
  storage: "memory",
  models,
  clock: () => new Date(released.frozenAt),
});
const manager = createClient(server.url, bearer(released.token));

test("a code from before the upgrade works, and wrong tries from then still count", async () => {
  const verify = (email, code) => server.stranger.post("/auth/verify", { email, code });
  expect((await ok(verify("sam@example.com", "482913"))).user.displayName).toBe("Sam Rivera");
  await verify("jo@example.com", "000000");
  expect(await verify("jo@example.com", "482913")).toMatchObject(refusal(429, "locked"));
});

test("a rejection from then is dismissed only if its store was requested again", async () => {
  const { items } = await ok(manager.get("/location-requests?status=rejected"));
  expect(Object.fromEntries(items.map(({ name, dismissed }) => [name, dismissed]))).toEqual({
    Airport: true,
    "Old Town": false,
  });
});

test("a request from then joins its company, renamed since", async () => {
  const [{ companyId }] = (await ok(manager.get("/locations"))).items;
  const [{ id }] = (await ok(manager.get("/location-requests?status=pending"))).items;
  await ok(manager.patch(`/companies/${companyId}`, { companyName: "Summit Vans" }));
  const operator = await operatorOf(server);
  const approval = operator.post(`/operator/requests/${id}/approve`, { trialEndsAt: inDays(14) });
  expect(await ok(approval)).toMatchObject({ name: "Airport", companyId });
});
