import { DAMAGE_COLORS, OPTIONAL_RECORD_FIELDS, STEP_IDS } from "@onceover/core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { pixelsOf, placeIn } from "../../e2e/support/pixels";
import { inspection, LANDSCAPE, PORTRAIT, printReport } from "./support/reports";

const [GREEN, PINK] = ["#00FF00", "#FF00FF"];
const OFFLINE = { previousMileageOffline: true, lastSyncAt: "2026-03-08T13:05:00-07:00" };
const DENT = { step: "passenger_side", x: 0.6, y: 0.5, isNew: true, note: "Front door" };

const everyStep = (picture) => STEP_IDS.map(() => picture);
const shortId = ({ record }) => record.id.slice(0, 8);

/** A gray photo with one box of color, in pixels. */
async function showing(color: string, { left, top, width, height }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="1500">
    <rect width="100%" height="100%" fill="gray"/>
    <rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${color}"/>
  </svg>`;
  return { width: 2000, height: 1500, bytes: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}

const checkOut = (parts = {}) =>
  inspection({
    steps: everyStep(LANDSCAPE),
    completedAt: "2026-03-05T09:12:40-08:00",
    inspectorName: "Jo Okafor",
    agreement: "RA-204518",
    fuel: "F",
    marks: ["Rear door", "Hood", "Sill"].map((note) => ({ type: "scratch", note })),
    ...parts,
  });

const checkIn = (out, parts = {}) =>
  printReport({
    earlier: [out],
    steps: everyStep(LANDSCAPE),
    kind: "checkin",
    mileage: 48500,
    agreement: "RA-204518",
    marks: [DENT],
    ...parts,
  });

test.each([LANDSCAPE, PORTRAIT])(
  "page 1 alone answers a dispute, with photos of %o",
  async (size) => {
    const out = await checkOut({ steps: everyStep(size), mileageSource: "manual" });
    const { record, pdf } = await checkIn(out, {
      ...OFFLINE,
      steps: Array(7).fill(size),
      lowTire: true,
      marks: [{ ...DENT, closeUp: size }],
    });

    const [page] = pdf.pages;
    for (const fact of [
      "Bayline Rentals 88 Market Avenue, San Diego · (619) 555-0100",
      "A12345 · Check-in",
      "2026-03-08 14:30 UTC−07:00",
      "Harbor Street 410 Harbor Street, San Diego (619) 555-0142",
      "Inspector Sam Rivera Agreement RA-204518",
      "7 of 9 photographed Skipped: Trunk, Dashboard",
      "Previous mileage 48,213 Typed Check-out, 2026-03-05 09:12 · RA-204518",
      "Mileage 48,500 Read from the photo Difference +287 in 3 days",
      "Previous mileage as of last sync, 2026-03-08 13:05",
      "Fuel F → 3/4 (−1/4) Warning lights No Low tire pressure Yes",
      "Damage 1 new 3 existing",
      "Existing damage as of last sync, 2026-03-08 13:05",
      "1 Dent New Passenger side Front door",
      `Before · check-out by Jo Okafor, report ${shortId(out)} After · Passenger side`,
      `Scratch · Passenger side Sill Since 2026-03-05, report ${shortId(out)}`,
      `Report ${record.id}`,
    ]) {
      expect(page).toContain(fact);
    }
    // Enlarged, close-up, before, after, and the three scratches.
    expect(pdf.images.filter((image) => image.page === 1)).toHaveLength(7);
  },
);

test("the dent's own pixels show inside its ring, and larger in a crop with nothing on it", async () => {
  const dented = await showing(GREEN, { left: 1160, top: 710, width: 80, height: 80 });
  const { pdf } = await checkIn(await checkOut({ marks: [] }), { steps: [null, null, dented] });
  const page = pdf.png(1);
  const both = (await pixelsOf(page)).find(GREEN);
  // The table's own pin is in the left half of the page.
  const rightHalfFrom = async (top: number) =>
    pixelsOf(await sharp(page).extract({ left: 816, top, width: 816, height: 120 }).toBuffer());

  const after = await rightHalfFrom(both.y + both.height - 80);
  const [dent, ring] = [after.find(GREEN), after.find(DAMAGE_COLORS.dent.fill)];
  expect(after.count(GREEN)).toBeGreaterThan(0.9 * dent.width * dent.height);
  expect(dent.width).toBeGreaterThan(24);
  expect(placeIn(ring, dent)).toEqual({ x: expect.closeTo(0.4, 0.7), y: expect.closeTo(0.6, 0.7) });

  const enlarged = await rightHalfFrom(both.y - 40);
  expect(enlarged.find(GREEN).width).toBeGreaterThan(1.5 * dent.width);
  expect(enlarged.find(DAMAGE_COLORS.dent.fill)).toBeNull();
});

test("each mileage has its own dashboard's digits beside it", async () => {
  const dashboard = async (color: string, left: number) => {
    const odometerFrame = { left, top: 1000, width: 200, height: 50 };
    const steps = everyStep(LANDSCAPE).with(-1, await showing(color, odometerFrame));
    return { steps, odometerFrame };
  };
  const { pdf } = await checkIn(
    await checkOut(await dashboard(PINK, 0)),
    await dashboard(GREEN, 1200),
  );

  const page = await pdf.pixels(1);
  const [before, now] = [page.find(PINK), page.find(GREEN)];
  expect(before.x).toBeLessThan(now.x);
  expect(before.y).toBeCloseTo(now.y, -1);
  for (const { width, height } of [before, now]) expect(width / height).toBeCloseTo(4, 0);
});

test("in place of a missing Before, it says why", async () => {
  const out = await checkOut({ steps: [LANDSCAPE] });
  const said = async (parts) => (await checkIn(out, parts)).pdf.pages[0];

  expect(await said({})).toContain("Not photographed at that inspection.");
  const elsewhere = await said({ onPhone: [] });
  expect(elsewhere).toMatch(
    new RegExp(`Not on this phone .* Before · check-out, report ${shortId(out)}`),
  );
  expect(elsewhere).toContain("Photo not on this phone Scratch · Front driver corner Rear door");
  expect(await said({ ...OFFLINE, earlier: [] })).toContain(
    "This phone knew of no earlier inspection.",
  );
});

test("before and after come in the order of the damage table, once for each photo", async () => {
  const marks = ["passenger_side", "front", "passenger_side"].map((step) => ({ ...DENT, step }));

  const { pdf } = await checkIn(await checkOut(), { marks });

  expect(pdf.text.match(/After · \w+/g)).toEqual(["After · Passenger", "After · Front"]);
});

test("it names both inspectors, the true time, another rental, and damage cleared or unlisted", async () => {
  const out = await checkOut();
  const { pdf } = await checkIn(out, {
    startedByName: "Jo Okafor",
    correctedCompletedAt: "2026-04-07T14:30:00-07:00",
    agreement: "RA-990001",
    marks: [],
    clearedDamageIds: [out.record.damages[1].id],
    unlistedDamageCount: 4,
  });

  const [page] = pdf.pages;
  for (const fact of [
    "The phone's clock was wrong. True time: 2026-04-07 14:30",
    "Sam Rivera Started by Jo Okafor",
    "another rental, RA-204518",
    "6 existing 1 cleared",
    "No new damage marked",
    "Older damage that is not listed here: 4",
    "Cleared: repaired or not there Scratch · Front Hood",
  ]) {
    expect(page).toContain(fact);
  }
});

test("a first visit says so in a sentence, and has every step and a legend in the five colors", async () => {
  const { pdf } = await printReport({ mileage: 0 });
  expect(pdf.text).toMatch(/No previous reading. This car's .* Mileage 0 .* No damage marked/);
  expect(pdf.text).not.toMatch(/—|Difference|last sync/);
  expect(pdf.text.match(/Skipped \d/g)).toHaveLength(8);
  const page = await pdf.pixels(1);
  for (const { fill } of Object.values(DAMAGE_COLORS)) expect(page.find(fill)).not.toBeNull();
});

test("unconfirmed, it claims neither a first visit nor that there is no existing damage", async () => {
  const { text } = (await printReport(OFFLINE)).pdf;
  expect(text).toContain(
    "Previous mileage unavailable (offline) as of last sync, 2026-03-08 13:05",
  );
  expect(text).toContain("This phone knew of no existing damage as of last sync, 2026-03-08 13:05");
  expect(text).not.toContain("No previous reading");
});

test("a record from an app that kept no damage history prints what it has, and claims no more", async () => {
  const { pdf } = await printReport({
    ...OPTIONAL_RECORD_FIELDS,
    kind: "checkin",
    mileage: 48500,
    previousMileage: 48213,
    previousMileageAt: "2026-03-05T09:12:40-08:00",
    marks: [{ isNew: true }],
  });
  expect(pdf.pages[0]).toMatch(
    /48,213 2026-03-05 09:12 Mileage 48,500 Difference \+287 .* Fuel 3\/4 .* 1 Dent New/,
  );
  expect(pdf.text).not.toMatch(/Before|first inspection|Existing|null|undefined/);
});

test("Latin, Greek and Cyrillic names print in the app's own typeface", async () => {
  const note = "Łukasz Nguyễn, Søn & Ελένη Щёлкова: “50 €”";

  const { pdf } = await checkIn(await checkOut(), { mileage: 48212, marks: [{ ...DENT, note }] });

  expect(pdf.pages[0]).toContain(note);
  expect(pdf.fontNames).toEqual(["Inter-Bold", "Inter-Regular"]);
});
