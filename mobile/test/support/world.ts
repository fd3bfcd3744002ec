import { summarizeVehicle, unseenVehicle } from "@onceover/core";
import {
  buildRecord,
  hire,
  openStore,
  pinOn,
  startTestServer,
  type Store,
  type TestServerOptions,
} from "../../../backend/test/support";
import type { Disk } from "./disk";
import { signInOn } from "./inspecting";
import { startNetwork } from "./network";
import { createPhone } from "./phone";

export const fleetMva = (index: number) => String(51_000_000 + index);

/** The real server on a scratch database, and any number of stores and phones round it. */
export async function startWorld(options?: TestServerOptions) {
  const rateLimits = { signInsPerAddress: 100_000, perAddress: 1_000_000, perUser: 1_000_000 };
  const server = await startTestServer({ rateLimits, ...options });
  const network = await startNetwork(server.url);

  async function phoneOf(person: { email: string }, disk?: Disk) {
    const phone = await createPhone(network, disk);
    await signInOn(phone, server, person);
    return phone;
  }

  return {
    server,
    network,
    phoneOf,
    teammatePhone: async (store: Store) => phoneOf(await hire(server, store)),

    /** A new store, and its manager's phone. */
    async newStore(disk?: Disk) {
      const store = await openStore(server);
      return { store, phone: await phoneOf(store.manager, disk) };
    },

    /** Gives a store many cars at once. Each has its index as its mileage; the last is the newest. */
    async addCars(store: Store, count: number, { marks = 0 } = {}) {
      const firstAt = Date.now() - count * 60_000;
      await server.context.models.transaction(async ({ vehicles }) => {
        for (let index = 0; index < count; index++) {
          const at = new Date(firstAt + index * 60_000);
          const completedAt = at.toISOString().replace("Z", "+00:00");
          const record = buildRecord(store, {
            mva: fleetMva(index),
            mileage: index,
            completedAt,
            existingDamage: [],
          });
          record.damages = Array.from({ length: marks }, () =>
            pinOn(record, { note: "Rear door, 5 in" }),
          );
          const car = summarizeVehicle(unseenVehicle(record), [
            { ...record, orderedAt: at.toISOString() },
          ]);
          await vehicles.save(car, at);
        }
      });
    },

    async [Symbol.asyncDispose]() {
      network.close();
      await server.close();
    },
  };
}
