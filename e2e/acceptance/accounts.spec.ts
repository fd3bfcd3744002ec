import {
  hire,
  inDays,
  inviteTo,
  newEmail,
  ok,
  OPERATOR_EMAIL,
  operatorOf,
  signIn,
  STORE_DETAILS,
} from "../../backend/test/support";
import { expect, test } from "../support/fixtures";
import { fillStore, joinWith, signUp, tapOnStore } from "../support/forms";
import { uploadEarlier } from "../support/history";

test("Acceptance 1: a new manager's request waits, and is pending in Operator review", async ({
  openPhone,
}) => {
  const manager = await openPhone();
  await signUp(manager);
  await manager.tap(/^Register as manager/);
  await fillStore(manager, { name: "Airport North" });
  await manager.tap("Submit request");
  await expect(manager.heading("Waiting for approval")).toBeVisible();

  const operator = await openPhone({ email: OPERATOR_EMAIL });
  await expect(operator.role("group", "Airport North")).toContainText("Pending");
});

test("Acceptance 2: approval for 14 days takes the manager to Home with 14 days left", async ({
  site,
  openPhone,
}) => {
  const person = await signIn(site, newEmail(), "Mei Lin");
  await ok(person.post("/location-requests", { ...STORE_DETAILS, name: "Old Town" }));
  const manager = await openPhone(person);
  await expect(manager.heading("Waiting for approval")).toBeVisible();

  const operator = await openPhone({ email: OPERATOR_EMAIL });
  await tapOnStore(operator, "Old Town", "Approve");
  await operator.choose("14 days");
  await operator.tap("Approve and start trial");
  await expect(operator.role("group", "Old Town")).toBeHidden();
  await expect(manager.text("Trial: 14 days left")).toBeVisible();
});

test("Acceptance 10: a fifth person is told Location is full, and is not added", async ({
  site,
  store,
  openPhone,
}) => {
  for (let seat = 0; seat < 3; seat++) await hire(site, store);
  const phone = await openPhone();
  const { email } = await signUp(phone);
  await joinWith(phone, await inviteTo(store));

  await expect(phone.role("alert")).toContainText("Location is full");
  const { items } = await ok(store.manager.get(`/locations/${store.id}/members`));
  expect(items).toHaveLength(4);
  expect(items).not.toContainEqual(expect.objectContaining({ email }));
});

test("Acceptance 12: an ended trial blocks Start with a banner, and history stays open", async ({
  site,
  store,
  openPhone,
}) => {
  const { report } = await uploadEarlier(store);
  await ok((await operatorOf(site)).patch(`/locations/${store.id}`, { trialEndsAt: inDays(-1) }));
  const phone = await openPhone(await hire(site, store));
  await expect(phone.text("Trial ended")).toBeVisible();

  await phone.tap("Scan MVA");
  await expect(phone.role("dialog", "A12345").getByRole("alert")).toContainText(
    /The trial has ended.*Ask your manager, Sam Rivera/,
  );
  await expect(phone.button(/^Start/)).toHaveCount(0);

  await phone.tap("View history");
  await phone.tap(/^Check-out · 48,213/);
  expect((await phone.sharePdf()).bytes).toEqual(report.file);
});
