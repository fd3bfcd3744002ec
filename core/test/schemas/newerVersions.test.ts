import { expect, test } from "vitest";
import { buildRecord, pinOn } from "../../../backend/test/support/records";
import {
  readableInspectionSchema,
  readablePageOf,
  summarizeVehicle,
  unseenVehicle,
  vehicleChangesSchema,
} from "../../src";

const ID = "6366ed94-fe41-4442-aebe-32f0f1725bc2";
const record = buildRecord({ id: ID, manager: { id: ID } });
const inspection = {
  ...record,
  photos: record.photos.map((photo) => ({ ...photo, remotePath: null })),
  damages: [pinOn(record)],
  status: "completed",
  orderedAt: "2026-03-08T21:30:02.000Z",
  sentBy: ID,
  pdfPath: null,
};

test("a page shows what can be shown of a newer app's records, and counts the rest", () => {
  const [taken, skipped] = inspection.photos;
  const items = [
    { ...inspection, tirePressures: [32, 32, 31, 32] },
    {
      ...inspection,
      photos: [
        { ...taken, step: "roof" },
        { ...skipped, step: "wheels" },
      ],
    },
    { ...inspection, damages: [pinOn(record, { type: "rust" })] },
    { ...inspection, kind: "service" },
  ];
  const page = readablePageOf(readableInspectionSchema).parse({ items, nextCursor: null });

  expect(page.items.map(({ needsUpdate }) => needsUpdate)).toEqual([undefined, true, true]);
  expect(page).toMatchObject({
    items: [
      { mileage: 48213 },
      { photos: [{ id: taken.id, step: "extra" }] },
      { damages: [{ type: "other" }] },
    ],
    unreadableCount: 1,
  });
});

test("a car keeps its mileage and damage through an unknown kind and type", () => {
  const newer = { ...inspection, kind: "service", damages: [pinOn(record, { type: "rust" })] };
  const items = [summarizeVehicle(unseenVehicle(record), [newer]), { shape: "unheard of" }];
  expect(
    vehicleChangesSchema.parse({ items, nextCursor: null, nextSince: inspection.orderedAt }).items,
  ).toMatchObject([
    { lastMileage: 48213, lastInspection: { kind: null }, knownDamage: [{ type: "other" }] },
  ]);
});
