import { knownHistoryOf } from "@onceover/core";
import { expect, test } from "../support/fixtures";
import { daysAgo, uploadEarlier } from "../support/history";

/** One car's readings on successive days up to yesterday, each citing the one before. */
async function uploadReadings(store, mileages: number[]) {
  for (const [index, mileage] of mileages.entries()) {
    const { body } = await store.manager.get(`/vehicles/${store.id}_A12345`);
    const completedAt = daysAgo(mileages.length - index);
    await uploadEarlier(store, { ...(index > 0 && knownHistoryOf(body)), mileage, completedAt });
  }
}

test("a check-in that knew nothing of a teammate's check-out is revised on every screen", async ({
  openPhone,
  store,
}) => {
  await uploadEarlier(store, { mileage: 149_028, kind: "checkin" });
  const phone = await openPhone(store.manager);
  await phone.start("check-in");
  await phone.walk(["Front"]);
  await expect(phone.text("149,028")).toBeVisible();
  await phone.set({ isAirplaneMode: true });
  await uploadEarlier(store, { mileage: 149_932, completedAt: daysAgo(2) });
  await phone.enterReadings({ mileage: "150912" });
  await phone.finish();
  await phone.tap("Close");
  const row = phone.rows().first();
  await expect(row).toHaveText(/\+1,884from 149,028.*as of last sync, \d+:\d\d/);

  // The row is right as soon as the record arrives, long before its files do.
  await phone.page.route(/\/files$/, () => {});
  await phone.set({ isAirplaneMode: false });
  await expect(row).toHaveText(/Completed.*\+980from 149,932.*revised/);
  await phone.tap("See all");
  await phone.heading("History").waitFor();
  await expect(row).toHaveText(/\+980from 149,932.*revised/);
  await row.click();
  await expect(phone.figure("Difference +980")).toBeVisible();
  await expect(phone.text("The report printed +1,884 from 149,028")).toBeVisible();
  await phone.tap("This car's history");
  await expect(phone.button(/^Check-in · 150,912 · \+980 from 149,932 · revised/)).toBeVisible();
});

test("a car that has not moved shows +0, which cannot pass for a digit of its mileage", async ({
  openPhone,
  store,
}) => {
  await uploadReadings(store, [48_500, 48_500]);
  const phone = await openPhone(store.manager);

  await expect(phone.rows().first()).toContainText("48,500+0from 48,500");
});

test("a manager voids a typo, undoes that and deletes it, and the next distance follows", async ({
  phone,
  store,
}) => {
  await uploadReadings(store, [154_700, 157_454, 154_756]);
  const [next, typo] = [phone.rows().nth(0), phone.rows().nth(1)];
  await phone.tap("See all");
  await expect(next).toHaveText(/−2,698from 157,454/);

  await typo.click();
  await phone.tap(/^Void this mileage/);
  await phone.tap("Void mileage");
  await expect(phone.text("Say why the mileage is wrong")).toBeVisible();
  await phone.field("Reason").fill("Digits swapped");
  await phone.tap("Void mileage");
  await expect(phone.text(/voided by Sam Rivera on .+: “Digits swapped”/)).toBeVisible();
  await expect(phone.text(/^157,454$/)).toHaveCSS("text-decoration-line", "line-through");
  await phone.tap("Back");
  await expect(typo.getByText("157,454")).toHaveCSS("text-decoration-line", "line-through");
  await expect(next).toHaveText(/\+56from 154,700.*revised/);

  await typo.click();
  await phone.tap("Undo the void");
  await phone.tap("Count it again");
  await expect(phone.text("voided by")).toBeHidden();
  await phone.tap("Back");
  await expect(next).toHaveText(/−2,698from 157,454/);

  await typo.click();
  await phone.tap("Delete inspection");
  await phone.tap("Delete");
  await expect(phone.rows()).toHaveText([/\+56from 154,700.*revised/, /154,700/]);
});

test("back in Vehicle History after a teammate's check-out, its header, list and button agree", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, { mileage: 48210, kind: "checkin" });
  await phone.tap("Scan MVA");
  await phone.tap("View history");
  await expect(phone.button("Start check-out")).toBeVisible();

  for (const [days, kind, mileage, header, button] of [
    [2, "checkout", "48,213", "Checked out", "Start check-in"],
    [1, "checkin", "48,500", "Checked in", "Start check-out"],
  ] as const) {
    await phone.tap(/^Check-in · 48,210/);
    await phone.button("Share PDF").waitFor();
    await uploadEarlier(store, {
      kind,
      mileage: Number(mileage.replace(",", "")),
      completedAt: daysAgo(days),
    });
    await phone.tap("Back");
    await expect(phone.button(new RegExp(`^Check-\\w+ · ${mileage}`))).toBeVisible();
    await expect(phone.figure(`Last mileage ${mileage}`)).toBeVisible();
    await expect(phone.text(header)).toBeVisible();
    await expect(phone.button(button)).toBeVisible();
    // The second time, only the list's request is answered.
    await phone.page.route(/\/vehicles/, () => {});
  }
});
