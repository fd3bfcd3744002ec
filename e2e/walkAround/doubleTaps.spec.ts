import { tapTwice } from "../support/fingers";
import { expect, test } from "../support/fixtures";
import { inspectionsOnServer } from "../support/history";

for (const seconds of [0.1, 0.4]) {
  test(`two taps ${seconds} s apart do once what one tap does`, async ({ phone, store }) => {
    const doubleTap = (name) => tapTwice(phone, phone.button(name).last(), seconds);
    await phone.start();
    await doubleTap("Take photo");
    await doubleTap("Skip");
    await expect(phone.heading("3/8 Passenger side")).toBeVisible();
    // The sheet puts a step's row under the finger.
    await doubleTap("All steps");
    await expect(phone.button("2/8 Front · Skipped")).toBeVisible();
    await phone.tap("Dismiss");

    await phone.walk([], { from: "Passenger side" });
    await phone.choose("Fuel F");
    await doubleTap("Continue");
    // The marker puts its photo under the finger.
    await doubleTap("Mark damage: Front driver corner");
    await expect(phone.button("Back to review")).toBeVisible();
    await phone.dropPin("Front driver corner", 0.5, 0.5, "Dent");
    // Save, Back to review and Finish are all in one place.
    await doubleTap("Save");
    await doubleTap("Back to review");
    await doubleTap("More");
    await phone.tap("Dismiss");
    await expect(phone.heading("Review")).toBeVisible();

    await doubleTap("Finish check-out");
    await expect(phone.text(/^Uploaded$/)).toBeVisible();
    await expect(phone.heading("Check-out complete")).toBeVisible();
    expect(await inspectionsOnServer(store)).toHaveLength(1);
  });
}

test("deliberate taps 0.7 s apart all count", async ({ phone }) => {
  await phone.start();
  await tapTwice(phone, phone.button("Skip"), 0.7);
  await expect(phone.heading("3/8 Passenger side")).toBeVisible();
});
