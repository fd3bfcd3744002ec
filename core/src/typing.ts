/** Text without the wide digits, invisible marks and stray spaces that pasting brings along. */
export const tidyPasted = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();

/** The same, with every kind of dash as a hyphen. */
export const tidyTyping = (typed: string): string => tidyPasted(typed).replace(/[\p{Pd}−]/gu, "-");
