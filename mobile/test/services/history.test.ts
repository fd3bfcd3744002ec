import { randomUUID } from "node:crypto";
import { LIMITS } from "@onceover/core";
import { describe, expect, test } from "vitest";
import { buildRecord, ok, openStore, pinOn, runSql } from "../../../backend/test/support";
import { inspect, inspectAndUpload, isFile } from "../support";
import {
  createGate,
  fetchHistory,
  filesOf,
  historyRows,
  messageOf,
  onServer,
  suiteWorld,
} from "./suite";

const { server, newStore, teammatePhone } = await suiteWorld();

const idsOf = (rows) => rows.map(({ id }) => id);

const post = (store, record) => ok(store.manager.post("/inspections", record));

/** Inspections a minute apart, newest first. */
async function fill(store, count, change = (record) => record) {
  const posted = [];
  for (let minute = 0; minute < count; minute++) {
    const completedAt = new Date(Date.UTC(2026, 2, 8, 0, minute)).toISOString();
    posted.unshift(
      await post(store, change(buildRecord(store, { mva: `CAR${minute}`, completedAt }))),
    );
  }
  return posted;
}

describe("a search finds the same rows offline as online", async () => {
  const { store, phone } = await newStore();
  for (const [mva, completedAt] of [
    ["A12345", "2026-03-08T14:30:00-07:00"],
    ["B23456", "2026-03-08T23:30:00-07:00"],
    ["C77777", "2026-08-03T09:05:00-07:00"],
  ]) {
    const record = buildRecord(store, { mva, completedAt, agreement: `RA ${mva}` });
    await post(store, { ...record, damages: [pinOn(record, { isNew: mva === "C77777" })] });
  }
  await fetchHistory(phone);
  await phone.restart();

  test.for([
    [{ q: "a123" }, "A12345"],
    [{ q: "234" }, "B23456 A12345"],
    [{ q: "2026-03-08" }, "B23456 A12345"],
    [{ q: "3/8/2026" }, "B23456 A12345"],
    [{ q: "3/8/2026", dayFirst: true }, "C77777"],
    [{ q: "8 March" }, "B23456 A12345"],
    [{ q: "2:30 pm" }, "A12345"],
    [{ q: "A12345 mar 8" }, "A12345"],
    [{ q: "%" }, ""],
    [{ q: "11pm" }, "B23456"],
    [{ q: "aug 2026" }, "C77777"],
    [{ q: "March" }, "B23456 A12345"],
    [{ q: "ra-b2" }, "B23456"],
    [{ newDamage: true }, "C77777"],
    [{ mva: "C77777" }, "C77777"],
    [{ from: "2026-03-09", to: "2026-08-03" }, "C77777"],
  ])("%o", async ([filter, expected]) => {
    const mvasOf = (rows) => rows.map(({ mva }) => mva).join(" ");
    expect(mvasOf(historyRows(phone, filter))).toBe(expected);
    expect(mvasOf((await fetchHistory(phone, filter)).items)).toBe(expected);
    expect(historyRows(phone)).toHaveLength(3);
  });
});

test("an inspection is one row, whether it is local, remote or both", async () => {
  const { phone } = await newStore();
  const remote = await inspectAndUpload(phone);
  phone.interfere(200, isFile);
  const both = await inspectAndUpload(phone);
  const local = await inspect(phone);

  expect(historyRows(phone, {}, (await fetchHistory(phone)).items)).toMatchObject([
    { id: local.id, status: "completed" },
    { id: both.id, status: "completed" },
    { id: remote.id, status: "uploaded" },
  ]);
});

test("a list that was on its way during an upload does not turn it back to completed", async () => {
  const { phone } = await newStore();
  phone.interfere(200, isFile);
  await inspectAndUpload(phone);
  const list = createGate();
  phone.interfere({ holdReply: list.pass }, ({ route }) => route === "GET /inspections");
  const fetching = fetchHistory(phone);
  await list.reached;

  await phone.app.uploads.flush();
  list.open();
  expect(historyRows(phone, {}, (await fetching).items)).toMatchObject([{ status: "uploaded" }]);
});

test("a list shows the current location alone", async () => {
  const { store, phone } = await newStore();
  const airport = await openStore(server, { manager: store.manager, name: "Airport" });
  await inspectAndUpload(phone);
  await inspect(phone);
  await phone.app.refresh();

  await phone.app.account.switchLocation(airport.id);
  expect(historyRows(phone)).toEqual([]);
});

test("each page drops the saved rows that were deleted within it, and no others", async () => {
  const { store, phone } = await newStore();
  const all = idsOf(await fill(store, 60));
  await fetchHistory(phone, {}, (await fetchHistory(phone)).next);
  const deleted = [all[3], all[57]];
  for (const id of deleted) await ok(store.manager.delete(`/inspections/${id}`));

  const { next } = await fetchHistory(phone);
  expect(idsOf(historyRows(phone))).toEqual(all.filter((id) => id !== deleted[0]));
  await fetchHistory(phone, {}, next);
  expect(idsOf(historyRows(phone))).toEqual(all.filter((id) => !deleted.includes(id)));
});

test("the saved list stays near a megabyte, and keeps the newest", async () => {
  const { store, phone } = await newStore();
  const note = "x".repeat(LIMITS.noteLength);
  const dentOn = ({ id }) => ({ id: randomUUID(), photoId: id, x: 0, y: 0, type: "dent", note });
  const all = await fill(store, 45, (record) => ({
    ...record,
    damages: Array(LIMITS.pins).fill(record.photos[0]).map(dentOn),
  }));
  await phone.app.history.fetchOne(all.at(-1).id);
  await fetchHistory(phone);

  const saved = idsOf(historyRows(phone));
  expect(phone.disk.storedBytes / 1e6).toBeCloseTo(1, 1);
  expect(saved).toEqual(idsOf(all).slice(0, saved.length));
});

describe("a deleted inspection leaves the phone with its files", () => {
  test.for([
    ["on deleting it", (phone, record) => phone.app.history.delete(record)],
    ["on opening it", (phone, { id }) => phone.app.history.fetchOne(id).catch(() => {})],
    ["on the next list", (phone) => fetchHistory(phone)],
  ])("%s", async ([, findOut]) => {
    const { store, phone } = await newStore();
    const record = await inspectAndUpload(phone);
    await ok(store.manager.delete(`/inspections/${record.id}`));

    await findOut(phone, record);
    expect([historyRows(phone), filesOf(phone, record)]).toEqual([[], []]);
  });

  test("and a list that was on its way does not bring it back", async () => {
    const { phone } = await newStore();
    const record = await inspectAndUpload(phone);
    const list = createGate();
    phone.interfere({ holdReply: list.pass }, ({ route }) => route === "GET /inspections");
    const fetching = fetchHistory(phone);
    await list.reached;

    await phone.app.history.delete(record);
    list.open();
    await fetching;
    expect(historyRows(phone)).toEqual([]);
  });

  test("but not on a portal's empty answer", async () => {
    const { phone } = await newStore();
    const record = await inspectAndUpload(phone);
    phone.interfere("emptyPage");

    expect(await messageOf(phone.app.history.delete(record))).toMatch(/cannot be reached/);
    expect(idsOf(historyRows(phone))).toEqual([record.id]);
  });
});

test("one that the server merely lacks is kept by every phone, and sent again by its own", async () => {
  const { store, phone } = await newStore();
  const teammate = await teammatePhone(store);
  const record = await inspectAndUpload(phone);
  await fetchHistory(teammate);
  for (const table of ["inspection_contents", "inspections"])
    await runSql(server.databaseUrl, `delete from ${table} where id = $1`, [record.id]);

  teammate.calls.length = 0;
  for (const each of [teammate, teammate, phone]) {
    await fetchHistory(each);
    expect(idsOf(historyRows(each))).toEqual([record.id]);
  }
  expect(teammate.calls.filter(({ route }) => route.endsWith(record.id))).toHaveLength(1);
  await phone.app.uploads.flush();
  expect(await onServer(store, record)).toMatchObject({ status: "uploaded" });
});
