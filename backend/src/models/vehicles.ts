import type { Vehicle, VehicleRef } from "@onceover/core";
import { and, desc, eq, gt, lt, max, sql } from "drizzle-orm";
import type { Database } from "./database";
import type { Slice } from "./slice";
import { vehicles, type VehicleRow } from "./tables";

export const vehicleModel = (db: Database) => ({
  /** Saves it as the location's latest change, even if the clock stood still or went back. */
  async save(summary: Vehicle, now: Date) {
    const { locationId, mva } = summary;
    const latest = db
      .select({ at: max(vehicles.changedAt) })
      .from(vehicles)
      .where(eq(vehicles.locationId, locationId));
    const changedAt = sql`greatest(${now.toISOString()}, ${latest} + interval '1 millisecond')`;
    await db
      .insert(vehicles)
      .values({ locationId, mva, summary, changedAt })
      .onConflictDoUpdate({
        target: [vehicles.locationId, vehicles.mva],
        set: { summary, changedAt },
      });
  },

  /** The cars that an earlier release summed up. */
  async listOutdated(): Promise<VehicleRef[]> {
    return db
      .select({ locationId: vehicles.locationId, mva: vehicles.mva })
      .from(vehicles)
      .where(sql`${vehicles.summary} -> 'knownDamage' is null`);
  },

  async listChanged(locationId: string, since: Date, slice: Slice): Promise<VehicleRow[]> {
    const resume = slice.after && lt(vehicles.changedAt, slice.after.at);
    return db
      .select()
      .from(vehicles)
      .where(and(eq(vehicles.locationId, locationId), gt(vehicles.changedAt, since), resume))
      .orderBy(desc(vehicles.changedAt))
      .limit(slice.limit);
  },
});
