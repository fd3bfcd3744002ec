import {
  hire,
  inDays,
  newEmail,
  ok,
  openStore,
  OPERATOR_EMAIL,
  operatorOf,
  picture,
  signIn,
} from "../../backend/test/support";
import { test } from "../support/fixtures";
import { chooseLogo, fillStore, reconnect, tapOnStore } from "../support/forms";
import { inspect, LONG_NAMES, LONG_PERSON, LOOKS, visit } from "./inspect";

for (const { look, title } of LOOKS) {
  test(`${title}: signing up, and the operator's screens`, async ({ site, openPhone }) => {
    const name = `${LONG_NAMES.name.slice(0, 50)} ${title}`;
    await openStore(site, LONG_NAMES);
    const phone = await openPhone(undefined, look);
    await inspect(phone, "sign-in");
    const code = await phone.askForCode(newEmail());
    await visit(phone, "Sign in", "code");
    await phone.field("Six-digit code").fill(code);
    await phone.field("Your name").fill(LONG_PERSON);
    await inspect(phone, "name");
    await phone.tap("Continue");
    await visit(phone, /^Join with invite code/, "join");
    await visit(phone, "Back", "welcome");
    await phone.tap(/^Register as manager/);
    await visit(phone, "Submit request", "request with errors");
    await fillStore(phone, { ...LONG_NAMES, name });
    await chooseLogo(phone, await picture(600, 300, "teal").png().toBuffer());
    await phone.role("img", "Your logo").waitFor();
    await inspect(phone, "request");
    await phone.tap("Submit request");
    await phone.heading("Waiting for approval").waitFor();

    const operator = await openPhone({ email: OPERATOR_EMAIL }, look);
    await operator.role("group", name).waitFor();
    await inspect(operator, "requests");
    await inspect(phone, "waiting");
    await tapOnStore(operator, name, "Approve");
    await inspect(operator, "approve");
    await operator.tap("Dismiss");
    await tapOnStore(operator, name, "Reject");
    await operator.field("Reason").fill("We could not reach anyone at this phone number.");
    await inspect(operator, "reject");
    await operator.tap("Reject request");
    await phone.button("Resubmit").waitFor();
    await inspect(phone, "rejected");
    await inspect(operator, "no requests");
    await operator.choose("Locations");
    await operator.button("Add manager").first().waitFor();
    await inspect(operator, "locations");
    await visit(operator, "Add manager", "add a manager");
    await operator.field("Manager's e-mail").fill("maximiliana.okafor@baylinerentals.example");
    await visit(operator, "Continue", "check the address");
  });

  test(`${title}: a manager's screens`, async ({ site, openPhone }) => {
    const store = await openStore(site, {
      ...LONG_NAMES,
      manager: await signIn(site, newEmail(), LONG_PERSON),
    });
    await hire(site, store);
    const operator = await operatorOf(site);
    await ok(operator.patch(`/locations/${store.id}`, { trialEndsAt: inDays(-1) }));
    const phone = await openPhone(store.manager, look);
    await phone.text("Trial ended").waitFor();
    await inspect(phone, "trial ended");
    await openStore(site, { manager: store.manager });
    const { id } = await ok(
      store.manager.post("/location-requests", {
        ...LONG_NAMES,
        name: "Old Town",
        phone: "619 555 0100",
      }),
    );
    await ok(
      operator.post(`/operator/requests/${id}/reject`, {
        reason: "That address is the airport's.",
      }),
    );
    await reconnect(phone);
    await phone.button("Stay here").waitFor();
    await inspect(phone, "second store");
    await phone.tap(/switch location/);
    await phone.button("Resubmit").waitFor();
    await inspect(phone, "locations");
    await visit(phone, "Resubmit", "further request");
    await phone.tap("Back");
    await visit(phone, "Profile", "profile");
    await visit(phone, /^Store details/, "store");
    await phone.tap("Back");
    await visit(phone, /^Company profile/, "company");
    await phone.tap("Back");
    await visit(phone, /^Team/, "team");
    await phone.tap("New invite code");
    await phone.button("Revoke").scrollIntoViewIfNeeded();
    await inspect(phone, "invite");
    await phone.set({ isAirplaneMode: true });
    await phone.tap("New invite code");
    await phone.role("alert").waitFor();
    await inspect(phone, "toast");
    await phone.tap("Back");
    await visit(phone, "Delete account", "delete account");
    await visit(phone, "Cancel", "profile's end");
  });
}
