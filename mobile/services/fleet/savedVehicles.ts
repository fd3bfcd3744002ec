import { unseenVehicle, vehicleSchema, type Vehicle, type VehicleRef } from "@onceover/core";
import type { Stores } from "@/stores";

/** They are all read at launch, which more would slow. */
export const MAX_CARS = 5500;

// Spread over many keys, a change rewrites little and no value nears Android's 2 MB.
const PARTS_PER_LOCATION = 61;

function partKey({ locationId, mva }: VehicleRef): string {
  const part = [...mva].reduce(
    (hash, char) => (hash * 31 + char.charCodeAt(0)) % PARTS_PER_LOCATION,
    0,
  );
  return `${locationId}:${part}`;
}

const lastSeen = ({ lastInspection }: Partial<Vehicle>) =>
  Date.parse(lastInspection?.orderedAt ?? "") || 0;

/** The server's vehicles, as the phone last heard of them. */
export function savedVehicles({ fleetParts, fleetSyncs, hasAccessTo, unreadableKeys }: Stores) {
  /** Saves each car's state, and drops a car that is given none. */
  function rewrite(cars: { key: string; mva: string; state?: Partial<Vehicle> }[]) {
    const parts = new Map<string, Record<string, Partial<Vehicle>>>();
    for (const { key, mva, state } of cars) {
      const { [mva]: replaced, ...others } = parts.get(key) ?? fleetParts.get(key) ?? {};
      parts.set(key, state ? { ...others, [mva]: state } : others);
    }
    return fleetParts.putAll(parts);
  }

  function find(car: VehicleRef): Vehicle {
    const unseen = unseenVehicle(car);
    const saved = fleetParts.get(partKey(car))?.[car.mva];
    return vehicleSchema.safeParse({ ...unseen, ...saved }).data ?? unseen;
  }

  const partsAt = (locationId: string) =>
    Object.entries(fleetParts.getState()).flatMap(([key, part]) =>
      key.startsWith(locationId) ? [part] : [],
    );

  // Each part is checked once, since every sync asks for all the cars.
  const carsByPart = new WeakMap<object, Vehicle[]>();

  return {
    find,
    mvasAt: (locationId: string) => partsAt(locationId).flatMap(Object.keys),
    allAt: (locationId: string) =>
      partsAt(locationId).flatMap((part) => {
        const cars =
          carsByPart.get(part) ?? Object.keys(part).map((mva) => find({ locationId, mva }));
        carsByPart.set(part, cars);
        return cars;
      }),

    save: (vehicles: Vehicle[]) =>
      rewrite(
        vehicles.flatMap(({ id, locationId, mva, ...state }) =>
          hasAccessTo(locationId) ? { key: partKey({ locationId, mva }), mva, state } : [],
        ),
      ),

    /** With some of its cars unreadable, a location has to be fetched whole again. */
    resetBrokenSyncs: () =>
      fleetSyncs.removeWhere((locationId) =>
        unreadableKeys().some((key) => key.startsWith(`fleetPart:${locationId}`)),
      ),

    async dropOldest(sparedMva: string | undefined) {
      const cars = Object.entries(fleetParts.getState()).flatMap(([key, part]) =>
        Object.entries(part).map(([mva, state]) => ({ key, mva, state })),
      );
      if (cars.length <= MAX_CARS) return;
      const oldest = cars
        .map(({ key, mva, state }) => ({ key, mva, seenAt: lastSeen(state) }))
        .sort((a, b) => b.seenAt - a.seenAt)
        .slice(MAX_CARS);
      await rewrite(oldest.filter(({ mva }) => mva !== sparedMva));
    },
  };
}
