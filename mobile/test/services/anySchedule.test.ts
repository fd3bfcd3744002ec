import fc from "fast-check";
import { afterAll, expect, test, vi } from "vitest";
import { partsOf } from "@/services/uploads";
import { ok, runSql, sha256 } from "../../../backend/test/support";
import { fleetMva, inspect, getCached, signInOn } from "../support";
import { sleep, stopClock } from "./stoppedClock";
import { never, suiteWorld, unsentIds } from "./suite";

const { server, newStore } = await suiteWorld();
const addFile = vi.spyOn(server.context.models.inspections, "addFile");
stopClock();
afterAll(() => void vi.useRealTimers());

const PHONES = 5;
const SCHEDULES_PER_PHONE = 8;

const event = fc.oneof(
  fc.constant("delivered"),
  fc.constantFrom("lostRequest", "lostReply", 500, 503, 200, 511, "lapsedSession"),
  fc.constantFrom("delivered", "killedBeforeRequest", "killedBeforeReply", "killedAtNextWrite"),
  fc.constantFrom(
    "delivered",
    "stalledRequest",
    "stalledReply",
    "restored",
    "restoredWithoutFiles",
  ),
);

/** What happens to the first inspection's files before it is sent. */
const DAMAGES = {
  none: () => {},
  missingPhoto: (files, [photo]) => files.remove(photo.path),
  garbledPhoto: (files, [photo]) => files.write(photo.path, Buffer.from("noise")),
  cutReport: (files, parts) => files.write(parts.at(-1).path, Buffer.from("%PDF-1.4")),
};

const schedule = fc.record({
  photoCounts: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 2 }),
  damage: fc.oneof(fc.constant("none"), fc.constantFrom(...Object.keys(DAMAGES))),
  // What becomes of each request in turn. Once these are used up, all goes well.
  events: fc.array(event, { minLength: 3, maxLength: 20, size: "max" }),
});

/** Puts the server back to before this car's records, or only to before their files. */
async function restore({ locationId, mva }, { keepsRecords }) {
  const car = `location_id = '${locationId}' and mva = '${mva}'`;
  const ofCar = `where id in (select id from inspections where ${car})`;
  await runSql(
    server.databaseUrl,
    keepsRecords
      ? `update inspection_contents set files = '{}' ${ofCar}`
      : `delete from inspection_contents ${ofCar}; delete from inspections where ${car}
           and id not in (select id from inspection_contents)`,
  );
  return "delivered";
}

/** Sends until the queue is empty, restarting and signing in as often as the events demand. */
async function sendThrough(events, phone, inspector, car) {
  const upcoming = [...events];
  let restarting;
  let stalls = 0;
  function kill(outcome) {
    phone.disk.isFullFor = () => false;
    restarting = phone.restart();
    return outcome;
  }
  const stall = () => (stalls++, never());
  const EVENTS = {
    killedBeforeRequest: () => kill("lostRequest"),
    killedBeforeReply: () => kill("lostReply"),
    killedAtNextWrite() {
      phone.disk.isFullFor = () => kill(true);
      return "delivered";
    },
    stalledRequest: stall,
    stalledReply: () => ({ holdReply: stall }),
    restored: () => restore(car, { keepsRecords: false }),
    restoredWithoutFiles: () => restore(car, { keepsRecords: true }),
  };

  /** The clock leaps over each stall and each pause. */
  async function passTimeUntil(done) {
    while ((await Promise.race([done, sleep(3, "waiting")])) === "waiting") {
      const isPaused = !unsentIds(phone).some(phone.app.uploads.isSending);
      vi.advanceTimersByTime(stalls > 0 ? 90_000 : 3 + isPaused * 500);
      stalls = 0;
    }
  }

  // An attempt that fails uses up an event or the damage, so two more than that must be enough.
  for (let attempt = 0; attempt < events.length + 2 && unsentIds(phone).length > 0; attempt++) {
    phone.outcomeOf = () => {
      const next = upcoming.shift() ?? "delivered";
      return EVENTS[next]?.() ?? next;
    };
    await passTimeUntil(Promise.race([phone.killed, sendAsUser(phone.app)]));
    phone.disk.isFullFor = () => false;
    phone.goOnline();
    await restarting;
    if (!phone.app.stores.runtime.getState().token) await signInOn(phone, server, inspector);
    await phone.app.uploads.checkSent();
  }
}

/** Accepts the loss of any photo that the queue names, and tries at once. */
function sendAsUser({ stores, uploads }) {
  const stuck = stores.unsent.all().find(({ refusals }) => refusals.length > 0);
  const photoIds = stuck?.refusals.map(({ fileId }) => fileId);
  return stuck ? uploads.acceptLoss(stuck.record.id, photoIds) : uploads.flush();
}

/** Lists the files that the phone counts as sent before the server has ever had them. */
function watchForEarlyClaims({ hardware: { storage } }, sendableIds) {
  const early = [];
  const { setItem, removeItem } = storage;
  const allOf = (key) => sendableIds.get(key.split(":")[1]) ?? [];
  const claim = (fileIds) =>
    early.push(...fileIds.filter((id) => !addFile.mock.calls.some(([, added]) => added === id)));
  storage.setItem = (key, text) => {
    const { confirmedFileIds = [], inspection } = JSON.parse(text).value ?? {};
    claim(inspection?.status === "uploaded" ? allOf(key) : confirmedFileIds);
    return setItem(key, text);
  };
  storage.removeItem = (key) => {
    if (key.startsWith("unsent:")) claim(allOf(key));
    return removeItem(key);
  };
  return early;
}

const schedulesOfOnePhone = fc.tuple(...Array(SCHEDULES_PER_PHONE).fill(schedule));

test.for(fc.sample(fc.record({ schedules: schedulesOfOnePhone }), PHONES))(
  "every inspection arrives once, byte for byte, and none reads uploaded early: phone %#",
  async ({ schedules }) => {
    const { store, phone } = await newStore();
    const sendableIds = new Map();
    const earlyClaims = watchForEarlyClaims(phone, sendableIds);

    for (const [car, { photoCounts, damage, events }] of schedules.entries()) {
      const mva = fleetMva(car);
      const records = [];
      phone.goOffline();
      for (const [index, photos] of photoCounts.entries()) {
        const record = await inspect(phone, { mva, photos, mileage: 48213 + index });
        const parts = partsOf(record);
        if (index === 0) await DAMAGES[damage](phone.disk.files, parts);
        if (index === 0 && damage.endsWith("Photo")) parts.shift();
        sendableIds.set(
          record.id,
          parts.map(({ photoId }) => photoId),
        );
        records.unshift(record);
      }

      await sendThrough(events, phone, store.manager, records[0]);

      const story = `with ${damage}, after ${events.join(", ")}`;
      const { items } = await ok(store.manager.get(`/inspections?mva=${mva}`));
      expect(earlyClaims, story).toEqual([]);
      expect(unsentIds(phone), story).toEqual([]);
      expect(items, story).toMatchObject(records);
      expect(getCached(phone, mva).history.previousMileage, story).toBe(records[0].mileage);
      for (const record of records) {
        for (const { photoId, path } of partsOf(record)) {
          const file = await store.manager.get(`/inspections/${record.id}/files/${photoId}`);
          if (!sendableIds.get(record.id).includes(photoId)) expect(file.status, story).toBe(404);
          else expect(sha256(file.bytes), story).toBe(sha256(await phone.disk.files.read(path)));
        }
      }
    }
  },
);
