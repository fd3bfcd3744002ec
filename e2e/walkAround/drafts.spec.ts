import { addHours } from "date-fns";
import { expect, test } from "../support/fixtures";
import { filesOn } from "../support/pictures";

const LATER_SCREENS = [
  "2/8 Front",
  "3/8 Passenger side",
  "4/8 Rear passenger corner",
  "5/8 Back",
  "6/8 Driver side",
  "7/8 Interior",
  "8/8 Trunk",
  "Dashboard",
  "Dashboard readings",
];

test("a reload after every step loses nothing", async ({ phone }) => {
  async function reloadAt(heading: string, reopensAt = heading) {
    await expect(phone.heading(heading)).toBeVisible();
    await phone.page.reload();
    await expect(phone.heading(reopensAt)).toBeVisible();
  }
  async function reloadInMarker() {
    await reloadAt("Damage 1", "Review");
    await phone.tap("Mark damage: Back");
    await phone.tap("Damage 1: Crack");
  }

  await phone.start();
  await reloadAt("1/8 Front driver corner");
  for (const next of LATER_SCREENS) {
    await phone.tap(next === "Dashboard" ? "Skip" : "Take photo");
    await reloadAt(next);
  }
  await expect(phone.field("Mileage")).toHaveValue("48,213");
  await phone.role("switch", "Low tire").click();
  await reloadAt("Dashboard readings");
  await phone.choose("Fuel 1/2");
  await reloadAt("Dashboard readings", "Review");

  await phone.tap("Mark damage: Back");
  await phone.dropPin("Back", 0.25, 0.75, "Crack");
  await reloadInMarker();
  await phone.field("Note").fill("Left of the plate");
  await reloadInMarker();
  await phone.takeCloseUp();
  await reloadAt("Damage 1", "Review");

  for (const taken of [0, 1]) {
    await phone.tap(`Extra photos · ${taken} of 10`);
    await phone.tap("Add a photo");
    await phone.tap("Take photo");
    await reloadAt("Extra photos", "Review");
  }
  await phone.finish();
  await reloadAt("Check-out complete", "Recent inspections");

  await expect(phone.rows()).toHaveAccessibleName(/Uploaded$/);
  await phone.rows().click();
  const pdf = await phone.sharePdf();
  expect(pdf.pages[0]).toMatch(
    /8 of 9 photographed Skipped: Trunk .* 48,213 Read from the photo Fuel 1\/2 .* Low tire pressure Yes/,
  );
  expect(pdf.text).toMatch(
    /1 Crack First recorded Back Left of the plate .* Extra photo 1 .*Extra photo 2 Close-up of pin 1/,
  );
  // Eight steps, two extras, the close-up twice, and crops of the crack and the odometer.
  expect(pdf.images).toHaveLength(14);
});

test("leaving keeps the draft on Home, a scan offers it first, and discarding deletes its files", async ({
  phone,
}) => {
  await phone.start();
  await phone.tap("Take photo");
  await phone.heading("2/8 Front").waitFor();
  await phone.tap("Close");
  await phone.tap("A12345 · Check-out · Draft · stopped at 2/8");
  await expect(phone.heading("2/8 Front")).toBeVisible();

  await phone.tap("Close");
  await phone.tap("Scan MVA");
  await expect(phone.button(/check-(in|out)$/).first()).toHaveAccessibleName("Resume check-out");
  await phone.tap("Resume check-out");
  await expect(phone.heading("2/8 Front")).toBeVisible();

  await phone.tap("Close");
  expect(await filesOn(phone)).not.toEqual([]);
  await phone.tap("Discard the draft of A12345");
  await phone.tap("Discard");
  await expect(phone.button(/Draft/)).toBeHidden();
  await expect.poll(() => filesOn(phone)).toEqual([]);
});

test("a draft is asked about after 24 hours", async ({ phone }) => {
  await phone.start();
  await phone.tap("Skip");
  await phone.heading("2/8 Front").waitFor();

  await phone.page.clock.setSystemTime(addHours(new Date(), 25));
  await phone.page.reload();
  await expect(phone.heading("Still working on A12345?")).toBeVisible();
  await expect(phone.button("Discard draft")).toBeVisible();
  await phone.tap("Resume");
  await expect(phone.heading("2/8 Front")).toBeVisible();
});

test("stored work that cannot be read is reported and kept", async ({ phone }) => {
  const key = "draft:6f1c92ab-0000-4000-8000-000000000000";
  await phone.button("Scan MVA").waitFor();
  await phone.page.evaluate((at) => localStorage.setItem(at, '{"version":1,"val'), key);
  await phone.page.reload();
  await expect(phone.text("1 saved item could not be opened")).toBeVisible();

  await phone.signOut();
  await phone.field("Work e-mail").waitFor();
  expect(await phone.page.evaluate((at) => localStorage.getItem(at), key)).toBe(
    '{"version":1,"val',
  );
});
