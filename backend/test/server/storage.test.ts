import { randomBytes } from "node:crypto";
import { statSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { cleanUp } from "../../src/services/cleanUp";
import { beginUpload, filesUnder, halfFilesUnder, largePdf } from "../disk";
import { forThisTest, invalid, refusal } from "../suite";
import {
  buildInspection,
  fetchFile,
  formOf,
  inviteTo,
  ok,
  openStore,
  picture,
  runSql,
  sendFile,
  sendInspection,
  signIn,
  startTestServer,
} from "../support";

/** A server whose disk holds nothing yet, and a record that waits for its files. */
async function start() {
  const server = forThisTest(await startTestServer());
  const store = await openStore(server);
  const inspection = await buildInspection(store);
  await ok(store.manager.post("/inspections", inspection.record));

  async function pausedUpload() {
    const upload = await beginUpload(
      server,
      store.manager,
      inspection.record,
      inspection.photos[0],
    );
    await expect.poll(() => halfFilesUnder(server.mediaDirectory)).toHaveLength(1);
    return upload;
  }
  return {
    ...inspection,
    ...store,
    store,
    server,
    pausedUpload,
    stored: () => filesUnder(server.mediaDirectory),
  };
}

test("a cut-off upload leaves no half file, and can be sent again", async () => {
  const { manager, record, photos, pausedUpload, stored } = await start();
  (await pausedUpload()).cutOff();
  await expect.poll(stored).toEqual([]);
  expect((await fetchFile(manager, record, photos[0])).status).toBe(404);
  expect((await sendFile(manager, record, photos[0])).status).toBe(200);
});

test("a large upload that is refused at once still hears why", async () => {
  const { server, record, report } = await start();
  const answer = await sendFile(server.stranger, record, { ...report, file: randomBytes(8e6) });
  expect(answer).toMatchObject(refusal(401, "unauthenticated"));
});

test("a PDF that is empty or cut short is refused, and the whole one is taken after it", async () => {
  const { manager, record, report, stored } = await start();
  for (const length of [0, 20, report.file.length - 2]) {
    const file = report.file.subarray(0, length);
    expect(await sendFile(manager, record, { ...report, file })).toMatchObject(invalid("file"));
  }
  expect(stored()).toEqual([]);
  await ok(sendFile(manager, record, report));
});

test("the media check fails while a file as large as one that failed cannot be stored", async () => {
  const { server, manager, record, report, stored } = await start();
  const check = async () => (await server.stranger.get("/health/media")).status;
  const { media } = server.context;
  const { put } = media;
  const nearlyFull = vi
    .spyOn(media, "put")
    .mockImplementation((key, path) =>
      statSync(path).size > 1e6 ? Promise.reject(new Error("ENOSPC")) : put(key, path),
    );
  expect(await Promise.all([check(), check(), check()])).toEqual([204, 204, 204]);
  expect(nearlyFull).toHaveBeenCalledOnce();

  await sendFile(manager, record, { ...report, file: largePdf(report.file, 2e6) });
  expect(await check()).toBe(503);
  server.advance({ hours: 1 });
  expect(await check()).toBe(503);

  nearlyFull.mockRestore();
  server.advance({ minutes: 1 });
  expect(await check()).toBe(204);
  expect(stored()).toEqual([]);
});

test("deleting an inspection removes its photos, thumbnails, report and record", async () => {
  const { server, manager, record, files, stored } = await start();
  await sendInspection(manager, { record, files });
  await ok(fetchFile(manager, record, files[0], "?size=thumb"));
  expect(stored()).toHaveLength(4);

  await ok(manager.delete(`/inspections/${record.id}`));
  expect(stored()).toEqual([]);
  expect(await runSql(server.databaseUrl, "select from inspection_contents")).toEqual([]);
});

test("a file that was on its way during a deletion is not kept", async () => {
  const { manager, record, pausedUpload, stored } = await start();
  const upload = await pausedUpload();
  await ok(manager.delete(`/inspections/${record.id}`));
  upload.finish();
  expect(await upload.outcome).toBe(410);
  expect(stored()).toEqual([]);
});

test("the clean-up finishes a deletion that the media store missed", async () => {
  const { server, store, manager, record, files, stored } = await start();
  await sendInspection(manager, await buildInspection(store));
  const others = stored();
  await sendInspection(manager, { record, files });
  vi.spyOn(server.context.media, "removeFolder").mockRejectedValueOnce(new Error("Away"));
  await ok(manager.delete(`/inspections/${record.id}`));
  expect(stored()).toHaveLength(6);

  server.advance({ hours: 2 });
  await cleanUp(server.context);
  expect(stored()).toEqual(others);
});

test("the clean-up removes a replaced logo, and keeps the one in use", async () => {
  const { server, manager, companyId, stored } = await start();
  const form = formOf({ logo: await picture().png().toBuffer() });
  await ok(manager.patch(`/companies/${companyId}`, form));
  const { logoPath } = await ok(manager.patch(`/companies/${companyId}`, form));

  server.advance({ hours: 2 });
  await cleanUp(server.context);
  expect(stored()).toEqual(["logo.png"]);
  expect((await manager.get(logoPath)).status).toBe(200);
});

test("the clean-up leaves an upload in flight alone", async () => {
  const { server, pausedUpload } = await start();
  const upload = await pausedUpload();
  await cleanUp(server.context);
  upload.finish();
  expect(await upload.outcome).toBe(200);
});

test("the clean-up removes expired codes, sessions and invites, and no live ones", async () => {
  const { server, store } = await start();
  await inviteTo(store);
  server.advance({ days: 91 });
  await inviteTo({ ...store, manager: await signIn(server, store.manager.email) });

  await cleanUp(server.context);
  for (const table of ["sign_ins", "sessions", "invites"]) {
    const rows = await runSql(server.databaseUrl, `select expires_at > $1 as live from ${table}`, [
      server.now(),
    ]);
    expect(rows, table).toEqual([{ live: true }]);
  }
});
