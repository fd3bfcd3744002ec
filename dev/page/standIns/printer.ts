import { temporaryUri } from "./temporaryFiles";

/** Has the dev server's Chromium print the page, as the phone's web view would. */
export async function printToPdf(html: string): Promise<string> {
  const response = await fetch("/dev/print", {
    method: "POST",
    body: new Blob([html], { type: "text/html" }),
  });
  if (!response.ok) throw new Error(await response.text());
  return temporaryUri(await response.blob());
}

export function download(href: string, name: string) {
  Object.assign(document.createElement("a"), { href, download: name }).click();
}
