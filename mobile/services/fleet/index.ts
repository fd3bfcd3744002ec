import {
  otherSpellings,
  toInstant,
  unseenVehicle,
  vehicleId,
  withInspection,
  type Inspection,
  type PreviousReading,
  type Vehicle,
} from "@onceover/core";
import pLimit from "p-limit";
import type { Unsent } from "@/stores/unsent";
import { problemCode } from "../api";
import type { Context } from "../context";
import { oneAtATime } from "../oneAtATime";
import { savedVehicles } from "./savedVehicles";

export interface Car {
  locationId: string;
  mva: string;
}

/** A car's state with this phone's unsent inspections counted, and how sure that is. */
export interface KnownCar {
  vehicle: Vehicle;
  reading: PreviousReading;
}

export type Fleet = ReturnType<typeof createFleet>;

/** What the phone knows of its locations' cars, with or without signal. */
export function createFleet({ stores, api }: Context) {
  const saved = savedVehicles(stores);
  // An answer that was slow on its way must not replace a newer one.
  const inTurn = pLimit(1);

  const unknownToServer = ({ locationId, mva }: Car) =>
    stores.unsent
      .all()
      .filter(
        ({ record, isRecordConfirmed }) =>
          !isRecordConfirmed && record.mva === mva && record.locationId === locationId,
      );

  function combine(
    fromServer: Vehicle,
    own: Unsent[],
    { isOffline }: { isOffline: boolean },
  ): KnownCar {
    const vehicle = own.reduce(
      (sum, { record, orderedAt }) => withInspection(sum, { ...record, orderedAt }),
      fromServer,
    );
    const syncedAt = stores.fleetSyncs.get(vehicle.locationId)?.syncedAt ?? null;
    const reading = {
      previousMileage: vehicle.lastMileage,
      previousMileageAt: vehicle.lastMileageAt,
      previousMileageOffline: isOffline,
      lastSyncAt: isOffline ? syncedAt : null,
    };
    return { vehicle, reading };
  }

  /** At once, from the phone. It counts as offline knowledge unless `ask` has just succeeded. */
  const recall = (car: Car, certainty = { isOffline: true }) =>
    combine(saved.find(car.locationId, car.mva), unknownToServer(car), certainty);

  const fetchVehicle = ({ locationId, mva }: Car, asOf?: string) =>
    api.vehicle(vehicleId(locationId, mva), asOf).catch((error: unknown) => {
      if (problemCode(error) === "not_found") return unseenVehicle(locationId, mva);
      throw error;
    });

  const fetchChanges = (query: Parameters<typeof api.vehicleChanges>[0]) =>
    inTurn(async () => {
      const changes = await api.vehicleChanges(query);
      await saved.save(changes.items);
      return changes;
    });

  return {
    recall,
    unknownToServer,

    /** Brings the phone's copy of one car up to date. */
    ask: (car: Car) =>
      inTurn(async () => {
        const vehicle = await fetchVehicle(car);
        await saved.save([vehicle]);
        return vehicle;
      }),

    /** The car as it stood at an earlier time, at which the server still lacked `own`. */
    askAsOf: async (car: Car, asOf: string, own: Unsent[]) =>
      combine(await fetchVehicle(car, asOf), own, { isOffline: false }),

    /** For an MVA that is new here, a known one that differs only by a leading zero. */
    knownSpelling({ locationId, mva }: Car): string | undefined {
      const isKnown = (spelling: string) =>
        recall({ locationId, mva: spelling }).vehicle.lastInspection !== null;
      return isKnown(mva) ? undefined : otherSpellings(mva).find(isKnown);
    },

    /** Counts a record that the server just took, in case the signal goes before a refresh. */
    count: (inspection: Inspection) =>
      inTurn(async () => {
        const vehicle = saved.find(inspection.locationId, inspection.mva);
        if (vehicle.lastInspection?.id !== inspection.id)
          await saved.save([withInspection(vehicle, inspection)]);
      }),

    refresh: oneAtATime(async (locationId: string) => {
      const syncedAt = toInstant(new Date());
      const since = saved.hasLostSome(locationId)
        ? undefined
        : stores.fleetSyncs.get(locationId)?.since;
      const first = await fetchChanges({ locationId, since });
      for (let cursor = first.nextCursor; cursor;) {
        cursor = (await fetchChanges({ locationId, since, cursor })).nextCursor;
      }
      await stores.fleetSyncs.put(locationId, { since: first.nextSince, syncedAt });
    }),
  };
}
