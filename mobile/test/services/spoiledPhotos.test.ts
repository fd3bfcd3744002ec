import { takenPhotos } from "@onceover/core";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { errorMessage } from "@/services/errors";
import { photoPaths } from "@/services/paths";
import { pictureOf, stepState } from "@/services/walkAround";
import { finish, latest, pin, pressShutter, shoot, start, wordsOn } from "../support";
import { eventually, filesOf, messageOf, photoFilesOf, suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

const NO_IMAGE = { bytes: Buffer.from("not a picture") };

async function withBackPhoto() {
  const { phone } = await newStore();
  const draft = await start(phone);
  return { phone, draft, back: await shoot(phone, draft, "back") };
}

test("an empty file is refused at the shutter, by its step's name", async () => {
  const { phone, draft } = await withBackPhoto();

  expect(await messageOf(pressShutter(phone, draft, "front", { bytes: Buffer.alloc(0) }))).toBe(
    "Front: that picture could not be read. Take it again.",
  );
  expect(stepState(latest(phone, draft), "front")).toBe("open");
  expect(filesOf(phone, draft)).toEqual(photoFilesOf(latest(phone, draft)));
  expect(takenPhotos((await finish(phone, draft)).photos)).toHaveLength(1);
});

test("dark and blurred photos are marked, and hold nothing up", async () => {
  const { phone, draft } = await withBackPhoto();
  const tiles = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <pattern id="tile" width="0.2" height="0.2"><rect width="80" height="60" fill="silver"/></pattern>
    <rect width="800" height="600" fill="url(#tile)"/></svg>`;
  const scene = await sharp(Buffer.from(tiles)).jpeg().toBuffer();
  const problemOf = async (bytes) => (await shoot(phone, draft, "extra", { bytes })).problem;

  expect(await problemOf(scene)).toBeNull();
  // The white stamp is no part of what is judged.
  expect(await problemOf(await sharp(scene).linear(0.2).toBuffer())).toBe("dark");
  expect(await problemOf(await sharp(scene).blur(8).toBuffer())).toBe("blurred");
  expect(takenPhotos((await finish(phone, draft)).photos)).toHaveLength(4);
});

describe("a shot that cannot be decoded", () => {
  test.for(["resize", "stamp"])(
    "is kept when memory runs out in %s, and works later",
    async (job) => {
      const { phone, draft } = await withBackPhoto();
      const { images } = phone.hardware;
      const working = images[job];
      images[job] = () => Promise.reject(new Error("OutOfMemoryError"));
      await pressShutter(phone, draft, "front", { words: ["the only copy"] });

      const toast = () =>
        errorMessage(phone.app.stores.runtime.getState().backgroundFailure?.error);
      await eventually(() => expect(toast()).toMatch(/^Front: that picture could not be read/));
      expect(pictureOf(latest(phone, draft), "front").problem).toBe("unreadable");
      expect(await messageOf(finish(phone, draft))).toBe(toast());

      await phone.restart();
      images[job] = working;
      const [front] = takenPhotos((await finish(phone, draft)).photos);
      const stamped = await phone.disk.files.read(photoPaths(draft, front.id).stamped);
      expect(wordsOn(stamped)).toContain("the only copy");
    },
  );

  test("can be skipped, which brings back the photo that it was to replace and its pins", async () => {
    const { phone, draft, back } = await withBackPhoto();
    const dent = await pin(phone, draft, back.id);
    await pressShutter(phone, draft, "back", NO_IMAGE);
    await pressShutter(phone, draft, "extra", NO_IMAGE);

    for (const name of [/^Back: /, /^Extra photo 1: /]) {
      expect(await messageOf(finish(phone, draft))).toMatch(name);
      await phone.app.walkAround.skipUnreadable(draft.id, latest(phone, draft).shots[0].id);
    }
    const record = await finish(phone, draft);
    expect(takenPhotos(record.photos)).toMatchObject([{ id: back.id }]);
    expect(record.damages).toEqual([dent]);
    expect(filesOf(phone, draft)).toEqual(photoFilesOf(record));
  });
});
