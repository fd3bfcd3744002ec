import type { Frame, PhotoStep, StepId } from "@onceover/core";
import JsBarcode from "jsbarcode";
import outlines from "@/assets/outlines.json" with { type: "json" };
import type { Size } from "@/device/types";
import { CHIP, DENT, markSvg, SCRATCH, type SampleMark } from "./marks";

export type Subject = PhotoStep | "barcode";

export interface SampleCar {
  barcode: string;
  odometer: number;
  paint: string;
  hasDent: boolean;
}

export const SAMPLE_CAR: SampleCar = {
  barcode: "A12345",
  odometer: 48213,
  paint: "#A3B1C6",
  hasDent: false,
};

/** Where the mileage is, in a landscape photo of the dashboard. */
export const odometerFrameIn = ({ width, height }: Size): Frame => ({
  left: 0.41 * width,
  top: 0.64 * height,
  width: 0.18 * width,
  height: 0.05 * height,
});

const FILLS: Record<string, string> = {
  body: "url(#paint)",
  door: "none",
  mirror: "url(#paint)",
  glass: "url(#glass)",
  well: "#0B1120",
  tyre: "#273244",
  gap: "#273244",
  grille: "#182032",
  rim: "#CBD5E1",
  lamp: "#E6F2FF",
  tail: "#DC2626",
  plate: "#F8FAFC",
  seat: "#475569",
  mark: "none",
};

/** An extra and a close-up are parts of the car's side, seen from nearer. */
const NEAR_VIEWS: Partial<Record<Subject, string>> = {
  extra: "translate(-115 -485) scale(3.6)",
  close_up: "translate(-1720 -1122) scale(8)",
};

const gradient = (id: string, top: string, bottom: string) =>
  `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;

const wall = (fill: string) => `<rect x="-400" y="-300" width="1200" height="900" fill="${fill}"/>`;
const LOT = `${wall("url(#sky)")}<rect x="-400" y="146" width="1200" height="454" fill="url(#ground)"/>`;

const text = (x: number, y: number, size: number, fill: string, words: string) =>
  `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" font-family="Helvetica, Arial, sans-serif" font-weight="bold" text-anchor="middle">${words}</text>`;

const DRAWINGS: Partial<Record<StepId, { part: string; path: string }[]>> = outlines;

const drawing = (step: StepId) =>
  (DRAWINGS[step] ?? [])
    .map(({ part, path }) => {
      const stroke =
        part === "mark"
          ? `stroke="#94A3B8" stroke-width="1.5"`
          : `stroke="#1E293B" stroke-width="0.6"`;
      return `<path d="${path}" fill="${FILLS[part]}" fill-rule="evenodd" ${stroke}/>`;
    })
    .join("");

function windshieldLabel(typed: string): string {
  const code = typed.toUpperCase().replace(/[^A-Z0-9. -]/g, "") || "0";
  const barcode: { encodings?: { data: string }[] } = {};
  JsBarcode(barcode, code, { format: "CODE39" });
  const modules = barcode.encodings?.[0]?.data ?? "";
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ index, 0: run }) => `M${index} 0h${run.length}v44h-${run.length}Z`,
  );
  const width = Math.max(170, 0.95 * modules.length);
  return `<g transform="translate(200 150)">
    <rect x="${-width / 2 - 16}" y="-36" width="${width + 32}" height="72" rx="6" fill="white"/>
    <path d="${bars.join("")}" transform="translate(${-width / 2} -28) scale(${width / modules.length} 1)"/>
    ${text(0, 30, 11, "#111827", `*${code}*`)}
  </g>`;
}

function view(subject: Subject, car: SampleCar, marks: SampleMark[]): string {
  const outside = (step: StepId) =>
    [LOT, drawing(step), ...marks.filter((mark) => mark.step === step).map(markSvg)].join("");
  if (subject === "barcode") return wall("#334764") + windshieldLabel(car.barcode);
  if (subject === "interior") return wall("#1F2937") + drawing(subject);
  if (subject === "dashboard") {
    const displays =
      text(200, 126, 10, "#BFDBFE", "72°F") + text(200, 146, 10, "#BFDBFE", "Trip 204.6");
    return (
      wall("#1F2937") +
      drawing(subject) +
      displays +
      text(200, 205, 16, "white", `${car.odometer} mi`)
    );
  }
  if (subject === "extra" || subject === "close_up") {
    return `<g transform="${NEAR_VIEWS[subject]}">${outside("passenger_side")}</g>`;
  }
  return outside(subject);
}

/** The sample car as the camera would see it, drawn from the app's own outlines. */
export function sceneSvg(
  subject: Subject,
  car: SampleCar,
  { width, height }: Size,
  marks = car.hasDent ? [CHIP, SCRATCH, DENT] : [CHIP, SCRATCH],
): string {
  const viewHeight = (400 * height) / width;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 ${150 - viewHeight / 2} 400 ${viewHeight}">
    ${gradient("sky", "#6FA8E0", "#FFFFFF")}${gradient("ground", "#8C95A3", "#374151")}
    ${gradient("paint", "#DCE3ED", car.paint)}${gradient("glass", "#3B5775", "#111C2E")}
    ${view(subject, car, marks)}
  </svg>`;
}

export const SAMPLE_LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="0 0 60 60">
  <rect width="60" height="60" rx="17" fill="#0F766E"/>
  <path d="M12 25q9-8 18 0t18 0M12 37q9-8 18 0t18 0" fill="none" stroke="white" stroke-width="4.5" stroke-linecap="round"/>
</svg>`;
