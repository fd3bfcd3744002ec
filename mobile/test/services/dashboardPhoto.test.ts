import { expect, test } from "vitest";
import { finish, latest, pressShutter, shoot, start } from "../support";
import { eventually, filesOf, holdUp, messageOf, photoFilesOf, suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

/** A draft whose dashboard photo is with the recognizer, which has not answered yet. */
async function beingRead() {
  const { phone } = await newStore();
  const draft = await start(phone);
  const recognition = holdUp(phone.hardware, "recognizeText");
  await pressShutter(phone, draft, "dashboard", { words: ["48213"] });
  await recognition.reached;
  return { phone, draft, recognition };
}

test("the mileage is read without the stamp, so the MVA cannot pass for it", async () => {
  const { phone } = await newStore();
  const draft = await start(phone, "1234567");
  await shoot(phone, draft, "dashboard", { words: ["48213"] });

  expect(latest(phone, draft).odometer.alternatives).toEqual([]);
  expect(await finish(phone, draft)).toMatchObject({ mileage: 48213, mileageSource: "ocr" });
});

test("a reading that comes late never overwrites typing", async () => {
  const { phone, draft, recognition } = await beingRead();
  await phone.app.walkAround.edit(draft.id, { mileage: 48500, mileageSource: "manual" });
  recognition.open();
  await eventually(() => expect(latest(phone, draft).odometer?.value).toBe(48213));

  expect(await finish(phone, draft)).toMatchObject({ mileage: 48500, mileageSource: "manual" });
});

test("a reading that comes after the tap on Finish must be seen first", async () => {
  const { phone, draft, recognition } = await beingRead();
  await phone.app.walkAround.edit(draft.id, { fuel: "F" });
  const finishing = phone.app.walkAround.finish(draft.id);
  recognition.open();

  expect(await messageOf(finishing)).toMatch(/mileage/i);
  expect((await finish(phone, draft)).mileage).toBe(48213);
});

test("neither a stamp nor Finish with a typed mileage waits for the recognizer", async () => {
  const { phone, draft } = await beingRead();
  expect(latest(phone, draft)).toMatchObject({ photos: [{ step: "dashboard" }], odometer: null });
  await pressShutter(phone, draft, "extra");

  const record = await finish(phone, draft, 48500);
  expect(record).toMatchObject({ mileage: 48500, odometerFrame: null });
  expect(filesOf(phone, draft)).toEqual(photoFilesOf(record));
  expect(filesOf(phone, draft)).toHaveLength(4);
});

test("a reading that a kill cut short is taken up again", async () => {
  const { phone, draft, recognition } = await beingRead();
  await phone.restart();
  expect(latest(phone, draft).odometer).toBeNull();
  recognition.open();
  await phone.app.walkAround.resumePending();

  await eventually(() => expect(latest(phone, draft).mileage).toBe(48213));
});

test("the late reading of a photo that was retaken is never shown", async () => {
  const { phone, draft, recognition } = await beingRead();
  const shown = new Set();
  phone.app.stores.drafts.subscribe(() =>
    shown.add(latest(phone, draft).odometer?.value ?? "none"),
  );
  await pressShutter(phone, draft, "dashboard", { words: ["51900"] });
  recognition.open();
  await phone.app.walkAround.processPending(draft.id);

  expect([...shown]).toEqual(["none", 51900]);
  expect(latest(phone, draft).mileage).toBe(51900);
});

test("skipping an unreadable retake brings back the earlier photo's reading", async () => {
  const { phone, draft, recognition } = await beingRead();
  const { processPending, skipUnreadable } = phone.app.walkAround;
  recognition.open();
  await processPending(draft.id);
  await pressShutter(phone, draft, "dashboard", { bytes: Buffer.from("not a picture") });
  expect(await messageOf(processPending(draft.id))).toMatch(/^Dashboard: /);
  expect(latest(phone, draft).mileage).toBeNull();

  await skipUnreadable(draft.id, latest(phone, draft).shots[0].id);
  await eventually(() => expect(latest(phone, draft).mileage).toBe(48213));
});

test("a recognizer that fails leaves the photo, and an empty field to type in", async () => {
  const { phone } = await newStore();
  const draft = await start(phone);
  phone.hardware.recognizeText = () => Promise.reject(new Error("No model"));
  const photo = await shoot(phone, draft, "dashboard");

  expect(latest(phone, draft)).toMatchObject({ photos: [photo], odometer: { value: null } });
  expect(phone.app.log.lines().join()).toContain("No model");
});
