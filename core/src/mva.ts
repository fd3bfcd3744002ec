import { tidyTyping } from "./typing";

const MVA_PATTERN = /^[A-Z0-9]{4,12}$/;

export const isMva = (text: string): boolean => MVA_PATTERN.test(text);

/** The MVA in a barcode, without what scanners add around it; null for any other barcode. */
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

/** A typed "MVA" in front is dropped where it cannot be part of the number. */
export function mvaFromTyping(typed: string): string | null {
  const code = compactCode(typed);
  return mvaFromScan(code) ?? mvaFromScan(code.replace(/^MVA[:#]?/, ""));
}

/** What an MVA's spellings share: with zeros or "MVA" in front, and with O for 0 or I for 1. */
export const mvaSpellingKey = (mva: string): string =>
  mva.replace(/^MVA/, "").replaceAll("O", "0").replaceAll("I", "1").replace(/^0+/, "");
