import { takenPhotos } from "@onceover/core";
import { buildRecord, ok, pinOn } from "../../backend/test/support";
import { expect, test } from "../support/fixtures";
import { daysAgo, uploadEarlier } from "../support/history";

const SEARCHES = [
  "a123",

  "3/8/2026",
  "Mar 8",
  "14:30",
  "2pm",
  "mar 2026",
  "ra 9918",
  "A12345 mar 8",
];

test("every way to search finds the one inspection, online and offline", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, {
    mva: "A12345",
    agreement: "RA-991804",
    completedAt: "2026-03-08T14:30:02-07:00",
  });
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
  await expect(phone.text("Searching for A12345 · March 8")).toBeVisible();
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
  await phone.choose("Dates");
  await phone.page.getByLabel("To", { exact: true }).fill("2026-03-08");
  await expect(phone.page.getByLabel("From", { exact: true })).toHaveValue("2026-03-08");
});

test("History's own headings find their rows, and a draft finished days later is under its day", async ({
  openPhone,
  store,
}) => {
  const read = buildRecord(store, { mva: "LEFT1", completedAt: daysAgo(4) });
  const damages = [pinOn(read, { isNew: true })];
  await ok(store.manager.post("/inspections", { ...read, damages, completedAt: daysAgo(1) }));
  for (const days of [1, 3, 5])
    await uploadEarlier(store, { mva: `AGO${days}`, completedAt: daysAgo(days) });
  const phone = await openPhone(store.manager, {
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await phone.tap("See all");

  const headings = phone.heading(/day|\d/);
  await expect(phone.rows()).toHaveText([/AGO1/, /LEFT1/, /AGO3/, /AGO5/]);
  await expect(headings).toHaveCount(3);
  const [yesterday, earlier] = await headings.allTextContents();
  for (const [typed, found] of [
    [yesterday, [/AGO1/, /LEFT1/]],
    [earlier, [/AGO3/]],
    [takenPhotos(read.photos)[0].stampText, [/LEFT1/]],
  ] as const) {
    await phone.field("Search").fill(typed);
    await expect(phone.rows()).toHaveText(found);
  }

  await phone.field("Search").fill("");
  await expect(phone.rows()).toHaveCount(4);
  await phone.role("switch", "New damage").click();
  await expect(phone.rows()).toHaveText([/LEFT1.*1 new dent/]);
});

test("a signal lost while scrolling shows the gap and Try again, and then the list goes on", async ({
  phone,
  store,
}) => {
  for (let day = 1; day <= 110; day++) {
    const record = buildRecord(store, { mva: `CAR${day}X`, completedAt: daysAgo(day) });
    await ok(store.manager.post("/inspections", record));
  }
  const scrollTo = (target) =>
    expect(async () => {
      await phone.page.mouse.wheel(0, 3000);
      await expect(target).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [100] });

  await phone.tap("See all");
  await phone.field("Search").fill("CAR80X");
  await phone.rows("CAR80X").waitFor();
  await phone.field("Search").fill("");
  await phone.rows("CAR1X").hover();
  await phone.page.route(/inspections\?.*cursor=/, (route) => route.abort());
  await scrollTo(phone.button("Try again"));
  await scrollTo(phone.rows("CAR80X"));
  await expect(phone.text("Some may be missing")).toBeVisible();

  await phone.page.unrouteAll();
  await phone.tap("Try again");
  await scrollTo(phone.rows("CAR110X"));
  await expect(phone.button("Try again")).toBeHidden();
});
