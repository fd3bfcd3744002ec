import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { onBothStorages, refusal } from "../suite";
import { buildInspection, ok, openStore, sendInspection } from "../support";

onBothStorages((server) => {
  test("a phone learns which of its copies are deleted, unknown or incomplete", async () => {
    const [store, other] = [await openStore(server), await openStore(server)];
    async function send(place, fileCount = 3) {
      const { record, files } = await buildInspection(place);
      await sendInspection(place.manager, { record, files: files.slice(0, fileCount) });
      return record.id;
    }
    const [whole, deleted, noReport] = [await send(store), await send(store), await send(store, 2)];
    const unknownIds = [randomUUID(), await send(other)];
    await ok(store.manager.delete(`/inspections/${deleted}`));

    const question = { locationId: store.id, ids: [whole, deleted, noReport, ...unknownIds] };
    expect(await ok(store.manager.post("/inspections/check", question))).toEqual({
      deletedIds: [deleted],
      unknownIds,
      incomplete: [{ id: noReport, missingFileIds: [noReport] }],
    });
    expect(await other.manager.post("/inspections/check", question)).toMatchObject(
      refusal(404, "not_found"),
    );
  });
});
