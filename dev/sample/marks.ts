import type { DamageType, KnownDamage, StepId } from "@onceover/core";

export type SampleMark = Pick<KnownDamage, "type" | "step" | "x" | "y" | "note">;

const mark = (type: DamageType, step: StepId, x: number, y: number, note: string): SampleMark => ({
  type,
  step,
  x,
  y,
  note,
});

export const SCRATCH = mark("scratch", "passenger_side", 0.37, 0.55, "Rear door, 5 in");
export const DENT = mark("dent", "passenger_side", 0.6, 0.53, "Front door, coin size");
export const CHIP = mark("chip", "front", 0.56, 0.26, "Windshield");

/** Each is drawn around the origin, in a scene that is 400 by 300. */
const DRAWINGS: Partial<Record<DamageType, string>> = {
  scratch: `<g fill="none" stroke-linecap="round">
    <path d="M-9 3.6Q0 1.6 9 -3.4" stroke="#475569" stroke-width="0.5"/>
    <path d="M-9 3Q0 1 9 -4M-4 5L6 1" stroke="white" stroke-width="0.9"/>
  </g>`,
  dent: `<filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="1.1"/></filter>
  <g filter="url(#soft)">
    <ellipse cy="-1" rx="6" ry="3.6" fill="#334155" opacity="0.8"/>
    <ellipse cy="3.4" rx="4.6" ry="1.5" fill="white"/>
  </g>`,
  chip: `<circle r="1.3" fill="white"/>
  <path d="M-4 -1.5L3.5 1.5M-1.5 3.5L2 -4M-3 2L4 -1" stroke="white" stroke-width="0.35"/>`,
};

export const markSvg = ({ type, x, y }: SampleMark): string =>
  `<g transform="translate(${400 * x} ${300 * y})">${DRAWINGS[type]}</g>`;
