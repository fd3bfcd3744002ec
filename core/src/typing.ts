/** Typed or pasted text without its wide digits, odd dashes, invisible marks and stray spaces. */
export const tidyTyping = (typed: string): string =>
  typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[\p{Pd}−]/gu, "-")
    .replace(/\s+/g, " ")
    .trim();
