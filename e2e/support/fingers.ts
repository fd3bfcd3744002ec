import type { Locator } from "@playwright/test";
import type { Phone } from "./phone";

type Point = { x: number; y: number };

export async function drag({ page }: Phone, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 10 });
  await page.mouse.up();
}

/** As a hand does it: one finger lands at the point and slides a little before the other lands. */
export async function spreadFingers({ page }: Phone, { x, y }: Point) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...fingers: Point[]) =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
  await touch("touchStart", { x, y });
  for (const gap of [8, 16, 20]) await touch("touchMove", { x: x - gap, y });
  await touch("touchStart", { x: x - 20, y }, { x: x + 20, y });
  for (let gap = 24; gap <= 90; gap += 6)
    await touch("touchMove", { x: x - gap, y }, { x: x + gap, y });
  await touch("touchEnd");
}

/** Taps one place twice. The taps carry their own times, which a busy machine cannot stretch. */
export async function tapTwice(phone: Phone, target: Locator, secondsApart: number) {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  const screen = await phone.page.context().newCDPSession(phone.page);
  const start = Date.now() / 1000;
  for (const [timestamp, slip] of [
    [start, 0],
    [start + secondsApart, 6],
  ]) {
    const place = { x: box.x + box.width / 2 + slip, y: box.y + box.height / 2 };
    for (const type of ["mousePressed", "mouseReleased"] as const)
      await screen.send("Input.dispatchMouseEvent", {
        ...place,
        type,
        timestamp,
        button: "left",
        clickCount: 1,
      });
    await phone.page.waitForTimeout(1000 * secondsApart);
    await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Gives the number of touches since it was called. */
export async function countTaps({ page }: Phone) {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener("pointerdown", () => counter.count++, true);
    return counter;
  });
  return async () => (await taps.jsonValue()).count;
}
