import type { AuthenticatedContext } from "../context";
import { requireManager } from "./access";
import { inspectionFolder, removeFiles } from "./files";
import { changeHistory } from "./vehicleHistory";

/** Removes an inspection's record and files, and leaves a marker for phones that still hold it. */
export async function deleteInspection(context: AuthenticatedContext, id: string): Promise<void> {
  const { models, clock, caller } = context;
  const found = await models.inspections.find(id);
  requireManager(caller, found?.locationId ?? null, "inspection");
  if (!found?.content) return;

  const { record } = found.content;
  await models.transaction(async (tx) => {
    await changeHistory(tx, record, clock(), () => tx.inspections.markDeleted(id, clock()));
    await tx.discards.add({ folder: inspectionFolder(record), createdAt: clock() });
  });
  await removeFiles(context, record);
}
