import { LIMITS, STEP_IDS, stepCounter } from "@onceover/core";
import { subHours } from "date-fns";
import { expect, test } from "vitest";
import { photoPaths } from "@/services/paths";
import { isStale, nextOpenStep, withoutPicture, withSkipped } from "@/services/walkAround";
import { openStore, sha256 } from "../../../backend/test/support";
import { finish, latest, photograph, pin, pressShutter, shoot, start, wordsOn } from "../support";
import {
  createGate,
  eventually,
  filesOf,
  holdUp,
  messageOf,
  never,
  onServer,
  photoFilesOf,
  suiteWorld,
  unsentIds,
} from "./suite";

const { server, newStore } = await suiteWorld();

async function started() {
  const { store, phone } = await newStore();
  return { store, phone, draft: await start(phone) };
}

test("killed after shot 5, the app reopens at 6/8 and stamps each shutter's time", async () => {
  const { phone, draft } = await started();
  const { stamp } = phone.hardware.images;
  phone.hardware.images.stamp = never;
  for (const [index, step] of STEP_IDS.slice(0, 5).entries()) {
    await pressShutter(phone, draft, step, { takenAt: new Date(2026, 2, 8, 14, 20 + index) });
  }

  await phone.restart();
  phone.hardware.images.stamp = stamp;
  expect(stepCounter(nextOpenStep(latest(phone, draft)))).toBe("6/8");
  await phone.app.walkAround.resumePending();
  await eventually(() => expect(latest(phone, draft).shots).toEqual([]));

  const stamps = latest(phone, draft).photos.map(async ({ id }) =>
    wordsOn(await phone.disk.files.read(photoPaths(draft, id).stamped)),
  );
  expect((await Promise.all(stamps)).flat()).toEqual(
    [20, 21, 22, 23, 24].map((minute) => `A12345 · 2026-03-08 14:${minute}`),
  );
});

test("the camera's file is deleted just after the next shot, whose save it would hold up", async () => {
  const { phone, draft } = await started();
  const unstampedFiles = () =>
    filesOf(phone, draft).filter((path) => !photoFilesOf(latest(phone, draft)).includes(path));

  for (const step of STEP_IDS.slice(0, 3)) {
    await pressShutter(phone, draft, step);
    await eventually(() => expect(latest(phone, draft).shots).toEqual([]));
    const { raw, upright } = photoPaths(draft, latest(phone, draft).photos.at(-1).id);
    expect(unstampedFiles()).toEqual([raw, upright]);
  }
});

test("a photo is at most 2000 px, is never enlarged, and is recorded with its hash", async () => {
  const { phone, draft } = await started();
  const bytes = await photograph({ width: 2250, height: 3000 });
  const large = await shoot(phone, draft, "front", { bytes });

  expect(large).toMatchObject({ width: 1500, height: 2000 });
  expect(large.sha256).toBe(
    sha256(await phone.disk.files.read(photoPaths(draft, large.id).stamped)),
  );
  expect(await shoot(phone, draft, "back")).toMatchObject({ width: 96, height: 72 });
});

test("a skipped step is passed over, and the walk comes round to steps left open", async () => {
  const { phone, draft } = await started();
  await phone.app.walkAround.edit(draft.id, withSkipped("passenger_side"));

  expect(nextOpenStep(latest(phone, draft), "front")).toBe("rear_passenger_corner");
  expect(nextOpenStep(latest(phone, draft), "dashboard")).toBe("front_driver_corner");

  await shoot(phone, draft, "back");
  const { photos } = await finish(phone, draft);
  expect(photos).toMatchObject(
    STEP_IDS.map((step, index) => ({ step, index, skipped: step !== "back" })),
  );
});

test("Finish says what is missing, and needs no mileage", async () => {
  const { phone, draft } = await started();
  expect(await messageOf(phone.app.walkAround.finish(draft.id))).toMatch(/photo/);
  await shoot(phone, draft, "dashboard");
  expect(await messageOf(phone.app.walkAround.finish(draft.id))).toMatch(/fuel/);

  expect(await finish(phone, draft)).toMatchObject({ mileage: null, mileageSource: null });
});

test("a double tap on Finish makes one record", async () => {
  const { phone, draft } = await started();
  const { walkAround, stores } = phone.app;
  await pressShutter(phone, draft, "front");
  await walkAround.edit(draft.id, { fuel: "F" });
  const saved = [];
  stores.unsent.subscribe((unsent) => saved.push(...Object.keys(unsent)));

  await Promise.all([walkAround.finish(draft.id), walkAround.finish(draft.id)]);
  await walkAround.finish(draft.id);

  expect(saved).toEqual([draft.id]);
  expect(stores.drafts.all()).toEqual([]);
});

test("an edit that comes while Finish is saving takes no photo from the record", async () => {
  const { phone, draft } = await started();
  const extra = await shoot(phone, draft, "extra");
  await phone.app.walkAround.edit(draft.id, { fuel: "F" });
  const saving = createGate();
  const { setItem } = phone.hardware.storage;
  phone.hardware.storage.setItem = async (key, value) => {
    if (key.startsWith("unsent:")) await saving.pass();
    await setItem(key, value);
  };

  const finishing = phone.app.walkAround.finish(draft.id);
  await saving.reached;
  const editing = phone.app.walkAround.edit(draft.id, withoutPicture(extra.id));
  saving.open();
  await Promise.all([finishing, editing]);

  const { record } = phone.app.stores.unsent.get(draft.id);
  expect(filesOf(phone, draft)).toEqual(photoFilesOf(record));
});

test("a draft can change its kind, and keeps the location it was started at", async () => {
  const { store, phone, draft } = await started();
  const airport = await openStore(server, { manager: store.manager, name: "Airport" });
  await phone.app.refresh();
  await phone.app.account.switchLocation(airport.id);
  await phone.app.walkAround.edit(draft.id, { kind: "checkin" });
  await shoot(phone, draft, "front");

  expect(await finish(phone, draft)).toMatchObject({ kind: "checkin", locationId: store.id });
});

test("a draft stops at ten extras and fifty pins, and the server takes the fullest", async () => {
  const { store, phone, draft } = await started();
  for (const step of STEP_IDS) await shoot(phone, draft, step);
  const [photo] = latest(phone, draft).photos;
  for (let count = 0; count < LIMITS.pins; count++) {
    const { id } = await pin(phone, draft, photo.id, { note: "李".repeat(LIMITS.noteLength) });
    await pressShutter(phone, draft, "close_up", { damageId: id });
  }
  for (let count = 1; count < LIMITS.extraPhotos; count++) await shoot(phone, draft, "extra");
  const tenth = await shoot(phone, draft, "extra");

  expect(await messageOf(pin(phone, draft, photo.id))).toContain("50");
  expect(await messageOf(pressShutter(phone, draft, "extra"))).toContain("10");
  await shoot(phone, draft, "extra", { replacesId: tenth.id });

  const record = await finish(phone, draft);
  expect(filesOf(phone, draft)).toEqual(photoFilesOf(record));
  await phone.app.uploads.flush();
  expect(await onServer(store, record)).toMatchObject({ ...record, status: "uploaded" });
  expect(record.photos).toHaveLength(69);
});

test("discarding deletes the draft's files, even one that is being stamped", async () => {
  const { phone, draft } = await started();
  await shoot(phone, draft, "front");
  const stamping = holdUp(phone.hardware.images, "stamp");
  await pressShutter(phone, draft, "back");
  await stamping.reached;

  const discarding = phone.app.walkAround.discard(draft);
  stamping.open();
  await discarding;
  await phone.restart();

  expect(filesOf(phone, draft)).toEqual([]);
  expect(latest(phone, draft)).toBeUndefined();
});

test("discarding a draft that has just been finished deletes nothing", async () => {
  const { phone, draft } = await started();
  await shoot(phone, draft, "front");
  const record = await finish(phone, draft);
  await phone.app.walkAround.discard(draft);

  expect(unsentIds(phone)).toEqual([record.id]);
  expect(filesOf(phone, draft)).toEqual(photoFilesOf(record));
});

test("a draft is asked about after 24 hours", () => {
  const startedAgo = (hours) => ({ startedAt: subHours(new Date(), hours).toISOString() });
  expect([23, 24].map(startedAgo).map(isStale)).toEqual([false, true]);
});
