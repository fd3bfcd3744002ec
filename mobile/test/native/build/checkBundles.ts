// Runs after `expo export`. A bundle's source map lists every file that went into it.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

const NEVER_SHIPPED =
  /^\/(dev|backend|e2e|bench|(core|mobile)\/test)\/|node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//;

const readJson = (path: string) => JSON.parse(readFileSync(`dist/${path}`, "utf8"));

for (const platform of ["ios", "android"]) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;

  assert(sources.includes("/mobile/device/phone.ts"), `${bundle} lacks the phone's adapters`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  assert(strays.length === 0, `${bundle} must not hold ${strays.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, the server or the tests`);
}
