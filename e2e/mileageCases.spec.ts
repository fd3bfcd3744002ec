import { toInstant } from "@onceover/core";
import { millisecondsInDay } from "date-fns/constants";
import { hire, ok, openStore } from "../backend/test/support";
import { expect, test } from "./support/fixtures";
import { daysAgo, uploadEarlier } from "./support/history";

const now = () => toInstant(new Date());

test("the field takes edits, shows six digits, warns of a typo and refills after a retake", async ({
  store,
  openPhone,
}) => {
  const phone = await openPhone(store.manager, { viewport: { width: 360, height: 740 } });
  const field = phone.field("Mileage");
  await phone.set({ odometer: 154754 });
  await phone.start();
  await phone.walk(["Dashboard"]);
  await phone.choose("Fuel F");
  await expect(phone.button("Confirm 154,754")).toBeVisible();
  await expect(phone.role("img", "The odometer's digits")).toBeInViewport();
  await expect(phone.text(/^No previous reading\. \w/)).toBeVisible();
  expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);

  for (const [shown, keys, result] of [
    ["2692", ["1"], "26,921"],
    ["149028", ["Backspace", "Backspace"], "1,490"],
  ]) {
    await field.fill(shown);
    await field.blur();
    await expect(field).toHaveValue(Number(shown).toLocaleString("en-US"));
    await field.focus();
    await phone.settle();
    for (const key of ["End", ...keys]) await field.press(key);
    await field.blur();
    await expect(field).toHaveValue(result);
  }

  await field.fill("157454");
  await expect(phone.role("alert")).toContainText("The photo reads 154,754");

  await field.fill("");
  await phone.set({ odometer: 48500 });
  await phone.tap(/^Retake/);
  await phone.tap("Take photo");
  await expect(field).toHaveValue("48,500");
});

test("a draft that the car has outrun no longer leads, warns, and leaves the car in", async ({
  phone,
  store,
}) => {
  await phone.reachReview({ mileage: "1000" });
  await phone.tap("Back");
  await phone.tap("Back");
  await uploadEarlier(store, { mileage: 1000, completedAt: now() });
  await uploadEarlier(store, { mileage: 1500, kind: "checkin", completedAt: now() });

  await phone.tap("Scan MVA");
  await expect(phone.text(/ago by Sam Rivera. The car has been inspected since/)).toBeVisible();
  await expect(phone.button(/^(Start|Resume) check/).first()).toHaveText(/Start check-out/);
  await phone.tap("Start check-out");
  await phone.tap("Keep the draft");
  await phone.tap("Resume check-out");
  await expect(
    phone.text(/checked in at 1,500 .* after this inspection was started/),
  ).toBeVisible();
  await phone.finish();
  expect((await phone.sharePdf()).pages[0]).toContain("after this inspection was started");

  await phone.tap("Next car");
  await expect(phone.figure("Previous mileage 1,500")).toBeVisible();
  await expect(phone.text(/^Checked in /)).toBeVisible();
});

test("Finish shows a previous mileage that has changed, before it freezes anything", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, { mileage: 48213, agreement: "RA-204518" });
  const { record } = await uploadEarlier(store, { mileage: 48400, completedAt: daysAgo(1) });
  await phone.reachReview({ kind: "check-in", mileage: "48500" });
  await expect(phone.figure("Difference +100").last()).toBeVisible();
  await ok(store.manager.delete(`/inspections/${record.id}`));

  await phone.tap("Finish check-in");
  await expect(phone.figure("Difference +287").last()).toBeVisible();
  await expect(
    phone.text(/Counted from the check-out of .* agreement RA-204518/).last(),
  ).toBeVisible();

  await phone.tap("Agreement RA-204518");
  await phone.field("Agreement number").fill("RA-300001");
  await phone.tap("Save");
  await expect(phone.text(/another rental, RA-204518/)).toBeVisible();
  await phone.finish();
  const [page] = (await phone.sharePdf()).pages;
  for (const words of ["RA-300001", "+287", "another rental, RA-204518"])
    expect(page).toContain(words);
  expect(page).not.toContain("last sync");
});

test("while requests hang, the sheet says that it is checking, and then how old it is", async ({
  store,
  openPhone,
}) => {
  await uploadEarlier(store, { mileage: 48213 });
  const phone = await openPhone(store.manager);
  await phone.page.evaluate(() => window.onceover.services.refresh());
  await phone.page.route("**/vehicles/*", () => {});

  await phone.tap("Scan MVA");
  await phone.page.waitForFunction(() => document.body.innerText.includes("Checking…"));
  await expect(phone.text(/as of last sync, /)).toBeVisible();
});

test("a clock that is 30 days slow is named at Start, and page 1 has the true time", async ({
  site,
  store,
  openPhone,
}) => {
  const airport = await openStore(site, { manager: store.manager, name: "Airport" });
  await ok(store.manager.patch("/me", { currentLocationId: airport.id }));
  const phone = await openPhone(store.manager);
  await phone.page.clock.setSystemTime(Date.now() - 30 * millisecondsInDay);

  await phone.tap("Scan MVA");
  await expect(phone.text(/clock is (30 days|1 month) slow/)).toBeVisible();
  await expect(phone.role("dialog")).toContainText("Airport");
  await phone.tap("Start check-out");
  await phone.walk(["Front"]);
  await phone.enterReadings({ mileage: "48213" });
  await expect(phone.text("A12345 · Check-out · Airport")).toBeVisible();
  await phone.finish();

  const [page] = (await phone.sharePdf()).pages;
  const [printed, corrected] = page.match(/\d{4}-\d\d-\d\d \d\d:\d\d/g).map(Date.parse);
  expect((corrected - printed) / millisecondsInDay).toBeCloseTo(30, 0);
});

test("a draft that a teammate finishes names both, and its digits prove the next visit", async ({
  site,
  store,
  phone,
}) => {
  await phone.start();
  await phone.walk(["Dashboard"]);
  await expect(phone.field("Mileage")).toHaveValue("48,213");
  await phone.tap("Back");
  await phone.signOut();
  await phone.signIn(await hire(site, store));
  await phone.tap(/^A12345 · Check-out/);
  await phone.enterReadings({ fuel: "F" });
  await phone.finish();
  expect((await phone.sharePdf()).pages[0]).toMatch(/Jo Okafor.*Sam Rivera/);

  await phone.tap("Next car");
  await phone.tap("Start check-in");
  await phone.walk(["Front"]);
  await phone.choose("Fuel 3/8");
  await expect(phone.text("F → 3/8")).toBeVisible();
  await expect(phone.role("img", "The previous reading's digits")).toBeVisible();
  await phone.tap(/^Previous mileage 48,213/);
  await expect(phone.role("dialog").getByRole("img", { name: "Dashboard" })).toBeVisible();
});
