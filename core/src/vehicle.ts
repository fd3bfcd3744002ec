import type { Inspection } from "./schemas/inspections";
import type { Vehicle } from "./schemas/vehicles";

export type VehicleRef = Pick<Vehicle, "locationId" | "mva">;

export const vehicleId = (locationId: string, mva: string): string => `${locationId}_${mva}`;

export const unseenVehicle = (locationId: string, mva: string): Vehicle => ({
  id: vehicleId(locationId, mva),
  mva,
  locationId,
  lastMileage: null,
  lastMileageAt: null,
  lastMileageOrderedAt: null,
  lastInspectionAt: null,
  lastInspection: null,
  inspectionCount: 0,
});

/**
 * Where an inspection stands in its car's history, whatever the phone's clock said: its corrected
 * completion time, after the reading that it cites as previous, and not after `now`.
 */
export function placeInHistory(times: {
  completedAt: string;
  clockCorrectionMs: number;
  citedOrderedAt: string | null;
  now: Date;
}): string {
  const corrected = Date.parse(times.completedAt) + times.clockCorrectionMs;
  const earliest = times.citedOrderedAt === null ? 0 : Date.parse(times.citedOrderedAt) + 1;
  return new Date(Math.min(Math.max(corrected, earliest), times.now.getTime())).toISOString();
}

type Ordered = Pick<Inspection, "id" | "orderedAt">;

/** The order of every list of inspections. The id settles a tie, the same way everywhere. */
export function newestFirst(a: Ordered, b: Ordered): number {
  const [left, right] = [a.orderedAt + a.id, b.orderedAt + b.id];
  return Number(left < right) - Number(left > right);
}

type Visit = Ordered & Pick<Inspection, "kind" | "completedAt" | "mileage" | "fuel" | "damages">;

/** The vehicle once one more inspection is counted. An older one or a blank leaves the reading. */
export function withInspection(vehicle: Vehicle, inspection: Visit): Vehicle {
  const { id, kind, fuel, mileage, completedAt, orderedAt, damages } = inspection;
  const isNewest = !vehicle.lastInspection || newestFirst(inspection, vehicle.lastInspection) < 0;
  return {
    ...vehicle,
    inspectionCount: vehicle.inspectionCount + 1,
    ...(isNewest && {
      lastInspectionAt: completedAt,
      lastInspection: { id, kind, fuel, damageCount: damages.length, orderedAt },
    }),
    ...(hasNewestReading(inspection, vehicle) && {
      lastMileage: mileage,
      lastMileageAt: completedAt,
      lastMileageOrderedAt: orderedAt,
    }),
  };
}

/** Two phones with slow clocks can be placed at one moment. The higher reading is then the later. */
function hasNewestReading({ mileage, orderedAt }: Visit, vehicle: Vehicle): boolean {
  const { lastMileage, lastMileageOrderedAt } = vehicle;
  if (mileage === null) return false;
  if (lastMileage === null || lastMileageOrderedAt === null) return true;
  return orderedAt === lastMileageOrderedAt
    ? mileage > lastMileage
    : orderedAt > lastMileageOrderedAt;
}
