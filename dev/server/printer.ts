import pLimit from "p-limit";
import { chromium } from "playwright-core";
import { findChromium } from "./chromium";

async function openWebView(executablePath: string) {
  const browser = await chromium.launch({
    executablePath,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  // As on Android no script runs and nothing is shown, and a report needs nothing from outside itself.
  const page = await browser.newPage({
    javaScriptEnabled: false,
    viewport: { width: 1, height: 1 },
    offline: true,
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.enable");
  const { frameTree } = await devTools.send("Page.getFrameTree");

  return {
    async print(html: string) {
      // Playwright's `setContent` passes the HTML through a script, and takes half as long again.
      await Promise.all([
        new Promise((resolve) => devTools.once("Page.loadEventFired", resolve)),
        devTools.send("Page.setDocumentContent", { frameId: frameTree.frame.id, html }),
      ]);
      return page.pdf({ format: "Letter" });
    },
    close: () => browser.close(),
  };
}

/** Prints HTML with the local Chromium, in place of the phone's web view. */
export function createPrinter() {
  const executablePath = findChromium();
  const serially = pLimit(1);
  let webView: Awaited<ReturnType<typeof openWebView>> | undefined;

  return {
    print: (html: string) =>
      serially(async () => {
        webView ??= await openWebView(executablePath);
        return webView.print(html);
      }),
    close: () => serially(() => webView?.close()),
  };
}
