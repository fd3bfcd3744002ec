import type { Size } from "@/device/types";

export const MAX_ZOOM = 6;

export interface Point {
  x: number;
  y: number;
}

/** How a photo, centered in its box, is enlarged and then shifted. */
export interface Zoom extends Point {
  scale: number;
}

export interface Fit {
  box: Size;
  /** The photo's size on screen before any zoom. */
  shown: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function isZoomed({ scale }: Zoom): boolean {
  "worklet";
  return scale > 1.01;
}

export function clamp(value: number, least: number, most: number): number {
  "worklet";
  return Math.min(Math.max(value, least), most);
}

/** Keeps the photo's edges from being dragged into the box. */
export function keptInBox({ scale, x, y }: Zoom, { box, shown }: Fit): Zoom {
  "worklet";
  const slackX = Math.max(0, (shown.width * scale - box.width) / 2);
  const slackY = Math.max(0, (shown.height * scale - box.height) / 2);
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}

/** The fractions of the photo under a point of the box. */
export function photoPointAt(point: Point, zoom: Zoom, { box, shown }: Fit): Point {
  "worklet";
  return {
    x: 0.5 + (point.x - box.width / 2 - zoom.x) / (shown.width * zoom.scale),
    y: 0.5 + (point.y - box.height / 2 - zoom.y) / (shown.height * zoom.scale),
  };
}

/** The zoom that puts a point of the photo under a point of the box, as nearly as the edges allow. */
export function zoomHolding(
  photoPoint: Point,
  boxPoint: Point,
  wantedScale: number,
  fit: Fit,
): Zoom {
  "worklet";
  const scale = clamp(wantedScale, 1, MAX_ZOOM);
  const x = boxPoint.x - fit.box.width / 2 - (photoPoint.x - 0.5) * fit.shown.width * scale;
  const y = boxPoint.y - fit.box.height / 2 - (photoPoint.y - 0.5) * fit.shown.height * scale;
  return keptInBox({ scale, x, y }, fit);
}

/** For a box that has changed size: the photo stays as large and fills the width, around `focus`. */
export function zoomAfterResize(zoom: Zoom, before: Fit, after: Fit, focus: Point): Zoom {
  const width = Math.max(zoom.scale * before.shown.width, after.box.width);
  const middle = { x: after.box.width / 2, y: after.box.height / 2 };
  return zoomHolding(focus, middle, width / after.shown.width, after);
}
