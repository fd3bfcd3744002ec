import { fileURLToPath } from "node:url";

// This file sits as deep as the built dist/server.js, so one path serves both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../drizzle", import.meta.url).href);
