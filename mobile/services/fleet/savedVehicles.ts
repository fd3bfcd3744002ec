import { unseenVehicle, vehicleSchema, type Vehicle } from "@onceover/core";
import type { Stores } from "@/stores";

// Spread over many keys, a change rewrites little and no value nears Android's 2 MB.
const PARTS_PER_LOCATION = 61;

function partKey(locationId: string, mva: string): string {
  const part = [...mva].reduce(
    (hash, char) => (hash * 31 + char.charCodeAt(0)) % PARTS_PER_LOCATION,
    0,
  );
  return `${locationId}:${part}`;
}

/** The server's vehicles, as the phone last heard of them. */
export const savedVehicles = ({ fleetParts, unreadableKeys }: Stores) => ({
  find(locationId: string, mva: string): Vehicle {
    const unseen = unseenVehicle(locationId, mva);
    const saved = fleetParts.get(partKey(locationId, mva))?.[mva];
    return vehicleSchema.safeParse({ ...unseen, ...saved }).data ?? unseen;
  },

  async save(vehicles: Vehicle[]) {
    const parts = new Map<string, Record<string, Record<string, unknown>>>();
    for (const { id, locationId, mva, ...state } of vehicles) {
      const key = partKey(locationId, mva);
      parts.set(key, { ...(parts.get(key) ?? fleetParts.get(key)), [mva]: state });
    }
    await Promise.all([...parts].map(([key, part]) => fleetParts.put(key, part)));
  },

  hasLostSome: (locationId: string) =>
    unreadableKeys().some((key) => key.startsWith(`fleetPart:${locationId}`)),
});
