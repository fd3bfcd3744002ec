import { afterAll, expect, test } from "vitest";
import { openDatabase } from "../../src/config/database";
import { createDiskMedia } from "../../src/media";
import { idsOf, refusal, suiteServer } from "../suite";
import { bearer, createClient, ok, silentLogger, sha256 } from "../support";
import { restoreReleasedData } from "../support/releasedData";

const released = await restoreReleasedData();
const database = await openDatabase(released.databaseUrl, silentLogger);
afterAll(() => database.close().then(released.remove));
const server = await suiteServer({
  storage: "memory",
  models: database.models,
  media: createDiskMedia(released.mediaDirectory),
  clock: () => new Date(released.frozenAt),
});
const manager = createClient(server.url, bearer(released.token));

test.each(Object.entries(released.answers))(
  "%s still answers all that it did",
  async (path, answer) => {
    expect(await ok(manager.get(path))).toMatchObject(answer);
  },
);

test.each(Object.entries(released.files))("%s still gives the same bytes", async (path, hash) => {
  expect(sha256((await manager.get(path)).bytes)).toBe(hash);
});

test("its car has its known damage, with the scratch that was pinned twice listed once", async () => {
  const [{ knownDamage }] = (await ok(manager.get("/vehicles"))).items;
  expect(knownDamage).toMatchObject([
    { type: "scratch", note: "<b>O'Neil & Søn</b> 李", recordedAt: "2026-03-05T14:30:02-08:00" },
    { type: "dent", inspectionId: released.resent.id },
  ]);
});

test("its check-in is found by its new dent, and is revised for the typo deleted before it", async () => {
  const found = await ok(manager.get("/inspections?newDamage=true"));
  expect(idsOf(found)).toEqual([released.resent.id]);
  expect(found.items[0]).toMatchObject({
    previousMileage: 485000,
    revised: { previousMileage: 48213 },
  });
});

test("fields that the old server dropped are kept when the record comes again, and count", async () => {
  const [{ knownDamage }] = (await ok(manager.get("/vehicles"))).items;
  const [scratch, dent] = knownDamage;
  const dropped = {
    agreement: "RA-204518",
    existingDamage: [scratch],
    clearedDamageIds: [scratch.id],
  };
  const send = (change) => manager.post("/inspections", { ...released.resent, ...change });

  expect(await send({ ...dropped, mileage: 1 })).toMatchObject(refusal(409, "record_changed"));
  expect(await ok(send({}))).toMatchObject({ agreement: null });
  expect(await ok(send(dropped))).toMatchObject(dropped);
  // With a list of existing damage, its own scratch is no longer taken for the first one.
  expect((await ok(manager.get("/vehicles"))).items[0].knownDamage).toMatchObject([
    { id: released.resent.damages[0].id },
    dent,
  ]);
  expect(await send({ ...dropped, agreement: "RA-1" })).toMatchObject(
    refusal(409, "record_changed"),
  );
});
