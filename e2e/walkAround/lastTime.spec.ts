import { buildInspection, ok, pinOn, sendFile, sendInspection } from "../../backend/test/support";
import { countTaps } from "../support/fingers";
import { expect, near, test } from "../support/fixtures";
import { daysAgo, inspectionsOnServer } from "../support/history";
import { plainJpeg } from "../support/pictures";

const CORNER = "Front driver corner";

/** Another phone's inspection of the first two steps, with a scratch on the first. */
async function scratchedCar(store, kind: "checkout" | "checkin" = "checkout") {
  const earlier = await buildInspection(store, { kind, completedAt: daysAgo(3) });
  const scratch = { type: "scratch", x: 0.3, y: 0.6, note: "Five inches" };
  earlier.record.damages = [pinOn(earlier.record, scratch)];
  return earlier;
}

test("a check-in with one new dent takes 20 taps, with the check-out's photo beside today's", async ({
  store,
  openPhone,
}) => {
  await sendInspection(store.manager, await scratchedCar(store));
  const phone = await openPhone(store.manager);
  await phone.button("Scan MVA").waitFor();
  const taps = await countTaps(phone);
  await phone.start("check-in");
  await phone.walk();
  await expect(phone.field("Mileage")).toHaveValue("48,213");
  await phone.enterReadings();

  await phone.tap(`Mark damage: ${CORNER}`);
  for (const picture of [`Last time: ${CORNER}`, "Earlier damage: Scratch", CORNER])
    await expect(phone.role("img", picture)).toBeInViewport({ ratio: 0.99 });
  await phone.dropPin(CORNER, 0.7, 0.5, "Dent");
  await expect(phone.role("switch", "New since check-out")).toBeChecked();
  await phone.savePin();
  await phone.tap("Back to review");
  await phone.finish();
  const { text } = await phone.sharePdf();

  expect(await taps()).toBe(20);
  expect(text).toMatch(/1 new .*1 existing/);
});

test("a pin on known damage asks whether it is the same, and with no signal New must be chosen", async ({
  store,
  openPhone,
}) => {
  await sendInspection(store.manager, await scratchedCar(store));
  const phone = await openPhone(store.manager);
  await phone.page.evaluate(() => window.onceover.services.sync());
  await phone.set({ isAirplaneMode: true });
  await phone.reachReview({ kind: "check-in", photographed: [CORNER] });
  await phone.tap(`Mark damage: ${CORNER}`);

  await phone.tapPhoto(CORNER, 0.4, 0.5);
  await expect(phone.heading("Is it the same damage?")).toBeVisible();
  await expect(phone.text("Five inches").last()).toBeInViewport();
  await phone.tap("Yes, same");
  await expect(phone.button(/^Damage 1/)).toBeHidden();

  await phone.tapPhoto(CORNER, 0.35, 0.55);
  await phone.tap("No, different");
  await phone.choose("Dent");
  await expect(phone.button("Say whether it is new")).toBeVisible();
  await phone.tap("Compare");
  await expect(phone.text(/^Now$/)).toBeVisible();
  await phone.tap("Back to damage 1");
  await phone.choose("Yes");
  await phone.savePin();
  await phone.tap("Back to review");
  await phone.finish();

  await phone.set({ isAirplaneMode: false });
  await expect
    .poll(async () => (await inspectionsOnServer(store))[0].damages)
    .toMatchObject([{ type: "dent", isNew: true, ...near(0.35, 0.55) }]);
});

test("a check-out says why last time's photo is missing, shows it once it arrives, and flips to it", async ({
  store,
  openPhone,
}) => {
  const { record, photos } = await scratchedCar(store, "checkin");
  await ok(store.manager.post("/inspections", record));
  const phone = await openPhone(store.manager);
  await phone.start();
  await expect(phone.button("Last time")).toContainText("Not sent yet");
  await phone.tap("Last time");
  await expect(phone.text("This photo has not been uploaded yet")).toBeVisible();
  await expect(phone.role("img", "Earlier damage: Scratch")).toBeHidden();
  await ok(sendFile(store.manager, record, photos[0]));
  await expect(phone.role("img", "Earlier damage: Scratch")).toBeVisible();
  await phone.tap("Done");

  await phone.aimAt(await plainJpeg(300, 400, "silver"));
  await phone.tap("Take photo");
  await phone.tap("Damage");
  await phone.choose(/^Check-in · /);
  await expect(phone.role("img", `Last time: ${CORNER}`)).toBeVisible();
  await expect(phone.role("img", CORNER)).toBeHidden();
  await phone.choose("Now");
  await phone.dropPin(CORNER, 0.8, 0.2, "Chip");
  await expect(phone.role("switch", "New damage")).not.toBeChecked();
  await phone.tap("Close");

  await phone.set({ isAirplaneMode: true });
  await expect(phone.button("Last time")).toContainText("No signal");
  await phone.tap("Skip");
  await expect(phone.button("Last time")).toContainText("Not taken");
});
