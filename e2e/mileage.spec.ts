import { hire } from "../backend/test/support";
import { expect, test } from "./support/fixtures";
import { uploadEarlier } from "./support/history";
import { drawn } from "./support/pictures";

test("a teammate's check-out is the previous mileage on a second phone with no signal", async ({
  site,
  store,
  phone,
  openPhone,
}) => {
  const garage = await openPhone(await hire(site, store));
  await phone.reachReview({ mileage: "48213" });
  await phone.finish();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();

  const synced = garage.page.waitForResponse(
    async (reply) => reply.url().includes("/vehicles?") && (await reply.text()).includes("48213"),
  );
  await garage.page.reload();
  await synced;
  await garage.set({ isAirplaneMode: true, odometer: 48500 });
  await garage.start("check-in");
  await garage.walk(["Dashboard"]);
  await expect(garage.figure("Difference +287")).toBeVisible();
  await expect(garage.text("as of last sync")).toBeVisible();
  await garage.enterReadings();
  await garage.finish();

  const [page] = (await garage.sharePdf()).pages;
  expect(page).toMatch(
    /Jo Okafor .* Previous mileage 48,213 .* Mileage 48,500 .* Difference \+287 .* as of last sync, \d{4}-/,
  );
});

test("a car the phone has never heard of has no plain No previous reading while offline", async ({
  phone,
}) => {
  await phone.button("Scan MVA").waitFor();
  await phone.set({ isAirplaneMode: true });
  await phone.reachReview();
  await expect(phone.text("Previous mileage unavailable (offline)").last()).toBeVisible();

  await phone.set({ isAirplaneMode: false });
  await expect(phone.text("No previous reading").last()).toBeVisible();
});

test("from 48213, 53213 passes, 53214 warns, and 48212 is confirmed and prints −1", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, { mileage: 48213 });
  await phone.start("check-in");
  await phone.walk(["Front"]);

  await phone.field("Mileage").fill("53213");
  await expect(phone.figure("Difference +5,000")).toBeVisible();
  await expect(phone.role("alert")).toBeHidden();
  await phone.field("Mileage").fill("53,214");
  await expect(phone.role("alert")).toContainText("More than 5,000");
  await phone.field("Mileage").fill("48k");
  await expect(phone.button("Correct the mileage")).toBeVisible();

  await phone.enterReadings({ mileage: "48212" });
  await phone.tap("Yes, it reads 48,212");
  await phone.finish();
  expect((await phone.sharePdf()).pages[0]).toContain("Difference −1");
});

test("a reading that arrives late leaves typing alone, and is offered beside it", async ({
  phone,
}) => {
  const recognition = await phone.page.evaluateHandle(() => {
    const { device } = window.onceover.services;
    const { recognizeText } = device;
    const held = Promise.withResolvers();
    device.recognizeText = (uri) => held.promise.then(() => recognizeText(uri));
    return held;
  });
  await phone.set({ barcode: "A123456" });
  await phone.start();
  await phone.walk(["Dashboard"]);
  await expect(phone.text("Reading the odometer")).toBeVisible();
  await phone.field("Mileage").fill("48500");
  await recognition.evaluate(({ resolve }) => resolve(null));

  await expect(phone.button(/^The photo reads 48,213/)).toBeVisible();
  await expect(phone.field("Mileage")).toHaveValue("48500");
  await phone.tap(/^The photo reads/);
  await expect(phone.field("Mileage")).toHaveValue("48,213");
});

test("a dashboard with no digits leaves the field empty, whatever the stamp says", async ({
  phone,
}) => {
  await phone.start();
  await phone.aimAt(
    await drawn(1200, 900, `<circle cx="600" cy="450" r="300" fill="gray"/>`).jpeg().toBuffer(),
  );
  await phone.walk(["Dashboard"]);
  await expect(phone.text("The odometer could not be read")).toBeVisible();
  await expect(phone.field("Mileage")).toHaveValue("");
});

test("Vehicle history shows the distance between readings, online and from the cache", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, { mileage: 47298, completedAt: "2026-02-24T08:05:00-08:00" });
  await uploadEarlier(store, { mileage: null, completedAt: "2026-03-01T10:00:00-08:00" });
  await uploadEarlier(store, {
    mileage: 48210,
    kind: "checkin",
    completedAt: "2026-03-03T17:40:00-08:00",
  });

  for (const isAirplaneMode of [false, true]) {
    await phone.button(/Scan MVA|Start check-out/).waitFor();
    await phone.set({ isAirplaneMode });
    await phone.page.reload();
    await phone.tap("Scan MVA");
    await phone.tap("View history");
    await expect(phone.figure("Last mileage 48,210")).toBeVisible();
    await expect(phone.figure("Inspections 3")).toBeVisible();
    await expect(phone.text("+912 in 7 days")).toBeVisible();
    await expect(phone.role("alert")).toHaveCount(isAirplaneMode ? 1 : 0);
  }
});
