import { milliseconds } from "date-fns";
import { expect, test } from "../support/fixtures";
import { reconnect } from "../support/forms";

const otherThan = (code: string, by = 1) =>
  String((Number(code) + by) % 1_000_000).padStart(6, "0");

test("an address with capitals and a pasted code with a space sign in", async ({
  openPhone,
  store,
}) => {
  const phone = await openPhone();
  await phone.field("Work e-mail").fill("sam at example");
  await phone.tap("Send me a code");
  await expect(phone.role("alert")).toContainText("Enter an e-mail address");
  await expect(phone.field("Work e-mail")).toHaveValue("sam at example");

  const code = await phone.askForCode(` ${store.manager.email.toUpperCase()} `);
  await phone.field("Six-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(phone.button("Scan MVA")).toBeVisible();
});

test("an expired code says so, and a new one works", async ({ openPhone, site, store }) => {
  const phone = await openPhone();
  const code = await phone.askForCode(store.manager.email);
  site.clock.aheadMs = milliseconds({ minutes: 11 });
  await phone.field("Six-digit code").fill(code);
  await expect(phone.role("alert")).toContainText("That code has expired");

  await phone.tap("Send a new code");
  await expect(phone.field("Six-digit code")).toHaveValue("");
  await phone.field("Six-digit code").fill(site.codeFor(store.manager.email));
  await expect(phone.button("Scan MVA")).toBeVisible();
});

test("five wrong codes lock the address, even against the right one", async ({
  openPhone,
  store,
}) => {
  const phone = await openPhone();
  const code = await phone.askForCode(store.manager.email);
  for (let tries = 1; tries <= 5; tries++) {
    await Promise.all([
      phone.page.waitForResponse("**/auth/verify"),
      phone.field("Six-digit code").fill(otherThan(code, tries)),
    ]);
    await expect(phone.button("Sign in")).toBeEnabled();
    await expect(phone.role("alert")).toContainText(
      tries < 5 ? "That code is not right" : "Wait 5 minutes for the lock to end",
    );
  }
  await phone.field("Six-digit code").fill(code);
  await expect(phone.role("alert")).toContainText("Too many wrong codes. Wait 5 minutes");
});

test("with the server out of reach it offers Try again", async ({ openPhone, store }) => {
  const phone = await openPhone();
  await phone.set({ isAirplaneMode: true });
  await phone.field("Work e-mail").fill(store.manager.email);
  await phone.tap("Send me a code");
  await expect(phone.role("alert")).toContainText("The server cannot be reached");

  await phone.set({ isAirplaneMode: false });
  await phone.tap("Try again");
  await expect(phone.heading("Check your e-mail")).toBeVisible();
});

test("sign-out counts a draft, and a lapsed session says why it ended and keeps the draft", async ({
  phone,
  site,
  store,
}) => {
  const kept = "1 draft is not finished. It is kept on this phone";
  await phone.start();
  await phone.tap("Close");
  await phone.tap("Profile");
  await phone.tap("Sign out");
  await expect(phone.role("dialog")).toContainText(kept);
  await phone.tap("Cancel");

  site.clock.aheadMs = milliseconds({ days: 91 });
  await reconnect(phone);
  await expect(phone.text("Your session has expired")).toContainText(kept);
  site.clock.aheadMs = 0;
  await phone.signIn(store.manager);
  await expect(phone.button(/A12345/).first()).toBeVisible();
});

test("the privacy and terms pages open from sign-in", async ({ openPhone }) => {
  const phone = await openPhone();
  for (const name of ["Privacy", "Terms"]) {
    const [page] = await Promise.all([
      phone.page.context().waitForEvent("page"),
      phone.role("link", name).click(),
    ]);
    await expect(page.getByRole("heading", { level: 1 })).toContainText(name);
  }
});

test("what is typed stays while a slow phone ends one session and saves the next", async ({
  phone,
  store,
}) => {
  const holdUp = (call) =>
    phone.page.evaluateHandle((call) => {
      const { keychain } = window.onceover.services.device;
      const [work, begun, pause] = [
        keychain[call],
        Promise.withResolvers(),
        Promise.withResolvers(),
      ];
      keychain[call] = (token) => (begun.resolve(null), pause.promise.then(() => work(token)));
      return { begun, pause };
    }, call);
  await phone.button("Scan MVA").waitFor();
  const [signingOut, signingIn] = [await holdUp("deleteToken"), await holdUp("saveToken")];

  await phone.signOut();
  await phone.field("Work e-mail").fill(store.manager.email);
  await signingOut.evaluate(({ pause }) => pause.resolve(null));
  await phone.page.waitForFunction(() => !window.onceover.services.stores.session.getState().user);
  await phone.settle();
  await expect(phone.field("Work e-mail")).toHaveValue(store.manager.email);

  await phone.field("Six-digit code").fill(await phone.askForCode(store.manager.email));
  await signingIn.evaluate(({ begun }) => begun.promise);
  await phone.settle();
  await expect(phone.field("Six-digit code")).toBeVisible();
  await signingIn.evaluate(({ pause }) => pause.resolve(null));
  await expect(phone.button("Scan MVA")).toBeVisible();
});
