import { DAMAGE_COLORS } from "@onceover/core";
import fonts from "@/assets/reportFonts.json";
import { BRAND_GRADIENT, PALETTES } from "@/constants/theme";
import { dataUri, html, Html } from "./html";
import { GAP, PAGE } from "./layout";

const { text, quiet, border, inset, primary, warning, error, tints } = PALETTES.light;

const PIN_COLORS = Object.entries(DAMAGE_COLORS)
  .map(([type, { fill, text }]) => `.${type} { --pin: ${fill}; color: ${text}; }`)
  .join("\n");

// Nothing here may add to a block's height, which the block itself states.
const RULES = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { width: ${PAGE.width}px; font: 12px/16px Report, sans-serif; color: ${text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; text-rendering: geometricPrecision; }
[dir] { text-align: left; }
time, .line { white-space: nowrap; }
h1 { letter-spacing: -0.4px; }
h2 { font-size: 16px; }
.bold { font-weight: 700; }
.quiet { color: ${quiet}; }
.primary { color: ${primary}; }
.warning { color: ${warning}; }

.page { position: relative; min-height: ${PAGE.height}px; padding: ${PAGE.top}px ${PAGE.margin}px ${PAGE.footer}px; }
.page + .page { break-before: page; page-break-before: always; }
footer { position: absolute; left: ${PAGE.margin}px; right: ${PAGE.margin}px; bottom: 20px; display: flex; justify-content: space-between; padding-top: 6px; border-top: 1px solid ${border}; font-size: 11px; }

.row { display: flex; gap: ${GAP}px; break-inside: avoid; }
.row > *, .line > * { flex: none; }
.line { display: flex; align-items: center; gap: 8px; }
.right { justify-content: flex-end; }
.rule { background: ${border}; }
.brand { border-radius: 2px; background: linear-gradient(90deg, ${BRAND_GRADIENT.join(", ")}); }
header { display: flex; align-items: center; gap: ${GAP}px; }
.card { border-radius: 18px; background: ${inset}; }
.reading { font-size: 14px; }
.figure { font-size: 21px; }
.pill { padding: 2px 9px; border-radius: 10px; font-size: 11px; font-weight: 700; background: ${border}; color: ${text}; }
.pill.new { background: ${tints.error}; color: ${error}; }

${PIN_COLORS}
.legend { display: flex; align-items: center; gap: 4px; }
.legend:first-of-type { margin-left: auto; }
.disc { display: grid; place-content: center; border: 1.5px solid white; border-radius: 50%; outline: 1px solid #9CA3AF; background: var(--pin); font-style: normal; font-weight: 700; white-space: nowrap; }
.picture { position: relative; overflow: hidden; border-radius: 6px; }
.picture img { display: block; width: 100%; height: 100%; }
.picture svg, .picture .disc { position: absolute; left: 0; top: 0; outline: none; }
.ring circle { fill: none; stroke: var(--pin); }
.ring circle:first-child { stroke: ${text}; }
.mat { justify-content: center; border-radius: 6px; background: ${inset}; }
.mat > p { flex: 1; padding: 0 8%; white-space: normal; text-align: center; color: ${quiet}; }
`;

const FONT_FACES = Object.entries(fonts).map(
  ([weight, base64]) =>
    html`@font-face { font-family: Report; font-weight: ${weight}; font-display: swap; src:
    url(${dataUri("font/woff2", base64)}); }`,
);

export const STYLES = html`<style>
  ${[FONT_FACES, new Html([RULES])]}
</style>`;
