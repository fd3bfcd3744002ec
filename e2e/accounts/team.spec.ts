import { hire } from "../../backend/test/support";
import { expect, test } from "../support/fixtures";
import { joinWith, sharedText, signUp } from "../support/forms";

test("a copied invite code lets a namesake join, until the manager removes them", async ({
  openPhone,
  store,
}) => {
  const manager = await openPhone(store.manager, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await manager.tap("Profile");
  await manager.tap(/^Team/);
  await manager.tap("New invite code");
  await manager.tap(/^Copy /);
  await expect(manager.text("Code copied")).toBeVisible();
  const code = await manager.page.evaluate(() => navigator.clipboard.readText());

  const colleague = await openPhone();
  const { email } = await signUp(colleague, "Sam Rivera");
  await joinWith(colleague, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await expect(colleague.button("Scan MVA")).toBeVisible();
  await expect(colleague.button(/switch location/)).toBeHidden();

  await manager.tap("Back");
  await manager.tap(/^Team/);
  await expect(manager.text("2 of 4 seats")).toBeVisible();
  await expect(manager.text(email)).toBeVisible();
  await manager.tap(`Remove Sam Rivera (${email})`);
  await manager.tap("Remove from team");
  await expect(manager.text("1 of 4 seats")).toBeVisible();
  await colleague.page.reload();
  await expect(colleague.heading("Welcome to Onceover")).toBeVisible();
  await expect(colleague.role("alert")).toContainText(/removed from Harbor Street.*Drafts.*kept/);
});

test("a full location warns, and its code can still be shared and revoked", async ({
  phone,
  openPhone,
  site,
  store,
}) => {
  for (let seat = 0; seat < 3; seat++) await hire(site, store);
  await phone.tap("Profile");
  await phone.tap(/^Team/);
  await expect(phone.role("alert")).toContainText("Every seat is taken");
  await phone.tap("New invite code");

  const shared = await sharedText(phone, /^Share /);
  const [, code] = /^Join Harbor Street .* enter (\w{4} \w{4})\.$/.exec(shared);
  await phone.tap("Revoke");
  await phone.tap("Revoke code");
  await expect(phone.heading("No open invites")).toBeVisible();

  const colleague = await openPhone();
  await signUp(colleague);
  await joinWith(colleague, code);
  await expect(colleague.role("alert")).toContainText("unknown, used or expired");
});

test("Profile changes the name and the theme, and both last", async ({ phone }) => {
  await phone.tap("Profile");
  await phone.tap("Change your name");
  await phone.field("Your name").fill(" Zoë  Ångström ");
  await phone.tap("Save");
  await phone.choose("Dark");
  await expect(phone.role("radio", "Dark")).toBeChecked();

  await phone.page.reload();
  await expect(phone.text(/^Good \w+, Zoë$/)).toBeVisible();
  await expect(phone.heading("Recent inspections")).toHaveCSS("color", "rgb(248, 250, 252)");
});
