import pLimit from "p-limit";
import { chromium, type Page } from "playwright-core";
import { findChromium } from "./chromium";

/** Prints HTML with the local Chromium, in place of the phone's web view. */
export function createPrinter() {
  const executablePath = findChromium();
  const serially = pLimit(1);
  let page: Page | undefined;

  async function openPage() {
    const browser = await chromium.launch({
      executablePath,
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    // As on Android no script runs, and a report needs nothing from outside itself.
    return browser.newPage({ javaScriptEnabled: false, offline: true });
  }

  return {
    print: (html: string) =>
      serially(async () => {
        page ??= await openPage();
        await page.setContent(html);
        return page.pdf({ format: "Letter" });
      }),
    close: () => serially(() => page?.context().browser()?.close()),
  };
}
