import { inspect } from "../everyScreen/inspect";
import { expect, test } from "../support/fixtures";
import { sharedText } from "../support/forms";

test("a screen that throws leads back to Home, and leaves its failure in the diagnostics", async ({
  phone,
}) => {
  // Team gets a member who cannot be drawn, with an error that gives away the token.
  const token = await phone.page.evaluate(() => {
    const { api, stores } = window.onceover.services;
    const { token } = stores.runtime.getState();
    const member = {
      get id(): string {
        throw new Error(`No row for ${token}`);
      },
    };
    api.members = async () => [member];
    return token;
  });
  await phone.tap("Profile");
  await phone.tap(/^Team/);
  await expect(phone.heading("Something went wrong")).toBeVisible();
  await inspect(phone, "error");
  // React prints what a boundary catches.
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining("No row for")]);

  await phone.tap("Back to Home");
  await expect(phone.button("Scan MVA")).toBeVisible();
  await phone.page.reload();
  await phone.tap("Profile");
  const diagnostics = await sharedText(phone, /^Share diagnostics/);
  expect(diagnostics).toContain("Showing a screen (1×): Error: No row for …");
  expect(diagnostics).not.toContain(token);
});
