import { test as base, expect, type BrowserContextOptions } from "@playwright/test";
import { openStore, type Store } from "../../backend/test/support";
import { Phone } from "./phone";
import { startSite, type Site } from "./site";

export { expect };

interface Fixtures {
  /** An active location of this test's own, with its manager. */
  store: Store;
  /** A new install, signed in if a person is given. */
  openPhone: (person?: { email: string }, options?: BrowserContextOptions) => Promise<Phone>;
  /** The manager's phone, on Home. */
  phone: Phone;
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.close();
    },
    { scope: "worker" },
  ],

  store: async ({ site }, provide) => provide(await openStore(site)),

  async openPhone({ browser, site }, provide) {
    const phones: Phone[] = [];
    await provide(async (person, options) => {
      const phone = await Phone.open(browser, site, options);
      phones.push(phone);
      if (person) await phone.signIn(person);
      else await phone.field("Work e-mail").waitFor();
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    site.state.fault = "none";
    site.clock.aheadMs = 0;
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },

  phone: async ({ openPhone, store }, provide) => provide(await openPhone(store.manager)),
});

/** Matches fractions that are within a hundredth of these. */
export const near = (x: number, y: number) => ({
  x: expect.closeTo(x, 1.7),
  y: expect.closeTo(y, 1.7),
});
