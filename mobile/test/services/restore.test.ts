import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { folderOf, reportPath } from "@/services/paths";
import { UPLOADED_FILES_BUDGET_BYTES } from "@/services/storageCleanup";
import { partsOf } from "@/services/uploads";
import { hire, inviteTo, ok } from "../../../backend/test/support";
import { getCached, inspect, inspectAndUpload, isFile, isRecord, signInOn } from "../support";
import { fetchHistory, filesOf, onServer, signedOut, suiteWorld, unsentIds } from "./suite";

const { server, newStore, phoneOf, teammatePhone } = await suiteWorld();

/** Dumps the database, and gives the function that puts it back. */
async function backUp() {
  const [dump, database] = [`${server.mediaDirectory}.dump`, `--dbname=${server.databaseUrl}`];
  await promisify(execFile)("pg_dump", [database, "--format=custom", `--file=${dump}`]);
  return () => promisify(execFile)("pg_restore", [database, "--clean", dump]);
}

async function expectWholeOnServer(store, phone, record) {
  expect(unsentIds(phone)).toEqual([]);
  expect(await onServer(store, record)).toMatchObject({ ...record, status: "uploaded" });
  for (const { photoId, path } of partsOf(record)) {
    const { bytes } = await store.manager.get(`/inspections/${record.id}/files/${photoId}`);
    expect(bytes).toEqual(await phone.disk.files.read(path));
  }
}

const DISCOVERIES = {
  async "Home is opened"(phone) {
    await fetchHistory(phone);
    await phone.app.uploads.sendDue();
  },
  async "it has left the cached list"(phone, { id }) {
    await phone.app.stores.cached.remove(id);
    await phone.restart();
    await phone.app.sync();
  },
  async "the first release uploaded it"(phone, record) {
    await phone.disk.files.remove(`${folderOf(record)}/upload.json`);
    await phone.app.sync();
  },
};

test.for(Object.keys(DISCOVERIES))(
  "an inspection that a restore lost is sent again when %s",
  async (way) => {
    const { store, phone } = await newStore();
    const restore = await backUp();
    const record = await inspectAndUpload(phone, { photos: 2 });
    await restore();

    await DISCOVERIES[way](phone, record);
    await expectWholeOnServer(store, phone, record);
    expect(getCached(phone).history.previousMileage).toBe(48213);
  },
);

test("a record that the backup caught without its files gets only those", async () => {
  const { store, phone } = await newStore();
  const record = await inspect(phone, { photos: 2 });
  phone.interfere(413, (call) => isFile(call) && !call.body.includes(record.photos[0].id));
  await phone.app.uploads.flush();
  const restore = await backUp();
  phone.goOnline();
  await phone.app.uploads.retry([record.id]);
  await restore();

  phone.calls = [];
  await phone.app.sync();
  await expectWholeOnServer(store, phone, record);
  expect(phone.calls.filter(isFile)).toHaveLength(2);
});

test("the work of someone who joined after the backup outlives their lost session", async () => {
  const { store } = await newStore();
  const restore = await backUp();
  const { email } = await hire(server, store);
  const phone = await phoneOf({ email });
  const record = await inspectAndUpload(phone);
  await restore();

  await phone.app.sync();
  await signedOut(phone);
  await signInOn(phone, server, { email });
  await phone.app.account.join(await inviteTo(store));
  await phone.app.sync();
  await expectWholeOnServer(store, phone, record);
});

test("a phone that has only the PDF keeps it, and sends nothing", async () => {
  const { store, phone } = await newStore();
  const teammate = await teammatePhone(store);
  const restore = await backUp();
  const record = await inspectAndUpload(phone);
  await fetchHistory(teammate);
  await teammate.app.reports.share(record);
  await restore();

  await fetchHistory(teammate);
  await teammate.app.sync();
  expect(filesOf(teammate, record)).toEqual([expect.stringMatching(/\.pdf$/)]);
  expect([unsentIds(teammate), teammate.calls.filter(isRecord)]).toEqual([[], []]);
});

test("a deleted inspection's files leave the phone, though it is in no list or was refused", async () => {
  const { store, phone } = await newStore();
  const unlisted = await inspectAndUpload(phone);
  await phone.app.stores.cached.remove(unlisted.id);
  phone.interfere(413, isFile);
  const refused = await inspectAndUpload(phone);
  for (const { id } of [unlisted, refused]) await ok(store.manager.delete(`/inspections/${id}`));

  await phone.app.sync();
  expect([filesOf(phone, unlisted), filesOf(phone, refused), unsentIds(phone)]).toEqual([
    [],
    [],
    [],
  ]);
});

test("a phone that only downloads is trimmed to its budget too", async () => {
  const { store, phone } = await newStore();
  const teammate = await teammatePhone(store);
  const [older, newer] = [await inspectAndUpload(phone), await inspectAndUpload(phone)];
  const overHalf = new Uint8Array(UPLOADED_FILES_BUDGET_BYTES / 2 + 1);
  for (const record of [older, newer])
    await teammate.disk.files.write(reportPath(record), overHalf);

  await teammate.app.sync();
  expect([filesOf(teammate, older), filesOf(teammate, newer)]).toEqual([[], [reportPath(newer)]]);
});
