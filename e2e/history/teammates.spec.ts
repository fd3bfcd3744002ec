import { buildInspection, hire, ok, sendInspection } from "../../backend/test/support";
import { expect, test } from "../support/fixtures";
import { inspectionsOnServer, uploadEarlier } from "../support/history";

test("a teammate sees the pins, the photo without them and the close-up, and shares the same PDF", async ({
  site,
  store,
  phone,
  openPhone,
}) => {
  await phone.reachReview();
  await phone.markDamage("Passenger side", 0.6, 0.5, "Dent", { note: "Front door", closeUp: true });
  await phone.finish();
  const original = await phone.sharePdf();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();

  const teammate = await openPhone(await hire(site, store));
  await teammate.rows("A12345").click();
  await expect(teammate.text("Front door")).toBeVisible();
  await expect(teammate.button(/^(Delete inspection|Void this mileage)/)).toBeHidden();

  await teammate.tap("Show Passenger side");
  const pin = teammate.role("dialog").getByRole("img", { name: "Damage 1: Dent" });
  await expect(teammate.role("img", "Passenger side").last()).not.toHaveJSProperty(
    "naturalWidth",
    0,
  );
  await expect(pin).toBeVisible();
  await teammate.tap("Hide pins");
  await expect(pin).toBeHidden();
  await teammate.tap("Done");

  await teammate.tap(/^Dent · Passenger side/);
  await teammate.choose("Close-up");
  await expect(teammate.role("img", "Close-up").last()).not.toHaveJSProperty("naturalWidth", 0);
  await teammate.tap("Done");

  const shared = await teammate.sharePdf();
  expect(shared.name).toBe(original.name);
  expect(shared.bytes.equals(original.bytes)).toBe(true);
});

test("an inspection opened before its files arrive says so, and then shows them", async ({
  phone,
  store,
}) => {
  const inspection = await buildInspection(store, { startedByName: "Jo Okafor" });
  await ok(store.manager.post("/inspections", inspection.record));
  await phone.tap("See all");
  await phone.rows("A12345").click();
  const tile = phone.button("Show Front");
  await expect(phone.text("Report not uploaded yet")).toBeVisible();
  await expect(tile).toContainText("Not sent yet");
  await expect(phone.text("Jo Okafor")).toBeVisible();

  await sendInspection(store.manager, inspection);
  await expect(tile.locator("img")).toHaveJSProperty("naturalWidth", 64);
  await expect(phone.text("Report not uploaded yet")).toBeHidden();
});

test("Home, left open, follows a teammate's addition and deletion at the next sync", async ({
  phone,
  store,
}) => {
  const { record } = await uploadEarlier(store);
  await phone.page.clock.install();
  await phone.page.reload();
  await expect(phone.rows()).toHaveText([/A12345/]);

  await uploadEarlier(store, { mva: "B20981" });
  await ok(store.manager.delete(`/inspections/${record.id}`));
  await phone.page.clock.fastForward("01:00");
  await expect(phone.rows()).toHaveText([/B20981/]);

  await phone.set({ isAirplaneMode: true });
  await phone.tap("See all");
  await expect(phone.text("Offline")).toBeVisible();
  await expect(phone.rows()).toHaveText([/B20981/]);
});

test("an inspection that a manager deletes while it uploads is not called uploaded", async ({
  phone,
  store,
}) => {
  let letFilesGo;
  const filesMayGo = new Promise((resolve) => (letFilesGo = resolve));
  await phone.page.route(/\/files$/, (route) => filesMayGo.then(() => route.continue()));
  await phone.reachReview();
  await phone.finish();
  await expect.poll(() => inspectionsOnServer(store)).toHaveLength(1);

  const [{ id }] = await inspectionsOnServer(store);
  await ok(store.manager.delete(`/inspections/${id}`));
  letFilesGo();
  await expect(phone.text("A manager deleted")).toBeVisible();
  await expect(phone.text(/^Uploaded$/)).toBeHidden();
  await expect(phone.button("Share PDF")).toBeHidden();
});

test("records from a newer app fail no list, and what cannot be shown asks for an update", async ({
  phone,
  store,
}) => {
  for (const mva of ["PLAIN1", "NEWSTEP", "NEWKIND"]) await uploadEarlier(store, { mva });
  const asNewer = (item) => {
    if (item.mva === "NEWKIND") item.kind = "transfer";
    if (item.mva === "NEWSTEP") item.photos[0].step = "roof";
  };
  await phone.page.route(/\/inspections(\?|\/[\w-]{36}$)/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    (json.items ?? [json]).forEach(asNewer);
    await route.fulfill({ response, json });
  });

  await phone.tap("See all");
  await expect(phone.text("Update the app to see 1 more inspection")).toBeVisible();
  await expect(phone.rows("PLAIN1")).not.toContainText("Update the app");
  await expect(phone.rows("NEWSTEP")).toContainText("Update the app");
  await phone.rows("NEWSTEP").click();
  await expect(phone.text("A newer app made this inspection")).toBeVisible();
  await expect(phone.button(/^Show /)).toHaveCount(2);
  await phone.page.unrouteAll({ behavior: "wait" });
});
