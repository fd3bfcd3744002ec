import { expect, test } from "../support/fixtures";
import { inspectionsOnServer } from "../support/history";

test("an undamaged car takes 15 taps from Home to Share PDF", async ({ phone }) => {
  await phone.button("Scan MVA").waitFor();
  const taps = await phone.page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener("pointerdown", () => counter.count++, true);
    return counter;
  });

  await phone.start();
  await phone.walk();
  await expect(phone.field("Mileage")).toHaveValue("48,213");
  await phone.enterReadings();
  await phone.finish();
  const { text } = await phone.sharePdf();

  expect(await taps.jsonValue()).toEqual({ count: 15 });
  expect(text).toMatch(/9 of 9 photographed .* No previous reading .* No damage marked/);
});

test("a double tap takes one photo, never finishes by accident, and makes one record", async ({
  phone,
  store,
}) => {
  await phone.start();
  await phone.button("Take photo").dblclick();
  await expect(phone.heading("2/8 Front")).toBeVisible();
  await expect(phone.button("Take photo")).toBeEnabled();
  await expect(phone.heading("2/8 Front")).toBeVisible();

  await phone.walk([], { from: "Front" });
  await phone.choose("Fuel F");
  await phone.button(/^(Continue|Confirm \d)/).dblclick();
  await phone.button(/^Finish check-/).dblclick();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();
  await expect(phone.heading("Check-out complete")).toBeVisible();
  expect(await inspectionsOnServer(store)).toHaveLength(1);
});

test("after a retake or a jump the walk returns to the steps still open", async ({ phone }) => {
  await phone.start();
  await phone.tap("Take photo");
  await phone.tap("Retake Front driver corner");
  await expect(phone.heading("1/8 Front driver corner")).toBeVisible();
  await phone.tap("Take photo");
  await expect(phone.heading("2/8 Front")).toBeVisible();

  await phone.tap("All steps");
  await phone.tap("Dashboard · Not taken yet");
  await expect(phone.heading("Dashboard")).toBeVisible();
  await phone.tap("Skip");
  await expect(phone.heading("2/8 Front")).toBeVisible();
});

test("buttons say what is missing, and the kind can be changed until Finish", async ({ phone }) => {
  await phone.start();
  await phone.walk([]);
  await expect(phone.page.getByRole("radio", { checked: true })).toHaveCount(0);
  await expect(phone.button("Choose the fuel level")).toBeVisible();
  await phone.role("radio", "Fuel E").dragTo(phone.role("radio", "Fuel 5/8"), { steps: 8 });
  await phone.tap(/^(Continue|Confirm \d)/);
  await expect(phone.button("Take at least one photo")).toBeVisible();

  await phone.tap("Trunk skipped");
  await phone.tap("Take photo");
  await phone.tap("More");
  await phone.tap("Change to check-in");
  await phone.finish();
  expect((await phone.sharePdf()).pages[0]).toMatch(
    /A12345 · Check-in .* 1 of 9 photographed .* Not recorded .* Fuel 5\/8/,
  );
});

test("there can be ten extra photos, and deleting one makes room", async ({ phone }) => {
  await phone.reachReview();
  await phone.tap(/^Extra photos/);
  for (let extra = 0; extra < 10; extra++) {
    await phone.tap("Add a photo");
    await phone.tap("Take photo");
  }
  await expect(phone.text("All 10 extra photos are taken")).toBeVisible();
  await expect(phone.button("Add a photo")).toBeHidden();

  await phone.tap("Delete extra photo 3");
  await phone.tap("Delete photo");
  await expect(phone.button("Add a photo")).toBeVisible();
  await expect(phone.button(/^Delete extra photo/)).toHaveCount(9);
});

test("a check-in offers the last inspection's photo and pins at the same step", async ({
  phone,
}) => {
  await phone.reachReview({ photographed: ["Front driver corner"] });
  await phone.tap("Mark damage: Front driver corner");
  await phone.dropPin("Front driver corner", 0.3, 0.6, "Chip");
  await phone.tap("Close");
  await phone.finish();

  await phone.tap("Next car");
  await phone.tap("Start check-in");
  await phone.tap("Last time");
  await expect(phone.role("img", "Mark 1: Chip")).toBeVisible();
  await phone.tap("Done");
  await phone.tap("Skip");
  await expect(phone.button("Last time")).toBeHidden();
});
