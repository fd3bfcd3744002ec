import { expect, test } from "../support/fixtures";
import { plainJpeg } from "../support/pictures";

test("Extra photos suggests what to shoot, takes ten, and deleting one makes room", async ({
  phone,
}) => {
  await phone.reachReview();
  await phone.aimAt(await plainJpeg(400, 300, "silver"));
  await phone.tap(/^Extra photos/);
  await phone.tap(/^Roof/);
  await phone.heading("Extra photo").waitFor();
  await expect(phone.text("Hold the phone up high").last()).toBeInViewport();
  await expect(phone.text("Show what the steps miss")).toBeHidden();
  await phone.tap("Take photo");
  for (let extra = 1; extra < 10; extra++) {
    await phone.tap("Add a photo");
    await phone.tap("Take photo");
  }
  await expect(phone.text("All 10 extra photos are taken")).toBeVisible();
  await expect(phone.button(/^(Add a photo|Roof)/)).toBeHidden();

  await phone.tap("Delete extra photo 3");
  await phone.tap("Delete photo");
  await expect(phone.button("Add a photo")).toBeVisible();
  await expect(phone.button(/^Delete extra photo/)).toHaveCount(9);
});

test("an extra that is retaken and marked at once is waited for", async ({ phone }) => {
  await phone.reachReview();
  await phone.tap(/^Extra photos/);
  for (const name of ["Extra photo 1", "Extra photo 2"]) {
    await phone.tap("Add a photo");
    await phone.tap("Take photo");
    await phone.button(`Mark damage: ${name}`).waitFor();
  }
  await phone.tap("Mark damage: Extra photo 2");
  await phone.role("img", "Extra photo 2").waitFor();
  await phone.tap("Previous photo");

  const slowStamp = await phone.page.evaluateHandle(() => {
    const { images } = window.onceover.services.device;
    const [{ stamp }, pause] = [images, Promise.withResolvers()];
    images.stamp = (...job) => pause.promise.then(() => stamp(...job));
    return pause;
  });
  await phone.tap("Retake");
  await phone.tap("Take photo");
  await expect(phone.text("Getting the photo ready…")).toBeVisible();
  await expect(phone.heading("Extra photo 1")).toBeVisible();
  await phone.tap("Close");
  const tile = phone.button("Mark damage: Extra photo 1");
  await expect(tile.getByRole("progressbar")).toBeVisible();
  await expect(tile.locator("img")).toHaveCount(0);
  await tile.click();

  await slowStamp.evaluate((pause) => pause.resolve(null));
  await phone.dropPin("Extra photo 1", 0.5, 0.5, "Chip");
  await phone.savePin();
  await phone.tap("Next photo");
  await phone.role("img", "Extra photo 2").waitFor();
  await expect(phone.button("Damage 1: Chip")).toBeHidden();
});
