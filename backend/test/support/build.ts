import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const BACKEND = fileURLToPath(new URL("../..", import.meta.url).href);

export const BUILT_SERVER = `${BACKEND}dist/server.js`;

/** The default export, so that Vitest can take this file as its global set-up. */
export default function buildServer() {
  execFileSync("npm", ["run", "build"], { cwd: BACKEND, stdio: "pipe" });
}
