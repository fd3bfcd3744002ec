import path from "node:path";
import { Client, DatabaseError, escapeIdentifier } from "pg";
import { openDatabase } from "../../backend/src/config/database";
import { describeFailure } from "../../backend/src/config/logger";
import { createDiskMedia } from "../../backend/src/media";
import { logger, setting, start, stop } from "./start";

const DEFAULT_URL = "postgres://postgres:postgres@localhost:5432/onceover_dev";
const NO_SUCH_DATABASE = "3D000";

const url =
  URL.parse(setting("DATABASE_URL") ?? DEFAULT_URL) ??
  stop(`DATABASE_URL must look like ${DEFAULT_URL}`);
const name = decodeURIComponent(url.pathname.slice(1));

async function createAndOpen(error: unknown) {
  if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
  const client = new Client(Object.assign(new URL(url), { pathname: "postgres" }).href);
  await client.connect();
  await client.query(`create database ${escapeIdentifier(name)}`).finally(() => void client.end());
  return openDatabase(url.href, logger);
}

const { models } = await openDatabase(url.href, logger)
  .catch(createAndOpen)
  .catch((error: unknown) =>
    stop(`PostgreSQL at ${url.host} cannot be used: ${describeFailure(error).error}
Start it, or give its address: DATABASE_URL=postgres://user:password@host:5432/onceover_dev npm run dev
To try Onceover with no database: npm run dev:fake`),
  );

await start({
  models,
  media: createDiskMedia(
    setting("MEDIA_DIR") ?? path.join(import.meta.dirname, "../../.data", name),
  ),
});
