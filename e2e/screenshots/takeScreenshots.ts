import { writeFile } from "node:fs/promises";
import path from "node:path";
import { milliseconds } from "date-fns";
import sharp from "sharp";
import { LOGINS } from "../../dev/sample/logins";
import { expect, test } from "../support/fixtures";
import { drawn } from "../support/pictures";

const DOCS = path.join(import.meta.dirname, "../../docs");
const GAP = 32;

/** Writes pictures of one size side by side, with round corners. */
async function writeStrip(name: string, pictures: Buffer[], radius: number) {
  const { width, height } = await sharp(pictures[0]).metadata();
  const mask = await drawn(
    width,
    height,
    `<rect width="100%" height="100%" rx="${radius}"/>`,
  ).toBuffer();
  const placed = pictures.map(async (picture, index) => ({
    input: await sharp(picture)
      .composite([{ input: mask, blend: "dest-in" }])
      .toBuffer(),
    left: GAP + index * (width + GAP),
    top: GAP,
  }));
  const size = { width: GAP + pictures.length * (width + GAP), height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: "#E2E8F0" } })
    .composite(await Promise.all(placed))
    .toFile(path.join(DOCS, "pictures", name));
}

test("the README's pictures and the sample report", async ({ site, openPhone }) => {
  await site.addSampleData();

  site.clock.aheadMs = -milliseconds({ days: 3, hours: 2 });
  const earlier = await openPhone();
  await earlier.page.clock.setSystemTime(Date.now() + site.clock.aheadMs);
  await earlier.signIn({ email: LOGINS.employee });
  await earlier.start();
  await earlier.walk();
  await earlier.enterReadings({ mileage: "48213", fuel: "F" });
  await earlier.tap("Mark damage: Passenger side");
  await earlier.dropPin("Passenger side", 0.37, 0.55, "Scratch");
  await earlier.tap("Close");
  await earlier.finish();
  await earlier.text(/^Uploaded$/).waitFor();
  site.clock.aheadMs = 0;

  const phone = await openPhone(
    { email: LOGINS.manager },
    { deviceScaleFactor: 1.5, viewport: { width: 390, height: 780 } },
  );
  const picture = () => phone.settle().then(() => phone.page.screenshot());
  await phone.set({ odometer: 48500 });
  await phone.tap("Scan MVA");
  await phone.figure("Previous mileage 48,213").waitFor();
  const scanner = await picture();

  await phone.tap("Start check-in");
  await phone.tap("Take photo");
  await phone.tap("Take photo");
  await expect(phone.button("Take photo")).toBeEnabled();
  const capture = await picture();
  const photographed = [
    "Passenger side",
    "Rear passenger corner",
    "Back",
    "Driver side",
    "Interior",
    "Dashboard",
  ];
  await phone.walk(photographed, { from: "Passenger side" });
  await phone.role("img", "The digits that were read").waitFor();
  await phone.choose("Fuel 3/4");
  await phone.role("switch", "Low tire").click();
  const readings = await picture();

  await phone.tap("Continue");
  await phone.tap("Mark damage: Passenger side");
  await phone.dropPin("Passenger side", 0.37, 0.55, "Scratch");
  await phone.dropPin("Passenger side", 0.6, 0.53, "Dent");
  await phone.field("Note").fill("Front door, coin size");
  await phone.tap("Close-up");
  await phone.role("switch", "New since last inspection").click();
  await phone.button("Retake close-up").waitFor();
  const marker = await picture();
  await phone.tap("Close");
  await phone.finish();
  const pdf = await phone.sharePdf();
  expect(pdf.pages[0]).toMatch(
    /Skipped: Trunk .* 48,213 .* 48,500 .* \+287 .* 1 Scratch .* 2 Dent New/,
  );
  await phone.text(/^Uploaded$/).waitFor();

  const home = await phone.tap("Close").then(picture);
  const history = await phone.tap("See all").then(picture);
  await phone.rows("B20981").first().click();
  const vehicle = await phone.tap("This car's history").then(picture);
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.page.emulateMedia({ colorScheme: "dark" });
  const detail = await phone.rows("A12345").first().click().then(picture);

  await writeStrip("walk-around.png", [scanner, capture, readings, marker], 44);
  await writeStrip("history.png", [home, history, vehicle, detail], 44);
  await writeStrip("report.png", [pdf.png(1, 110), pdf.png(2, 110)], 6);
  await writeFile(path.join(DOCS, "sample-report.pdf"), pdf.bytes);
});
