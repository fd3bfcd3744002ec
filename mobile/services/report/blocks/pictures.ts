import { pinLayout, type Damage, type DamageType } from "@onceover/core";
import type { Size } from "@/device/types";
import { html, type Html } from "../html";
import { line, type Block } from "../layout";

export type Pin = Pick<Damage, "type" | "x" | "y"> & { number?: number };

const MIN_RING_RADIUS = 15;
const RING_EDGE = 1.2;

/** A type's color, with a pin's number if it has one. */
export function disc(type: DamageType, radius: number, number?: number, place = ""): Html {
  const size = `width: ${2 * radius}px; height: ${2 * radius}px; font-size: ${1.1 * radius}px`;
  return html`<i class="disc ${type}" style="${size}; ${place}">${number}</i>`;
}

/** A picture at this size, with a ring round each pin. Numbers come last, so no ring crosses one. */
export function picture(source: Html, size: Size, pins: Pin[] = []): Html {
  const placed = pins.map((pin) => ({ pin, ...pinLayout(pin, size, MIN_RING_RADIUS) }));
  const rings = placed.map(({ pin, ring: { x, y, radius, lineWidth } }) => {
    const circle = (width: number) =>
      html`<circle cx="${x}" cy="${y}" r="${radius - lineWidth / 2}" stroke-width="${width}" />`;
    return html`<g class="ring ${pin.type}">${[lineWidth + RING_EDGE, lineWidth].map(circle)}</g>`;
  });
  const numbers = placed.map(
    ({ pin, number: { x, y, radius } }) =>
      pin.number &&
      disc(pin.type, radius, pin.number, `left: ${x - radius}px; top: ${y - radius}px`),
  );
  return html`<div class="picture" style="width: ${size.width}px; height: ${size.height}px">
    <img src="${source}" alt="" />
    <svg width="100%" height="100%">${rings}</svg>
    ${numbers}
  </div>`;
}

/** A gray box that holds a picture of any shape, or the reason why there is none. */
export const mat = (height: number, content: Html | string, fontSize = 13): Block =>
  line(
    height,
    typeof content === "string"
      ? html`<p style="font-size: ${fontSize}px; line-height: 1.35">${content}</p>`
      : content,
    "mat",
  );
