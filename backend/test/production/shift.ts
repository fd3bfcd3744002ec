import { expect } from "vitest";
import { forThisTest } from "../suite";
import { buildInspection, fetchFile, ok, openStore, sendInspection } from "../support";
import { createDeployment } from "../support/deployment";

export const deploy = async () => forThisTest(await createDeployment());

/** A store in mid-shift: one inspection is uploaded, and of the next only the record has come. */
export async function midShift(server) {
  const store = await openStore(server);
  const [done, next] = [await buildInspection(store), await buildInspection(store)];
  await sendInspection(store.manager, done);
  await ok(store.manager.post("/inspections", next.record));
  return { store, manager: store.manager, done, next };
}

export async function expectWhole(reader, ...inspections) {
  for (const { record, files } of inspections) {
    expect(await ok(reader.get(`/inspections/${record.id}`))).toMatchObject({ status: "uploaded" });
    for (const file of files)
      expect((await fetchFile(reader, record, file)).bytes).toEqual(file.file);
  }
}

/** After a fault, the phone sends again, and nothing of the shift is missing. */
export async function expectRecovery(phone, { done, next }) {
  await sendInspection(phone, next);
  await expectWhole(phone, done, next);
}
