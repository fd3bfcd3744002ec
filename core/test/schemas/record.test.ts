import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { LIMITS, recordSchema, STEP_IDS } from "../../src";
import { problemsWith } from "../support/problems";

const photo = (step: string) => ({
  id: randomUUID(),
  step,
  index: 0,
  skipped: false,
  takenAt: "2026-03-08T14:28:15-07:00",
  stampText: "A12345 · 2026-03-08 14:28",
  width: 2000,
  height: 1500,
  sha256: "e3".repeat(32),
});
const front = photo("front");
const skipped = { id: randomUUID(), step: "back", index: 4, skipped: true };
const extras = (length: number) => Array.from({ length }, () => photo("extra"));
const pin = (changes = {}) => ({
  id: randomUUID(),
  photoId: front.id,
  x: 0.25,
  y: 0.75,
  type: "dent",
  ...changes,
});

const record = {
  id: randomUUID(),
  locationId: randomUUID(),
  createdBy: randomUUID(),
  mva: "A12345",
  kind: "checkin",
  startedAt: "2026-03-08T14:28:10-07:00",
  completedAt: "2026-03-08T14:30:02-07:00",
  fuel: "3/4",
  warningLights: false,
  lowTire: false,
  photos: [front, skipped],
  damages: [pin()],
};

test("optional fields may be left out or null, and times keep the phone's offset", () => {
  const parsed = recordSchema.parse(record);
  expect(parsed).toMatchObject({
    completedAt: record.completedAt,
    mileage: null,
    previousMileage: null,
    damages: [{ isNew: false, note: null, closeUpPhotoId: null }],
  });
  expect(recordSchema.parse(parsed)).toEqual(parsed);
});

test("the ten extras count neither steps nor close-ups", () => {
  const steps = STEP_IDS.map((step) => (step === "front" ? front : photo(step)));
  const closeUps = Array.from({ length: LIMITS.pins }, () => photo("close_up"));
  const photos = [...steps, ...extras(10), ...closeUps];
  const damages = closeUps.map(({ id }) => pin({ closeUpPhotoId: id }));
  expect(problemsWith(recordSchema, { ...record, photos, damages })).toEqual([]);
});

test.each([
  ["Choose the fuel level", { fuel: null }],
  ["At least one photo must be taken", { photos: [skipped], damages: [] }],
  ["A step can appear only once", { photos: [front, photo("front")] }],
  ["Each photo needs an id of its own", { photos: [front, { ...front, step: "extra" }] }],
  ["At most 10 extra photos are allowed", { photos: [front, ...extras(11)] }],
  ["At most 50 pins are allowed", { damages: Array.from({ length: 51 }, () => pin()) }],
  ["Each pin needs an id of its own", { damages: [...record.damages, ...record.damages] }],
  ["A pin must be on a photo that was taken", { damages: [pin({ photoId: skipped.id })] }],
  [
    "A pin's close-up must be one of the record's close-up photos",
    { damages: [pin({ closeUpPhotoId: front.id })] },
  ],
])("%s", (message, changes) => {
  expect(problemsWith(recordSchema, { ...record, ...changes })).toEqual([message]);
});

test("mileage is a whole number from 0 to 9,999,999", () => {
  const isAccepted = (mileage: number) => recordSchema.safeParse({ ...record, mileage }).success;
  expect([-1, 0, 48213.6, 9_999_999, 10_000_000].filter(isAccepted)).toEqual([0, 9_999_999]);
});

test("a pin's place is a fraction of the photo", () => {
  const isAccepted = (x: number) =>
    recordSchema.safeParse({ ...record, damages: [pin({ x })] }).success;
  expect([-0.01, 0, 1, 500].filter(isAccepted)).toEqual([0, 1]);
});
