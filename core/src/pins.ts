import type { Damage } from "./schemas/photos";

// Shares of the photo's long side.
const RING_RADIUS = 0.05;
const STAMP_BAND = 0.066;

// Shares of the ring's radius.
const LINE_WIDTH = 0.17;
const NUMBER_RADIUS = 0.56;
const NUMBER_DISTANCE = 1.42;

export type PinLayout = ReturnType<typeof pinLayout>;

/**
 * A pin as the app and the PDF draw it: a ring around the damage, with its number outside the rim.
 * Lengths are in the unit of the photo's size, and each `x` and `y` is a center.
 */
export function pinLayout(
  pin: Pick<Damage, "x" | "y">,
  { width, height }: { width: number; height: number },
  minRadius = 0,
) {
  const longSide = Math.max(width, height);
  const radius = Math.max(RING_RADIUS * longSide, minRadius);
  const ring = { x: pin.x * width, y: pin.y * height, radius, lineWidth: LINE_WIDTH * radius };
  const numberRadius = NUMBER_RADIUS * radius;
  const distance = NUMBER_DISTANCE * radius;

  // Up and to the right, unless that is off the photo or on the stamp along its foot.
  const rise = distance * Math.SQRT1_2;
  const lowest = height - STAMP_BAND * longSide - numberRadius;
  const y = Math.min(ring.y - rise < numberRadius ? ring.y + rise : ring.y - rise, lowest);
  const run = Math.max(Math.sqrt(Math.max(distance ** 2 - (y - ring.y) ** 2, 0)), numberRadius);
  const x = ring.x + run + numberRadius > width ? ring.x - run : ring.x + run;

  return { ring, number: { x, y, radius: numberRadius } };
}
