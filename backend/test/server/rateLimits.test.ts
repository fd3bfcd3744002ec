import { expect, test } from "vitest";
import { forThisTest, refusal, statusesOf } from "../suite";
import {
  buildInspection,
  newEmail,
  ok,
  openStore,
  sendFile,
  signIn,
  startTestServer,
} from "../support";

const start = async (options = {}) =>
  forThisTest(await startTestServer({ storage: "memory", ...options }));

const repeat = (times, attempt) => Promise.all(Array.from({ length: times }, attempt));

test("a phone back from a day offline sends hundreds of files at once", async () => {
  const store = await openStore(await start());
  const { record, report } = await buildInspection(store);
  await ok(store.manager.post("/inspections", record));
  const answers = await repeat(400, () => sendFile(store.manager, record, report));
  expect(statusesOf(answers)).toEqual(Array(400).fill(200));
});

test("one user's flood is refused, and holds up no teammate at the same address", async () => {
  const server = await start({ rateLimits: { perUser: 3 } });
  const [flooder, teammate] = [await signIn(server), await signIn(server)];
  await repeat(3, () => ok(flooder.get("/me")));

  const refused = await flooder.get("/locations");
  expect(refused).toMatchObject(refusal(429, "rate_limited"));
  expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(1);
  expect((await teammate.get("/me")).status).toBe(200);
});

test("invite codes can be tried only ten times a minute", async () => {
  const user = await signIn(await start());
  const answers = await repeat(11, () => user.post("/invites/redeem", { code: "K7QM4XTP" }));
  expect(statusesOf(answers)).toEqual([...Array(10).fill(404), 429]);
});

test.each([
  [1, [204, 204, 429]],
  [0, [204, 429, 429]],
])(
  "behind %i trusted proxies, sign-ins from two addresses get %j",
  async (trustProxy, statuses) => {
    const { stranger } = await start({ trustProxy, rateLimits: { signInsPerAddress: 1 } });
    const askFrom = (address) =>
      stranger.post("/auth/code", { email: newEmail() }, { "X-Forwarded-For": address });
    const answers = await Promise.all(["127.0.0.2", "127.0.0.2", "127.0.0.3"].map(askFrom));
    expect(statusesOf(answers)).toEqual(statuses);
  },
);
