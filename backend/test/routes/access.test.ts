import { expect, test } from "vitest";
import { createGuards, RATE_LIMITS } from "../../src/middlewares/guards";
import { createRouters } from "../../src/routes";
import { forThisTest, suiteServer } from "../suite";
import { bearer, createClient, ok, startTestServer } from "../support";
import { ANSWERS, ASKERS, requestFor, send } from "./table";
import { buildWorld } from "./world";

const server = await suiteServer();

/** Some routes end the operator's session, so each world signs in anew, on a day of its own. */
function freshWorld() {
  server.advance({ days: 1 });
  return buildWorld({ ...server });
}

test("the table lists every route", () => {
  const routes = createRouters(createGuards(RATE_LIMITS))
    .flatMap((router) => router.stack)
    .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`);
  expect(Object.keys(ANSWERS).sort()).toEqual(routes.sort());
});

test.each(Object.entries(ANSWERS))("who may %s", async (route, statuses) => {
  const world = await freshWorld();
  for (const [column, asker] of ASKERS.entries()) {
    const { status } = await send(world.people[asker], requestFor(route, world));
    expect.soft(status, asker).toBe(statuses[column]);
  }
});

test("the lists that anyone may ask for hold nothing of another store", async () => {
  const { people, store } = await freshWorld();
  for (const outsider of [people.newUser, people.removed, people.otherManager]) {
    for (const list of ["/locations", "/location-requests"]) {
      expect(JSON.stringify(await ok(outsider.get(list)))).not.toContain(store.manager.id);
      expect(JSON.stringify(await ok(store.manager.get(list)))).toContain(store.manager.id);
    }
  }
});

test("a member who is named an operator no longer sees inspections", async () => {
  const { people, record } = await freshWorld();
  const { email, token } = people.employee;
  const settings = { ...server.context, operatorEmails: [email] };
  const restarted = forThisTest(await startTestServer({ storage: "memory", ...settings }));
  const named = createClient(restarted.url, bearer(token));
  expect(await ok(named.get("/me"))).toMatchObject({ role: "operator", locationIds: [] });
  expect((await named.get(`/inspections/${record.id}`)).status).toBe(404);
});
