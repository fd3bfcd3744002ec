import { readFile } from "node:fs/promises";
import { STEPS } from "@onceover/core";
import { expect, type Browser, type BrowserContextOptions, type Page } from "@playwright/test";
import type { DevControls } from "../../dev/page/devControls";
import { Pdf } from "./pdf";
import { TIME_ZONE, type Site } from "./site";

type Name = string | RegExp;
type PinDetails = { note?: string; closeUp?: boolean; isNew?: boolean };

/** One phone with the app on it, used as a person would: by what is on the screen. */
export class Phone {
  /** Console errors, and requests to any other host. */
  readonly errors: string[] = [];

  private constructor(
    readonly page: Page,
    private readonly site: Site,
  ) {
    page.on("pageerror", (error) => this.errors.push(String(error.stack)));
    page.on("console", (message) => {
      // Chromium itself logs every 404 and every request that airplane mode cuts.
      const isOurs =
        message.type() === "error" && !message.text().startsWith("Failed to load resource");
      if (isOurs) this.errors.push(message.text());
    });
    page.on("request", (request) => {
      const isOutside = request.url().startsWith("http") && !request.url().startsWith(site.origin);
      if (isOutside) this.errors.push(`Asked ${request.url()}`);
    });
  }

  static async open(browser: Browser, site: Site, options: BrowserContextOptions = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: "en-US",
      timezoneId: TIME_ZONE,
      ...options,
    });
    const phone = new Phone(await context.newPage(), site);
    await phone.page.goto(site.origin);
    return phone;
  }

  role = (role: Parameters<Page["getByRole"]>[0], name?: Name) =>
    this.page.getByRole(role, { name, exact: true });
  button = (name: Name) => this.role("button", name);
  heading = (name: Name) => this.role("heading", name);
  field = (name: Name) => this.role("textbox", name);
  /** A labeled number, such as "Difference +287". */
  figure = (start: string) => this.page.getByRole("group", { name: start });
  text = (text: Name) => this.page.getByText(text).filter({ visible: true });
  rows = (mva = "") => this.button(new RegExp(`^${mva}.* · (Completed|Uploaded)$`));

  /** A sheet comes last in the page, so its button wins over one of the same name behind it. */
  tap = (name: Name) => this.button(name).last().click();
  choose = (name: Name) => this.role("radio", name).click();

  /** Changes the phone's surroundings, as the dev page's panel does. */
  set = (change: Partial<DevControls>) =>
    this.page.evaluate((state) => window.onceover.devControls.setState(state), change);

  /** Gives the camera these files, one for each scan or shot. */
  async aimAt(...pictures: Buffer[]) {
    await this.page.evaluate(
      async (encoded) => {
        const blobs = await Promise.all(
          encoded.map(async (data) => (await fetch(`data:image/jpeg;base64,${data}`)).blob()),
        );
        const files = blobs.map((blob) => new File([blob], "picture.jpg"));
        window.onceover.devControls.setState({ source: "files", files, fileIndex: 0 });
      },
      pictures.map((picture) => picture.toString("base64")),
    );
  }

  async askForCode(email: string) {
    await this.field("Work e-mail").fill(email);
    await this.tap("Send me a code");
    await this.field("Six-digit code").waitFor();
    return this.site.codeFor(email.trim().toLowerCase());
  }

  async signIn({ email }: { email: string }) {
    await this.field("Six-digit code").fill(await this.askForCode(email));
    await this.field("Six-digit code").waitFor({ state: "detached" });
  }

  async signOut() {
    await this.tap("Profile");
    await this.tap("Sign out");
    await this.role("dialog").getByRole("button", { name: "Sign out" }).click();
  }

  async start(kind = "check-out") {
    await this.tap("Scan MVA");
    await this.tap(`Start ${kind}`);
    await this.button("Take photo").waitFor();
  }

  /** Goes through every step, photographing those named and skipping the others. */
  async walk(
    photographed: string[] = STEPS.map(({ name }) => name),
    { from = "Front driver corner" } = {},
  ) {
    for (const { name } of STEPS.slice(STEPS.findIndex((step) => step.name === from))) {
      await this.heading(new RegExp(`^(\\d/\\d )?${name}$`)).waitFor();
      if (photographed.includes(name)) await this.tap("Take photo");
      // A key, unlike a finger, need not pause to show that it is no double tap.
      else await this.button("Skip").press("Enter");
    }
    await this.heading("Dashboard readings").waitFor();
  }

  async enterReadings({ mileage = "", fuel = "3/4" } = {}) {
    if (mileage) await this.field("Mileage").fill(mileage);
    await this.choose(`Fuel ${fuel}`);
    await this.tap(/^(Continue|Confirm [\d,]+)$/);
  }

  /** From Home to Review, with one photo and a typed mileage. */
  async reachReview({
    kind = "check-out",
    mileage = "48213",
    photographed = ["Passenger side"],
  } = {}) {
    await this.start(kind);
    await this.walk(photographed);
    await this.enterReadings({ mileage });
  }

  /** The place on screen of a point of the open photo, given as fractions of it. */
  async pointOn(photo: string, x: number, y: number) {
    await this.settle();
    await expect(this.page.getByTestId("double-tap-shield").last()).not.toBeInViewport();
    const box = await this.role("img", photo).boundingBox();
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  async tapPhoto(photo: string, x: number, y: number) {
    await this.role("img", photo).waitFor();
    const point = await this.pointOn(photo, x, y);
    await this.page.mouse.click(point.x, point.y);
  }

  /** Leaves the pin's editor open, having saved any that was. */
  async dropPin(photo: string, x: number, y: number, type: string) {
    if (await this.button("Save").isVisible()) await this.savePin();
    await this.tapPhoto(photo, x, y);
    const different = this.button("No, different");
    await this.role("radio", type).or(different).waitFor();
    if (await different.isVisible()) await different.click();
    await this.choose(type);
  }

  async savePin() {
    await this.tap("Save");
    await this.button("Next photo").waitFor();
  }

  async takeCloseUp() {
    await this.tap("Close-up");
    await this.tap("Take photo");
    await this.button("View close-up").waitFor();
  }

  /** From Review or Extra photos to the marker, and back. */
  async markDamage(photo: string, x: number, y: number, type: string, details: PinDetails = {}) {
    await this.tap(`Mark damage: ${photo}`);
    await this.dropPin(photo, x, y, type);
    if (details.isNew !== undefined) await this.sayIsNew(details.isNew);
    if (details.note) await this.field("Note").fill(details.note);
    if (details.closeUp) await this.takeCloseUp();
    await this.savePin();
    await this.tap(/^Back to/);
  }

  private async sayIsNew(isNew: boolean) {
    const toggle = this.role("switch", /^New/);
    if (await toggle.isVisible()) await toggle.setChecked(isNew);
    else await this.choose(isNew ? "Yes" : "No");
  }

  async finish() {
    await this.tap(/^Finish check-/);
    await this.heading(/complete$/).waitFor();
  }

  async sharePdf() {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tap("Share PDF"),
    ]);
    return new Pdf(await readFile(await download.path()), download.suggestedFilename());
  }

  /** Waits until nothing on the page has moved for a few frames. */
  settle = () =>
    this.page.evaluate(async () => {
      let stillFrames = 0;
      const observer = new MutationObserver(() => (stillFrames = 0));
      observer.observe(document.body, { subtree: true, attributes: true, childList: true });
      while (stillFrames++ < 8) await new Promise(requestAnimationFrame);
      observer.disconnect();
      const fades = document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1);
      await Promise.allSettled(fades.map(({ finished }) => finished));
    });
}
