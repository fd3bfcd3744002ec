import { isDeepStrictEqual } from "node:util";
import {
  compactCode,
  orderHistory,
  revisedReadings,
  summarizeVehicle,
  unseenVehicle,
  vehicleId,
  type InspectionRecord,
  type VehicleRef,
} from "@onceover/core";
import type { Models, Queries, Transaction } from "../models";
import { recordOf } from "./inspections";

type History = Awaited<ReturnType<typeof readHistory>>;

/** One car's inspections in order, with the deleted ones, which still link their neighbors. */
export async function readHistory({ inspections }: Queries, { locationId, mva }: VehicleRef) {
  const rows = await inspections.historyOf(locationId, mva);
  return orderHistory(
    rows.map((row) => {
      const record = row.content && recordOf(row.content);
      return {
        id: row.id,
        mileage: row.mileage,
        completedAt: row.completedAt,
        receivedAt: row.receivedAt,
        clockCorrectionMs: row.clockCorrectionMs,
        deletedAt: row.deletedAt,
        mileageVoid: row.content?.mileageVoid,
        previousMileage: row.previousMileage,
        previousMileageAt: row.previousMileageAt,
        previousMileageOffline: record?.previousMileageOffline,
        previousReadingId: record?.previousReadingId,
        previousInspectionId: record?.previousInspectionId,
        photos: record?.photos,
        record,
        row,
      };
    }),
  );
}

export const undeletedIn = (history: History) =>
  history.flatMap(({ record, orderedAt, mileageVoid }) =>
    record ? { ...record, orderedAt, mileageVoid } : [],
  );

export const searchColumnsOf = ({ agreement, damages }: InspectionRecord) => ({
  agreementCode: agreement ? compactCode(agreement) : null,
  hasNewDamage: damages.some(({ isNew }) => isNew),
});

/** Makes a change to a car's inspections, and then works out afresh all that follows from them. */
export async function changeHistory(
  tx: Transaction,
  car: VehicleRef,
  now: Date,
  change?: () => Promise<unknown>,
) {
  await tx.lock(vehicleId(car.locationId, car.mva));
  await change?.();

  const history = await readHistory(tx, car);
  const undeleted = undeletedIn(history);
  const revisions = revisedReadings(car, undeleted);
  for (const { id, row, record, orderedAt } of history) {
    const { content } = row;
    const columns = { orderedAt: new Date(orderedAt), ...(record && searchColumnsOf(record)) };
    const isStored = Object.entries(columns).every(([name, value]) =>
      isDeepStrictEqual(value, Reflect.get(row, name)),
    );
    if (!isStored) await tx.inspections.update(id, columns);
    const revised = revisions.get(id) ?? null;
    if (content && !isDeepStrictEqual(revised, content.revised))
      await tx.inspections.updateContent(id, { revised });
  }

  const vehicle = summarizeVehicle(unseenVehicle(car), undeleted);
  // Changes commit in the order of their times, so a phone that saw one has missed none before it.
  await tx.lock(car.locationId);
  await tx.vehicles.save(vehicle, now);
}

/** After an update of the server. Each car is done whole or not at all, so it can be cut short. */
export async function rebuildOutdatedVehicles(models: Models) {
  for (const car of await models.vehicles.listOutdated()) {
    await models.transaction((tx) => changeHistory(tx, car, new Date()));
  }
}
