import { vehicleChangesSchema } from "@onceover/core";
import { expect, test } from "vitest";
import { onBothStorages } from "../suite";
import { buildRecord, ok, openStore } from "../support";

const mvasOf = ({ items }) => items.map(({ mva }) => mva);

onBothStorages((server) => {
  async function fleetOf(...mvas) {
    const store = await openStore(server);
    const { manager } = store;
    const inspect = (mva) => ok(manager.post("/inspections", buildRecord(store, { mva })));
    for (const mva of mvas) await inspect(mva);
    const changes = async (query = {}) =>
      vehicleChangesSchema.parse(await ok(manager.get(`/vehicles?${new URLSearchParams(query)}`)));
    return { manager, inspect, changes };
  }

  test("a refresh brings only the cars that changed, and nothing when none did", async () => {
    const { inspect, changes } = await fleetOf("CAR1", "CAR2");
    const first = await changes();
    expect(mvasOf(first)).toEqual(["CAR2", "CAR1"]);

    const since = first.nextSince;
    expect(await changes({ since })).toEqual({ items: [], nextCursor: null, nextSince: since });
    await inspect("CAR1");
    expect(mvasOf(await changes({ since }))).toEqual(["CAR1"]);
  });

  test("a deletion is a change", async () => {
    const { manager, inspect, changes } = await fleetOf();
    const { id } = await inspect("CAR1");
    const { nextSince: since } = await changes();
    await ok(manager.delete(`/inspections/${id}`));
    const { items } = await changes({ since });
    expect(items).toMatchObject([{ mva: "CAR1", lastMileage: null, lastInspection: null }]);
  });

  test("a car that changes between two pages comes with the next refresh", async () => {
    const { inspect, changes } = await fleetOf("CAR1", "CAR2", "CAR3");
    const first = await changes({ limit: 1 });
    await inspect("CAR1");
    const rest = await changes({ cursor: first.nextCursor });
    const next = await changes({ since: first.nextSince });
    expect([first, rest, next].map(mvasOf)).toEqual([["CAR3"], ["CAR2"], ["CAR1"]]);
  });

  test("no change is missed when the server's clock goes back", async () => {
    const { inspect, changes } = await fleetOf("CAR1");
    const { nextSince: since } = await changes();
    server.advance({ minutes: -10 });
    await inspect("CAR2");
    expect(mvasOf(await changes({ since }))).toEqual(["CAR2"]);
  });
});
