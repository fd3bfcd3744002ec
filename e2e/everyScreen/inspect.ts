import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const SMALL = { width: 320, height: 568 };
const LARGE = { width: 430, height: 932 };

/** Each theme and each size once; with ALL_LOOKS set, all four pairs. */
export const LOOKS = (
  [
    { colorScheme: "light", viewport: SMALL },
    { colorScheme: "dark", viewport: LARGE },
    { colorScheme: "dark", viewport: SMALL },
    { colorScheme: "light", viewport: LARGE },
  ] as const
)
  .slice(0, process.env.ALL_LOOKS ? 4 : 2)
  .map((look) => ({ look, title: `${look.colorScheme} ${look.viewport.width}` }));

export const LONG_NAMES = {
  name: "San Diego International Airport Rental Car Center, Level Two",
  companyName: "Bayline & Pacific Coast Vehicle Rentals Incorporated",
  address: "3355 Admiral Boland Way, Suite 2200, San Diego, California 92101",
};
export const LONG_PERSON = "Maximiliana Wolfeschlegelsteinhausen-Okafor";

/** Runs in the page. Controls may be laid over others, or scroll past them. */
function overlappingControls() {
  const layerOf = (element: Element) =>
    element.ariaModal || getComputedStyle(element).overflowY === "auto" || !element.parentElement
      ? element
      : layerOf(element.parentElement);
  const controls = [...document.querySelectorAll("[role=button], [role=radio], [role=switch]")]
    .filter((control) => !control.closest("[aria-hidden=true]"))
    .filter((control) => getComputedStyle(control).position !== "absolute")
    .map((control) => ({ control, layer: layerOf(control), box: control.getBoundingClientRect() }));
  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > 1;
  return controls.flatMap((one, index) =>
    controls
      .slice(index + 1)
      .filter(({ layer, box }) => layer === one.layer && overlap(box, one.box))
      .map(({ control }) => `${one.control.ariaLabel} and ${control.ariaLabel}`),
  );
}

/** Checks the screen with axe and for its layout, and keeps its picture with the results. */
export async function inspect(phone: Phone, name: string) {
  await phone.settle();
  const { page } = phone;
  const info = test.info();
  const path = info.outputPath(`${String(info.attachments.length).padStart(2, "0")} ${name}.png`);
  await page.screenshot({ path });
  info.attachments.push({ name, path, contentType: "image/png" });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(serious, name).toEqual([]);

  const cutOff = await page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto]:not([aria-hidden=true] *)")]
      .filter(
        (text) =>
          text.getBoundingClientRect().right > innerWidth || text.getBoundingClientRect().left < 0,
      )
      .map((text) => text.textContent),
  );
  expect.soft(cutOff, name).toEqual([]);
  expect.soft(await page.evaluate(overlappingControls), name).toEqual([]);
}

/** Taps a button and inspects what it opens. */
export async function visit(phone: Phone, button: string | RegExp, name: string) {
  await phone.tap(button);
  await inspect(phone, name);
}
