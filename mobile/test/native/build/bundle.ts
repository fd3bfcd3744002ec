// Builds both bundles, then checks their source maps, which list every file that went in.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

const NEVER_SHIPPED =
  /^\/(dev|backend|e2e|bench|(core|mobile)\/test)\/|node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//;

const readJson = (path: string) => JSON.parse(readFileSync(`dist/${path}`, "utf8"));

// Hermes ships no compiler for Linux on Arm.
const lacksCompiler = process.platform === "linux" && process.arch === "arm64";
execSync(`expo export --source-maps ${lacksCompiler ? "--no-bytecode" : ""}`, { stdio: "inherit" });

for (const platform of ["ios", "android"]) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;

  assert(sources.includes("/mobile/device/phone.ts"), `${bundle} lacks the phone's adapters`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  assert(strays.length === 0, `${bundle} must not hold ${strays.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, the server or the tests`);
}
