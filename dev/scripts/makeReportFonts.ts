import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

const { resolve } = createRequire(import.meta.url);

const TARGET = new URL("../../mobile/assets/reportFonts.json", import.meta.url);
/** Latin, Greek and Cyrillic letters, with their accents, punctuation and common signs. */
const KEPT_CHARACTERS = /[ -ɏ\u0300-ԯḀ-ỿ\u2000-\u206f₠-₿№™←-↓−≈≤≥]/gu;
const LICENSE_NAME_IDS = [13, 14];
const OPTIONS = {
  targetFormat: "woff2" as const,
  // Inter's alternate glyphs would make "2026-03-08" unsearchable in the PDF.
  keepFeatures: ["ccmp", "kern", "mark", "mkmk"],
  noHinting: true,
  preserveNameIds: LICENSE_NAME_IDS,
};

/** Embedded whole, the two weights are as large as nine photos, and slow every print. */
async function cutDown(weight: string) {
  const font = await readFile(resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  const characters = String.fromCharCode(...Array(0x3000).keys()).match(KEPT_CHARACTERS) ?? [];
  return (await subsetFont(font, characters.join(""), OPTIONS)).toString("base64");
}

const fonts = { 400: await cutDown("400Regular"), 700: await cutDown("700Bold") };
await writeFile(TARGET, `${JSON.stringify(fonts, null, 2)}\n`);
