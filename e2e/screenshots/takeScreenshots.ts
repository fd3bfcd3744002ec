import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { LOGINS } from "../../dev/sample/logins";
import { DENT } from "../../dev/sample/marks";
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

  const phone = await openPhone(
    { email: LOGINS.manager },
    { deviceScaleFactor: 1.5, viewport: { width: 390, height: 780 } },
  );
  const picture = () => phone.settle().then(() => phone.page.screenshot());
  await phone.set({ odometer: 48500, hasDent: true });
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
  await phone.dropPin("Passenger side", DENT.x, DENT.y, "Dent");
  await phone.field("Note").fill(DENT.note);
  await phone.takeCloseUp();
  await phone.savePin();
  const marker = await picture();
  const review = await phone.tap("Back to review").then(picture);
  await phone.finish();
  const pdf = await phone.sharePdf();
  expect(pdf.pages[0]).toMatch(
    /RA-204518 .* 48,213 .* 48,500 .* \+287 .* F → 3\/4 .* 1 Dent New .* Before .* Scratch/,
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

  await writeStrip("walk-around.png", [scanner, capture, readings, marker, review], 44);
  await writeStrip("history.png", [home, history, vehicle, detail], 44);
  await writeStrip("report.png", [pdf.png(1, 110), pdf.png(2, 110)], 6);
  await writeFile(path.join(DOCS, "sample-report.pdf"), pdf.bytes);
});
