import { expect, test } from "vitest";
import { beginUpload, halfFilesUnder } from "../disk";
import {
  buildInspection,
  buildRecord,
  inviteTo,
  newEmail,
  ok,
  openStore,
  runSql,
  sendInspection,
  signIn,
} from "../support";
import { deploy, expectWhole, midShift } from "./shift";

test("a code arrives over SMTP, in text and HTML, and signs in", async () => {
  const { startServer, mail } = await deploy();
  const server = await startServer();
  const user = await signIn(server, "jo@example.com");
  expect((await ok(user.get("/me"))).email).toBe("jo@example.com");

  const [{ source }] = mail.inbox;
  expect(source).toContain("From: Onceover <support@example.com>");
  const code = server.codeFor(user.email);
  expect(source.replaceAll("=\r\n", "")).toMatch(
    new RegExp(`text/plain.*${code}.*text/html.*${code}`, "s"),
  );
});

test("a server that cannot start says which setting to check", async () => {
  const { startServer, databaseUrl, mail } = await deploy();
  const wrong = {
    SMTP_URL: "",
    DATABASE_URL: `${databaseUrl}_misspelt`,
    MEDIA_DIR: import.meta.filename,
    PORT: new URL(mail.url).port,
  };
  for (const [name, value] of Object.entries(wrong)) {
    await expect(startServer({ [name]: value })).rejects.toThrow(new RegExp(`^Exit 1: .*${name}`));
  }
});

test("two servers start together on an empty database, and take one phone's turns", async () => {
  const { startServer } = await deploy();
  const servers = await Promise.all([startServer(), startServer()]);
  const store = await openStore(servers[0]);
  let turn = 0;
  const serially =
    (verb) =>
    (...args) =>
      servers[turn++ % 2].as(store.manager)[verb](...args);
  const phone = { get: serially("get"), post: serially("post") };

  const inspection = await buildInspection(store);
  await sendInspection(phone, inspection);
  // One turn more, so that each file is read from the server that did not take it.
  await ok(phone.get("/me"));
  await expectWhole(phone, inspection);
});

test("SIGTERM lets an upload in flight finish, and takes no new request", async () => {
  const { startServer, mediaDirectory } = await deploy();
  const server = await startServer();
  const { manager, next } = await midShift(server);
  const upload = await beginUpload(server, manager, next.record, next.photos[0]);
  await expect.poll(() => halfFilesUnder(mediaDirectory)).toHaveLength(1);

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => server.log.at(-1).message).toBe("Stopping");
  await expect(server.stranger.get("/health")).rejects.toThrow();
  upload.finish();
  expect(await upload.outcome).toBe(200);
  expect(await exitCode).toBe(0);
});

test("the log ties a failure to its request, and holds no code, token or note", async () => {
  const { startServer, databaseUrl } = await deploy();
  const server = await startServer();
  const store = await openStore(server);
  const { manager } = store;
  const invite = await inviteTo(store);
  await ok(manager.delete(`/locations/${store.id}/invites/${invite}`));
  const code = server.codeFor((await signIn(server)).email);

  const [record, note] = [buildRecord(store), "The renter's dog chewed it"];
  record.damages = [
    { id: record.id, photoId: record.photos[0].id, x: 0, y: 0, type: "other", note },
  ];
  await manager.post("/inspections", JSON.stringify(record).slice(0, -4));
  await runSql(databaseUrl, "alter table inspection_contents add constraint broken check (false)");
  const failed = await manager.post("/inspections", record);
  await server.stop("SIGTERM");

  expect(failed.body).toEqual({ code: "internal", message: expect.not.stringContaining("broken") });
  const lines = server.log.filter(
    ({ requestId }) => requestId === failed.headers.get("X-Request-Id"),
  );
  expect(lines).toMatchObject([
    { level: "error", error: expect.stringContaining("broken") },
    { method: "POST", path: "/inspections", status: 500, userId: manager.id },
  ]);
  for (const secret of [
    new RegExp(`\\b${code}\\b`),
    invite,
    manager.token,
    manager.email,
    "chewed",
  ]) {
    expect(JSON.stringify(server.log)).not.toMatch(secret);
  }
});

test("the database holds no code or token as it was issued", async () => {
  const { startServer, databaseUrl } = await deploy();
  const server = await startServer();
  const { token } = await signIn(server);
  const email = newEmail();
  await ok(server.stranger.post("/auth/code", { email }));

  const rows = JSON.stringify(await runSql(databaseUrl, "select * from sign_ins, sessions"));
  expect(rows).toContain(email);
  expect(rows).not.toMatch(new RegExp(`\\b${server.codeFor(email)}\\b|${token}`));
});
