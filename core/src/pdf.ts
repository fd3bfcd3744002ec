/** How much of each end of a file `isWholePdf` reads. */
export const PDF_END_BYTES = 32;

const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes);

/** Whether a file starts and ends as a PDF does, which one that is empty or cut short does not. */
export const isWholePdf = (bytes: Uint8Array): boolean =>
  textOf(bytes.subarray(0, PDF_END_BYTES)).startsWith("%PDF-") &&
  textOf(bytes.subarray(-PDF_END_BYTES)).trimEnd().endsWith("%%EOF");
