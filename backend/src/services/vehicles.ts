import {
  newestFirst,
  unseenVehicle,
  withInspection,
  type Vehicle,
  type VehicleChanges,
  type VehicleChangesQuery,
} from "@onceover/core";
import type { Call } from "../context";
import type { InspectionRow, Queries, Transaction } from "../models";
import { problems } from "../problems";
import { listedLocation, requireMember } from "./access";
import { readPage } from "./paging";

type Car = Pick<Vehicle, "locationId" | "mva">;

/** Only the newest inspection and the newest reading tell anything, so only they are loaded. */
async function sumUp({ inspections }: Queries, car: Car, history: InspectionRow[]) {
  const standing = history
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ id, mileage, orderedAt }) => ({ id, mileage, orderedAt: orderedAt.toISOString() }))
    .sort(newestFirst);
  const newestReading = standing.find(({ mileage }) => mileage !== null);
  const telling = standing.filter((each, index) => index === 0 || each === newestReading);

  let vehicle = unseenVehicle(car.locationId, car.mva);
  for (const { id, orderedAt } of telling) {
    const content = (await inspections.find(id))?.content;
    if (content) vehicle = withInspection(vehicle, { ...content.record, orderedAt });
  }
  return { ...vehicle, inspectionCount: standing.length };
}

/** Saves what a car's changed history now adds up to. The caller holds the vehicle's lock. */
export async function refreshVehicle(
  tx: Transaction,
  car: Car,
  history: InspectionRow[],
  now: Date,
) {
  const vehicle = await sumUp(tx, car, history);
  // Changes commit in the order of their times, so a phone that saw one has missed none before it.
  await tx.lock(car.locationId);
  await tx.vehicles.save(vehicle, now);
}

export async function readVehicle(
  { models, caller }: Call,
  car: Car,
  asOf?: Date,
): Promise<Vehicle> {
  requireMember(caller, car.locationId, "vehicle");
  const history = await models.inspections.historyOf(car.locationId, car.mva);
  if (history.length === 0) throw problems.notFound("vehicle");
  const untilThen = history.filter(({ orderedAt }) => !asOf || orderedAt <= asOf);
  return sumUp(models, car, untilThen);
}

export async function listVehicleChanges(
  { models, caller }: Call,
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
