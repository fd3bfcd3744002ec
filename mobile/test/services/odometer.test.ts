import sharp from "sharp";
import { expect, test } from "vitest";
import { readOdometerPhoto } from "@/services/photos/odometer";
import { lineAt, recognized } from "../../../core/test/support/recognized";
import { createDisk } from "../support/disk";
import { createImages, photograph } from "../support/pictures";

const PHOTO = { path: "car/dashboard.jpg", width: 400, height: 300 };
const TEXT = recognized([lineAt(150, 200, "48213")]);

async function phoneWith(recognize) {
  const disk = createDisk();
  await disk.files.write(PHOTO.path, await photograph(PHOTO));
  const recognizeText = async (uri: string) => recognize(await sharp(disk.bytesAt(uri)).metadata());
  return { ...disk, images: createImages(disk), recognizeText };
}

test("the recognizer gets the photo and then its crops, and no crop stays on the phone", async () => {
  const heights = [];
  const phone = await phoneWith(({ width, height }) => {
    const wholeCrop = { text: "48213", frame: { left: 0, top: 0, width, height }, elements: [] };
    return heights.push(height) === 1 ? TEXT : recognized([wholeCrop]);
  });
  expect((await readOdometerPhoto(phone, PHOTO, null)).value).toBe(48213);
  expect(new Set(heights).size).toBe(3);
  expect(phone.pathsUnder("car")).toEqual([PHOTO.path]);
});

test("a crop that the recognizer fails on does not stay either", async () => {
  const phone = await phoneWith(({ height }) =>
    height === PHOTO.height ? TEXT : Promise.reject(new Error("Out of memory")),
  );
  await expect(readOdometerPhoto(phone, PHOTO, null)).rejects.toThrow("Out of memory");
  expect(phone.pathsUnder("car")).toEqual([PHOTO.path]);
});
