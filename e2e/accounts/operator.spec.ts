import {
  inDays,
  newEmail,
  ok,
  OPERATOR_EMAIL,
  openStore,
  operatorOf,
} from "../../backend/test/support";
import { expect, test } from "../support/fixtures";
import { addManager, signUp, tapOnStore } from "../support/forms";
import { TIME_ZONE } from "../support/site";

test("the operator finds a store whose trial has ended, and moves the trial to today", async ({
  site,
  openPhone,
}) => {
  const { id } = await openStore(site, { name: "Solana Beach" });
  await openStore(site, { name: "Chula Vista" });
  await ok((await operatorOf(site)).patch(`/locations/${id}`, { trialEndsAt: inDays(-3) }));
  const operator = await openPhone({ email: OPERATOR_EMAIL });
  await operator.choose("Locations");
  await operator.role("group", "Chula Vista").waitFor();
  await operator.field("Search locations").fill("solana");
  await expect(operator.role("group", "Chula Vista")).toBeHidden();

  await tapOnStore(operator, "Solana Beach", "Move trial");
  await expect(operator.role("radio", "14 days")).toBeChecked();
  const today = new Date().toLocaleDateString("en-CA", { timeZone: TIME_ZONE });
  await operator.page.getByLabel("Trial ends").fill(today);
  await expect(operator.role("dialog")).toContainText("11:59 PM");
  await operator.tap("Save");
  await expect(operator.role("group", "Solana Beach")).toContainText("Trial: 1 day left");
});

test("the operator suspends a location, undoes a mistyped manager and names the right one", async ({
  site,
  openPhone,
}) => {
  const store = await openStore(site, { name: "Del Mar" });
  const operator = await openPhone({ email: OPERATOR_EMAIL });
  const card = operator.role("group", "Del Mar");
  await operator.choose("Locations");
  await tapOnStore(operator, "Del Mar", "Suspend");
  await operator.tap("Suspend location");
  await expect(card).toContainText("Suspended");
  const phone = await openPhone(store.manager);
  await expect(phone.text("This location is suspended")).toContainText("support@example.com");

  await phone.tap("Profile");
  await phone.tap("Delete account");
  await phone.tap("Delete my account");
  await phone.field("Work e-mail").waitFor();
  await addManager(operator, "Del Mar", "mei@exampel.com");
  await expect(card).toContainText("1 of 4 seats");
  await tapOnStore(operator, "Del Mar", "Remove mei@exampel.com");
  await operator.tap("Remove manager");
  await expect(card).toContainText("0 of 4 seats");

  const successor = newEmail();
  await addManager(operator, "Del Mar", successor);
  await expect(card).toContainText(successor);
  await signUp(phone, "Mei Lin", successor);
  await expect(phone.button("Del Mar: switch location")).toBeVisible();
  await expect(phone.text("Trial: 14 days left")).toBeVisible();
});
