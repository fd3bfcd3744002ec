import { createHash, randomUUID } from "node:crypto";
import {
  OPTIONAL_RECORD_FIELDS,
  stampText,
  STEP_IDS,
  type InspectionRecord,
  type Photo,
} from "@onceover/core";
import sharp from "sharp";
import { formOf, ok, type Client } from "./client";

type Place = { id: string; manager: { id: string } };

export type TestFile = { photoId: string; step: string; file: Buffer; sha256?: string };

export const sha256 = (bytes: Buffer | string) => createHash("sha256").update(bytes).digest("hex");

export const picture = (width = 64, height = 48, background = "steelblue") =>
  sharp({ create: { width, height, channels: 4, background } });

/** The same picture with a hash of its own. Readers ignore what follows a JPEG's end. */
export const uniqueCopy = (jpeg: Buffer) => Buffer.concat([jpeg, Buffer.from(randomUUID())]);

export const newPdf = () => Buffer.from(`%PDF-1.4\n% ${randomUUID()}\n%%EOF\n`);

/** A finished record by the store's manager. The steps past the given pictures are skipped. */
export function buildRecord(
  store: Place,
  overrides: Partial<InspectionRecord> = {},
  pictures: (Buffer | string)[] = ["a photo that is never sent"],
): InspectionRecord {
  const { mva = "A12345", completedAt = "2026-03-08T14:30:02-07:00" } = overrides;
  const photos = STEP_IDS.map((step, index): Photo => {
    const entry = { id: randomUUID(), step, index };
    const bytes = pictures[index];
    if (!bytes) return { ...entry, skipped: true };
    const stamp = { takenAt: completedAt, stampText: stampText(mva, completedAt) };
    return { ...entry, skipped: false, ...stamp, width: 2000, height: 1500, sha256: sha256(bytes) };
  });
  return {
    ...OPTIONAL_RECORD_FIELDS,
    id: randomUUID(),
    locationId: store.id,
    mva,
    kind: "checkout",
    createdBy: store.manager.id,
    inspectorName: null,
    startedAt: completedAt,
    completedAt,
    mileage: 48213,
    mileageSource: "ocr",
    previousMileage: null,
    previousMileageAt: null,
    previousMileageOffline: false,
    lastSyncAt: null,
    fuel: "3/4",
    warningLights: false,
    lowTire: false,
    photos,
    damages: [],
    ...overrides,
  };
}

/** A dent on a record's first photo. */
export const pinOn = ({ photos }, details = {}) => ({
  id: randomUUID(),
  photoId: photos[0].id,
  x: 0.25,
  y: 0.75,
  type: "dent" as const,
  isNew: false,
  note: null,
  closeUpPhotoId: null,
  ...details,
});

/** A record with its files: two small photos unless others are given, and then the PDF. */
export async function buildInspection(
  store: Place,
  overrides: Partial<InspectionRecord> = {},
  jpegs?: Buffer[],
) {
  jpegs ??= Array(2)
    .fill(await picture().jpeg().toBuffer())
    .map(uniqueCopy);
  const record = buildRecord(store, overrides, jpegs);
  const photos = record.photos.flatMap(({ id, step }, index): TestFile[] => {
    const file = jpegs[index];
    return file ? [{ photoId: id, step, file }] : [];
  });
  const report: TestFile = { photoId: record.id, step: "report", file: newPdf() };
  return { record, photos, report, files: [...photos, report] };
}

export const sendFile = (sender: Client, record: { id: string }, file: TestFile) =>
  sender.post(`/inspections/${record.id}/files`, formOf(file));

export const fetchFile = (reader: Client, record: { id: string }, file: TestFile, query = "") =>
  reader.get(`/inspections/${record.id}/files/${file.photoId}${query}`);

/** Sends a record and then each of its files, as a phone does. */
export async function sendInspection(
  sender: Client,
  { record, files }: { record: InspectionRecord; files: TestFile[] },
) {
  await ok(sender.post("/inspections", record));
  for (const file of files) await ok(sendFile(sender, record, file));
}
