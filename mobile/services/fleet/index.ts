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
import { unsentRow, type Row } from "../history";
import { oneAtATime } from "../oneAtATime";
import { MOST_CARS, savedVehicles, type Car } from "./savedVehicles";

/** A car's state with this phone's unsent inspections counted, and how sure that is. */
export interface KnownCar {
  vehicle: Vehicle;
  reading: PreviousReading;
}

// The server may have counted a record whose confirmation never reached the phone.
const counting = (vehicle: Vehicle, inspection: Row) =>
  vehicle.lastInspection?.id === inspection.id ? vehicle : withInspection(vehicle, inspection);

export type Fleet = ReturnType<typeof createFleet>;

/** What the phone knows of its locations' cars, with or without signal. */
export function createFleet({ stores, api }: Context) {
  const saved = savedVehicles(stores);
  // An answer that was slow on its way must not replace a newer one.
  const inTurn = pLimit(1);
  let mvaOnScreen: string | undefined;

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
    const vehicle = own.map(unsentRow).reduce(counting, fromServer);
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
    combine(saved.find(car), unknownToServer(car), certainty);

  function fetchVehicle(car: Car, asOf?: string) {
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
    inTurn(async () => {
      const changes = await api.vehicleChanges(query);
      await saved.save(changes.items);
      if (changes.items.length > 0) await saved.dropOldest(mvaOnScreen);
      return changes;
    });

  return {
    recall,
    unknownToServer,
    forgetBrokenSyncs: saved.forgetBrokenSyncs,

    /** Brings the phone's copy of one car up to date. */
    ask(car: Car) {
      mvaOnScreen = car.mva;
      return inTurn(async () => {
        const vehicle = await fetchVehicle(car);
        await saved.save([vehicle]);
        return vehicle;
      });
    },

    /** The car as it stood when the draft was started, with the server's word on it. */
    async askAsOfStart(draft: Draft) {
      const own = unknownToServer(draft).filter(({ record }) =>
        draft.unsentAtStart.includes(record.id),
      );
      return combine(await fetchAsOfStart(draft, own), own, { isOffline: false });
    },

    /** For an MVA that is new here, a known one that differs only by a leading zero. */
    knownSpelling({ locationId, mva }: Car): string | undefined {
      const isKnown = (spelling: string) =>
        recall({ locationId, mva: spelling }).vehicle.lastInspection !== null;
      return isKnown(mva) ? undefined : otherSpellings(mva).find(isKnown);
    },

    /** Counts a record that the server just took, in case the signal goes before a refresh. */
    count: (inspection: Inspection) =>
      inTurn(() => saved.save([counting(saved.find(inspection), inspection)])),

    refresh: oneAtATime(async (locationId: string) => {
      const syncedAt = toInstant(new Date());
      const since = stores.fleetSyncs.get(locationId)?.since;
      const first = await fetchChanges({ locationId, since });
      // The newest come first, so the pages beyond what the phone keeps are never fetched.
      for (let page = first, cars = first.items.length; page.nextCursor && cars < MOST_CARS;) {
        page = await fetchChanges({ locationId, since, cursor: page.nextCursor });
        cars += page.items.length;
      }
      if (stores.hasAccessTo(locationId))
        await stores.fleetSyncs.put(locationId, { since: first.nextSince, syncedAt });
    }),
  };
}
