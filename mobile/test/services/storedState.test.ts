import { describe, expect, test } from "vitest";
import { createStores } from "@/stores";
import { FORMAT_VERSION } from "@/stores/migrations";
import { createDisk, createPhone, inspect, latest, getCached, shoot, start } from "../support";
import STORED_V1 from "./fixtures/storedV1.json";
import { filesOf, historyRows, suiteWorld, unsentIds } from "./suite";

const { network, newStore } = await suiteWorld();

// Phones in the field hold this, so the fixture never changes. A new format needs a migration.
describe("what format version 1 stored", () => {
  const [[draftKey, { value: oldDraft }]] = Object.entries(STORED_V1).filter(([key]) =>
    key.startsWith("draft:"),
  );

  async function updatedPhone() {
    const phone = await createPhone(network);
    for (const [key, stored] of Object.entries(STORED_V1)) {
      await phone.disk.storage.setItem(key, JSON.stringify(stored));
    }
    await phone.hardware.keychain.saveToken("a token from back then");
    phone.goOffline();
    return phone;
  }

  function expectWhole(phone) {
    const { session, preferences, drafts, unsent, cached, unreadableKeys } = phone.app.stores;
    const stored = (name) =>
      Object.entries(STORED_V1).find(([key]) => key.startsWith(name))[1].value;
    const { closeUpFor, odometer, ...unchanged } = oldDraft;
    expect(unreadableKeys()).toEqual([]);
    expect(session.getState()).toMatchObject(stored("session"));
    expect(preferences.getState()).toMatchObject(stored("preferences"));
    expect(drafts.all()).toMatchObject([
      { ...unchanged, odometer: { ...odometer, alternatives: [{ value: 1204 }] } },
    ]);
    expect(unsent.all()).toMatchObject([stored("unsent")]);
    expect(cached.all()).toMatchObject([stored("cached")]);
    expect(historyRows(phone)).toMatchObject([{ mileage: 48500 }, { mileage: 48213 }]);
    expect(getCached(phone).history.previousMileage).toBe(48500);
  }

  test("opens whole on a full disk, and again after a kill", async () => {
    const phone = await updatedPhone();
    const before = new Map(phone.disk.values);
    phone.disk.isFullFor = () => true;
    await phone.restart();
    expectWhole(phone);
    expect(phone.disk.values).toEqual(before);

    phone.disk.isFullFor = () => false;
    await phone.restart();
    expectWhole(phone);
  });

  test("is saved in today's format when it next changes", async () => {
    const phone = await updatedPhone();
    await phone.restart();
    await phone.app.walkAround.edit(oldDraft.id, { fuel: oldDraft.fuel });
    await phone.restart();

    expect(JSON.parse(phone.disk.values.get(draftKey)).version).toBe(FORMAT_VERSION);
    expectWhole(phone);
  });

  test("has all its cars fetched again, for their known damage", async () => {
    const phone = await updatedPhone();
    await phone.restart();
    expect(phone.app.stores.fleetSyncs.all()).toMatchObject([
      { since: "1970-01-01T00:00:00.000Z" },
    ]);
  });
});

describe.for([
  ["cut off", (text) => text.slice(0, 20)],
  ["from a newer version", (text) => text.replace(/"version":\d+/, '"version":99')],
  ["of another shape", () => '{"version":1,"value":{}}'],
])("a stored value that is %s", ([, spoil]) => {
  test("is kept and reported, with its files, while the rest goes on", async () => {
    const { phone } = await newStore();
    phone.goOffline();
    const draft = await start(phone);
    await shoot(phone, draft, "front");
    const [unsent] = [await inspect(phone), await inspect(phone)];
    const keys = [`draft:${draft.id}`, `unsent:${unsent.id}`];
    const { values, storage } = phone.disk;
    for (const key of keys) await storage.setItem(key, spoil(values.get(key)));
    const remains = () => [
      keys.map((key) => values.get(key)),
      filesOf(phone, draft),
      filesOf(phone, unsent),
    ];
    const before = remains();

    await phone.restart();
    phone.goOnline();
    await phone.app.sync();
    expect(historyRows(phone)).toMatchObject([{ status: "uploaded" }]);
    await phone.app.account.signOut();
    await phone.restart();

    expect(phone.app.stores.unreadableKeys().sort()).toEqual(keys);
    expect(remains()).toEqual(before);
  });

  test("is set aside before its key is used again, or else the key is not used", async () => {
    const disk = createDisk();
    await createStores(disk.storage).preferences.update({ theme: "dark" });
    const spoiled = spoil(disk.values.get("preferences"));
    await disk.storage.setItem("preferences", spoiled);
    const stores = createStores(disk.storage);
    await stores.load();

    disk.isFullFor = (key) => key !== "preferences";
    await expect(stores.preferences.update({ theme: "light" })).rejects.toThrow("no space");
    expect(disk.values.get("preferences")).toBe(spoiled);

    disk.isFullFor = () => false;
    await stores.preferences.update({ theme: "light" });
    const reopened = createStores(disk.storage);
    await reopened.load();
    expect(reopened.preferences.getState().theme).toBe("light");
    expect(reopened.unreadableKeys().map((key) => disk.values.get(key))).toEqual([spoiled]);
  });
});

test("storage that does not answer keeps the app shut and is not written to", async () => {
  const { phone } = await newStore();
  const record = await inspect(phone);
  const { storage, values } = phone.disk;
  const { multiGet } = storage;
  storage.multiGet = () => Promise.reject(new Error("The database is locked"));

  await expect(phone.restart()).rejects.toThrow("locked");
  const before = new Map(values);
  await expect(phone.app.sync()).rejects.toThrow("locked");
  expect(values).toEqual(before);

  storage.multiGet = multiGet;
  await phone.app.open();
  expect(unsentIds(phone)).toEqual([record.id]);
});

test("a change that would not open again is refused before it is stored", async () => {
  const { phone } = await newStore();
  const draft = await start(phone);

  await expect(phone.app.walkAround.edit(draft.id, { mileage: -5 })).rejects.toThrow("mileage");
  await phone.restart();
  expect(latest(phone, draft).mileage).toBeNull();
});
