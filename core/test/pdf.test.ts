import { expect, test } from "vitest";
import { isWholePdf } from "../src/pdf";

const PDF = "%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\nstartxref\n9\n%%EOF";

const isWhole = (text) => isWholePdf(Uint8Array.from([...text], (char) => char.charCodeAt(0)));

test.for(["", "\n", "\r\n"])("a PDF that ends with %j is whole", (lineEnd) => {
  expect(isWhole(PDF + lineEnd)).toBe(true);
});

test("a PDF that is cut anywhere is not", () => {
  const cuts = [...PDF].map((_, length) => PDF.slice(0, length));
  expect([...cuts, PDF.slice(1)].filter(isWhole)).toEqual([]);
});
