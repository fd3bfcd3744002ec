import type { Inspection } from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import { problems } from "../problems";
import { requireManager } from "./access";
import { findInspection, presentInspection } from "./inspections";
import { changeHistory } from "./vehicleHistory";

/** Voids a mistyped mileage, or with no reason undoes that. The record stays as it is. */
export function setMileageVoid(
  { models, clock, caller }: AuthenticatedContext,
  id: string,
  reason: string | null,
): Promise<Inspection> {
  return models.transaction(async (tx) => {
    const find = () => findInspection({ models: tx, caller }, id);
    await tx.lock(id);
    const { record, mileageVoid: before } = (await find()).content;
    requireManager(caller, record.locationId, "inspection");
    if (reason && record.mileage === null) throw problems.noMileage();

    if (reason !== (before?.reason ?? null)) {
      const by = {
        voidedBy: caller.id,
        voidedByName: caller.displayName,
        voidedAt: clock().toISOString(),
      };
      const mileageVoid = reason ? { reason, ...by } : null;
      await changeHistory(tx, record, clock(), () =>
        tx.inspections.updateContent(id, { mileageVoid }),
      );
    }
    return presentInspection(await find());
  });
}
