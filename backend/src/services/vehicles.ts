import {
  newestFirst,
  unseenVehicle,
  withInspection,
  type Vehicle,
  type VehicleChanges,
  type VehicleChangesQuery,
} from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { InspectionRow, Queries, Transaction } from "../models";
import { problems } from "../problems";
import { listedLocation, requireMember } from "./access";
import { readPage } from "./paging";

type VehicleRef = Pick<Vehicle, "locationId" | "mva">;

/** Only the newest inspection and the newest reading tell anything, so only they are loaded. */
async function summarizeVehicle(
  { inspections }: Queries,
  car: VehicleRef,
  history: InspectionRow[],
) {
  const undeleted = history
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ id, mileage, orderedAt }) => ({ id, mileage, orderedAt: orderedAt.toISOString() }))
    .sort(newestFirst);
  const newestReading = undeleted.find(({ mileage }) => mileage !== null);
  const telling = undeleted.filter((each, index) => index === 0 || each === newestReading);

  let vehicle = unseenVehicle(car.locationId, car.mva);
  for (const { id, orderedAt } of telling) {
    const content = (await inspections.find(id))?.content;
    if (content) vehicle = withInspection(vehicle, { ...content.record, orderedAt });
  }
  return { ...vehicle, inspectionCount: undeleted.length };
}

/** Saves what a car's changed history now adds up to. The caller holds the vehicle's lock. */
export async function refreshVehicle(
  tx: Transaction,
  car: VehicleRef,
  history: InspectionRow[],
  now: Date,
) {
  const vehicle = await summarizeVehicle(tx, car, history);
  // Changes commit in the order of their times, so a phone that saw one has missed none before it.
  await tx.lock(car.locationId);
  await tx.vehicles.save(vehicle, now);
}

export async function readVehicle(
  { models, caller }: AuthenticatedContext,
  car: VehicleRef,
  asOf?: Date,
): Promise<Vehicle> {
  requireMember(caller, car.locationId, "vehicle");
  const history = await models.inspections.historyOf(car.locationId, car.mva);
  if (history.length === 0) throw problems.notFound("vehicle");
  const untilThen = history.filter(({ orderedAt }) => !asOf || orderedAt <= asOf);
  return summarizeVehicle(models, car, untilThen);
}

export async function listVehicleChanges(
  { models, caller }: AuthenticatedContext,
  query: VehicleChangesQuery,
): Promise<VehicleChanges> {
  const locationId = listedLocation(caller, query.locationId);
  const since = new Date(query.since ?? 0);
  const { items, nextCursor } = await readPage(query, {
    read: (slice) => models.vehicles.listChanged(locationId, since, slice),
    positionOf: ({ changedAt }) => ({ at: changedAt, id: locationId }),
    present: (row) => row,
  });
  const nextSince = (items[0]?.changedAt ?? since).toISOString();
  return { items: items.map(({ summary }) => summary), nextCursor, nextSince };
}
