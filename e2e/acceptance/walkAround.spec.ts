import { DAMAGE_COLORS } from "@onceover/core";
import { expect, test } from "../support/fixtures";
import { inspectionsOnServer } from "../support/history";
import { readText } from "../support/pictures";
import { pixelsOf } from "../support/pixels";
import { TIME_ZONE } from "../support/site";

const ORANGE = DAMAGE_COLORS.dent.fill;

/** "2026-03-0814:30" on the phone's clock; Swedish dates happen to be written that way. */
const thisMinute = () =>
  new Date().toLocaleString("sv", { timeZone: TIME_ZONE }).slice(0, 16).replace(" ", "");

test("Acceptance 3: scanning A12345 and starting a check-out opens the first step", async ({
  phone,
}) => {
  await phone.tap("Scan MVA");
  await expect(phone.heading("A12345")).toBeVisible();
  await expect(phone.text("No previous reading")).toBeVisible();
  await phone.tap("Start check-out");
  await expect(phone.heading("1/8 Front driver corner")).toBeVisible();
});

test("Acceptance 4: skipping step 3 shows step 4, and the PDF prints it as Skipped", async ({
  phone,
}) => {
  await phone.start();
  await phone.tap("Take photo");
  await phone.tap("Take photo");
  await expect(phone.heading("3/8 Passenger side")).toBeVisible();
  await phone.tap("Skip");
  await expect(phone.heading("4/8 Rear passenger corner")).toBeVisible();

  for (let shot = 0; shot < 6; shot++) await phone.tap("Take photo");
  await phone.enterReadings({ mileage: "48213" });
  await phone.finish();
  const { text } = await phone.sharePdf();
  expect(text).toContain("Skipped 3. Passenger side");
  expect(text).toContain("8 of 9 photographed");
});

test("Acceptance 5: a photo is stamped with the MVA and the current date and time", async ({
  phone,
  store,
}) => {
  await phone.start();
  const minutes = [thisMinute()];
  await phone.walk(["Front driver corner"]);
  minutes.push(thisMinute());
  const stamp = new RegExp(`A12345(${minutes.join("|")})`);

  await phone.enterReadings();
  await phone.tap("Mark damage: Front driver corner");
  await expect(phone.role("img", "Front driver corner")).toBeVisible();
  const shown = await phone
    .role("img", "Front driver corner")
    .evaluate(async (image: HTMLImageElement) => [...(await (await fetch(image.src)).bytes())]);
  expect(await readText(phone, Buffer.from(shown))).toMatch(stamp);

  await phone.tap("Back to review");
  await phone.finish();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();
  const [{ photos }] = await inspectionsOnServer(store);
  expect((await store.manager.get(photos[0].remotePath)).bytes.equals(Buffer.from(shown))).toBe(
    true,
  );
});

test("Acceptance 6: a dent is an orange pin in the app and the PDF, and a row of its table", async ({
  phone,
}) => {
  await phone.reachReview({ photographed: ["Front", "Passenger side", "Back", "Interior"] });
  await phone.tap("Mark damage: Interior");
  await phone.dropPin("Interior", 0.5, 0.5, "Dent");
  const pin = await pixelsOf(await phone.page.getByLabel("Damage 1: Dent").last().screenshot());
  expect(pin.find(ORANGE).width).toBeGreaterThan(20);

  await phone.tap("Save");
  await phone.tap("Back to review");
  await phone.finish();
  const pdf = await phone.sharePdf();
  expect(pdf.pages[0]).toContain("1 Dent First recorded Interior");
  // The second page has photos alone, so nothing but the pin can be orange.
  expect(pdf.pages[1]).toContain("7. Interior");
  expect((await pdf.pixels(2)).find(ORANGE).width).toBeGreaterThan(30);
});

test("Acceptance 7: a dashboard showing 48213 fills in the mileage, which can be edited", async ({
  phone,
}) => {
  await phone.set({ odometer: 48213 });
  await phone.start();
  await phone.walk(["Dashboard"]);
  await expect(phone.field("Mileage")).toHaveValue("48,213");
  await expect(phone.text("Read from the photo")).toBeVisible();
  await expect(phone.role("img", "The digits that were read")).toBeVisible();

  await phone.field("Mileage").fill("48 215");
  await expect(phone.text("Read from the photo")).toBeHidden();
  await phone.enterReadings();
  await expect(phone.figure("Mileage 48,215")).toBeVisible();
});

test("Acceptance 8: a check-in at 48500 shows 48,213 and 287 in the app and the PDF", async ({
  phone,
}) => {
  await phone.reachReview({ mileage: "48213" });
  await phone.finish();
  await phone.tap("Next car");
  await expect(phone.figure("Previous mileage 48,213")).toBeVisible();
  await phone.tap("Start check-in");
  await phone.walk(["Front"]);
  await phone.field("Mileage").fill("48500");
  await expect(phone.figure("Previous mileage 48,213")).toBeVisible();
  await expect(phone.figure("Difference +287")).toBeVisible();

  await phone.enterReadings();
  await phone.finish();
  await expect(phone.figure("Previous 48,213")).toBeVisible();
  await expect(phone.figure("Difference +287")).toBeVisible();
  const pdf = await phone.sharePdf();
  expect(pdf.pages[0]).toMatch(
    /Previous mileage 48,213 Typed Check-out, [\d :-]+ Mileage 48,500 Typed Difference \+287/,
  );
  expect(pdf.name).toMatch(/^A12345_checkin_\d{4}-\d\d-\d\d_\d{4}\.pdf$/);

  await phone.tap("Close");
  await expect(phone.rows().first()).toHaveAccessibleName(
    /48,500 · \+287 from 48,213 · Fuel 3\/4 · Uploaded/,
  );
});
