import { LIMITS } from "@onceover/core";
import { expect, test } from "../support/fixtures";

test("the longest agreement number covers nothing on a small phone", async ({
  openPhone,
  store,
}) => {
  const agreement = "RA-204518".padEnd(LIMITS.agreementLength, "-WEST");
  const phone = await openPhone(store.manager, { viewport: { width: 320, height: 568 } });
  await phone.reachReview();
  await phone.tap("Add agreement number");
  await phone.field("Agreement number").fill(agreement);
  await phone.tap("Save");
  await phone.settle();

  const badgeOf = (text: string) => phone.text(text).last().locator("..").boundingBox();
  const [fuel, badge] = [await badgeOf("Fuel 3/4"), await badgeOf(agreement)];
  const edit = await phone.button("Edit readings").boundingBox();
  expect(badge.y).toBeGreaterThan(fuel.y + fuel.height);
  expect(badge.x + badge.width).toBeLessThan(edit.x);
  await expect(phone.button("Edit readings")).toBeInViewport({ ratio: 1 });
});
