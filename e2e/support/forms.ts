import { newEmail, STORE_DETAILS } from "../../backend/test/support";
import type { Phone } from "./phone";

export async function signUp(phone: Phone, name = "Mei Lin", email = newEmail()) {
  await phone.signIn({ email });
  await phone.field("Your name").fill(name);
  await phone.tap("Continue");
  return { email };
}

export async function fillStore(phone: Phone, changes: Partial<typeof STORE_DETAILS> = {}) {
  const details = { ...STORE_DETAILS, ...changes };
  await phone.field("Store name").fill(details.name);
  await phone.field("Company name").fill(details.companyName);
  await phone.field("Address").fill(details.address);
  await phone.field("Phone").fill(details.phone);
}

export async function chooseLogo(phone: Phone, buffer: Buffer) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tap("Add a logo"),
  ]);
  await chooser.setFiles({ name: "logo.png", mimeType: "image/png", buffer });
}

export async function joinWith(phone: Phone, code: string) {
  await phone.tap(/^Join with invite code/);
  await phone.field("Invite code").fill(code);
  await phone.tap("Join the team");
}

/** Taps a button on one store's card. */
export const tapOnStore = (phone: Phone, store: string, name: string) =>
  phone.role("group", store).getByRole("button", { name }).click();

/** A returning signal makes the app sync, as it does by itself every minute. */
export async function reconnect(phone: Phone) {
  await phone.set({ isAirplaneMode: true });
  await phone.set({ isAirplaneMode: false });
}

export async function addManager(operator: Phone, store: string, email: string) {
  await tapOnStore(operator, store, "Add manager");
  await operator.field("Manager's e-mail").fill(email);
  await operator.tap("Continue");
  await operator.role("dialog", "Is this e-mail right?").getByText(email).waitFor();
  await operator.tap("Yes, add this manager");
}

/** What a button hands to the share sheet. */
export async function sharedText(phone: Phone, button: RegExp) {
  const shared = phone.page.waitForEvent("dialog").then(async (sheet) => {
    await sheet.dismiss();
    return sheet.defaultValue();
  });
  await phone.tap(button);
  return shared;
}
