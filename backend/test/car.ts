import { vehicleId, vehicleSchema } from "@onceover/core";
import { addHours } from "date-fns";
import { buildRecord, ok, type Store } from "./support";

export const hoursFromNow = (hours: number) => addHours(new Date(), hours).toISOString();

/** The header of a phone whose clock is this many hours fast. */
export const clockOffBy = (hours: number) => ({ "X-Device-Time": hoursFromNow(hours) });

/** One car at one store, as the phones there deal with it. */
export const carAt = (store: Store, mva = "A12345") => ({
  /** A record of a reading, which may print an earlier record's as its previous mileage. */
  reading: (mileage, completedAt, previous?) =>
    buildRecord(store, {
      mva,
      mileage,
      completedAt,
      previousMileage: previous?.mileage ?? null,
      previousMileageAt: previous?.completedAt ?? null,
    }),

  send: (record, headers = {}) => ok(store.manager.post("/inspections", record, headers)),

  remove: (record) => ok(store.manager.delete(`/inspections/${record.id}`)),

  async look(query = "", headers = {}) {
    const answer = store.manager.get(`/vehicles/${vehicleId(store.id, mva)}${query}`, headers);
    return vehicleSchema.parse(await ok(answer));
  },
});
