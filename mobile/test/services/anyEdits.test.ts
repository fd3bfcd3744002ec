import { DAMAGE_TYPES, STEP_IDS, takenPhotos } from "@onceover/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { UserFacingError } from "@/services/errors";
import {
  pictures,
  picturesOf,
  withoutPicture,
  withoutPin,
  withPinChanged,
  withSkipped,
} from "@/services/walkAround";
import { finish, latest, pin, pressShutter, shoot, start } from "../support";
import { filesOf, onServer, photoFilesOf, suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

const NO_IMAGE = Buffer.from("not a picture");

/** Each does nothing when the draft holds nothing to do it to. */
const ACTIONS = {
  shoot: ({ press, step }) => press(step),
  shootNoImage: ({ press, step }) => press(step, { bytes: NO_IMAGE }),
  shootNothing: ({ press, step }) => press(step, { bytes: Buffer.alloc(0) }),
  skip: ({ edit, step }) => edit(withSkipped(step)),
  addExtra: ({ press }) => press("extra"),
  retakeExtra: ({ press, extra }) => extra && press("extra", { replacesId: extra.id }),
  deleteExtra: ({ edit, extra }) => extra && edit(withoutPicture(extra.id)),
  addPin: ({ phone, draft, picture }) => pin(phone, draft, picture.id),
  changePin: ({ edit, damage, change }) => damage && edit(withPinChanged(damage.id, change)),
  deletePin: ({ edit, damage }) => damage && edit(withoutPin(damage.id)),
  closeUp: ({ phone, draft, damage }) =>
    damage && pressShutter(phone, draft, "close_up", { damageId: damage.id }),
  pause: ({ phone, draft }) => phone.app.walkAround.processPending(draft.id).catch(() => {}),
  restart: ({ phone }) => phone.restart().then(() => phone.app.walkAround.resumePending()),
};

const fraction = fc.nat(1000).map((thousandths) => thousandths / 1000);

const move = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), "addPin", "closeUp"),
  // Few steps, so that retakes are common.
  step: fc.constantFrom(...STEP_IDS.slice(-3)),
  choice: fc.nat(20),
  canStamp: fc.boolean(),
  change: fc.record({
    x: fraction,
    y: fraction,
    type: fc.constantFrom(...DAMAGE_TYPES),
    note: fc.string({ unit: "binary" }),
  }),
});

async function play(phone, draft, { action, choice, ...given }) {
  const now = latest(phone, draft);
  const anyOf = (list) => list[choice % list.length];
  try {
    await ACTIONS[action]({
      ...given,
      phone,
      draft,
      press: (step, options) => pressShutter(phone, draft, step, options),
      edit: (change) => phone.app.walkAround.edit(draft.id, change),
      picture: anyOf(pictures(now)),
      extra: anyOf(picturesOf(now, "extra")),
      damage: anyOf(now.damages),
    });
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
  }
}

const idsOf = (entries) => entries.map(({ id }) => id);

test("any edits finish into what was on screen, which the server takes, with no stray file", async () => {
  const { store, phone } = await newStore();
  const { images } = phone.hardware;
  const { stamp } = images;

  await fc.assert(
    fc.asyncProperty(fc.array(move, { maxLength: 40, size: "max" }), async (moves) => {
      const draft = await start(phone);
      await shoot(phone, draft, "trunk");
      for (const each of moves) {
        images.stamp = each.canStamp ? stamp : () => Promise.reject(new Error("No memory"));
        await play(phone, draft, each);
      }
      images.stamp = stamp;
      await ACTIONS.pause({ phone, draft });
      for (const { id } of latest(phone, draft).shots)
        await phone.app.walkAround.skipUnreadable(draft.id, id);

      const seen = latest(phone, draft);
      const record = await finish(phone, draft);
      const closeUps = record.photos.filter(({ step }) => step === "close_up");
      expect(idsOf(takenPhotos(record.photos))).toEqual(idsOf(pictures(seen)));
      expect(record.damages).toEqual(seen.damages);
      expect(record.damages.flatMap(({ closeUpPhotoId }) => closeUpPhotoId ?? []).sort()).toEqual(
        idsOf(closeUps).sort(),
      );
      expect(filesOf(phone, record)).toEqual(photoFilesOf(record));

      await phone.app.uploads.flush();
      expect(await onServer(store, record)).toMatchObject({ ...record, status: "uploaded" });
    }),
    { numRuns: 60, endOnFailure: true },
  );
}, 300_000);
