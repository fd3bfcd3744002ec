import { addHours } from "date-fns";
import { Client } from "pg";
import { expect, test } from "vitest";
import { createDiskMedia } from "../../src/media";
import { cleanUp } from "../../src/services/cleanUp";
import { beginUpload, halfFilesUnder } from "../disk";
import { forThisTest, refusal, statusesOf } from "../suite";
import {
  buildRecord,
  fetchFile,
  inDays,
  newEmail,
  ok,
  operatorOf,
  runSql,
  sendFile,
  signIn,
  startTestServer,
  STORE_DETAILS,
} from "../support";
import { startRelay } from "../support/loopback";
import { deploy, expectRecovery, expectWhole, midShift } from "./shift";

const UNAVAILABLE = refusal(503, "unavailable");

test("a server killed in the middle of uploads has all that it confirmed", async () => {
  const { startServer, mediaDirectory } = await deploy();
  const server = await startServer();
  const { manager, done, next } = await midShift(server);
  await ok(sendFile(manager, next.record, next.report));
  const uploads = await Promise.all(
    next.photos.map((photo) => beginUpload(server, manager, next.record, photo)),
  );
  await expect.poll(() => halfFilesUnder(mediaDirectory)).toHaveLength(2);

  await server.stop("SIGKILL");
  for (const { outcome } of uploads) expect(await outcome).toBe("dropped");

  const phone = (await startServer()).as(manager);
  expect((await fetchFile(phone, next.record, next.report)).bytes).toEqual(next.report.file);
  expect((await fetchFile(phone, next.record, next.photos[0])).status).toBe(404);
  await expectRecovery(phone, { done, next });

  const later = { media: createDiskMedia(mediaDirectory), clock: () => addHours(new Date(), 2) };
  await cleanUp(forThisTest(await startTestServer({ storage: "memory", ...later })).context);
  expect(halfFilesUnder(mediaDirectory)).toEqual([]);
  await expectWhole(phone, done, next);
});

test("PostgreSQL restarts in the middle of transactions", async () => {
  const { startServer, databaseUrl } = await deploy();
  const relay = forThisTest(await startRelay(databaseUrl, 5432));
  const server = await startServer({ DATABASE_URL: relay.url });
  const { store, manager, ...shift } = await midShift(server);

  // A locked table holds the transactions half done until the shutdown ends every session.
  const blocker = new Client(databaseUrl).on("error", () => {});
  await blocker.connect();
  await blocker.query("begin; lock table inspection_contents in share mode");
  const records = ["CAR1", "CAR2", "CAR3"].map((mva) => buildRecord(store, { mva }));
  const sendRecords = () =>
    Promise.all(records.map((record) => manager.post("/inspections", record)));
  const inFlight = sendRecords();
  const sessions =
    "from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()";
  await expect
    .poll(() => runSql(databaseUrl, `select ${sessions} and wait_event = 'relation'`))
    .toHaveLength(3);
  await blocker.query(`select pg_terminate_backend(pid) ${sessions}`);
  await blocker.end();
  expect(await inFlight).toMatchObject(Array(3).fill(UNAVAILABLE));

  relay.become("refusing");
  expect(await server.stranger.get("/health")).toMatchObject(UNAVAILABLE);
  expect(await server.stranger.post("/auth/code", { email: newEmail() })).toMatchObject(
    UNAVAILABLE,
  );
  expect(await sendFile(manager, shift.next.record, shift.next.report)).toMatchObject(UNAVAILABLE);

  relay.become("open");
  expect((await ok(manager.get("/inspections"))).items).toHaveLength(2);
  expect(statusesOf(await sendRecords())).toEqual([200, 200, 200]);
  await expectRecovery(manager, shift);
});

test("a silent mail server fails sign-ins alone, and uses up nobody's codes", async () => {
  const { startServer, mail } = await deploy();
  const relay = forThisTest(await startRelay(mail.url, 25));
  const server = await startServer({ SMTP_URL: relay.url });
  const [requester, operator] = [await signIn(server), await operatorOf(server)];
  const { id } = await ok(requester.post("/location-requests", STORE_DETAILS));

  relay.become("silent");
  await ok(operator.post(`/operator/requests/${id}/approve`, { trialEndsAt: inDays(14) }));
  const email = newEmail();
  const tries = Array.from({ length: 20 }, () => server.stranger.post("/auth/code", { email }));
  expect(await Promise.all(tries)).toMatchObject(Array(20).fill(UNAVAILABLE));

  relay.become("open");
  expect((await (await signIn(server, email)).get("/me")).status).toBe(200);
});
