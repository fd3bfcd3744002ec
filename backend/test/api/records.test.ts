import { inspectionSchema, LIMITS } from "@onceover/core";
import { expect, test } from "vitest";
import { idsOf, invalid, onBothStorages, refusal } from "../suite";
import {
  buildInspection,
  buildRecord,
  fetchFile,
  hire,
  ok,
  openStore,
  pinOn,
  sendFile,
  sendInspection,
} from "../support";

onBothStorages((server) => {
  async function storeWithRecord(overrides = {}) {
    const store = await openStore(server);
    const { manager } = store;
    const record = buildRecord(store, overrides);
    const send = (change = {}) => manager.post("/inspections", { ...record, ...change });
    return { store, manager, record, send };
  }

  test("a record comes back as it was sent, offsets and notes included", async () => {
    const { manager, record, send } = await storeWithRecord({
      inspectorName: "S. Rivera",
      previousMileage: 48000,
      previousMileageAt: "2026-03-05T09:12:40-08:00",
    });
    record.damages = [pinOn(record, { note: "<b>O'Neil & Søn</b> 李 🚗".padEnd(500, "x") })];
    const taken = inspectionSchema.parse(await ok(send()));
    expect(taken).toMatchObject({
      ...record,
      status: "completed",
      pdfPath: null,
      sentBy: manager.id,
    });
    expect(await ok(manager.get(`/inspections/${record.id}`))).toEqual(taken);
    expect((await ok(manager.get("/inspections"))).items).toEqual([taken]);
  });

  test("the same record again is harmless, with its optional fields null or left out", async () => {
    const { manager, record, send } = await storeWithRecord({ mileage: null });
    const first = await ok(send());
    await ok(manager.patch("/me", { displayName: "Sam Rivera-Lin" }));
    expect(await ok(send({ mileage: undefined, previousMileageAt: undefined }))).toEqual(first);
    expect(idsOf(await ok(manager.get("/inspections")))).toEqual([record.id]);
  });

  test("a finished inspection cannot be changed, nor its id taken by another store", async () => {
    const { manager, record, send } = await storeWithRecord();
    const first = await ok(send());
    const rival = await storeWithRecord({ id: record.id });
    expect(await send({ mileage: 1 })).toMatchObject(refusal(409, "record_changed"));
    expect(await rival.send()).toMatchObject(refusal(409, "record_changed"));
    expect(await ok(manager.get(`/inspections/${record.id}`))).toEqual(first);
  });

  test("a teammate sends a past member's work, and the inspector stays who it was", async () => {
    const { store, manager, send } = await storeWithRecord();
    const leaver = await hire(server, store, "Mei Lin");
    await ok(manager.delete(`/locations/${store.id}/members/${leaver.id}`));

    const outsider = (await openStore(server)).manager;
    expect(await send({ createdBy: outsider.id })).toMatchObject(invalid("createdBy"));
    expect(await ok(send({ createdBy: leaver.id }))).toMatchObject({
      createdBy: leaver.id,
      inspectorName: "Mei Lin",
      sentBy: manager.id,
    });
  });

  test("a record that breaks a rule or a limit is refused by field, and not stored", async () => {
    const { manager, record, send } = await storeWithRecord();
    const faults = {
      mva: { mva: "1HGCM82633A004352" },
      fuel: { fuel: null },
      mileage: { mileage: LIMITS.mileage + 1 },
      completedAt: { completedAt: "2026-03-08T14:30:02" },
      photos: { photos: record.photos.filter(({ skipped }) => skipped) },
      damages: { damages: Array.from({ length: LIMITS.pins + 1 }, () => pinOn(record)) },
      "damages.0.x": { damages: [pinOn(record, { x: 1.5 })] },
      "damages.0.note": { damages: [pinOn(record, { note: "x".repeat(501) })] },
    };
    for (const [field, fault] of Object.entries(faults)) {
      expect(await send(fault)).toMatchObject(invalid(field));
    }
    expect(await send({ padding: "x".repeat(LIMITS.jsonBytes) })).toMatchObject(
      refusal(413, "too_large"),
    );
    expect(await manager.post("/inspections", '{"id":')).toMatchObject(invalid(""));
    expect(idsOf(await ok(manager.get("/inspections")))).toEqual([]);
  });

  test("a deleted inspection is gone, and a phone that sends it again is told so", async () => {
    const { store, manager } = await storeWithRecord();
    const { record, files, report } = await buildInspection(store);
    await sendInspection(manager, { record, files });

    await ok(manager.delete(`/inspections/${record.id}`));
    await ok(manager.delete(`/inspections/${record.id}`));

    const gone = refusal(410, "inspection_deleted");
    expect(await manager.post("/inspections", record)).toMatchObject(gone);
    expect(await sendFile(manager, record, report)).toMatchObject(gone);
    expect(await manager.get(`/inspections/${record.id}`)).toMatchObject(gone);
    expect(await fetchFile(manager, record, report)).toMatchObject(gone);
    expect(idsOf(await ok(manager.get("/inspections")))).toEqual([]);
  });
});
