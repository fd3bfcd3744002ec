import { expect, test, vi } from "vitest";
import { createSmtpMailer } from "../../src/config/mailer";
import { forThisTest, invalid, refusal } from "../suite";
import { buildRecord, newEmail, ok, openStore, runSql, startTestServer } from "../support";
import { startMailServer } from "../support/mailServer";

const start = async (options = {}) =>
  forThisTest(await startTestServer({ storage: "memory", ...options }));

test("an address gets twenty codes a day from each network, and sixty in all", async () => {
  const { stranger, codeFor } = await start({ trustProxy: 1 });
  const email = newEmail();
  const askFrom = (network) =>
    stranger.post("/auth/code", { email }, { "X-Forwarded-For": network });

  for (const network of ["127.0.0.2", "127.0.0.3", "127.0.0.4"]) {
    for (let sent = 0; sent < 20; sent++) await ok(askFrom(network));
    expect(await askFrom(network)).toMatchObject(refusal(429, "too_many_codes"));
    await ok(stranger.post("/auth/verify", { email, code: codeFor(email) }));
  }
  expect(await askFrom("127.0.0.5")).toMatchObject(refusal(429, "too_many_codes"));
});

test("a code works however many later mails fail", async () => {
  const { stranger, codeFor, context } = await start();
  const email = newEmail();
  await ok(stranger.post("/auth/code", { email }));
  vi.spyOn(context.mailer, "send").mockRejectedValue(new Error("The mail server is away"));
  for (let tries = 0; tries < 3; tries++) {
    expect(await stranger.post("/auth/code", { email })).toMatchObject(refusal(503, "unavailable"));
  }
  expect((await stranger.post("/auth/verify", { email, code: codeFor(email) })).status).toBe(200);
});

test("a refused mailbox is the address's fault, and any other refusal the server's", async () => {
  const { url } = forThisTest(await startMailServer());
  const mailer = createSmtpMailer(url, '"Onceover, Inc." <support@example.com>');
  const { stranger } = await start({ mailer });
  const ask = (email) => stranger.post("/auth/code", { email });

  expect(await ask("nobody@example.com")).toMatchObject(invalid("email"));
  expect(await ask("busy@example.com")).toMatchObject(refusal(503, "unavailable"));
  expect(await ask("relayed@example.com")).toMatchObject(refusal(503, "unavailable"));
  expect(mailer.replyAddress).toBe("support@example.com");
});

test("a crowd of tries for one address holds one connection, and others go on working", async () => {
  const server = await start({ storage: "postgres" });
  const attempt = { email: newEmail(), code: "123456" };
  const waiting = () =>
    runSql(
      server.databaseUrl,
      "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
    );

  const tries = await server.context.models.transaction(async (tx) => {
    await tx.lock(attempt.email);
    const crowd = Array.from({ length: 40 }, () => server.stranger.post("/auth/verify", attempt));
    await expect.poll(waiting).not.toHaveLength(0);

    const store = await openStore(server);
    await ok(store.manager.post("/inspections", buildRecord(store)));
    await expect.poll(waiting).toHaveLength(1);
    return crowd;
  });
  await Promise.all(tries);
});
