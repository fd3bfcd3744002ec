import { isWholePdf } from "@onceover/core";
import { describe, expect, test } from "vitest";
import { photoPaths, reportPath } from "@/services/paths";
import { ok } from "../../../backend/test/support";
import { inspect, inspectAndUpload, isFile, isRecord, photograph, getCached } from "../support";
import STORED_V1 from "./fixtures/storedV1.json";
import {
  createGate,
  eventually,
  filesOf,
  historyRows,
  onServer,
  suiteWorld,
  unsentIds,
} from "./suite";

// Most of these wait out the real backoff, so they run side by side.
const { newStore, teammatePhone } = await suiteWorld();

const isFileOf = (photo) => (call) => isFile(call) && call.body.includes(photo.id);

const refusalsOf = (phone, { id }) => phone.app.stores.unsent.get(id).refusals;

test.concurrent(
  "an inspection made offline is completed, and uploaded once the signal is back",
  async () => {
    const { store, phone } = await newStore();
    phone.goOffline();
    const record = await inspectAndUpload(phone, { photos: 9 });
    expect(historyRows(phone)).toMatchObject([{ id: record.id, status: "completed" }]);
    expect(phone.app.stores.runtime.getState()).toMatchObject({ isOnline: false });

    phone.goOnline();
    await phone.app.sync();
    expect(historyRows(phone)).toMatchObject([{ id: record.id, status: "uploaded" }]);
    expect(await onServer(store, record)).toMatchObject({ ...record, status: "uploaded" });
    expect(phone.app.uploads.isSending(record.id)).toBe(false);
  },
);

test.concurrent("what the first release stored uploads", async () => {
  const { store, phone } = await newStore();
  const { id } = await inspect(phone);
  const [, { value: old }] = Object.entries(STORED_V1).find(([key]) => key.startsWith("unsent:"));
  const { record, orderedAt } = phone.app.stores.unsent.get(id);
  const oldRecord = Object.fromEntries(Object.keys(old.record).map((key) => [key, record[key]]));
  const value = { ...old, record: oldRecord, orderedAt, refusals: [] };
  await phone.disk.storage.setItem(`unsent:${id}`, JSON.stringify({ version: 1, value }));

  await phone.restart();
  await phone.app.sync();
  expect(await onServer(store, record)).toMatchObject({ ...oldRecord, status: "uploaded" });
});

test.concurrent("a record waits behind no file, so teammates get the mileage at once", async () => {
  const { store, phone } = await newStore();
  const teammate = await teammatePhone(store);
  const slowFiles = createGate();
  phone.interfere({ holdReply: slowFiles.pass }, isFile);
  for (const mva of ["B1111", "B2222", "B3333", "B4444"]) await inspect(phone, { mva });
  const flushes = [phone.app.uploads.flush()];
  await slowFiles.reached;

  await inspect(phone, { mileage: 48213 });
  flushes.push(phone.app.uploads.flush());
  await eventually(async () => {
    await teammate.app.refresh();
    expect(getCached(teammate).history.previousMileage).toBe(48213);
  });

  slowFiles.open();
  await Promise.all(flushes);
  expect(unsentIds(phone)).toEqual([]);
});

test.concurrent("the screens and the background task together send each file once", async () => {
  const { phone } = await newStore();
  await inspect(phone, { photos: 3 });
  await Promise.all([phone.app.uploads.flush(), phone.app.sync(), phone.app.uploads.flush()]);
  expect(phone.calls.filter(isFile)).toHaveLength(4);
});

test.concurrent("after a restart, a file that arrived unconfirmed is not sent again", async () => {
  const { phone } = await newStore();
  const reply = createGate();
  phone.interfere({ holdReply: reply.pass }, isFile);
  const { photos } = await inspect(phone);
  void phone.app.uploads.flush();
  await reply.reached;

  await phone.restart();
  phone.goOnline();
  await phone.app.uploads.flush();
  expect(phone.calls.filter(isFileOf(photos[0]))).toHaveLength(1);
  expect(unsentIds(phone)).toEqual([]);
});

test.concurrent(
  "with no signal, one inspection is tried and the others are left alone",
  async () => {
    const { phone } = await newStore();
    const [oldest] = [await inspect(phone), await inspect(phone), await inspect(phone)];
    phone.goOffline();
    await phone.app.uploads.flush();

    const tried = phone.calls.filter(isRecord).map(({ body }) => JSON.parse(body).id);
    expect(new Set(tried)).toEqual(new Set([oldest.id]));
  },
);

test.concurrent.for(["lostRequest", "lostReply", 408, 429, 500, 503])(
  "an upload that ends as %s is repeated by itself",
  async (outcome) => {
    const { phone } = await newStore();
    let [records, files] = [0, 0];
    phone.interfere(
      outcome,
      (call) => (isRecord(call) && ++records <= 1) || (isFile(call) && ++files <= 2),
    );
    await inspectAndUpload(phone);
    expect(unsentIds(phone)).toEqual([]);
  },
);

test.concurrent("an inspection that the server keeps failing on holds up no other", async () => {
  const { phone } = await newStore();
  const [cursed] = [await inspect(phone), await inspect(phone, { mva: "B1111" })];
  phone.interfere(500, ({ body }) => body.includes(cursed.id));
  await phone.app.uploads.flush();

  expect(unsentIds(phone)).toEqual([cursed.id]);
  expect(refusalsOf(phone, cursed)).toEqual([]);
});

describe.concurrent("a Wi-Fi portal", () => {
  test.for([200, "emptyPage"])("confirms no file with %s", async (outcome) => {
    const { phone } = await newStore();
    phone.interfere(outcome, isFile);
    const { id } = await inspectAndUpload(phone);
    expect(phone.app.stores.unsent.get(id)).toMatchObject({ confirmedFileIds: [], refusals: [] });
  });

  test.for([200, 401, 403, 404, 410])("that answers all with %i only delays", async (status) => {
    const { phone } = await newStore();
    phone.interfere(status);
    const { id } = await inspectAndUpload(phone);
    expect(phone.app.stores.unsent.get(id)).toMatchObject({ isRecordConfirmed: false });

    phone.goOnline();
    await phone.app.uploads.flush();
    expect(historyRows(phone)).toMatchObject([{ id, status: "uploaded" }]);
  });
});

describe.concurrent("the retry list", () => {
  test("takes a refused file with its reason, and sends it again only when asked", async () => {
    const { phone } = await newStore();
    const [record] = [await inspect(phone, { photos: 2 }), await inspect(phone)];
    const [photo] = record.photos;
    phone.interfere(413, isFileOf(photo));
    await phone.app.uploads.flush();

    phone.goOnline();
    await phone.restart();
    await phone.app.uploads.flush();
    expect(unsentIds(phone)).toEqual([record.id]);
    expect(refusalsOf(phone, record)).toEqual([
      { fileId: photo.id, reason: expect.stringContaining("413") },
    ]);
    expect(phone.calls.filter(isFileOf(photo))).toHaveLength(1);

    await phone.app.uploads.retry([record.id]);
    expect(unsentIds(phone)).toEqual([]);
  });

  test("takes a refused record, whose files then stay on the phone", async () => {
    const { phone } = await newStore();
    phone.interfere(400, isRecord);
    const record = await inspectAndUpload(phone);

    expect(refusalsOf(phone, record)).toMatchObject([{ fileId: null }]);
    expect(phone.calls.filter(isFile)).toEqual([]);
  });

  test("names a damaged and a missing photo, and ends without them once the user accepts", async () => {
    const { store, phone } = await newStore();
    const record = await inspect(phone, { photos: 3 });
    const [damaged, missing] = record.photos;
    await phone.disk.files.write(photoPaths(record, damaged.id).stamped, await photograph());
    for (const path of Object.values(photoPaths(record, missing.id)))
      await phone.disk.files.remove(path);
    await phone.app.uploads.flush();

    expect(refusalsOf(phone, record)).toEqual([
      { fileId: damaged.id, reason: "The file is damaged on this phone." },
      { fileId: missing.id, reason: "The file is no longer on this phone." },
    ]);
    expect(phone.calls.filter(isFileOf(damaged))).toEqual([]);

    await phone.app.uploads.acceptLoss(record.id, [damaged.id, missing.id]);
    await phone.restart();
    await phone.app.sync();
    expect(unsentIds(phone)).toEqual([]);
    const { photos, pdfPath } = await onServer(store, record);
    const paths = [...photos.slice(0, 3).map(({ remotePath }) => remotePath), pdfPath];
    expect(paths.map(Boolean)).toEqual([false, false, true, true]);
  });
});

test.concurrent.for([0, 20])(
  "a PDF cut to %i bytes is printed again before it goes",
  async (length) => {
    const { store, phone } = await newStore();
    const record = await inspect(phone);
    await phone.app.reports.make(record.id);
    const { files } = phone.disk;
    await files.write(
      reportPath(record),
      (await files.read(reportPath(record))).subarray(0, length),
    );

    await phone.app.uploads.flush();
    const { bytes } = await store.manager.get(`/inspections/${record.id}/files/${record.id}`);
    expect(isWholePdf(bytes)).toBe(true);
  },
);

describe.concurrent("an inspection that a manager deleted", () => {
  test("is dropped by the phone that sends it again", async () => {
    const { store, phone } = await newStore();
    phone.interfere("lostReply", isRecord);
    const record = await inspectAndUpload(phone);
    await ok(store.manager.delete(`/inspections/${record.id}`));

    phone.goOnline();
    await phone.app.sync();
    expect([historyRows(phone), filesOf(phone, record)]).toEqual([[], []]);
    expect(getCached(phone).history.previousMileage).toBeNull();
  });

  test("is dropped while its files are on their way", async () => {
    const { store, phone } = await newStore();
    const record = await inspect(phone);
    phone.outcomeOf = async (call) => {
      if (isFile(call)) await store.manager.delete(`/inspections/${record.id}`);
      return "delivered";
    };

    await phone.app.uploads.flush();
    expect([historyRows(phone), filesOf(phone, record)]).toEqual([[], []]);
  });
});
