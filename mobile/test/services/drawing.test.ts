import sharp from "sharp";
import { expect, test } from "vitest";
import { STAMPED } from "@/services/photos/sizes";
import { drawing } from "../../../dev/server/pictures";

const RED_SQUARE = { left: 200, top: 100, width: 400, height: 400 };

const photo = await sharp(
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="white"/>
    <rect x="200" y="100" width="400" height="400" fill="red"/></svg>`),
)
  .jpeg({ quality: 100 })
  .toBuffer();

const colorAt = async (jpeg, left, top) => [
  ...(await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];
const about = (...color) => color.map((channel) => expect.closeTo(channel, -1));

test("each crop shows its region at its own size, plain, inverted or blurred", async () => {
  const edge = { left: 150, top: 200, width: 100, height: 100 };
  const size = { width: 100, height: 100 };
  const [squeezed, inverted, plain, blurred] = await drawing.crop(photo, [
    { region: RED_SQUARE, size: { width: 30, height: 60.4 }, quality: 1 },
    { region: edge, size, quality: 1, invert: true },
    { region: edge, size, quality: 1 },
    { region: edge, size, quality: 1, blur: 8 },
  ]);

  expect(await sharp(squeezed).metadata()).toMatchObject({ width: 30, height: 60 });
  expect(await colorAt(squeezed, 15, 30)).toEqual(about(255, 0, 0));
  expect(await colorAt(inverted, 25, 50)).toEqual(about(0, 0, 0));
  expect(await colorAt(inverted, 75, 50)).toEqual(about(179, 179, 179));
  expect(await colorAt(plain, 44, 50)).toEqual(about(255, 255, 255));
  expect((await colorAt(blurred, 44, 50))[1]).toBeLessThan(220);
});

test("the stamp is on the photo and on its small copy", async () => {
  const { full, small } = await drawing.stamp(photo, "A12345", STAMPED);

  expect(await sharp(small).metadata()).toMatchObject({ width: 1000, height: 750 });
  expect(Math.max(...(await colorAt(full, 1172, 852)))).toBeLessThan(80);
  expect(Math.max(...(await colorAt(small, 977, 710)))).toBeLessThan(80);
});

test("the stamp's white letters lend a black photo neither light nor edges", async () => {
  const black = await sharp(photo).linear(0).toBuffer();

  const [ofWhite, ofBlack] = await Promise.all(
    [photo, black].map((each) => drawing.stamp(each, "A12345", STAMPED)),
  );

  expect(ofWhite.measured.litShare).toBe(1);
  expect(ofBlack.measured).toEqual({ litShare: 0, sharpness: 0 });
});
