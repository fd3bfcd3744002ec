import { LIMITS } from "../limits";
import type { InspectionRecord } from "../schemas/inspections";
import type { KnownHistory, OtherInspection, PreviousReading } from "../schemas/previous";
import type { Vehicle } from "../schemas/vehicles";
import { knownDamageOf } from "./knownDamage";
import { orderHistory, type Ordered } from "./order";
import { countedMileage, type Arrival, type Visit } from "./visit";

export type VehicleRef = Pick<Vehicle, "locationId" | "mva">;

type Counted = Ordered<InspectionRecord & Pick<Visit, "mileageVoid">>;

export const vehicleId = (locationId: string, mva: string): string => `${locationId}_${mva}`;

export const unseenVehicle = ({ locationId, mva }: VehicleRef): Vehicle => ({
  id: vehicleId(locationId, mva),
  mva,
  locationId,
  lastMileage: null,
  lastMileageAt: null,
  lastMileageOrderedAt: null,
  lastReading: null,
  lastInspectionAt: null,
  lastInspection: null,
  inspectionCount: 0,
  knownDamage: [],
});

/** The vehicle once these undeleted inspections, oldest first, are counted too. */
export const summarizeVehicle = (vehicle: Vehicle, inspections: Counted[]): Vehicle => ({
  ...inspections.reduce(withReadingsOf, vehicle),
  inspectionCount: vehicle.inspectionCount + inspections.length,
  knownDamage: knownDamageOf(inspections, vehicle.knownDamage),
});

/** An older inspection or a blank leaves the reading as it was. */
function withReadingsOf(vehicle: Vehicle, inspection: Counted): Vehicle {
  const { id, kind, agreement, fuel, completedAt, orderedAt, damages } = inspection;
  const mileage = countedMileage(inspection);
  return {
    ...vehicle,
    ...(orderedAt > (vehicle.lastInspection?.orderedAt ?? "") && {
      lastInspectionAt: completedAt,
      lastInspection: { id, kind, agreement, fuel, damageCount: damages.length, orderedAt },
    }),
    ...(mileage !== null &&
      orderedAt > (vehicle.lastMileageOrderedAt ?? "") && {
        lastMileage: mileage,
        lastMileageAt: completedAt,
        lastMileageOrderedAt: orderedAt,
        lastReading: { id, kind, agreement },
      }),
  };
}

/** By id: the reading that now comes before each inspection whose report printed another. */
export function revisedReadings(car: VehicleRef, inspections: Counted[]) {
  const revised = new Map<string, PreviousReading>();
  let before = unseenVehicle(car);
  for (const inspection of inspections) {
    if (inspection.previousMileage !== before.lastMileage)
      revised.set(inspection.id, lastReadingOf(before));
    before = withReadingsOf(before, inspection);
  }
  return revised;
}

/** The vehicle as the server will have it once these records arrive. */
export function withRecords(
  vehicle: Vehicle,
  records: InspectionRecord[],
  arrival: Arrival,
): Vehicle {
  // The server may have counted a record whose confirmation never reached the phone.
  const counted = lastVisitsOf(vehicle);
  const uncounted = records.filter(({ id }) => !counted.some((visit) => visit.id === id));
  // However slow the phone's clock, they arrive after all that it has heard of.
  const soonest = Math.max(
    ...counted.map(({ receivedAt }) => receivedAt.getTime() + uncounted.length),
  );
  const receivedAt = new Date(Math.max(arrival.receivedAt.getTime(), soonest));

  const history = orderHistory<Visit & { record?: InspectionRecord }>([
    ...counted,
    ...uncounted.map((record) => ({ ...record, ...arrival, receivedAt, record })),
  ]);
  return summarizeVehicle(
    vehicle,
    // What they list as existing came from this vehicle, and may have been cleared since.
    history.flatMap(({ record, orderedAt }) =>
      record ? { ...record, orderedAt, existingDamage: record.existingDamage && [] } : [],
    ),
  );
}

/** The last reading and the last inspection, which is all that a summary keeps of its history. */
function lastVisitsOf(vehicle: Vehicle): Visit[] {
  const { lastInspection, lastReading, lastMileage, lastMileageAt, lastMileageOrderedAt } = vehicle;
  const placed = (completedAt: string, orderedAt: string) => ({
    completedAt,
    receivedAt: new Date(orderedAt),
    clockCorrectionMs: Date.parse(orderedAt) - Date.parse(completedAt),
  });
  if (!lastInspection) return [];
  const { id, orderedAt } = lastInspection;
  const blank = { id, mileage: null, ...placed(orderedAt, orderedAt) };
  if (!lastMileageAt || !lastMileageOrderedAt) return [blank];
  const reading = { mileage: lastMileage, ...placed(lastMileageAt, lastMileageOrderedAt) };
  if (lastMileageOrderedAt === orderedAt) return [{ ...reading, id }];
  const previousReadingId = lastReading?.id ?? vehicle.id;
  return [
    { ...reading, id: previousReadingId },
    { ...blank, previousReadingId },
  ];
}

const lastReadingOf = ({ lastReading, lastMileage, lastMileageAt }: Vehicle): PreviousReading => ({
  previousReadingId: lastReading?.id ?? null,
  previousMileage: lastMileage,
  previousMileageAt: lastMileageAt,
  previousReading: lastReading && { kind: lastReading.kind, agreement: lastReading.agreement },
});

export function lastInspectionOf(vehicle: Vehicle): OtherInspection | null {
  const { lastInspection, lastInspectionAt: completedAt, lastReading } = vehicle;
  if (!lastInspection || !completedAt) return null;
  const { id, kind, fuel, agreement } = lastInspection;
  const mileage = id === lastReading?.id ? vehicle.lastMileage : null;
  return { kind, mileage, fuel, agreement, completedAt };
}

/** What the car's next inspection starts from. */
export const knownHistoryOf = (
  vehicle: Vehicle,
): Omit<KnownHistory, "previousMileageOffline" | "lastSyncAt" | "laterInspection"> => ({
  ...lastReadingOf(vehicle),
  previousInspectionId: vehicle.lastInspection?.id ?? null,
  previousInspection: lastInspectionOf(vehicle),
  existingDamage: vehicle.knownDamage.slice(-LIMITS.existingDamage),
  unlistedDamageCount: Math.max(0, vehicle.knownDamage.length - LIMITS.existingDamage),
});
