import {
  newestFirst,
  otherSpellings,
  toInstant,
  withInspection,
  type Inspection,
  type PreviousReading,
  type Vehicle,
} from "@onceover/core";
import pLimit from "p-limit";
import type { Draft } from "@/stores/draft";
import type { Unsent } from "@/stores/unsent";
import { isDeleted, problemCode } from "../api";
import type { Context } from "../context";
import { unsentListItem, type InspectionListItem } from "../history";
import { singleFlight } from "../singleFlight";
import { MAX_CARS, savedVehicles, type VehicleRef } from "./savedVehicles";

/** A car's state with this phone's unsent inspections counted, and how sure that is. */
export interface KnownVehicle {
  vehicle: Vehicle;
  reading: PreviousReading;
}

// The server may have counted a record whose confirmation never reached the phone.
const counting = (vehicle: Vehicle, inspection: InspectionListItem) =>
  vehicle.lastInspection?.id === inspection.id ? vehicle : withInspection(vehicle, inspection);

export type Fleet = ReturnType<typeof createFleet>;

/** What the phone knows of its locations' cars, with or without signal. */
export function createFleet({ stores, api }: Context) {
  const saved = savedVehicles(stores);
  // An answer that was slow on its way must not replace a newer one.
  const serially = pLimit(1);
  let mvaOnScreen: string | undefined;

  const unknownToServer = ({ locationId, mva }: VehicleRef) =>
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
  ): KnownVehicle {
    const vehicle = own.map(unsentListItem).reduce(counting, fromServer);
    const syncedAt = stores.fleetSyncs.get(vehicle.locationId)?.syncedAt ?? null;
    const reading = {
      previousMileage: vehicle.lastMileage,
      previousMileageAt: vehicle.lastMileageAt,
      previousMileageOffline: isOffline,
      lastSyncAt: isOffline ? syncedAt : null,
    };
    return { vehicle, reading };
  }

  /** At once, from the phone. It counts as offline knowledge unless `fetch` has just succeeded. */
  const getCached = (car: VehicleRef, certainty = { isOffline: true }) =>
    combine(saved.find(car), unknownToServer(car), certainty);

  function fetchVehicle(car: VehicleRef, asOf?: string) {
    const known = saved.find(car);
    return api.vehicle(known.id, asOf).catch((error: unknown) => {
      // The server forgets no car. One that it told of before is "not found" only to an ex-member.
      if (problemCode(error) === "not_found" && !known.lastInspection) return known;
      throw error;
    });
  }

  async function fetchAsOfStart(draft: Draft, own: Unsent[]) {
    const vehicle = await fetchVehicle(draft, draft.startedAt);
    const last = vehicle.lastInspection;
    const shownId = draft.previousInspectionId;
    const accountedFor = [last?.id, ...own.map(({ record }) => record.id)];
    if (!shownId || accountedFor.includes(shownId)) return vehicle;
    // The inspection that the scan showed came before Start, whatever a slow clock says.
    try {
      const shown = await api.inspection(shownId);
      return last && newestFirst(last, shown) < 0 ? vehicle : await api.vehicleAfter(shown);
    } catch (error) {
      if (isDeleted(error)) return vehicle;
      throw error;
    }
  }

  const fetchChanges = (query: Parameters<typeof api.vehicleChanges>[0]) =>
    serially(async () => {
      const changes = await api.vehicleChanges(query);
      await saved.save(changes.items);
      if (changes.items.length > 0) await saved.dropOldest(mvaOnScreen);
      return changes;
    });

  return {
    getCached,
    unknownToServer,
    resetBrokenSyncs: saved.resetBrokenSyncs,

    /** Brings the phone's copy of one car up to date. */
    fetch(car: VehicleRef) {
      mvaOnScreen = car.mva;
      return serially(async () => {
        const vehicle = await fetchVehicle(car);
        await saved.save([vehicle]);
        return vehicle;
      });
    },

    /** The car as it stood when the draft was started, as the server confirms it. */
    async askAsOfStart(draft: Draft) {
      const own = unknownToServer(draft).filter(({ record }) =>
        draft.unsentAtStart.includes(record.id),
      );
      return combine(await fetchAsOfStart(draft, own), own, { isOffline: false });
    },

    /** For an MVA that is new here, a known one that differs only by a leading zero. */
    knownSpelling({ locationId, mva }: VehicleRef): string | undefined {
      const isKnown = (spelling: string) =>
        getCached({ locationId, mva: spelling }).vehicle.lastInspection !== null;
      return isKnown(mva) ? undefined : otherSpellings(mva).find(isKnown);
    },

    /** Counts a record that the server just took, in case the signal goes before a refresh. */
    applyInspection: (inspection: Inspection) =>
      serially(() => saved.save([counting(saved.find(inspection), inspection)])),

    refresh: singleFlight(async (locationId: string) => {
      const syncedAt = toInstant(new Date());
      const since = stores.fleetSyncs.get(locationId)?.since;
      const first = await fetchChanges({ locationId, since });
      // The newest come first, so the pages beyond what the phone keeps are never fetched.
      for (let page = first, cars = first.items.length; page.nextCursor && cars < MAX_CARS;) {
        page = await fetchChanges({ locationId, since, cursor: page.nextCursor });
        cars += page.items.length;
      }
      if (stores.hasAccessTo(locationId))
        await stores.fleetSyncs.put(locationId, { since: first.nextSince, syncedAt });
    }),
  };
}
