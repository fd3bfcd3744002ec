import { drag, spreadFingers } from "../support/fingers";
import { expect, near, test } from "../support/fixtures";
import { inspectionsOnServer } from "../support/history";
import { drawn, filesOn } from "../support/pictures";
import { pixelsOf, placeIn } from "../support/pixels";

const SIDE = "Passenger side";
const CORNER = "Front driver corner";
const DENT_COLOR = "#00ff00";

test("pins land and drag in fractions of the photo, and no other gesture makes or moves one", async ({
  openPhone,
  store,
}) => {
  const phone = await openPhone(store.manager, { hasTouch: true });
  const photoBox = () => phone.role("img", SIDE).boundingBox();
  const photoWidth = () => expect.poll(async () => Math.round((await photoBox()).width));
  const at = (x, y) => phone.pointOn(SIDE, x, y);
  await phone.reachReview();
  await phone.tap(`Mark damage: ${SIDE}`);
  await phone.role("img", SIDE).waitFor();

  for (const width of [975, 390]) {
    const { x, y } = await at(0.5, 0.5);
    await phone.page.mouse.dblclick(x, y);
    await photoWidth().toBe(width);
  }
  await expect(phone.button(/^Damage 1/)).toBeHidden();

  await phone.dropPin(SIDE, 0.8, 0.2, "Scratch");
  await expect(phone.role("switch")).toBeHidden();
  await drag(phone, await at(0.8, 0.2), await at(0.45, 0.55));
  await phone.field("Note").fill("Rear door");
  await phone.tapPhoto(SIDE, 0.1, 0.1);
  await expect(phone.field("Note")).not.toBeFocused();
  await spreadFingers(phone, await at(0.45, 0.55));
  await photoWidth().toBeGreaterThan(600);
  await phone.savePin();

  await spreadFingers(phone, await at(0.5, 0.5));
  await photoWidth().toBeGreaterThan(600);
  await phone.dropPin(SIDE, 0.58, 0.42, "Other");
  await drag(phone, await at(0.58, 0.42), await at(0.62, 0.36));
  await phone.settle();
  const ring = await phone.button("Damage 2: Other").boundingBox();
  expect(placeIn(await photoBox(), ring)).toEqual(near(0.62, 0.36));

  await phone.savePin();
  await phone.tapPhoto(SIDE, 0.2, 0.3);
  await expect(phone.button("Choose a type")).toBeVisible();
  await phone.tap("Close");
  await phone.finish();
  await expect(phone.text(/^Uploaded$/)).toBeVisible();
  const [{ damages }] = await inspectionsOnServer(store);
  expect(damages).toMatchObject([
    { type: "scratch", isNew: false, note: "Rear door", ...near(0.45, 0.55) },
    { type: "other", isNew: false, ...near(0.62, 0.36) },
  ]);
});

test("on a small phone a portrait photo stays large, with the dent showing in its ring", async ({
  openPhone,
  store,
}) => {
  const phone = await openPhone(store.manager, { viewport: { width: 320, height: 568 } });
  const door = `<rect width="600" height="800" fill="silver"/><rect x="435" y="625" width="30" height="30" fill="${DENT_COLOR}"/>`;
  await phone.start();
  await phone.aimAt(await drawn(600, 800, door).jpeg().toBuffer());
  await phone.tap("Take photo");
  await phone.tap("Damage");
  await phone.dropPin(CORNER, 0.75, 0.8, "Dent");
  await phone.settle();

  expect((await phone.role("img", CORNER).boundingBox()).width).toBeGreaterThan(300);
  const dent = (await pixelsOf(await phone.page.screenshot())).find(DENT_COLOR);
  const place = placeIn(await phone.button("Damage 1: Dent").boundingBox(), dent);
  expect(place).toEqual({ x: expect.closeTo(0.5, 1), y: expect.closeTo(0.5, 1) });

  await phone.field("Note").fill("The size of a coin, with the paint unbroken. ".repeat(3));
  const hiddenHeight = () =>
    phone.field("Note").evaluate((note) => note.scrollHeight - note.clientHeight);
  await expect.poll(hiddenHeight).toBe(0);

  const stampedFiles = (await filesOn(phone)).filter((path) => !/\.(raw|upright)\./.test(path));
  await phone.takeCloseUp();
  await phone.tap("View close-up");
  await expect(phone.role("img", "Close-up")).toBeVisible();
  await phone.tap("Remove");
  await phone.tap("Remove close-up");
  await expect(phone.button("Close-up")).toBeVisible();
  await expect.poll(() => filesOn(phone)).toEqual(stampedFiles);

  await phone.savePin();
  await phone.tap("Hide pins");
  await expect(phone.button("Damage 1: Dent")).toBeHidden();
  await phone.tap("Show pins");
  await expect(phone.button("Damage 1: Dent")).toBeVisible();
  await phone.tap("Back to camera");
  await expect(phone.heading("2/8 Front")).toBeVisible();
});

test("a swipe turns the photo, and deleting, leaving and retaking ask before a pin is lost", async ({
  phone,
}) => {
  await phone.reachReview({ photographed: ["Front", SIDE] });
  await phone.tap("Mark damage: Front");
  await phone.tapPhoto("Front", 0.5, 0.2);
  await phone.field("Note").fill("Windshield");
  await phone.tap("Close");
  await expect(phone.heading("Leave without saving?")).toBeVisible();
  await phone.tap("Cancel");
  await phone.choose("Chip");
  await phone.savePin();

  await drag(phone, await phone.pointOn("Front", 0.9, 0.6), await phone.pointOn("Front", 0.2, 0.6));
  await phone.dropPin(SIDE, 0.5, 0.5, "Dent");
  await expect(phone.button("Damage 2: Dent")).toBeVisible();
  await phone.savePin();
  await phone.tap("Previous photo");
  await phone.tap("Damage 1: Chip");
  await expect(phone.field("Note")).toHaveValue("Windshield");
  await phone.tap("Delete damage");
  await phone.tap("Delete");
  await phone.tap("Next photo");

  await phone.tap("Retake");
  await phone.tap("Cancel");
  await expect(phone.button("Damage 1: Dent")).toBeVisible();
  await phone.tap("Retake");
  await phone.tap("Retake photo");
  await phone.tap("Take photo");
  await expect(phone.role("img", SIDE)).toBeVisible();
  await expect(phone.button("Damage 1: Dent")).toBeHidden();
});
