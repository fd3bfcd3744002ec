import { DAMAGE_COLORS, pinLayout, STEPS } from "@onceover/core";
import sharp from "sharp";
import { expect, near, test } from "../support/fixtures";
import { inspectionsOnServer } from "../support/history";
import { drawn, plainJpeg, readText } from "../support/pictures";
import { pixelsOf, placeIn } from "../support/pixels";

const GROUND = "#1FA37A";
const TOP_LEFT = "#FF00FF";

/** How a camera stores an upright picture under each EXIF orientation: mirrored, then turned. */
const STORED_AS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
] as const;

async function storedWith(orientation: number) {
  const [isMirrored, angle] = STORED_AS[orientation - 1];
  const shapes = `<rect width="900" height="600" fill="${GROUND}"/><rect x="90" y="60" width="180" height="120" fill="${TOP_LEFT}"/>`;
  const mirrored = await drawn(900, 600, shapes).flop(isMirrored).toBuffer();
  return sharp(mirrored).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();
}

test("each of the eight EXIF orientations comes out upright", async ({ phone, store }) => {
  await phone.start();
  await phone.aimAt(...(await Promise.all(STORED_AS.map((_, index) => storedWith(index + 1)))));
  await phone.walk(STEPS.slice(0, STORED_AS.length).map(({ name }) => name));
  await phone.enterReadings();
  await phone.finish();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();

  const [{ photos }] = await inspectionsOnServer(store);
  for (const { remotePath, width, height } of photos.slice(0, STORED_AS.length)) {
    const photo = await pixelsOf((await store.manager.get(remotePath)).bytes);
    expect([width, height, photo.width, photo.height]).toEqual([900, 600, 900, 600]);
    expect(placeIn({ x: 0, y: 0, width, height }, photo.find(TOP_LEFT))).toEqual(near(0.2, 0.2));
  }
});

for (const [shape, picture] of [
  ["landscape", () => storedWith(6)],
  ["portrait", () => plainJpeg(600, 900, GROUND)],
] as const) {
  test(`a pin on a ${shape} photo is at the same spot in the app and the PDF`, async ({
    phone,
  }) => {
    await phone.start();
    await phone.aimAt(await picture());
    // Far enough on to print after page 1, which has its crop and the legend.
    await phone.walk(["Trunk"]);
    await phone.enterReadings();
    await phone.tap("Mark damage: Trunk");
    await phone.dropPin("Trunk", 0.25, 0.75, "Dent");
    await phone.savePin();
    await phone.settle();
    const inApp = await phone.page.screenshot();
    await phone.tap("Back to review");
    await phone.finish();

    for (const shown of [inApp, (await phone.sharePdf()).png(2)]) {
      const pixels = await pixelsOf(shown);
      const [photo, pin] = [pixels.find(GROUND), pixels.find(DAMAGE_COLORS.dent.fill)];
      // The number is at the ring's upper right, so the opposite edges are the ring's own.
      const size = 2 * pinLayout({ x: 0.25, y: 0.75 }, photo).ring.radius;
      const ring = { x: pin.x, y: pin.y + pin.height - size, width: size, height: size };
      expect(placeIn(photo, ring)).toEqual(near(0.25, 0.75));
    }
  });
}

test("photos are JPEG 80 within 2000 px, never enlarged, with a stamp that reads on snow and at night", async ({
  phone,
  store,
}) => {
  await phone.start();
  await phone.aimAt(
    await plainJpeg(4000, 3000, "white"),
    await plainJpeg(2400, 3200, "black"),
    await plainJpeg(1000, 750, "gray"),
  );
  await phone.walk(STEPS.slice(0, 3).map(({ name }) => name));
  await phone.enterReadings();
  await phone.finish();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();

  const [{ photos }] = await inspectionsOnServer(store);
  const sizes = [
    [2000, 1500],
    [1500, 2000],
    [1000, 750],
  ];
  for (const [index, [width, height]] of sizes.entries()) {
    const { bytes } = await store.manager.get(photos[index].remotePath);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width, height });
    expect(await readText(phone, bytes)).toBe(photos[index].stampText.replace(/[ ·]/g, ""));
    // The standard brightness table starts 16, 11, 12, 14, and quality 80 takes two fifths of it.
    const table = bytes.indexOf(Buffer.from([0xff, 0xdb])) + 5;
    expect([...bytes.subarray(table, table + 4)]).toEqual([6, 4, 5, 6]);
  }
});

test("files that an earlier release's page stored are still there, also after a reload", async ({
  phone,
}) => {
  const names = ["a.jpg", "b.jpg", "c.pdf"];
  await phone.page.evaluate(async ([cached, ...others]) => {
    await (await caches.open("files")).put(`/kept%2F${cached}`, new Response(cached));
    const root = await navigator.storage.getDirectory();
    for (const name of others) {
      const file = await root.getFileHandle(`kept%2F${name}`, { create: true });
      await new Blob([name]).stream().pipeTo(await file.createWritable());
    }
  }, names);

  for (let launch = 0; launch < 2; launch++) {
    await phone.page.reload();
    await phone.button("Scan MVA").waitFor();
    const contents = await phone.page.evaluate(() => {
      const { list, readBase64 } = window.onceover.services.device.files;
      return Promise.all(list("kept").map(({ name }) => readBase64(`kept/${name}`).then(atob)));
    });
    expect(contents.sort()).toEqual(names);
  }
});
