import { DAMAGE_COLORS, DAMAGE_TYPES, LIMITS, MAX_PHOTOS, STEP_IDS } from "@onceover/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { LANDSCAPE, PORTRAIT, printReport } from "./support/reports";

const mixed = (length: number) =>
  Array.from({ length }, (_, at) => (at % 3 ? LANDSCAPE : PORTRAIT));
const filled = (length: number, words: string) => words.repeat(length).slice(0, length).trim();
const squeezed = (text: string) => text.replaceAll(" ", "");

/** A block that outgrew its page would push the footer onto a sheet of its own. */
function expectSoundPages({ pages, images }) {
  expect(pages.map((page) => /Page \d+ of \d+/.exec(page)?.[0])).toEqual(
    pages.map((_, at) => `Page ${at + 1} of ${pages.length}`),
  );
  // A small picture is snapped to whole pixels, which can change its shape by up to 3%.
  for (const { dpiX, dpiY } of images) expect(dpiX / dpiY).toBeCloseTo(1, 1.2);
}

test("page 1 alone answers a dispute", async () => {
  const { record, pdf } = await printReport({
    steps: mixed(7),
    kind: "checkin",
    mileage: 48500,
    previousMileage: 48213,
    previousMileageAt: "2026-03-05T09:12:40-08:00",
    lowTire: true,
    marks: [{ type: "scratch" }, { isNew: true, note: "Front door", closeUp: LANDSCAPE }],
  });

  for (const fact of [
    "Bayline Rentals 88 Market Avenue, San Diego · (619) 555-0100",
    "A12345 · Check-in",
    "2026-03-08 14:30 UTC−07:00",
    "Harbor Street 410 Harbor Street, San Diego",
    "Inspector Sam Rivera",
    "7 of 9 photographed Skipped: Trunk, Dashboard",
    "Previous mileage 48,213 2026-03-05 09:12 Mileage 48,500",
    "Difference +287 in 3 days",
    "Fuel 3/4 Warning lights No Low tire pressure Yes",
    "1 Scratch Front driver corner 2 Dent New Front Front door",
    `Report ${record.id}`,
  ]) {
    expect(pdf.pages[0]).toContain(fact);
  }
  expectSoundPages(pdf);
});

test("with one photo and no damage it still has every step, and a legend in the five colors", async () => {
  const { pdf } = await printReport({ mileage: 0 });
  expectSoundPages(pdf);
  expect(pdf.text).toMatch(/No previous reading Mileage 0 .* No damage marked/);
  expect(pdf.text.match(/Skipped \d/g)).toHaveLength(8);
  const page = await pdf.pixels(1);
  for (const { fill } of Object.values(DAMAGE_COLORS)) expect(page.find(fill)).not.toBeNull();
});

test("the most that the limits allow is all there, as typed", async () => {
  const note = filled(LIMITS.noteLength, "<i>Deep</i> gouge & 李 scuff, Привет ");
  const companyName = filled(LIMITS.nameLength, "<b>O'Neil & Søn</b> ");
  const { pdf } = await printReport({
    mva: "WMWMWMWMWMWM",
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

  expectSoundPages(pdf);
  expect(pdf.pages[0]).toContain("9,999,999");
  expect(squeezed(pdf.pages[0])).toContain(squeezed(companyName));
  expect(squeezed(pdf.text).split(squeezed(note))).toHaveLength(LIMITS.pins + 1);
  expect(pdf.pages[2]).toMatch(/^Pin Type Where Note Close-up/);
  // The logo, every photo, and each close-up once more in its row.
  expect(pdf.images).toHaveLength(1 + MAX_PHOTOS + LIMITS.pins);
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
    marks: fc.array(mark, { maxLength: 24, size: "max" }),
    logo: fc.option(size, { freq: 2 }),
    inspectorName: text(LIMITS.nameLength),
    letterhead: fc.record({
      companyName: text(LIMITS.nameLength),
      locationAddress: text(LIMITS.addressLength),
    }),
  });

  const printsSoundly = fc.asyncProperty(report, async (parts) => {
    const { record, pdf } = await printReport(parts);
    expectSoundPages(pdf);
    const pictures = [
      parts.logo,
      ...record.photos.map(({ skipped }) => !skipped),
      ...parts.marks.map(({ closeUp }) => closeUp),
    ];
    expect(pdf.images).toHaveLength(pictures.filter(Boolean).length);
  });
  await fc.assert(printsSoundly, { numRuns: 20, endOnFailure: true });
});
