import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readOdometer, type DashboardCrop, type RecognizedLine } from "../../src";
import { lineAt, recognized } from "../support/recognized";

const PHOTO = { width: 1000, height: 800 };
const row = (text: string) => (text ? [lineAt(400, 500, text)] : []);

/** What a recognizer gives for a crop: the lines that are wholly on it, in its own pixels. */
function onCrop(lines: RecognizedLine[], { region, size }: DashboardCrop) {
  const [across, down] = [size.width / region.width, size.height / region.height];
  const move = ({ text, frame }) => ({
    text,
    frame: {
      left: (frame.left - region.left) * across,
      top: (frame.top - region.top) * down,
      width: frame.width * across,
      height: frame.height * down,
    },
  });
  const isOnCrop = ({ frame }) =>
    frame.left >= region.left &&
    frame.top >= region.top &&
    frame.left + frame.width <= region.left + region.width &&
    frame.top + frame.height <= region.top + region.height;
  return recognized(
    lines.filter(isOnCrop).map((line) => ({ ...move(line), elements: line.elements.map(move) })),
  );
}

/** Each look sees the next entry, and then the last one again. A string is the odometer's row. */
async function read(looks: (string | RecognizedLine[])[], previous: number | null = null) {
  const scenes = looks.map((look) => (typeof look === "string" ? row(look) : look));
  const crops: DashboardCrop[] = [];
  const { alternatives, ...best } = await readOdometer(
    {
      ...PHOTO,
      recognize: async () => recognized(scenes[0]),
      recognizeCrops: async (wanted) =>
        wanted.map((crop) => onCrop(scenes[crops.push(crop)] ?? scenes.at(-1), crop)),
    },
    previous,
  );
  return { ...best, alternatives, chips: alternatives.map(({ value }) => value), crops };
}

describe("looks at a row", () => {
  test("end after two crops when they agree", async () => {
    const { value, crops } = await read(["48213 mi"]);
    expect([value, crops.length]).toEqual([48213, 2]);
  });

  test.each([
    ["outvote the first", ["48273", "48213"], 48213, [48273]],
    ["find a 1 that most of them miss", ["48213", "148213", "148213", "48213"], 148213, [48213]],
    ["part a number from an icon read as digits", ["30148213km", "30 148213km"], 148213, []],
    [
      "fill nothing when split",
      ["48273", "48273", "48213", "48273", "48213"],
      null,
      [48213, 48273],
    ],
    ["fill nothing that only one saw", ["48213", ""], null, [48213]],
    ["must all agree on a short number", ["8273 mi", "8213 mi"], null, [8213, 8273]],
    ["unmask a trip meter", ["12046", "1204.6"], null, [1204, 12046]],
    ["unmask a clock", ["1245", "12:45"], null, [1245]],
  ])("%s", async (_name, looks, value, chips) => {
    expect(await read(looks)).toMatchObject({ value, chips });
  });

  test("go on to a garbled row when the first is short", async () => {
    const range = lineAt(400, 300, "312 mi");
    const looks = [
      [range, ...row("4.82.13")],
      [range, ...row("48213")],
    ];
    expect((await read(looks)).value).toBe(48213);
  });
});

describe("the middle", () => {
  test("is read when the whole photo shows nothing, and frames are the whole photo's", async () => {
    const { value, frame, alternatives } = await read(["", "ODO 48273", "ODO 48213"]);
    const digits = {
      left: 440,
      top: 500,
      width: expect.closeTo(50, -0.5),
      height: expect.closeTo(20, -0.5),
    };
    expect([{ value, frame }, ...alternatives]).toEqual([
      { value: 48213, frame: digits },
      { value: 48273, frame: digits },
    ]);
  });

  test("does not pass its range off as a doubtful odometer outside it", async () => {
    const scene = (odometer: string) => [lineAt(20, 760, odometer), ...row("312 mi")];
    const looks = ["8273 mi", "8213 mi"].map(scene);
    expect(await read(looks)).toMatchObject({ value: null, chips: [8213, 8273, 312] });
  });
});

describe("a previous reading", () => {
  test("settles a close vote", async () => {
    const looks = ["65898", "55898", "65898", "65898", "55898"];
    expect((await read(looks)).value).toBeNull();
    expect((await read(looks, 65000)).value).toBe(65898);
  });

  test.each([
    ["lost a digit", 146155, 14500],
    ["is one mile higher", 48212, 48213],
    ["is over 5,000 lower", 53214, 48213],
  ])(
    "that %s lets a number be filled only if no look disagrees",
    async (_name, mileage, previous) => {
      expect((await read([`${mileage}`], previous)).value).toBe(mileage);
      const disputed = await read([`${mileage}`, `${mileage - 10_000}`, `${mileage}`], previous);
      expect([disputed.value, disputed.chips[0]]).toEqual([null, mileage]);
    },
  );

  test("that is 5,000 lower lets a look be outvoted", async () => {
    expect((await read(["53213", "43213", "53213"], 48213)).value).toBe(53213);
  });

  test("that is longer makes the number the first chip", async () => {
    expect(await read(["ODO 48500 mi"], 482133)).toMatchObject({ value: null, chips: [48500] });
  });

  test("that lost a digit never sides with the looks that lose it too", async () => {
    const losses = fc.array(fc.boolean(), { minLength: 7, maxLength: 7 });
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 20_000, max: 400_000 }), losses, async (mileage, lost) => {
        const cut = Math.floor(mileage / 10);
        const looks = [false, ...lost].map((isLost) => `${isLost ? cut : mileage} mi`);
        fc.pre((await read(looks)).value !== cut);
        expect((await read(looks, cut - 100)).value).not.toBe(cut);
      }),
    );
  });
});

test("every crop lies inside the photo and is of a modest size", async () => {
  const anyRow = fc.tuple(fc.nat(400), fc.nat(780), fc.nat(50));
  await fc.assert(
    fc.asyncProperty(anyRow, async ([left, top, padding]) => {
      const { crops } = await read([[lineAt(left, top, `${"-".repeat(padding)} 48213`)], ""]);
      expect(crops).toHaveLength(8);
      for (const { region, size } of crops) {
        expect(Math.min(region.left, region.top)).toBeGreaterThanOrEqual(0);
        expect(region.left + region.width).toBeLessThanOrEqual(PHOTO.width);
        expect(region.top + region.height).toBeLessThanOrEqual(PHOTO.height);
        expect(size.width * size.height).toBeLessThan(1_000_000);
      }
    }),
  );
});

test("text that came with no frames is taken at the first look", async () => {
  expect(await read([[{ text: "48213", elements: [] }]])).toMatchObject({
    value: 48213,
    crops: [],
  });
});
