import { cp, readFile } from "node:fs/promises";
import path from "node:path";
import { runSql } from "./database";
import { createScratchStorage } from "./server";

// Servers in the field hold this, so the fixture never changes. New tables need a migration.
const FIXTURE = path.join(import.meta.dirname, "../fixtures/release-1.0.0");

/** A scratch copy of a database and media that release 1.0.0 stored, and what it answered then. */
export async function restoreReleasedData() {
  const storage = await createScratchStorage();
  await runSql(storage.databaseUrl, await readFile(`${FIXTURE}/database.sql`, "utf8"));
  await cp(`${FIXTURE}/media`, storage.mediaDirectory, { recursive: true });
  return { ...storage, ...JSON.parse(await readFile(`${FIXTURE}/answers.json`, "utf8")) };
}
