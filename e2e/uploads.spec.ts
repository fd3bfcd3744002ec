import { hire, ok, openStore } from "../backend/test/support";
import { expect, test } from "./support/fixtures";
import { inspectionsOnServer } from "./support/history";
import type { Phone } from "./support/phone";
import { filesOn } from "./support/pictures";

async function inspectOffline(phone: Phone) {
  await phone.button("Scan MVA").waitFor();
  await phone.set({ isAirplaneMode: true });
  await phone.page.reload();
  await phone.reachReview();
  await phone.finish();
}

test("from a cold start with no signal it opens, inspects, finishes and shares", async ({
  phone,
}) => {
  await inspectOffline(phone);
  expect((await phone.sharePdf()).pages[0]).toMatch(
    /Bayline Rentals .* Harbor Street .* Sam Rivera/,
  );
  await phone.tap("Close");
  await phone.tap("To upload 1");
  await expect(phone.text("Waiting for signal")).toBeVisible();

  await phone.set({ isAirplaneMode: false });
  await expect(phone.heading("Everything is uploaded")).toBeVisible();
});

test("a refusal waits for Retry with its reason, and a failure is tried again by itself", async ({
  phone,
  site,
}) => {
  await phone.reachReview();
  site.state.fault = "conflict";
  await phone.finish();
  await phone.tap("Close");
  await phone.tap(/^1 inspection could not be uploaded/);
  await expect(phone.role("alert")).toContainText("The server is set to answer 409");

  site.state.fault = "fail";
  await phone.tap("Retry");
  await expect(phone.text(/^Trying again at/)).toBeVisible();
  site.state.fault = "none";
  await expect(phone.heading("Everything is uploaded")).toBeVisible();
});

test("a phone with damaged storage can leave out a lost photo, and clear Home's notice", async ({
  phone,
  store,
}) => {
  await inspectOffline(phone);
  const photos = (await filesOn(phone)).filter((path) => path.endsWith(".jpg"));
  await phone.page.evaluate(async (lost) => {
    localStorage.setItem(`draft:${crypto.randomUUID()}`, "{");
    await Promise.all(lost.map(window.onceover.services.device.files.remove));
  }, photos);
  await phone.page.reload();
  await phone.tap(/^1 saved item could not be opened/);
  await phone.tap("Clear this notice");

  await phone.set({ isAirplaneMode: false });
  await phone.tap(/^1 inspection could not be uploaded/);
  await expect(phone.role("alert")).toContainText("The photo “Passenger side” was not uploaded");
  await phone.tap("Upload without this photo");
  await phone.tap("Leave it out");
  await expect(phone.heading("Everything is uploaded")).toBeVisible();
  expect(await inspectionsOnServer(store)).toMatchObject([{ pdfPath: expect.any(String) }]);

  await phone.page.reload();
  await expect(phone.button("To upload 0")).toBeVisible();
  await expect(phone.text(/could not be/)).toHaveCount(0);
});

test("unsent work outlives a sign-out: a stranger sees none of it, and a teammate sends it", async ({
  phone,
  site,
  store,
}) => {
  await inspectOffline(phone);
  await phone.tap("Close");
  await phone.tap("Profile");
  await phone.tap("Sign out");
  await expect(phone.role("dialog")).toContainText("1 inspection is not uploaded yet");
  await phone.tap("Sign out");
  await phone.field("Work e-mail").waitFor();
  await phone.set({ isAirplaneMode: false });

  await phone.signIn((await openStore(site)).manager);
  await expect(phone.heading("No inspections yet")).toBeVisible();
  await expect(phone.button("To upload 0")).toBeVisible();
  await phone.signOut();

  const teammate = await hire(site, store);
  await phone.signIn(teammate);
  await expect(phone.rows("A12345")).toHaveAccessibleName(/Uploaded$/);
  expect(await inspectionsOnServer(store)).toMatchObject([
    { inspectorName: "Sam Rivera", sentBy: teammate.id },
  ]);
});

test("a removed member loses the location, and can still share their own unsent report", async ({
  openPhone,
  site,
  store,
}) => {
  const employee = await hire(site, store);
  const phone = await openPhone(employee);
  await inspectOffline(phone);
  await ok(store.manager.delete(`/locations/${store.id}/members/${employee.id}`));
  await phone.set({ isAirplaneMode: false });

  await expect(phone.heading("Welcome to Onceover")).toBeVisible();
  await phone.tap("1 of your inspections is still on this phone.");
  await expect(phone.text("Waiting for a teammate")).toBeVisible();
  expect((await phone.sharePdf()).text).toContain("Jo Okafor");
});
