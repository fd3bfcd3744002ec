import { expect, test } from "vitest";
import { DAMAGE_COLORS, DAMAGE_TYPES, numberPins } from "../src";

/** Relative luminance, as WCAG defines it. */
function luminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test("each type of damage has a color of its own", () => {
  const fills = new Set(DAMAGE_TYPES.map((type) => DAMAGE_COLORS[type].fill));
  expect(fills.size).toBe(DAMAGE_TYPES.length);
});

test.each(DAMAGE_TYPES)("the number on a pin for %s is readable", (type) => {
  const { fill, text } = DAMAGE_COLORS[type];
  const [darker, lighter] = [luminance(fill), luminance(text)].sort((a, b) => a - b);
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});

test("pins are numbered through the whole inspection, not photo by photo", () => {
  expect(numberPins([{ photoId: "front" }, { photoId: "back" }, { photoId: "front" }])).toEqual([
    { photoId: "front", number: 1 },
    { photoId: "back", number: 2 },
    { photoId: "front", number: 3 },
  ]);
});
