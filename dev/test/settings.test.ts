import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

const ROOT = path.join(import.meta.dirname, "../..");

test("the dev server never takes the live database from a deployed checkout's .env", () => {
  const cwd = mkdtempSync(path.join(tmpdir(), "onceover-test-"));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  writeFileSync(`${cwd}/.env`, "DATABASE_URL=postgres://localhost/live\n");
  writeFileSync(
    `${cwd}/print.mjs`,
    `import { setting } from "${ROOT}/dev/server/start.ts";
     console.log(JSON.stringify([setting("PORT"), setting("DATABASE_URL")]));`,
  );

  const { stdout } = spawnSync(
    `${ROOT}/node_modules/.bin/tsx`,
    ["--tsconfig", `${ROOT}/tsconfig.json`, "print.mjs"],
    { cwd, env: { PATH: process.env.PATH, PORT: "3001" } },
  );
  expect(String(stdout).trim()).toBe('["3001",null]');
});
