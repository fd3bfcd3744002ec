import { newEmail, OPERATOR_EMAIL, openStore, picture } from "../../backend/test/support";
import { expect, test } from "../support/fixtures";
import { chooseLogo, fillStore, signUp, tapOnStore } from "../support/forms";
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

test("a manager requests a second location, and switches between the two with no signal", async ({
  phone,
  store,
  openPhone,
}) => {
  await uploadEarlier(store);
  await phone.tap("Harbor Street: switch location");
  await phone.tap("Request another location");
  await expect(phone.field("Company name")).toHaveValue("Bayline Rentals");
  await fillStore(phone, { name: "Mission Valley" });
  await phone.tap("Submit request");
  await phone.tap("Harbor Street: switch location");
  await expect(phone.role("dialog")).toContainText("Pending");

  const operator = await openPhone({ email: OPERATOR_EMAIL });
  await tapOnStore(operator, "Mission Valley", "Approve");
  await operator.choose("30 days");
  await operator.tap("Approve and start trial");
  await phone.button(/^Mission Valley/).waitFor();
  await expect(phone.rows("A12345")).toBeVisible();

  await phone.set({ isAirplaneMode: true });
  await phone.tap(/^Mission Valley/);
  await expect(phone.text("Trial: 30 days left")).toBeVisible();
  await expect(phone.rows()).toHaveCount(0);
});

test("the company's details and logo are previewed, and printed with no signal", async ({
  phone,
}) => {
  const name = "<b>O'Neil & Søn</b> 李";
  await phone.tap("Profile");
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
  expect(pdf.pages[0]).toContain(name);
  expect(pdf.images[0]).toMatchObject({ width: 400, height: 200 });
});

test("the operator moves a trial, suspends a location and names another manager", async ({
  site,
  openPhone,
}) => {
  const store = await openStore(site, { name: "Del Mar" });
  const operator = await openPhone({ email: OPERATOR_EMAIL });
  const card = operator.role("group", "Del Mar");
  await operator.choose("Locations");
  await tapOnStore(operator, "Del Mar", "Move trial");
  await operator.choose("90 days");
  await operator.tap("Save");
  await expect(card).toContainText("Trial: 90 days left");

  await tapOnStore(operator, "Del Mar", "Suspend");
  await operator.tap("Suspend location");
  await expect(card).toContainText("Suspended");
  const phone = await openPhone(store.manager);
  await expect(phone.text("This location is suspended")).toBeVisible();

  await phone.tap("Profile");
  await phone.tap("Delete account");
  await phone.tap("Delete my account");
  await phone.field("Work e-mail").waitFor();
  const successor = newEmail();
  await tapOnStore(operator, "Del Mar", "Set manager");
  await operator.field("Manager's e-mail").fill(successor);
  await operator.tap("Save");
  await expect(card).toContainText(successor);

  await signUp(phone, "Mei Lin", successor);
  await expect(phone.button("Del Mar: switch location")).toBeVisible();
  await expect(phone.text("Trial: 90 days left")).toBeVisible();
});
