import { expect, test } from "vitest";
import { carAt, hoursFromNow } from "../car";
import { idsOf, statusesOf, suiteServer } from "../suite";
import {
  buildRecord,
  hire,
  inDays,
  inviteTo,
  newEmail,
  ok,
  openStore,
  operatorOf,
  signIn,
  STORE_DETAILS,
} from "../support";

const server = await suiteServer();

// A race that is lost only now and then gets several chances to show.
const ROUNDS = { repeats: 4 };

const atOnce = (times, attempt) =>
  Promise.all(Array.from({ length: times }, (_, index) => attempt(index)));
const redeem = (user, code) => user.post("/invites/redeem", { code });

async function mailedCode() {
  const email = newEmail();
  await ok(server.stranger.post("/auth/code", { email }));
  return { email, code: server.codeFor(email) };
}

test("of two people racing for the last seat, the loser keeps their code", ROUNDS, async () => {
  const store = await openStore(server);
  await atOnce(2, () => hire(server, store));
  const racers = await atOnce(2, () => signIn(server));
  const codes = await atOnce(2, () => inviteTo(store));

  const answers = await atOnce(2, (index) => redeem(racers[index], codes[index]));

  expect(statusesOf(answers)).toEqual([200, 409]);
  const code = codes[answers.findIndex(({ status }) => status === 409)];
  expect((await ok(store.manager.get(`/locations/${store.id}/invites`))).items).toMatchObject([
    { code },
  ]);
  expect((await ok(store.manager.get("/locations"))).items).toMatchObject([{ memberCount: 4 }]);
});

test("one invite seats one person", ROUNDS, async () => {
  const code = await inviteTo(await openStore(server));
  const racers = await atOnce(3, () => signIn(server));
  expect(statusesOf(await atOnce(3, (index) => redeem(racers[index], code)))).toEqual([
    200, 404, 404,
  ]);
});

test("one person joins one location", ROUNDS, async () => {
  const codes = await atOnce(2, async () => inviteTo(await openStore(server)));
  const user = await signIn(server);
  expect(statusesOf(await atOnce(2, (index) => redeem(user, codes[index])))).toEqual([200, 403]);
});

test("one sign-in code opens one session", ROUNDS, async () => {
  const attempt = await mailedCode();
  const answers = await atOnce(4, () => server.stranger.post("/auth/verify", attempt));
  expect(statusesOf(answers)).toEqual([200, 401, 401, 401]);
});

test("of twenty wrong codes sent at once, five are tried", ROUNDS, async () => {
  const { email, code } = await mailedCode();
  const wrong = String((Number(code) + 1) % 1e6).padStart(6, "0");
  const answers = await atOnce(20, () =>
    server.stranger.post("/auth/verify", { email, code: wrong }),
  );
  expect(statusesOf(answers)).toEqual([...Array(5).fill(401), ...Array(15).fill(429)]);
});

test("requests sent at once are made once each, and five at most", ROUNDS, async () => {
  const requester = await signIn(server);
  await atOnce(14, (index) =>
    requester.post("/location-requests", { ...STORE_DETAILS, name: `Store ${index >> 1}` }),
  );
  const names = (await ok(requester.get("/location-requests"))).items.map(({ name }) => name);
  expect([names.length, new Set(names).size]).toEqual([5, 5]);
});

test("approvals sent at once make one location and one mail", ROUNDS, async () => {
  const [requester, operator] = [await signIn(server), await operatorOf(server)];
  const { id } = await ok(requester.post("/location-requests", STORE_DETAILS));

  const locations = await atOnce(5, () =>
    ok(operator.post(`/operator/requests/${id}/approve`, { trialEndsAt: inDays(14) })),
  );

  expect(locations).toEqual(Array(5).fill(locations[0]));
  expect(idsOf(await ok(requester.get("/locations")))).toEqual([locations[0].id]);
  const mails = server.outbox.filter(
    ({ to, subject }) => to === requester.email && /approved/.test(subject),
  );
  expect(mails).toHaveLength(1);
});

test("two managers who remove each other leave one", ROUNDS, async () => {
  const store = await openStore(server);
  const [first, second] = [store.manager, await signIn(server)];
  await ok(
    (await operatorOf(server)).patch(`/locations/${store.id}`, { managerEmail: second.email }),
  );
  const remove = (by, member) => by.delete(`/locations/${store.id}/members/${member.id}`);
  const answers = await Promise.all([remove(first, second), remove(second, first)]);
  expect(answers.filter(({ status }) => status === 204)).toHaveLength(1);
});

test("a car's records, each sent twice and all at once, are counted once", ROUNDS, async () => {
  const store = await openStore(server);
  const { reading, send } = carAt(store);
  const records = [1, 2, 3, 4, 5].map((hoursAgo) =>
    reading(48620 - hoursAgo, hoursFromNow(-hoursAgo)),
  );
  await atOnce(10, (index) => send(records[index % 5]));
  const { items } = await ok(store.manager.get("/vehicles"));
  expect(items).toMatchObject([{ lastMileage: 48619, inspectionCount: 5 }]);
});

test("a phone that refreshes while records pour in misses no car", ROUNDS, async () => {
  const store = await openStore(server);
  const seen = new Set();
  let since = new Date(0).toISOString();
  async function refresh() {
    const { items, nextSince } = await ok(store.manager.get(`/vehicles?since=${since}`));
    for (const { mva } of items) seen.add(mva);
    since = nextSince;
  }

  let isPouring = true;
  const pouring = atOnce(6, async (phone) => {
    for (let car = 0; car < 5; car++) {
      await ok(
        store.manager.post("/inspections", buildRecord(store, { mva: `CAR${phone}${car}` })),
      );
    }
  }).finally(() => (isPouring = false));
  while (isPouring) await refresh();
  await pouring.then(refresh);
  expect(seen.size).toBe(30);
});
