import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  closeUpOf,
  freshPin,
  possibleDuplicates,
  reopenedPin,
  withCleared,
  withOpenPin,
  withoutCloseUp,
} from "@/services/walkAround";
import { finish, latest, pin, pressShutter, shoot, start } from "../support";
import { suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

/** A check-in with no signal, of a car that went out with a dent at (0.25, 0.75) of its front. */
async function checkInOffline() {
  const { phone } = await newStore();
  phone.goOffline();
  const checkOut = await start(phone);
  const known = await pin(phone, checkOut, (await shoot(phone, checkOut, "front")).id);
  await finish(phone, checkOut);

  const checkIn = await start(phone, "A12345", "checkin");
  const front = await shoot(phone, checkIn, "front");
  const draft = () => latest(phone, checkIn);
  const edit = (change) => phone.app.walkAround.edit(checkIn.id, change);
  const open = freshPin(draft(), { id: randomUUID(), photoId: front.id, x: 0.4, y: 0.6 });
  return { phone, known, draft, edit, open };
}

test("a pin is asked about known damage at its spot, unless that has been cleared", async () => {
  const { phone, known, draft, edit, open } = await checkInOffline();
  const back = await shoot(phone, draft(), "back");
  expect(possibleDuplicates(draft(), open)).toMatchObject([{ id: known.id }]);
  for (const change of [{ x: 0.41 }, { photoId: back.id }, { differsFromIds: [known.id] }])
    expect(possibleDuplicates(draft(), { ...open, ...change })).toEqual([]);

  await edit(withCleared(known.id, true));
  expect(possibleDuplicates(draft(), open)).toEqual([]);
});

test("a pin is saved only with both choices made, and keeps its close-up until that is removed", async () => {
  const { phone, draft, edit, open } = await checkInOffline();
  await edit(withOpenPin({ ...open, type: "chip" }));
  await edit(withOpenPin({ ...open, isNew: true }));
  expect(draft().damages).toEqual([]);

  await edit(withOpenPin({ ...open, type: "chip", isNew: true }));
  const closeUp = await shoot(phone, draft(), "close_up", { damageId: open.id });
  await edit(withOpenPin({ ...reopenedPin(draft(), open.id), note: " Hood " }));
  expect(draft().damages).toMatchObject([
    { type: "chip", note: "Hood", closeUpPhotoId: closeUp.id },
  ]);

  await pressShutter(phone, draft(), "close_up", { damageId: open.id });
  await edit(withoutCloseUp(open.id));
  await phone.app.walkAround.processPending(draft().id);
  expect(closeUpOf(draft(), open.id)).toBeUndefined();
  expect(draft().photos).toMatchObject([{ step: "front" }]);
});
