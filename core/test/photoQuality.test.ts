import fc from "fast-check";
import { expect, test } from "vitest";
import { measureQuality, photoProblem } from "../src";

const [WIDTH, HEIGHT] = [128, 96];

/** The quality of a gray picture, from each pixel's brightness between 0 and 1. */
const picture = (brightnessAt) =>
  measureQuality({
    width: WIDTH,
    height: HEIGHT,
    rgba: new Uint8Array(4 * WIDTH * HEIGHT).map((_, byte) => {
      const pixel = Math.floor(byte / 4);
      return 255 * brightnessAt(pixel % WIDTH, Math.floor(pixel / WIDTH));
    }),
  });

const stripes = (at) => Math.floor(at / 16) % 2;
const waves = (at) => (1 + Math.sin(at / 5)) / 2;

test("sharp edges pass however faint they are, and soft ones fail however strong", () => {
  fc.assert(
    fc.property(fc.double({ min: 0.15, max: 0.7, noNaN: true }), (contrast) => {
      const of = (pattern) => picture((x, y) => 0.3 + contrast * pattern(x) * pattern(y));
      expect(photoProblem(of(stripes), "front")).toBeNull();
      expect(photoProblem(of(waves), "front")).toBe("blurred");
    }),
    { numRuns: 20 },
  );
});

test("a shake in either direction is a blur", () => {
  const shaken = [(x, y) => waves(x) * stripes(y), (x, y) => stripes(x) * waves(y)].map(picture);
  expect(shaken.map((each) => photoProblem(each, "front"))).toEqual(["blurred", "blurred"]);
});

test("a few lit digits are enough for a dashboard, and for nothing else", () => {
  const digits = picture((x, y) => (x > 60 && x < 70 && y > 40 && y < 46 ? 1 : 0.05));
  const unlit = picture(() => 0.05);
  expect(photoProblem(digits, "dashboard")).toBeNull();
  expect(photoProblem(digits, "front")).toBe("dark");
  expect(photoProblem(unlit, "dashboard")).toBe("dark");
});

test("a pair of headlights does not light a photo, but a lit car on a dark lot does", () => {
  const headlights = picture((x, y) => (Math.hypot(Math.abs(x - 64) - 30, y - 50) < 8 ? 1 : 0.05));
  const car = picture((x, y) => (Math.abs(x - 64) < 30 && Math.abs(y - 50) < 10 ? 0.5 : 0.05));
  expect(photoProblem(headlights, "front")).toBe("dark");
  expect(photoProblem(car, "front")).toBeNull();
});

test("a close-up of smooth paint is not blurred, but can be too dark", () => {
  const [lit, unlit] = [0.6, 0.1].map((brightness) => picture(() => brightness));
  expect(photoProblem(lit, "close_up")).toBeNull();
  expect(photoProblem(unlit, "close_up")).toBe("dark");
});
