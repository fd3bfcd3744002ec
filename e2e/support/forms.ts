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

/** Taps a button on one store's card in Operator review. */
export const tapOnStore = (operator: Phone, store: string, name: string) =>
  operator.role("group", store).getByRole("button", { name }).click();
