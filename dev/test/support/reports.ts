import { randomUUID } from "node:crypto";
import { recordSchema, STEP_IDS } from "@onceover/core";
import sharp from "sharp";
import { afterAll } from "vitest";
import { reportHtml } from "@/services/report/document";
import { dataUri } from "@/services/report/html";
import { buildRecord, sha256, uniqueCopy } from "../../../backend/test/support";
import { Pdf } from "../../../e2e/support/pdf";
import { reportFonts } from "../../sample/inspection";
import { createPrinter } from "../../server/printer";

export const LANDSCAPE = { width: 400, height: 300 };
export const PORTRAIT = { width: 300, height: 400 };

const LETTERHEAD = {
  companyName: "Bayline Rentals",
  companyAddress: "88 Market Avenue, San Diego",
  companyPhone: "(619) 555-0100",
  locationName: "Harbor Street",
  locationAddress: "410 Harbor Street, San Diego",
};
const TAKEN_AT = "2026-03-08T14:29:00-07:00";

const printer = createPrinter();
afterAll(() => printer.close());

const embedded = async (size) => {
  const jpeg = await sharp({ create: { ...size, channels: 3, background: "lightsteelblue" } })
    .jpeg()
    .toBuffer();
  return dataUri("image/jpeg", uniqueCopy(jpeg).toString("base64"));
};

/**
 * Prints the app's report with a real browser. `steps` and `extras` give each photo's size, or null
 * for a skipped step; a mark with a `closeUp` size gets one. Marks are spread over the photos.
 */
export async function printReport({
  steps = [LANDSCAPE],
  extras = [],
  marks = [],
  letterhead = {},
  logo = null,
  ...fields
}) {
  const photo = (step: string, size) => ({
    id: randomUUID(),
    step,
    skipped: !size,
    takenAt: TAKEN_AT,
    stampText: "",
    sha256: sha256(step),
    ...size,
  });
  const walked = [
    ...STEP_IDS.map((step, at) => photo(step, steps[at])),
    ...extras.map((size) => photo("extra", size)),
  ];
  const markable = walked.filter(({ skipped }) => !skipped);
  const closeUps = marks.map(({ closeUp }) => closeUp && photo("close_up", closeUp));
  const damages = marks.map((mark, at) => ({
    id: randomUUID(),
    photoId: markable[at % markable.length].id,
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
  const place = { id: randomUUID(), manager: { id: randomUUID() } };
  const record = recordSchema.parse(
    buildRecord(place, { inspectorName: "Sam Rivera", photos, damages, ...fields }),
  );

  const taken = photos.filter(({ skipped }) => !skipped);
  const html = reportHtml({
    record,
    letterhead: { ...LETTERHEAD, ...letterhead },
    logo: logo && (await embedded(logo)),
    photos: Object.fromEntries(
      await Promise.all(
        taken.map(async ({ id, width, height }) => [id, await embedded({ width, height })]),
      ),
    ),
    fonts: await reportFonts(),
  });
  return { record, pdf: new Pdf(await printer.print(html)) };
}
