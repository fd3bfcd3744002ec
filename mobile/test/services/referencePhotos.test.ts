import { takenPhotos } from "@onceover/core";
import { expect, test } from "vitest";
import { referencePaths, REFERENCES_FOLDER } from "@/services/paths";
import { KEPT_FREE_BYTES, REFERENCES_BUDGET_BYTES } from "@/services/referencePhotos/budget";
import { hire, ok } from "../../../backend/test/support";
import { finish, inspectAndUpload, isFile, pin, shoot, start } from "../support";
import { eventually, filesOf, sharedReport, suiteWorld } from "./suite";

const { newStore, teammatePhone, phoneOf, server } = await suiteWorld();

async function twoPhones() {
  const { store, phone } = await newStore();
  return { store, phone, garage: await teammatePhone(store) };
}

const fetched = ({ disk }) => disk.pathsUnder(REFERENCES_FOLDER);
const stepsFetched = ({ disk }, record) =>
  takenPhotos(record.photos)
    .filter(({ id }) => disk.files.exists(referencePaths(record.id).photo(id)))
    .map(({ step }) => step);
const isDownload = ({ route }) => route.startsWith("GET /inspections/");

async function downloadsAtSync(phone) {
  phone.calls.length = 0;
  await phone.app.sync();
  return phone.calls.filter(isDownload);
}

/** Photographs the front and the back, and marks one of them. */
async function inspectMarking(phone, kind, marked: string, mark = {}) {
  const draft = await start(phone, "A12345", kind);
  await phone.app.walkAround.confirmPrevious(draft).catch(() => {});
  for (const step of ["front", "back"] as const) {
    const photo = await shoot(phone, draft, step);
    if (step === marked) await pin(phone, draft, photo.id, mark);
  }
  const record = await finish(phone, draft, 48213);
  await phone.app.uploads.flush();
  return record;
}

test("a phone fetches a teammate's check-out once, and keeps only its damage when the car is back", async () => {
  const { phone, garage } = await twoPhones();
  const out = await inspectMarking(phone, "checkout", "back");

  await garage.app.sync();
  expect(stepsFetched(garage, out)).toEqual(["front", "back"]);
  expect(garage.app.imageSources.photo(out, out.damages[0].photoId, "full")).toMatchObject({
    isRemote: false,
    sharperUri: expect.stringMatching(`/files/${out.damages[0].photoId}$`),
  });
  await garage.restart();
  expect(await downloadsAtSync(garage)).toEqual([]);
  await phone.app.sync();
  expect(stepsFetched(phone, out)).toEqual([]);

  await inspectAndUpload(phone, { kind: "checkin" });
  expect(await downloadsAtSync(garage)).toEqual([]);
  expect(stepsFetched(garage, out)).toEqual(["back"]);
});

test("a check-in with no signal prints what was fetched, even if the report is made late", async () => {
  const { phone, garage } = await twoPhones();
  const out = await inspectMarking(phone, "checkout", "back");
  await garage.app.sync();
  garage.goOffline();
  const back = await inspectMarking(garage, "checkin", "front", { isNew: true });
  await inspectAndUpload(phone, { kind: "checkin" });
  garage.goOnline();
  await garage.app.refresh();
  await garage.app.referencePhotos.fetchAhead();

  const front = referencePaths(out.id).photo(takenPhotos(out.photos)[0].id);
  expect(await sharedReport(garage, back)).toContain(await garage.disk.files.readBase64(front));
});

test("a draft that is started online fetches last time's photos, though the car was not out", async () => {
  const { phone, garage } = await twoPhones();
  const last = await inspectAndUpload(phone, { kind: "checkin" });
  await start(garage);
  await eventually(() => expect(stepsFetched(garage, last)).toEqual(["front_driver_corner"]));
});

test("photos that reach the server after their record are fetched when they do", async () => {
  const { phone, garage } = await twoPhones();
  phone.interfere(413, isFile);
  const out = await inspectAndUpload(phone);
  expect(await downloadsAtSync(garage)).toHaveLength(1);

  phone.goOnline();
  await phone.app.uploads.retry([out.id]);
  await garage.app.sync();
  expect(stepsFetched(garage, out)).toHaveLength(1);
});

test("a photo that the server cannot give holds up no other, and a portal's page is never kept", async () => {
  const { phone, garage } = await twoPhones();
  const older = await inspectAndUpload(phone, { mva: "B77777" });
  const broken = await inspectAndUpload(phone);
  garage.interfere(200, isDownload);
  await garage.app.sync();
  expect(fetched(garage)).toEqual([]);

  garage.interfere(503, ({ route }) => route.includes(`${broken.id}/files`));
  await garage.app.sync();
  expect([broken, older].map((record) => stepsFetched(garage, record).length)).toEqual([0, 1]);
  expect(await downloadsAtSync(garage)).toEqual([]);
});

test("the newest cars get the 150 MB, and give it up before the phone runs out of room", async () => {
  const { phone, garage } = await twoPhones();
  const padding = Buffer.alloc(REFERENCES_BUDGET_BYTES / 11);
  const { downloadPhoto } = garage.app.api;
  garage.app.api.downloadPhoto = (...photo) => downloadPhoto(...photo).then(() => padding);
  const cars = [];
  async function checkOut(count: number) {
    for (let left = count; left > 0; left--)
      cars.unshift(await inspectAndUpload(phone, { mva: `CAR${100 + cars.length}` }));
    await garage.app.sync();
    return cars.map((record) => stepsFetched(garage, record).length).join("");
  }

  expect(await checkOut(11)).toBe("11111111110");
  expect(await checkOut(2)).toBe("1111111111000");
  expect(await downloadsAtSync(garage)).toEqual([]);

  const own = await inspectAndUpload(garage, { kind: "checkin" });
  const ownFiles = filesOf(garage, own);
  garage.disk.freeBytes = KEPT_FREE_BYTES - REFERENCES_BUDGET_BYTES;
  expect(await downloadsAtSync(garage)).toEqual([]);
  expect([fetched(garage), filesOf(garage, own)]).toEqual([[], ownFiles]);
});

test.each([
  [
    "its inspection is deleted",
    ({ store, out }) => ok(store.manager.delete(`/inspections/${out.id}`)),
  ],
  [
    "the user is removed",
    ({ store, member }) => ok(store.manager.delete(`/locations/${store.id}/members/${member.id}`)),
  ],
  ["the user signs out", ({ garage }) => garage.app.account.signOut()],
])("what was fetched leaves the phone when %s", async (_when, act) => {
  const { store, phone } = await newStore();
  const member = await hire(server, store);
  const garage = await phoneOf(member);
  const out = await inspectMarking(phone, "checkout", "back");
  await garage.app.sync();
  expect(fetched(garage)).toHaveLength(3);

  await act({ store, member, garage, out });
  await garage.app.sync();
  expect(fetched(garage)).toEqual([]);
});
