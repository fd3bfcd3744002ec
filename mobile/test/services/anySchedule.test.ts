import fc from "fast-check";
import { expect, test } from "vitest";
import { partsOf } from "@/services/uploads";
import { ok, sha256 } from "../../../backend/test/support";
import { fleetMva, inspect, getCached, signInOn } from "../support";
import { suiteWorld, unsentIds } from "./suite";

const { server, newStore } = await suiteWorld();

const PHONES = 20;
const SCHEDULES_PER_PHONE = 10;

const event = fc.oneof(
  fc.constant("delivered"),
  fc.constantFrom("lostRequest", "lostReply", 500, 503, 200, 511, "lapsedSession"),
  fc.constantFrom("delivered", "killedBeforeRequest", "killedBeforeReply", "killedAtNextWrite"),
);

const schedule = fc.record({
  photoCounts: fc.array(fc.integer({ min: 1, max: 2 }), { minLength: 1, maxLength: 2 }),
  // What becomes of each request in turn. Once these are used up, all goes well.
  events: fc.array(event, { minLength: 3, maxLength: 12, size: "max" }),
});

/** Sends until the queue is empty, restarting and signing in as often as the events demand. */
async function sendThrough(events, phone, inspector) {
  const upcoming = [...events];
  let restarting;
  function kill(outcome) {
    phone.disk.isFullFor = () => false;
    restarting = phone.restart();
    return outcome;
  }
  const KILLS = {
    killedBeforeRequest: () => kill("lostRequest"),
    killedBeforeReply: () => kill("lostReply"),
    killedAtNextWrite() {
      phone.disk.isFullFor = () => kill(true);
      return "delivered";
    },
  };

  // An attempt that fails uses up an event, so one more than their number must be enough.
  for (let attempt = 0; attempt <= events.length && unsentIds(phone).length > 0; attempt++) {
    phone.outcomeOf = () => {
      const next = upcoming.shift() ?? "delivered";
      return KILLS[next]?.() ?? next;
    };
    await Promise.race([phone.killed, phone.app.uploads.flush()]);
    phone.disk.isFullFor = () => false;
    phone.goOnline();
    await restarting;
    if (!phone.app.stores.runtime.getState().token) await signInOn(phone, server, inspector);
  }
}

/** Remembers each file's bytes, since a lapsed session wipes those that are uploaded. */
function watchFiles({ disk: { files } }) {
  const written = [];
  const { write } = files;
  files.write = (path, bytes) => write(path, bytes).then(() => written.push({ path, bytes }));
  return (wanted) =>
    written.filter(({ path }) => path === wanted).map(({ bytes }) => sha256(bytes));
}

/** Lists the files that the phone counts as sent at a moment when the server lacks them. */
function watchForEarlyClaims({ hardware: { storage } }, records) {
  const early = [];
  const { setItem, removeItem } = storage;
  async function check(key, claimedOf) {
    const record = records.find(({ id }) => key.endsWith(id));
    if (!record) return;
    const claimed = claimedOf(partsOf(record).map(({ photoId }) => photoId));
    if (claimed.length === 0) return;
    const stored = await server.context.models.inspections.find(record.id);
    early.push(...claimed.filter((fileId) => !stored?.content.files[fileId]));
  }
  storage.setItem = async (key, text) => {
    const { confirmedFileIds = [], inspection } = JSON.parse(text).value;
    await setItem(key, text);
    await check(key, (all) => (inspection?.status === "uploaded" ? all : confirmedFileIds));
  };
  storage.removeItem = (key) => removeItem(key).then(() => check(key, (all) => all));
  return early;
}

const schedulesOfOnePhone = fc.tuple(...Array(SCHEDULES_PER_PHONE).fill(schedule));

test.concurrent.for(fc.sample(fc.record({ schedules: schedulesOfOnePhone }), PHONES))(
  "every inspection arrives once, byte for byte, and none reads uploaded early: phone %#",
  { timeout: 400_000 },
  async ({ schedules }) => {
    const { store, phone } = await newStore();
    const finished = [];
    const hashesWrittenTo = watchFiles(phone);
    const earlyClaims = watchForEarlyClaims(phone, finished);

    for (const [car, { photoCounts, events }] of schedules.entries()) {
      const mva = fleetMva(car);
      phone.goOffline();
      for (const [index, photos] of photoCounts.entries()) {
        finished.unshift(await inspect(phone, { mva, photos, mileage: 48213 + index }));
      }
      const records = finished.slice(0, photoCounts.length);

      await sendThrough(events, phone, store.manager);

      const story = `after ${events.join(", ")}`;
      const { items } = await ok(store.manager.get(`/inspections?mva=${mva}`));
      expect(earlyClaims, story).toEqual([]);
      expect(unsentIds(phone), story).toEqual([]);
      expect(items, story).toMatchObject(records.map((each) => ({ ...each, status: "uploaded" })));
      expect(getCached(phone, mva).history.previousMileage, story).toBe(records[0].mileage);
      for (const record of records) {
        for (const { photoId, path } of partsOf(record)) {
          const { bytes } = await store.manager.get(`/inspections/${record.id}/files/${photoId}`);
          expect(hashesWrittenTo(path), story).toEqual([sha256(bytes)]);
        }
      }
    }
  },
);
