import {
  knownHistoryOf,
  mvaSpellingKey,
  toInstant,
  unseenVehicle,
  withRecords,
  type Inspection,
  type InspectionRecord,
  type KnownHistory,
  type Vehicle,
  type VehicleRef,
} from "@onceover/core";
import pLimit from "p-limit";
import { serverNow } from "@/stores/session";
import { isNewVehicle } from "../api";
import type { HistoryQuery } from "../api/vehicles";
import type { Context } from "../context";
import { singleFlight } from "../singleFlight";
import { MAX_CARS, savedVehicles } from "./savedVehicles";

/** A car's state with this phone's unsent inspections counted, and how sure that is. */
export interface KnownVehicle {
  vehicle: Vehicle;
  history: KnownHistory;
}

const orUnseen = (car: VehicleRef) => (error: unknown) => {
  if (isNewVehicle(error)) return { ...unseenVehicle(car), laterInspection: null };
  throw error;
};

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
      .flatMap(({ record, isRecordConfirmed }) => (isRecordConfirmed ? [] : record))
      .filter((record) => record.mva === mva && record.locationId === locationId);

  function counting(vehicle: Vehicle, records: InspectionRecord[]) {
    const session = stores.session.getState();
    const { clockCorrectionMs } = session;
    return withRecords(vehicle, records, { receivedAt: serverNow(session), clockCorrectionMs });
  }

  function describe(vehicle: Vehicle, { isConfirmed }: { isConfirmed: boolean }): KnownVehicle {
    const syncedAt = stores.fleetSyncs.get(vehicle.locationId)?.syncedAt ?? null;
    const history = {
      ...knownHistoryOf(vehicle),
      laterInspection: null,
      previousMileageOffline: !isConfirmed,
      lastSyncAt: isConfirmed ? toInstant(new Date()) : syncedAt,
    };
    return { vehicle, history };
  }

  /** At once, from the phone. It is confirmed only when `fetch` has just succeeded. */
  const getCached = (car: VehicleRef, certainty = { isConfirmed: false }) =>
    describe(counting(saved.find(car), unknownToServer(car)), certainty);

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
    /** A location's cars as the server last told of them. */
    allAt: saved.allAt,
    resetBrokenSyncs: saved.resetBrokenSyncs,

    /** Brings the phone's copy of one car up to date. */
    fetch(car: VehicleRef) {
      mvaOnScreen = car.mva;
      return serially(async () => {
        const vehicle = await api.vehicle(car).catch(orUnseen(car));
        await saved.save([vehicle]);
        return vehicle;
      });
    },

    /** The car's history up to some point, as the server confirms it, with these records added. */
    async fetchHistory(
      car: VehicleRef,
      until: HistoryQuery,
      unsent: InspectionRecord[],
    ): Promise<KnownHistory> {
      const { laterInspection, ...vehicle } = await api
        .earlierVehicle(car, until)
        .catch(orUnseen(car));
      return {
        ...describe(counting(vehicle, unsent), { isConfirmed: true }).history,
        laterInspection,
      };
    },

    /** For an MVA that is new here, a known one that differs only in how it is written. */
    knownSpelling({ locationId, mva }: VehicleRef): string | undefined {
      const mvasOf = (cars: VehicleRef[]) =>
        cars.flatMap((car) => (car.locationId === locationId ? car.mva : []));
      const onPhone = mvasOf([
        ...stores.drafts.all(),
        ...stores.unsent.all().map(({ record }) => record),
      ]);
      const isKnown = (each: string) =>
        onPhone.includes(each) || saved.find({ locationId, mva: each }).lastInspection;
      if (isKnown(mva)) return undefined;
      const key = mvaSpellingKey(mva);
      return [...onPhone, ...saved.mvasAt(locationId)].find(
        (each) => mvaSpellingKey(each) === key && isKnown(each),
      );
    },

    /** Counts a record that the server just took, in case the signal goes before a refresh. */
    applyInspection: (inspection: Inspection) =>
      serially(async () => {
        const copy = saved.find(inspection);
        const counted = counting(copy, [inspection]);
        // A copy names only its last inspection, so it may hold an earlier one already.
        const isLast = inspection.orderedAt >= (copy.lastInspection?.orderedAt ?? "");
        await saved.save([isLast ? counted : await api.vehicle(inspection).catch(() => counted)]);
      }),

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
