import {
  historyBefore,
  lastInspectionOf,
  summarizeVehicle,
  unseenVehicle,
  type VehicleChanges,
  type VehicleChangesQuery,
  type VehicleQuery,
  type VehicleRef,
} from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import { problems } from "../problems";
import { listedLocation, requireMember } from "./access";
import { readPage } from "./paging";
import { readHistory, undeletedIn } from "./vehicleHistory";

export async function readVehicle(
  { models, caller }: AuthenticatedContext,
  car: VehicleRef,
  query: VehicleQuery,
  clockCorrectionMs: number,
) {
  requireMember(caller, car.locationId, "vehicle");
  const history = await readHistory(models, car);
  if (history.length === 0) throw problems.newVehicle();
  const summarize = (visits: typeof history) =>
    summarizeVehicle(unseenVehicle(car), undeletedIn(visits));
  if (!query.asOf) return summarize(history);

  const asOf = new Date(Date.parse(query.asOf) + clockCorrectionMs);
  const before = historyBefore(history, { ...query, asOf });
  const laterInspection = lastInspectionOf(summarize(history.slice(before.length)));
  return { ...summarize(before), laterInspection };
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
