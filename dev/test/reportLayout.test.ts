import { DAMAGE_TYPES, LIMITS, MAX_PHOTOS, STEP_IDS } from "@onceover/core";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { inspection, LANDSCAPE, PORTRAIT, printReport, reportHtml } from "./support/reports";

const mixed = (length: number) =>
  Array.from({ length }, (_, at) => (at % 3 ? LANDSCAPE : PORTRAIT));
const filled = (length: number, words: string) => words.repeat(length).slice(0, length).trim();
const squeezed = (text: string) => text.replaceAll(" ", "");

/** A block that outgrew its page would push the footer onto a sheet of its own. */
async function expectSoundPages({ pages, images, pixels }) {
  expect(pages.map((page) => /Page \d+ of \d+/.exec(page)?.[0])).toEqual(
    pages.map((_, at) => `Page ${at + 1} of ${pages.length}`),
  );
  // A small picture is snapped to whole pixels, which can change its shape by up to 3%.
  for (const { dpiX, dpiY } of images) expect(dpiX / dpiY).toBeCloseTo(1, 1.2);
  for (let page = 1; page < pages.length; page++)
    expect((await pixels(page, 24)).longestBlank(), `page ${page}`).toBeLessThan(1 / 3);
}

test("the most that the limits allow is all there, as typed", async () => {
  const note = filled(LIMITS.noteLength, "<i>Deep</i> gouge & 李 scuff, Привет ");
  const companyName = filled(LIMITS.nameLength, "<b>O'Neil & Søn</b> ");
  const { pdf } = await printReport({
    mva: "WMWMWMWMWMWM",
    agreement: filled(LIMITS.agreementLength, "W"),
    mileage: LIMITS.mileage,
    inspectorName: filled(LIMITS.nameLength, "李小龍"),
    logo: { width: 700, height: 70 },
    letterhead: {
      companyName,
      companyAddress: filled(LIMITS.addressLength, "Admiral Boland Way, "),
      locationName: filled(LIMITS.nameLength, "W"),
      locationAddress: filled(LIMITS.addressLength, "東京都港区"),
    },
    steps: mixed(STEP_IDS.length),
    extras: mixed(LIMITS.extraPhotos),
    marks: mixed(LIMITS.pins).map((closeUp, at) => ({
      closeUp,
      note,
      type: DAMAGE_TYPES[at % 5],
      x: at / 49,
    })),
  });

  await expectSoundPages(pdf);
  expect(pdf.pages[0]).toContain("9,999,999");
  expect(squeezed(pdf.pages[0])).toContain(squeezed(companyName));
  expect(squeezed(pdf.text).split(squeezed(note))).toHaveLength(LIMITS.pins + 1);
  expect(pdf.pages[2]).toMatch(/^Pin Type Where Note Enlarged Close-up/);
  // The logo, every photo, and each mark's crop and close-up in its row.
  expect(pdf.images).toHaveLength(1 + MAX_PHOTOS + 2 * LIMITS.pins);
});

test("at the limits, with photos as detailed as gravel, the HTML is under 14 MB and lacks no picture", async () => {
  const size = { width: 1000, height: 750 };
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const;
  const grain = sharp({ create: { ...size, channels: 3, background: "gray", noise } });
  const gravel = { ...size, bytes: await grain.jpeg({ quality: 70 }).toBuffer() };
  expect(gravel.bytes.length * MAX_PHOTOS).toBeGreaterThan(14_000_000);
  const steps = STEP_IDS.map(() => gravel);
  const marks = Array(LIMITS.pins).fill({ isNew: true, note: "李".repeat(LIMITS.noteLength) });

  const { html } = await reportHtml({
    earlier: [await inspection({ steps, marks }), await inspection({ steps, marks })],
    steps,
    extras: Array(LIMITS.extraPhotos).fill(gravel),
    marks: marks.map((mark) => ({ ...mark, closeUp: gravel })),
  });

  expect(html.length).toBeLessThan(14_000_000);
  expect(Buffer.byteLength(html)).toBe(html.length);
  const beforeAndAfter = 2 * STEP_IDS.length;
  expect(html.match(/<img /g)).toHaveLength(
    MAX_PHOTOS + 2 * LIMITS.pins + beforeAndAfter + LIMITS.existingDamage,
  );
});

test("no mix of photos and text splits a photo or overruns a page", async () => {
  const size = fc.constantFrom(
    LANDSCAPE,
    PORTRAIT,
    { width: 640, height: 360 },
    { width: 300, height: 300 },
  );
  const word = fc.constantFrom(
    "dent",
    "WINDSHIELD",
    "mmmwww",
    "illicit",
    "48,213",
    "李小龍",
    "Щёлково",
    "مرحبا",
    "🚗",
    "x".repeat(45),
  );
  const text = (most: number) =>
    fc
      .array(word, { minLength: 1, maxLength: Math.ceil(most / 8), size: "max" })
      .map((words) => words.join(" ").slice(0, most));
  const mark = fc.record({
    note: fc.option(text(LIMITS.noteLength)),
    closeUp: fc.option(size, { freq: 2 }),
    isNew: fc.boolean(),
  });
  const report = fc.record({
    steps: fc.array(fc.option(size), { minLength: 9, maxLength: 9 }),
    extras: fc.array(size, { minLength: 1, maxLength: 4 }),
    marks: fc.array(mark, { maxLength: 10 }),
    known: fc.array(mark, { maxLength: 7 }),
    agreement: fc.option(text(LIMITS.agreementLength)),
    startedByName: fc.option(text(LIMITS.nameLength), { freq: 2 }),
    previousMileageOffline: fc.boolean(),
    logo: fc.option(size, { freq: 2 }),
    inspectorName: text(LIMITS.nameLength),
    letterhead: fc.record({
      companyName: text(LIMITS.nameLength),
      locationAddress: text(LIMITS.addressLength),
    }),
  });

  const printsSoundly = fc.asyncProperty(report, async ({ known, ...parts }) => {
    const earlier = [await inspection({ ...parts, marks: known })];
    await expectSoundPages((await printReport({ ...parts, earlier })).pdf);
  });
  await fc.assert(printsSoundly, { numRuns: 12, endOnFailure: true });
});
