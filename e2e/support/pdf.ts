import { execFileSync } from "node:child_process";
import { pixelsOf } from "./pixels";

/** A real PDF, read with Poppler. */
export class Pdf {
  constructor(
    readonly bytes: Buffer,
    readonly name = "",
  ) {}

  private run(program: string, ...args: string[]) {
    return execFileSync(program, args, { input: this.bytes, maxBuffer: Infinity });
  }

  /** Each page's text in the order it was drawn, on one line. */
  get pages() {
    const pages = this.run("pdftotext", "-raw", "-", "-").toString().split("\f").slice(0, -1);
    return pages.map((page) => page.replace(/\s+/g, " ").trim());
  }

  get text() {
    return this.pages.join(" ");
  }

  /** Every placed picture, with its pixels and its dots an inch each way. */
  get images() {
    const rows = this.run("pdfimages", "-list", "-").toString().trim().split("\n").slice(2);
    return rows
      .map((row) => row.trim().split(/\s+/))
      .filter((cells) => cells[2] === "image")
      .map((cells) => cells.map(Number))
      .map((cells) => ({
        page: cells[0],
        width: cells[3],
        height: cells[4],
        dpiX: cells[12],
        dpiY: cells[13],
      }));
  }

  get fontNames() {
    const rows = this.run("pdffonts", "-").toString();
    return [...new Set(rows.match(/(?<=^[A-Z]{6}\+)\S+/gm))].sort();
  }

  png = (page: number, dpi = 192) =>
    this.run("pdftoppm", "-png", "-r", `${dpi}`, "-f", `${page}`, "-l", `${page}`, "-");

  pixels = (page: number, dpi?: number) => pixelsOf(this.png(page, dpi));
}
