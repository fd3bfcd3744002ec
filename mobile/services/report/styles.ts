import { DAMAGE_COLORS } from "@onceover/core";
import { BRAND_GRADIENT, PALETTES } from "@/constants/theme";
import type { ReportContent } from "./content";
import { CELL_GAP, CLOSE_UP_HEIGHT, COLUMN_WIDTHS } from "./damageTable";
import { Html } from "./html";
import { PAGE } from "./layout";
import { LOGO_WIDTH, TITLE_WIDTH } from "./letterhead";
import { CAPTION_HEIGHT, PHOTO_BOX, PHOTO_GAP } from "./photoRows";

const { text, quiet, border, inset, primary, warning, error, tints } = PALETTES.light;

const PIN_COLORS = Object.entries(DAMAGE_COLORS)
  .map(([type, { fill, text }]) => `.${type} { background: ${fill}; color: ${text}; }`)
  .join("\n");

// The sizes here are the ones that each block adds up for its height.
export const styles = ({ fonts }: ReportContent) =>
  new Html(`
@font-face { font-family: Report; font-weight: 400; font-display: swap; src: url(${fonts.regular.source}); }
@font-face { font-family: Report; font-weight: 700; font-display: swap; src: url(${fonts.bold.source}); }
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { width: ${PAGE.width}px; font: 13px/18px Report, sans-serif; color: ${text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
/* Inter's alternate glyphs would make "2026-03-08" unsearchable in the PDF. */
body { font-variant-ligatures: none; }
[dir] { text-align: left; }
.quiet { color: ${quiet}; }
.primary { color: ${primary}; }
.warning { color: ${warning}; }

.page { position: relative; min-height: ${PAGE.height}px; padding: ${PAGE.top}px ${PAGE.margin}px ${PAGE.footer}px; }
.page + .page { break-before: page; page-break-before: always; }
footer { position: absolute; left: ${PAGE.margin}px; right: ${PAGE.margin}px; bottom: 20px; display: flex; justify-content: space-between; padding-top: 6px; border-top: 1px solid ${border}; font-size: 11px; }

header { display: flex; align-items: center; gap: 12px; min-height: 56px; }
.logo { max-width: ${LOGO_WIDTH}px; max-height: 56px; }
.company { flex: 1; }
.title { width: ${TITLE_WIDTH}px; text-align: right; }
h1 { white-space: nowrap; line-height: 30px; letter-spacing: -0.4px; }
h2 { line-height: 1.25; letter-spacing: -0.3px; }
.rule { height: 4px; margin: 16px 0; border-radius: 2px; background: linear-gradient(90deg, ${BRAND_GRADIENT.join(", ")}); }

.facts { display: flex; justify-content: space-between; margin-bottom: 14px; }
.fact { font-size: 15px; line-height: 21px; font-weight: 700; }
.readings { margin-bottom: 14px; padding: 4px 16px; border-radius: 20px; background: ${inset}; }
.figures { display: flex; padding: 11px 0; text-align: center; }
.figures + .figures { border-top: 1px solid ${border}; }
.figures > div { flex: 1; padding: 0 8px; }
.figures > div + div { border-left: 1px solid ${border}; }
.figure { font-size: 21px; line-height: 28px; font-weight: 700; }

.pin { display: block; width: 26px; height: 26px; border: 2px solid white; border-radius: 50%; outline: 1px solid #9CA3AF; font: 700 12px/22px Report, sans-serif; text-align: center; white-space: nowrap; }
${PIN_COLORS}
.legend, .legend span { display: flex; align-items: center; gap: 12px; height: 36px; }
.legend h3 { flex: 1; font-size: 17px; }
.legend span { gap: 5px; font-size: 12px; }
.legend .pin { width: 15px; height: 15px; }
.no-damage { padding: 12px 0; border: solid ${border}; border-width: 1px 0; }
.mark { display: grid; grid-template-columns: ${Object.values(COLUMN_WIDTHS).join("px ")}px; align-items: center; padding: 6px 0; border-bottom: 1px solid ${border}; }
.mark > div:not(:last-child) { padding-right: ${CELL_GAP}px; }
.mark img { display: block; max-width: 100%; max-height: ${CLOSE_UP_HEIGHT}px; border-radius: 4px; }
.head { font-size: 12px; font-weight: 700; }
.new { padding: 2px 8px; border-radius: 10px; font-size: 12px; background: ${tints.error}; color: ${error}; }

.photos { display: flex; gap: ${PHOTO_GAP}px; padding-top: ${PHOTO_GAP}px; break-inside: avoid; }
figure { display: flex; flex-direction: column; justify-content: flex-end; width: ${PHOTO_BOX.width}px; }
figcaption { height: ${CAPTION_HEIGHT}px; padding-top: 4px; font-size: 12px; font-weight: 700; }
.photo { position: relative; }
.photo img { display: block; width: 100%; height: 100%; border-radius: 6px; }
.photo .pin { position: absolute; margin: -13px; }
.skipped { display: grid; flex: 1; place-items: center; border: 1px dashed #9CA3AF; border-radius: 6px; font-size: 15px; font-weight: 700; }
`);
