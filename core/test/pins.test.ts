import fc from "fast-check";
import { expect, test } from "vitest";
import { pinLayout } from "../src/pins";

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const side = fc.integer({ min: 900, max: 2000 });

test("a ring is centered on its fractions of the photo, with its number up and to the right", () => {
  const { ring, number } = pinLayout({ x: 0.25, y: 0.75 }, { width: 2000, height: 1500 });
  expect(ring).toMatchObject({ x: 500, y: 1125, radius: 100 });
  expect([number.x - ring.x, ring.y - number.y].map(Math.round)).toEqual([100, 100]);
});

test("a number stays on the photo, beside its ring, and off both the damage and the stamp", () => {
  fc.assert(
    fc.property(fraction, fraction, side, side, (x, y, width, height) => {
      const { ring, number } = pinLayout({ x, y }, { width, height });
      const gap = Math.hypot(number.x - ring.x, number.y - ring.y) - number.radius;
      expect(gap).toBeGreaterThanOrEqual(ring.radius - ring.lineWidth);
      expect(gap).toBeLessThan(1.5 * ring.radius);

      const stampTop = height - 0.065 * Math.max(width, height);
      const margins = [number.x, width - number.x, number.y, stampTop - number.y];
      expect(Math.min(...margins)).toBeGreaterThan(number.radius - 0.001);
    }),
  );
});
