import { expect, test } from "../support/fixtures";
import { inspectionsOnServer, uploadEarlier } from "../support/history";

test("Acceptance 9: an inspection made in airplane mode is completed, then uploaded", async ({
  phone,
  store,
}) => {
  await phone.button("Scan MVA").waitFor();
  await phone.set({ isAirplaneMode: true });
  await phone.reachReview();
  await phone.finish();
  await phone.tap("Close");
  await phone.tap("See all");
  await expect(phone.rows("A12345")).toHaveAccessibleName(/Completed$/);
  await expect(phone.role("alert")).toContainText("Offline");
  expect(await inspectionsOnServer(store)).toEqual([]);

  await phone.set({ isAirplaneMode: false });
  await expect(phone.rows("A12345")).toHaveAccessibleName(/Uploaded$/);
  expect(await inspectionsOnServer(store)).toMatchObject([{ mva: "A12345", status: "uploaded" }]);
});

test("Acceptance 11: a date range round one of three days shows one row", async ({
  phone,
  store,
}) => {
  await uploadEarlier(store, { mva: "B20981", completedAt: "2026-03-05T09:12:00-08:00" });
  await uploadEarlier(store, { mva: "C77410", completedAt: "2026-03-08T23:30:00-07:00" });
  await uploadEarlier(store, { mva: "D55102", completedAt: "2026-03-09T00:10:00-07:00" });
  await phone.tap("See all");
  await expect(phone.rows()).toHaveCount(3);

  await phone.choose("Dates");
  await phone.page.getByLabel("From", { exact: true }).fill("2026-03-06");
  await phone.page.getByLabel("To", { exact: true }).fill("2026-03-08");
  await phone.tap("Show inspections");
  await expect(phone.rows()).toHaveCount(1);
  await expect(phone.rows("C77410")).toBeVisible();
});
