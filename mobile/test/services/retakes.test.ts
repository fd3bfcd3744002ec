import { describe, expect, test } from "vitest";

import { photoPaths } from "@/services/paths";
import { pictureOf, picturesOf, withoutPicture, withoutPin } from "@/services/walkAround";
import { finish, latest, pin, pressShutter, shoot, start, wordsOn } from "../support";
import { filesOf, holdUp, messageOf, photoFilesOf, suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

/** A draft whose front photo has a dent marked on it. */
async function withDent() {
  const { phone } = await newStore();
  const draft = await start(phone);
  const front = await shoot(phone, draft, "front");
  return { phone, draft, front, dent: await pin(phone, draft, front.id) };
}

function failToStamp({ hardware: { images } }, word) {
  const { stamp } = images;
  images.stamp = (jpeg, ...rest) =>
    wordsOn(jpeg).includes(word) ? Promise.reject(new Error("No memory")) : stamp(jpeg, ...rest);
}

const wordsOnPhoto = async (phone, record, id) =>
  wordsOn(await phone.disk.files.read(photoPaths(record, id).stamped));

describe("a retake", () => {
  test("replaces the photo, and removes its pins, close-ups and files", async () => {
    const { phone, draft, front, dent } = await withDent();
    await pressShutter(phone, draft, "close_up", { damageId: dent.id });
    const retaken = await shoot(phone, draft, "front");

    expect(retaken.id).not.toBe(front.id);
    expect(latest(phone, draft)).toMatchObject({ photos: [retaken], damages: [] });
    expect(filesOf(phone, draft)).toEqual(photoFilesOf(latest(phone, draft)));
  });

  test("is the way past a shot that cannot be stamped", async () => {
    const { phone, draft } = await withDent();
    failToStamp(phone, "second");
    await pressShutter(phone, draft, "front", { words: ["second"] });
    expect(await messageOf(finish(phone, draft))).toMatch(/again/);

    await pressShutter(phone, draft, "front", { words: ["third"] });
    const { id } = pictureOf(latest(phone, draft), "front");
    const record = await finish(phone, draft);

    expect(record.photos.filter(({ skipped }) => !skipped)).toMatchObject([{ id }]);
    expect(await wordsOnPhoto(phone, record, id)).toContain("third");
  });

  test("of an extra keeps its place among the extras, also while it is being stamped", async () => {
    const { phone, draft } = await withDent();
    const first = await shoot(phone, draft, "extra");
    const second = await shoot(phone, draft, "extra");
    await pressShutter(phone, draft, "extra", { replacesId: first.id, words: ["again"] });
    expect(picturesOf(latest(phone, draft), "extra")).toMatchObject([
      { replacesId: first.id },
      second,
    ]);
    await phone.app.walkAround.processPending(draft.id);

    const [retaken, ...others] = picturesOf(latest(phone, draft), "extra");
    expect(await wordsOnPhoto(phone, draft, retaken.id)).toContain("again");
    expect(others).toEqual([second]);
  });

  test("that is deleted before it is stamped brings back no earlier take", async () => {
    const { phone, draft } = await withDent();
    await shoot(phone, draft, "extra");
    const extras = () => picturesOf(latest(phone, draft), "extra");
    holdUp(phone.hardware.images, "resize");
    await pressShutter(phone, draft, "extra", { replacesId: extras()[0].id });
    await pressShutter(phone, draft, "extra", { replacesId: extras()[0].id });

    await phone.app.walkAround.edit(draft.id, withoutPicture(extras()[0].id));
    expect(extras()).toEqual([]);
  });
});

describe("a close-up", () => {
  test("is stamped like any photo, and goes with its pin", async () => {
    const { phone, draft, front, dent } = await withDent();
    await pressShutter(phone, draft, "close_up", { damageId: dent.id });
    await phone.app.walkAround.processPending(draft.id);
    const [{ closeUpPhotoId }] = latest(phone, draft).damages;
    expect((await wordsOnPhoto(phone, draft, closeUpPhotoId))[0]).toMatch(/^A12345 · \d{4}-/);

    await phone.app.walkAround.edit(draft.id, withoutPin(dent.id));
    expect(latest(phone, draft).photos).toEqual([front]);
    expect(filesOf(phone, draft)).toEqual(photoFilesOf(latest(phone, draft)));
  });

  test("taken again replaces one that could not be stamped", async () => {
    const { phone, draft, dent } = await withDent();
    failToStamp(phone, "blurred");
    await pressShutter(phone, draft, "close_up", { damageId: dent.id, words: ["blurred"] });
    await pressShutter(phone, draft, "close_up", { damageId: dent.id, words: ["sharp"] });

    const record = await finish(phone, draft);
    expect(await wordsOnPhoto(phone, record, record.damages[0].closeUpPhotoId)).toContain("sharp");
  });
});
