import { describe, expect, test } from "vitest";
import { rentalNotes } from "@/locales/mileageWording";
import {
  agreementOf,
  checkOutAgreement,
  newDamageDefault,
  withCleared,
} from "@/services/walkAround";
import {
  finish,
  getCached,
  inspect,
  inspectAndUpload,
  latest,
  pin,
  shoot,
  start,
} from "../support";
import { suiteWorld } from "./suite";

const { newStore, teammatePhone } = await suiteWorld();

async function inReview(phone, kind) {
  const draft = await start(phone, "A12345", kind);
  const photo = await shoot(phone, draft, "front");
  await phone.app.refresh();
  return { draft: latest(phone, draft), photo };
}

/** A scratched car goes out under an agreement, and a teammate's phone has synced since. */
async function afterCheckOut() {
  const { store, phone: first } = await newStore();
  const { draft, photo } = await inReview(first, "checkout");
  const scratch = await pin(first, draft, photo.id, { type: "scratch" });
  await first.app.walkAround.edit(draft.id, { typedAgreement: "RA-204518" });
  await finish(first, draft, 48213);
  await first.app.uploads.flush();
  return { first, scratch, phone: await teammatePhone(store) };
}

test("damage is carried into every inspection, with or without signal, until it is cleared", async () => {
  const { first, phone, scratch } = await afterCheckOut();
  phone.goOffline();
  await phone.restart();
  const checkIn = await inReview(phone, "checkin");
  const dent = await pin(phone, checkIn.draft, checkIn.photo.id, { isNew: true });
  expect((await finish(phone, checkIn.draft)).existingDamage).toMatchObject([{ id: scratch.id }]);

  const { draft } = await inReview(phone, "checkout");
  for (const [{ id }, isCleared] of [
    [dent, true],
    [scratch, true],
    [dent, false],
  ]) {
    await phone.app.walkAround.edit(draft.id, withCleared(id, isCleared));
  }
  expect(await finish(phone, draft)).toMatchObject({
    existingDamage: [{ id: scratch.id }, { id: dent.id }],
    clearedDamageIds: [scratch.id],
  });
  expect(getCached(phone).vehicle.knownDamage).toMatchObject([{ id: dent.id }]);

  phone.goOnline();
  await phone.app.uploads.flush();
  expect((await inspect(first)).existingDamage).toMatchObject([{ id: dent.id }]);
});

describe("a check-in after a check-out", () => {
  test("inherits its agreement, also if the signal then goes, and its pins start as New", async () => {
    const { phone } = await afterCheckOut();
    const { draft } = await inReview(phone, "checkin");
    expect(newDamageDefault(draft)).toBe("on");
    phone.goOffline();
    expect(await finish(phone, draft)).toMatchObject({
      agreement: "RA-204518",
      previousMileageOffline: true,
    });
  });

  test("that is not confirmed is only offered the agreement, and has to choose", async () => {
    const { phone } = await afterCheckOut();
    phone.goOffline();
    const { draft } = await inReview(phone, "checkin");
    expect([agreementOf(draft), checkOutAgreement(draft), newDamageDefault(draft)]).toEqual([
      null,
      "RA-204518",
      "ask",
    ]);
  });

  test.for([
    ["ra 204518", "on", []],
    ["RA-300001", "off", [expect.stringMatching(/another rental, RA-204518/)]],
  ])("under the agreement %s has New %s", async ([typedAgreement, isNew, notes]) => {
    const { phone } = await afterCheckOut();
    const { draft } = await inReview(phone, "checkin");
    await phone.app.walkAround.edit(draft.id, { typedAgreement });
    expect(newDamageDefault(latest(phone, draft))).toBe(isNew);
    expect(rentalNotes(await finish(phone, draft), String)).toEqual(notes);
  });
});

test("a first check-out has no New damage, even if it was begun as a check-in", async () => {
  const { phone } = await newStore();
  const { draft, photo } = await inReview(phone, "checkin");
  await pin(phone, draft, photo.id, { isNew: true });
  await phone.app.walkAround.edit(draft.id, { kind: "checkout" });
  expect((await finish(phone, draft)).damages).toMatchObject([{ isNew: false }]);
});

test.for([
  ["checkin", "delivered", "No check-out was recorded here"],
  ["checkin", "lostRequest", "This phone knew of no check-out"],
  ["checkout", "delivered", "No check-in was recorded here"],
])("a second %s in a row, with requests %s, says: %s", async ([kind, outcome, words]) => {
  const { phone } = await newStore();
  await inspectAndUpload(phone, { kind });
  phone.interfere(outcome);
  expect(rentalNotes(await inspect(phone, { kind }), String)).toEqual([
    expect.stringContaining(words),
  ]);
});
