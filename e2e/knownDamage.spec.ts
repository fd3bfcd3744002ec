import { buildInspection, pinOn, sendInspection } from "../backend/test/support";
import { expect, test } from "./support/fixtures";
import { daysAgo } from "./support/history";

test("known damage opens from the scan, is listed at no tap, and can be cleared", async ({
  phone,
  store,
}) => {
  const checkOut = await buildInspection(store, { completedAt: daysAgo(3) });
  checkOut.record.damages = [
    pinOn(checkOut.record, { type: "scratch", note: "Rear door, 5 in" }),
    pinOn(checkOut.record, { type: "chip" }),
  ];
  await sendInspection(store.manager, checkOut);

  await phone.tap("Scan MVA");
  await phone.tap(/^Damage 2/);
  await phone.tap(/^Scratch · Front driver corner/);
  await expect(phone.text("Rear door, 5 in")).toBeVisible();
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.tap("Start check-in");
  await phone.walk(["Front"]);
  await phone.enterReadings({ mileage: "48500" });
  await expect(phone.text("2 existing").last()).toBeVisible();

  for (const [damage, choice] of [
    [/^Scratch/, "Repaired or not there"],
    [/^Chip/, "Repaired or not there"],
    [/^Scratch/, /^Undo/],
  ]) {
    await phone.tap(damage);
    await phone.tap(choice);
  }
  await expect(phone.text("1 existing · 1 cleared")).toBeVisible();
  await phone.finish();

  await phone.tap("Next car");
  await phone.tap(/^Damage 1/);
  await expect(phone.button(/ · Since /)).toHaveText([/Scratch/]);
});
