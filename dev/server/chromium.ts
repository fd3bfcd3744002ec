import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The installed browser: the one that CHROMIUM names, or the first on the PATH. */
export function findChromium(): string {
  const names = process.env.CHROMIUM ? [String(process.env.CHROMIUM)] : NAMES;
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(
      "Chromium was not found. Install it, or set CHROMIUM to the path of Chromium or Chrome.",
    );
  return path;
}
