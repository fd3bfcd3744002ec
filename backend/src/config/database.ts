import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool } from "pg";
import type { Logger } from "winston";
import { createModels, type Models } from "../models";
import { databaseOn } from "../models/database";
import { MIGRATIONS_FOLDER } from "../paths";
import { rebuildOutdatedVehicles } from "../services/vehicleHistory";
import { describeFailure } from "./logger";

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 8000;

// A query, since PgBouncer refuses these as a connection's options. The second frees the locks of
// a server that vanished in the middle of a transaction.
const SET_TIMEOUTS = `
  set statement_timeout = ${QUERY_TIMEOUT_MS};
  set idle_in_transaction_session_timeout = ${2 * QUERY_TIMEOUT_MS}`;

export interface OpenDatabase {
  models: Models;
  close: () => Promise<void>;
}

/** Connects to PostgreSQL and brings its tables and their data up to date. */
export async function openDatabase(url: string, logger: Logger): Promise<OpenDatabase> {
  const connection = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const noteLoss = (error: Error) =>
    logger.warn("Lost a database connection", describeFailure(error));

  await migrateAlone(new Client(connection).on("error", noteLoss));

  const pool = new Pool({
    ...connection,
    query_timeout: QUERY_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types do not say so.
    onConnect: (client) => client.on("error", noteLoss).query(SET_TIMEOUTS),
  });
  // An error that nobody hears ends the process. The pool only repeats those of idle connections.
  pool.on("error", () => undefined);
  const models = createModels(pool);
  await rebuildOutdatedVehicles(models);
  return { models, close: () => pool.end() };
}

/**
 * Servers that start together take turns. Behind PgBouncer a lock can be trusted only within a
 * transaction, so one begins here, and Drizzle's own commit ends it.
 */
async function migrateAlone(client: Client) {
  await client.connect();
  try {
    await client.query("begin; set local statement_timeout = 0");
    await client.query("select pg_advisory_xact_lock(hashtextextended('migrations', 0))");
    await migrate(databaseOn(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}
