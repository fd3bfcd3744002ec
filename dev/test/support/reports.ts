import { randomUUID } from "node:crypto";
import {
  knownHistoryOf,
  recordSchema,
  STEP_IDS,
  summarizeVehicle,
  unseenVehicle,
} from "@onceover/core";
import sharp from "sharp";
import { afterAll } from "vitest";
import { buildRecord, sha256, uniqueCopy } from "../../../backend/test/support";
import { Pdf } from "../../../e2e/support/pdf";
import { sampleReport } from "../../sample/report";
import { createPrinter } from "../../server/printer";

export const LANDSCAPE = { width: 400, height: 300 };
export const PORTRAIT = { width: 300, height: 400 };

const LETTERHEAD = {
  companyName: "Bayline Rentals",
  companyAddress: "88 Market Avenue, San Diego",
  companyPhone: "(619) 555-0100",
  logoPath: null,
  locationName: "Harbor Street",
  locationAddress: "410 Harbor Street, San Diego",
  locationPhone: "(619) 555-0142",
};
const STORE = { id: randomUUID(), manager: { id: randomUUID() } };
const TAKEN_AT = "2026-03-08T14:29:00-07:00";

const printer = createPrinter();
afterAll(() => printer.close());

/** A picture is given by its size, and by its bytes where it matters what it shows. */
async function jpegOf({ width, height, bytes = null }) {
  const plain = sharp({ create: { width, height, channels: 3, background: "lightsteelblue" } });
  return new Uint8Array(bytes ?? uniqueCopy(await plain.jpeg().toBuffer()));
}

function historyAfter(earlier) {
  const visits = earlier.map(({ record }, at) => ({ ...record, orderedAt: `${at}` }));
  const car = unseenVehicle({ locationId: STORE.id, mva: "A12345" });
  return knownHistoryOf(summarizeVehicle(car, visits));
}

/**
 * `steps` and `extras` give each photo's picture, or null for a skipped step; a mark with a
 * `closeUp` picture gets one. Marks are spread over the photos, unless they name a `step`.
 */
export async function inspection({
  steps = [LANDSCAPE],
  extras = [],
  marks = [],
  earlier = [],
  ...fields
}) {
  const photo = (step: string, picture) => ({
    id: randomUUID(),
    step,
    skipped: !picture,
    takenAt: TAKEN_AT,
    stampText: "",
    sha256: sha256(step),
    ...picture,
  });
  const walked = [
    ...STEP_IDS.map((step, at) => photo(step, steps[at])),
    ...extras.map((picture) => photo("extra", picture)),
  ];
  const markable = walked.filter(({ skipped }) => !skipped);
  const closeUps = marks.map(({ closeUp }) => closeUp && photo("close_up", closeUp));
  const damages = marks.map((mark, at) => ({
    id: randomUUID(),
    photoId: (markable.find(({ step }) => step === mark.step) ?? markable[at % markable.length]).id,
    closeUpPhotoId: closeUps[at]?.id,
    x: 0.25,
    y: 0.75,
    type: "dent",
    ...mark,
  }));
  const photos = [...walked, ...closeUps.filter(Boolean)].map((each, index) => ({
    ...each,
    index,
  }));
  const known = { inspectorName: "Sam Rivera", ...historyAfter(earlier), photos, damages };
  const taken = photos.filter(({ skipped }) => !skipped);
  return {
    record: recordSchema.parse(buildRecord(STORE, { ...known, ...fields })),
    photos: await Promise.all(taken.map(async (each) => ({ ...each, bytes: await jpegOf(each) }))),
  };
}

/** Of the `earlier` inspections, the phone has those that are `onPhone`. */
export async function reportHtml({
  earlier = [],
  onPhone = earlier,
  letterhead = {},
  logo = null,
  ...parts
}) {
  const made = await inspection({ earlier, ...parts });
  const company = { ...LETTERHEAD, ...letterhead, logo: logo && (await jpegOf(logo)) };
  return { record: made.record, html: await sampleReport(made, onPhone, company) };
}

/** Prints the app's report with a real browser. */
export async function printReport(parts) {
  const { record, html } = await reportHtml(parts);
  return { record, pdf: new Pdf(await printer.print(html)) };
}
