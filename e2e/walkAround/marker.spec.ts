import { expect, near, test } from "../support/fixtures";
import { inspectionsOnServer } from "../support/history";
import type { Phone } from "../support/phone";
import { placeIn } from "../support/pixels";

const SIDE = "Passenger side";

async function drag({ page }: Phone, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 10 });
  await page.mouse.up();
}

async function spreadFingers({ page }: Phone, { x, y }) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, gap?: number) =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: gap
        ? [
            { x: x - gap, y, id: 0 },
            { x: x + gap, y, id: 1 },
          ]
        : [],
    });
  await touch("touchStart", 20);
  for (let gap = 24; gap <= 90; gap += 4) await touch("touchMove", gap);
  await touch("touchEnd");
}

test("a pin lands and drags in fractions of the photo, zoomed or not", async ({
  openPhone,
  store,
}) => {
  const phone = await openPhone(store.manager, { hasTouch: true });
  const photoBox = () => phone.role("img", SIDE).boundingBox();
  await phone.reachReview();
  await phone.tap(`Mark damage: ${SIDE}`);
  await phone.dropPin(SIDE, 0.8, 0.2, "Scratch");
  await drag(phone, await phone.pointOn(SIDE, 0.8, 0.2), await phone.pointOn(SIDE, 0.25, 0.75));

  await spreadFingers(phone, await phone.pointOn(SIDE, 0.6, 0.4));
  await phone.settle();
  expect((await photoBox()).width).toBeGreaterThan(600);
  await phone.dropPin(SIDE, 0.6, 0.4, "Other");
  await drag(phone, await phone.pointOn(SIDE, 0.6, 0.4), await phone.pointOn(SIDE, 0.55, 0.45));
  await phone.settle();
  expect(placeIn(await photoBox(), await phone.button("Mark 2: Other").boundingBox())).toEqual(
    near(0.55, 0.45),
  );

  await phone.tap("Close");
  await phone.finish();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();
  const [{ damages }] = await inspectionsOnServer(store);
  expect(damages).toMatchObject([
    { type: "scratch", isNew: false, ...near(0.25, 0.75) },
    { type: "other", isNew: false, ...near(0.55, 0.45) },
  ]);
});

test("a swipe turns to the next photo, and deleting a pin renumbers the rest", async ({
  phone,
}) => {
  await phone.reachReview({ photographed: ["Front", SIDE] });
  await phone.tap("Mark damage: Front");
  await phone.dropPin("Front", 0.5, 0.2, "Chip");
  await drag(phone, await phone.pointOn("Front", 0.9, 0.7), await phone.pointOn("Front", 0.2, 0.7));
  await expect(phone.heading(SIDE)).toBeVisible();
  await phone.dropPin(SIDE, 0.5, 0.5, "Dent");
  await expect(phone.button("Mark 2: Dent")).toBeVisible();

  await phone.tap("Done");
  await phone.tap("Previous photo");
  await phone.tap("Mark 1: Chip");
  await phone.tap("Delete mark");
  await phone.tap("Delete");
  await phone.tap("Next photo");
  await expect(phone.button("Mark 1: Dent")).toBeVisible();
});

test("retaking a photo that has pins asks first, then removes them", async ({ phone }) => {
  await phone.start();
  await phone.tap("Take photo");
  await phone.heading("2/8 Front").waitFor();
  await phone.tap("All steps");
  await phone.tap("Mark damage: Front driver corner");
  await phone.dropPin("Front driver corner", 0.5, 0.5, "Dent");

  await phone.tap("Retake");
  await phone.tap("Cancel");
  await expect(phone.button("Mark 1: Dent")).toBeVisible();
  await phone.tap("Retake");
  await phone.tap("Retake photo");
  await phone.tap("Take photo");
  await expect(phone.role("img", "Front driver corner")).toBeVisible();
  await expect(phone.button("Mark 1: Dent")).toBeHidden();
});
