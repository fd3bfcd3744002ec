import { tidyTyping } from "./typing";

const MVA_PATTERN = /^[A-Z0-9]{4,12}$/;

export const isMva = (text: string): boolean => MVA_PATTERN.test(text);

/** The MVA in a barcode, without what scanners add round it; null for any other barcode. */
export function mvaFromScan(scanned: string): string | null {
  const mva = scanned
    .trim()
    .toUpperCase()
    .replace(/^\]C1/, "")
    .replace(/^\*+|\*+$/g, "")
    .trim();
  return isMva(mva) ? mva : null;
}

/** A typed code as it is stored: capitals, with no spaces, dashes or invisible marks. */
export const compactCode = (typed: string): string =>
  tidyTyping(typed).replace(/[ -]/g, "").toUpperCase();

export const mvaFromTyping = (typed: string): string | null => mvaFromScan(compactCode(typed));

/** Fleets write one MVA with and without a zero before it; these are its other spellings. */
export function otherSpellings(mva: string): string[] {
  const spellings = mva.startsWith("0") ? [mva.slice(1), `0${mva}`] : [`0${mva}`];
  return spellings.filter(isMva);
}
