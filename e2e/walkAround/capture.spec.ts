import { STEP_IDS } from "@onceover/core";
import { countTaps } from "../support/fingers";
import { expect, test } from "../support/fixtures";
import { plainJpeg } from "../support/pictures";

test("an undamaged car takes 15 taps from Home to Share PDF", async ({ phone }) => {
  await phone.button("Scan MVA").waitFor();
  const taps = await countTaps(phone);

  await phone.start();
  await phone.walk();
  await expect(phone.field("Mileage")).toHaveValue("48,213");
  await phone.enterReadings();
  await phone.finish();
  const { text } = await phone.sharePdf();

  expect(await taps()).toBe(15);
  for (const words of ["9 of 9 photographed", "No previous reading", "No damage marked"])
    expect(text).toContain(words);
});

test("after a retake or a jump the walk returns to the steps still open", async ({ phone }) => {
  await phone.start();
  await phone.tap("Take photo");
  await phone.tap("Retake Front driver corner");
  await expect(phone.heading("1/8 Front driver corner")).toBeVisible();
  await phone.tap("Take photo");
  await expect(phone.heading("2/8 Front")).toBeVisible();

  await phone.tap("All steps");
  await phone.tap("Dashboard · Not taken yet");
  await expect(phone.heading("Dashboard")).toBeVisible();
  await phone.tap("Skip");
  await expect(phone.heading("2/8 Front")).toBeVisible();
});

test("buttons say what is missing, and the kind can be changed until Finish", async ({ phone }) => {
  await phone.start();
  await phone.walk([]);
  await expect(phone.page.getByRole("radio", { checked: true })).toHaveCount(0);
  await expect(phone.button("Choose the fuel level")).toBeVisible();
  await phone.role("radio", "Fuel E").dragTo(phone.role("radio", "Fuel 5/8"), { steps: 8 });
  await phone.tap(/^(Continue|Confirm \d)/);
  await expect(phone.button("Take at least one photo")).toBeVisible();

  await phone.tap("Trunk skipped");
  await phone.tap("Take photo");
  await phone.tap("More");
  await phone.tap("Change to check-in");
  await phone.finish();
  const [page] = (await phone.sharePdf()).pages;
  for (const words of ["A12345 · Check-in", "1 of 9 photographed", "No mileage", "Fuel 5/8"])
    expect(page).toContain(words);
});

test("a dark shot says so without blocking, and Review's tile keeps the hint", async ({
  phone,
}) => {
  await phone.start();
  await expect(phone.text("A12345 · Check-out")).toBeVisible();
  const segments = phone.page.getByTestId("step-strip").locator("div:empty");
  await expect(segments).toHaveCount(8);
  await phone.tap("Damage");
  await expect(phone.text("Take a photo first.")).toBeVisible();

  await phone.aimAt(await plainJpeg(400, 300, "#111"));
  await phone.tap("Take photo");
  await expect(phone.text("Front driver corner looks too dark")).toBeVisible();
  await expect(segments.first()).toHaveCSS("background-color", "rgb(251, 191, 36)");
  await expect(phone.heading("2/8 Front")).toBeVisible();

  await phone.aimAt(await plainJpeg(400, 300, "silver"));
  await phone.tap("Retake that photo");
  await expect(phone.heading("1/8 Front driver corner")).toBeVisible();
  await phone.tap("Take photo");
  await expect(phone.text("Front driver corner looks blurred")).toBeVisible();
  await phone.tap("Dismiss the hint");
  await expect(phone.text("looks blurred")).toBeHidden();

  await phone.walk([], { from: "Front" });
  await phone.enterReadings();
  await expect(phone.button("Mark damage: Front driver corner")).toContainText(
    /Blurred.*Front driver corner/,
  );
});

test("a shot that cannot be read is named, and can be skipped from the marker", async ({
  phone,
}) => {
  await phone.start();
  await phone.aimAt(Buffer.from("not a picture"));
  await phone.tap("Take photo");
  await expect(phone.text("Front driver corner could not be read")).toBeVisible();
  await phone.tap("Damage");
  await phone.tap("Skip this photo");
  await phone.tap("All steps");
  await expect(phone.button(/^1\/8 Front driver corner · (Skipped|Not taken yet)/)).toBeVisible();
});

test("the shutter keeps the keyboard's focus from one shot to the next", async ({ phone }) => {
  await phone.start();
  await phone.tap("Take photo");
  await phone.heading("2/8 Front").waitFor();
  await phone.settle();

  await phone.page.keyboard.press("Enter");
  await expect(phone.heading("3/8 Passenger side")).toBeVisible();
});

test("a shutter that is pressed without pause shoots each step once", async ({ phone }) => {
  await phone.start();
  const shots = await phone.button("Take photo").evaluate(async (shutter: HTMLElement) => {
    const { drafts } = window.onceover.services.stores;
    const steps = new Map();
    drafts.subscribe(() => drafts.all()[0].shots.forEach(({ id, step }) => steps.set(id, step)));
    while (shutter.checkVisibility()) {
      // As a screen reader presses: at no place, so that no press counts as a double tap.
      shutter.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
    return [...steps.values()];
  });
  expect(shots).toEqual(STEP_IDS);
});

for (const { first, second, title } of [
  { first: "Skip", second: "Skip", title: "3/8 Passenger side" },
  { first: "Take photo", second: "Retake", title: "1/8 Front driver corner" },
  { first: "Take photo", second: "Damage", title: "Front driver corner" },
]) {
  test(`${second} is in step with the title that ${first} has just brought`, async ({ phone }) => {
    await phone.start();
    const button = await phone.button(second).elementHandle();
    const heading = phone.heading("1/8 Front driver corner");
    const press = await heading.evaluateHandle((shown, button: HTMLElement) => {
      const changed = new Promise((resolve) =>
        new MutationObserver(resolve).observe(shown, { subtree: true, characterData: true }),
      );
      const asSoonAsAKeyCould = { priority: "user-blocking" };
      return {
        done: changed.then(() => scheduler.postTask(() => button.click(), asSoonAsAKeyCould)),
      };
    }, button);
    await phone.tap(first);
    await press.evaluate(({ done }) => done);
    await expect(phone.heading(title)).toBeVisible();
  });
}
