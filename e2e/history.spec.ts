import { buildRecord, hire, ok } from "../backend/test/support";
import { expect, test } from "./support/fixtures";
import { daysAgo, uploadEarlier } from "./support/history";

const SEARCHES = [
  "a123",
  "234",
  "2026-03-08",
  "3/8/2026",
  "Mar 8",
  "8 March",
  "14:30",
  "2:30 pm",
  "A12345 mar 8",
];

test("every way to search finds the one inspection, online and offline", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, { mva: "A12345", completedAt: "2026-03-08T14:30:02-07:00" });
  await uploadEarlier(store, { mva: "B77777", completedAt: "2026-08-03T09:15:00-07:00" });
  await phone.tap("See all");

  for (const isAirplaneMode of [false, true]) {
    for (const search of SEARCHES) {
      await phone.field("Search").fill("");
      await expect(phone.rows()).toHaveCount(2);
      await phone.set({ isAirplaneMode });
      await phone.field("Search").fill(search);
      await expect(phone.rows()).toHaveCount(1);
      await expect(phone.rows("A12345"), search).toBeVisible();
    }
  }
  await expect(phone.text("Searching for MVA A12345 · March 8")).toBeVisible();
  await phone.field("Search").fill("Feb 30");
  await expect(phone.text("is not a real date or time")).toBeVisible();
});

test("a slashed date follows the phone's region", async ({ openPhone, store }) => {
  await uploadEarlier(store, { mva: "B77777", completedAt: "2026-08-03T09:15:00+01:00" });
  const phone = await openPhone(store.manager, { locale: "en-GB" });
  await phone.tap("See all");
  await phone.field("Search").fill("3/8/2026");
  await expect(phone.text("Searching for August 3, 2026")).toBeVisible();
  await expect(phone.rows("B77777")).toBeVisible();
});

test("a range cannot end before it starts", async ({ phone }) => {
  await phone.tap("See all");
  await phone.choose("Date range");
  await phone.page.getByLabel("To", { exact: true }).fill("2026-03-08");
  await expect(phone.page.getByLabel("From", { exact: true })).toHaveValue("2026-03-08");
});

test("scrolling pages on to the oldest inspection", async ({ phone, store }) => {
  for (let day = 1; day <= 120; day++) {
    await ok(
      store.manager.post(
        "/inspections",
        buildRecord(store, { mva: `CAR${day}X`, completedAt: daysAgo(day) }),
      ),
    );
  }
  await phone.tap("See all");
  await phone.rows("CAR1X").hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.rows("CAR120X")).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test("a teammate sees the pins and close-up, and shares the very same PDF", async ({
  site,
  store,
  phone,
  openPhone,
}) => {
  await phone.reachReview();
  await phone.tap("Mark damage: Passenger side");
  await phone.dropPin("Passenger side", 0.6, 0.5, "Dent");
  await phone.field("Note").fill("Front door");
  await phone.tap("Close-up");
  await phone.button("Retake close-up").waitFor();
  await phone.tap("Close");
  await phone.finish();
  const original = await phone.sharePdf();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();

  const teammate = await openPhone(await hire(site, store));
  await teammate.rows("A12345").click();
  await expect(teammate.role("img", "Passenger side")).toHaveJSProperty("naturalWidth", 1600);
  await expect(teammate.role("img", "Mark 1: Dent")).toBeVisible();
  await expect(teammate.text("Front door")).toBeVisible();
  await expect(teammate.button("Delete inspection")).toBeHidden();
  await teammate.tap("Close-up of mark 1");
  await expect(teammate.role("img", "Close-up")).toHaveJSProperty("naturalWidth", 1600);
  await teammate.tap("Done");

  const shared = await teammate.sharePdf();
  expect(shared.name).toBe(original.name);
  expect(shared.bytes.equals(original.bytes)).toBe(true);
});

test("until the PDF arrives, other phones say so", async ({ phone, store }) => {
  await ok(store.manager.post("/inspections", buildRecord(store)));
  await phone.tap("See all");
  await phone.rows("A12345").click();
  await expect(phone.role("alert")).toContainText("Report not uploaded yet");
});

test("a manager deletes a mistyped inspection, and the reading before it counts again", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, { mileage: 48213 });
  await uploadEarlier(store, { mileage: 485000, completedAt: daysAgo(1) });
  await phone.tap("See all");
  await phone.tap(/485,000/);
  await phone.tap("Delete inspection");
  await phone.tap("Delete");
  await expect(phone.heading("History")).toBeVisible();
  await expect(phone.rows()).toHaveCount(1);

  await phone.tap("Back");
  await phone.tap("Scan MVA");
  await expect(phone.figure("Previous mileage 48,213")).toBeVisible();
});
