import {
  inDays,
  newEmail,
  ok,
  OPERATOR_EMAIL,
  openStore,
  operatorOf,
  picture,
  signIn,
  STORE_DETAILS,
} from "../../backend/test/support";
import { expect, test } from "../support/fixtures";
import { chooseLogo, fillStore, reconnect, signUp, tapOnStore } from "../support/forms";
import { uploadEarlier } from "../support/history";

test("a request names its bad field, is rejected with a reason, and is resubmitted filled in", async ({
  openPhone,
}) => {
  const manager = await openPhone();
  await signUp(manager);
  await manager.tap(/^Register as manager/);
  await fillStore(manager, { name: "  Øster   李 ", phone: "call us" });
  await chooseLogo(manager, Buffer.from("Not a picture"));
  await expect(manager.text("That file is not a picture")).toBeVisible();
  await chooseLogo(manager, await picture(6000, 400, "#0F766E80").png().toBuffer());
  await expect(manager.role("img", "Your logo")).toBeVisible();
  await manager.tap("Submit request");
  await expect(manager.text("Enter a phone number with its area code")).toBeVisible();

  await manager.tap("Back");
  await manager.tap("Cancel");
  await manager.field("Phone").fill("+1 619.555.0142");
  await manager.tap("Submit request");
  await manager.heading("Waiting for approval").waitFor();

  const operator = await openPhone({ email: OPERATOR_EMAIL });
  await tapOnStore(operator, "Øster 李", "Reject");
  await operator.field("Reason").fill("The address has no ZIP code.");
  await operator.tap("Reject request");
  await expect(manager.text("The address has no ZIP code.")).toBeVisible();

  await manager.tap("Resubmit");
  await expect(manager.field("Store name")).toHaveValue("Øster 李");
  await expect(manager.role("img", "Your logo")).toBeVisible();
  await manager.field("Address").fill("410 Harbor Street, San Diego 92101");
  await manager.tap("Submit request");
  await expect(manager.role("group", "Øster 李")).toContainText("Pending");
});

test("the older of two requests is rejected, and stays until it is dismissed", async ({
  site,
  openPhone,
}) => {
  const person = await signIn(site, newEmail(), "Mei Lin");
  const request = (name) => ok(person.post("/location-requests", { ...STORE_DETAILS, name }));
  const [older] = [await request("Encinitas"), await request("La Jolla")];
  const phone = await openPhone(person);
  await ok(
    (await operatorOf(site)).post(`/operator/requests/${older.id}/reject`, {
      reason: "It has closed.",
    }),
  );

  await expect(phone.role("group", "Encinitas")).toContainText(/It has closed.*Resubmit/);
  await tapOnStore(phone, "Encinitas", "Dismiss");
  await expect(phone.role("group", "Encinitas")).toBeHidden();
  await expect(phone.role("group", "La Jolla")).toContainText("Pending");
});

test("a new manager's second store is requested once, waits for their tap, and prints its own phone", async ({
  site,
  openPhone,
}) => {
  const manager = await signIn(site, newEmail(), "Mei Lin");
  const phone = await openPhone(manager);
  await uploadEarlier(await openStore(site, { manager }));
  await reconnect(phone);
  await phone.tap("Harbor Street: switch location");
  await phone.tap("Request another location");
  await expect(phone.field("Company name")).toHaveValue("Bayline Rentals");
  await expect(phone.button("Add a logo")).toBeHidden();
  await fillStore(phone, { name: "Mission Valley", phone: "619-555-0177" });
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await phone.page.route("**/location-requests", loseAnswer, { times: 1 });
  await phone.tap("Submit request");
  await phone.tap("Try again");
  await phone.text("Request sent").waitFor();
  const { items } = await ok(manager.get("/location-requests?status=pending"));
  expect(items).toHaveLength(1);

  const operator = await operatorOf(site);
  await ok(operator.post(`/operator/requests/${items[0].id}/approve`, { trialEndsAt: inDays(30) }));
  await reconnect(phone);
  await expect(phone.text("Mission Valley is ready")).toBeVisible();
  await expect(phone.button("Harbor Street: switch location")).toBeVisible();
  await expect(phone.rows("A12345")).toBeVisible();

  await phone.set({ isAirplaneMode: true });
  await phone.tap("Harbor Street: switch location");
  await phone.tap(/^Mission Valley/);
  await expect(phone.text("Trial: 30 days left")).toBeVisible();
  await expect(phone.rows()).toHaveCount(0);
  await phone.reachReview();
  await phone.finish();
  expect((await phone.sharePdf()).pages[0]).toContain("619-555-0177");
});

test("losing the current store closes its Company profile, and says so", async ({
  phone,
  site,
  store,
}) => {
  const { manager } = store;
  await openStore(site, { manager, name: "Airport", companyName: "Summit Vans" });
  await reconnect(phone);
  await phone.tap("Stay here");
  await phone.tap("Profile");
  await phone.tap(/^Company profile/);
  await phone.field("Company name").fill("Bayline Cars");

  await ok((await operatorOf(site)).delete(`/locations/${store.id}/managers/${manager.id}`));
  await reconnect(phone);
  await expect(phone.text("You were removed from Harbor Street")).toBeVisible();
  await expect(phone.button("Airport: switch location")).toBeVisible();
  await expect(phone.field("Company name")).toBeHidden();
});

test("the store's and the company's corrected details, and the logo, print with no signal", async ({
  phone,
}) => {
  const name = "<b>O'Neil & Søn</b> 李";
  await phone.tap("Profile");
  await phone.tap(/^Store details/);
  await phone.field("Store name").fill("Harbor Drive");
  await phone.field("Address").fill("12 Pier Road");
  await phone.tap("Save");
  await phone.tap(/^Company profile/);
  await phone.field("Company name").fill(name);
  await chooseLogo(
    phone,
    await picture(200, 400).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  await expect(phone.role("img", "Your logo")).toBeVisible();
  await expect(phone.role("group", "Report header")).toContainText(name);
  await phone.tap("Save");
  await phone.heading("Profile").waitFor();
  await phone.tap("Back");

  await phone.set({ isAirplaneMode: true });
  await phone.reachReview();
  await phone.finish();
  const pdf = await phone.sharePdf();
  for (const text of [name, "Harbor Drive", "12 Pier Road"]) expect(pdf.pages[0]).toContain(text);
  expect(pdf.pages[0]).not.toContain("Harbor Street");
  expect(pdf.images[0]).toMatchObject({ width: 400, height: 200 });
});
