import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

// This file sits as deep as the built dist/server.js, so one path serves both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../drizzle", import.meta.url).href);

export const INTER_FONT = createRequire(import.meta.url).resolve(
  "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2",
);
