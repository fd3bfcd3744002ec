import { takenPhotos } from "@onceover/core";
import { expect, test } from "vitest";
import { errorMessage } from "@/services/errors";
import { withSkipped } from "@/services/walkAround";
import {
  ANDROID_LIMITS,
  createDisk,
  finish,
  inspect,
  latest,
  pin,
  pressShutter,
  getCached,
  shoot,
  start,
} from "../support";
import {
  fetchHistory,
  filesOf,
  messageOf,
  onServer,
  photoFilesOf,
  suiteWorld,
  unsentIds,
} from "./suite";

const { newStore, teammatePhone } = await suiteWorld();

const DISK_FULL = /storage is full/;

/** A walk-around by someone who, told that the disk is full, frees space and taps again. */
async function walkAndInsist(phone) {
  const { walkAround, reports } = phone.app;
  const insist = (action) =>
    action().catch((error) => {
      expect(errorMessage(error)).toMatch(DISK_FULL);
      phone.disk.isFullFor = () => false;
      return action();
    });

  const draft = await insist(() => start(phone));
  await insist(() => pressShutter(phone, draft, "front"));
  await insist(() => pressShutter(phone, draft, "front"));
  await insist(() => walkAround.edit(draft.id, withSkipped("back")));
  await insist(() => pressShutter(phone, draft, "dashboard", { words: ["48213"] }));
  await insist(() => walkAround.processPending(draft.id));
  const dent = await insist(() => pin(phone, draft, latest(phone, draft).photos[0].id));
  await insist(() => pressShutter(phone, draft, "close_up", { damageId: dent.id }));
  const record = await insist(() => finish(phone, draft));
  await insist(() => reports.share(record));
  return record;
}

test("a disk that fills at any write says so, and the inspection still ends whole", async () => {
  const { store, phone } = await newStore();
  let writesThatFit = 0;
  for (let hasFilled = true; hasFilled; writesThatFit++) {
    let writes = 0;
    phone.disk.isFullFor = () => ++writes > writesThatFit;
    const record = await walkAndInsist(phone);
    hasFilled = writes > writesThatFit;
    phone.disk.isFullFor = () => false;

    await phone.restart();
    await phone.app.uploads.flush();
    const inspection = await onServer(store, record);
    expect(inspection).toMatchObject({ status: "uploaded", mileage: 48213, damages: [{}] });
    const steps = takenPhotos(inspection.photos).map(({ step }) => step);
    expect(steps).toEqual(["front", "dashboard", "close_up"]);
    const photoFiles = filesOf(phone, record).filter((path) => path.endsWith(".jpg"));
    expect(photoFiles).toEqual(photoFilesOf(record));
    expect(phone.app.stores.drafts.all()).toEqual([]);
  }
  expect(writesThatFit).toBeGreaterThan(25);
}, 300_000);

test("a shot that cannot be saved leaves the draft as it was, on screen and on disk", async () => {
  const { phone } = await newStore();
  phone.goOffline();
  const draft = await start(phone);
  await shoot(phone, draft, "front");
  const before = latest(phone, draft);

  phone.disk.isFullFor = (name) => name.startsWith("draft:");
  expect(await messageOf(pressShutter(phone, draft, "front"))).toMatch(DISK_FULL);
  expect(latest(phone, draft)).toEqual(before);
  expect(filesOf(phone, draft)).toEqual(photoFilesOf(before));
  await phone.restart();
  expect(latest(phone, draft)).toEqual(before);
});

test("a saved record ends its draft, even if the draft cannot be deleted", async () => {
  const { phone } = await newStore();
  phone.disk.isFullFor = (name) => name.startsWith("journal of draft:");
  const record = await inspect(phone);
  expect(latest(phone, record)).toBeUndefined();

  await phone.restart();
  expect(latest(phone, record)).toBeUndefined();
  await phone.app.uploads.flush();
  await phone.app.account.signOut();
  await phone.restart();
  expect(latest(phone, record)).toBeUndefined();
});

test("a draft that could not be deleted at Finish goes with its upload", async () => {
  const { phone } = await newStore();
  phone.disk.isFullFor = (name) => name.startsWith("journal of draft:");
  await inspect(phone);
  phone.disk.isFullFor = () => false;

  await phone.app.uploads.flush();
  await phone.app.account.signOut();
  await phone.restart();
  expect([phone.app.stores.drafts.all(), unsentIds(phone)]).toEqual([[], []]);
});

test("storage that is full to Android's limit still uploads, which is what frees it", async () => {
  const limits = { ...ANDROID_LIMITS };
  const { store, phone } = await newStore(createDisk(limits));
  const record = await inspect(phone);
  limits.totalBytes = phone.disk.storedBytes;

  await phone.app.uploads.flush();

  expect((await onServer(store, record)).status).toBe("uploaded");
  expect(unsentIds(phone)).toEqual([]);
  expect(getCached(phone).history.previousMileage).toBe(48213);
});

test("a full disk still opens the app and shows the server's list", async () => {
  const { store, phone } = await newStore();
  const [deleted, kept] = [await inspect(phone), await inspect(phone)];
  await phone.app.uploads.flush();
  const teammate = await teammatePhone(store);
  await fetchHistory(teammate);
  await phone.app.history.delete(deleted);

  teammate.disk.isFullFor = () => true;
  await teammate.restart();
  expect((await fetchHistory(teammate)).items).toMatchObject([{ id: kept.id }]);
});
