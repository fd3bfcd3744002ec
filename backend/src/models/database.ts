import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgClient, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { DatabaseError } from "pg";

export type Database = NodePgDatabase;

export const databaseOn = (client: NodePgClient): Database =>
  drizzle({ client, casing: "snake_case" });

/**
 * For the queries that every upload makes, which take longer to build than to run. Prepare them
 * with an empty name: behind PgBouncer, the next connection would not know a named one.
 */
export function preparedOnce<Query>(prepare: (db: Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (db: Database): Query => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

// SQLSTATEs of a lost connection, a read-only standby, a full disk, a shutdown or a time-out.
const OUTAGE_STATES = /^(08|25006|25P03|53|57|58)/;

/** Whether a query failed because of the database's state, and not because of the query. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  return !(error.cause instanceof DatabaseError) || OUTAGE_STATES.test(error.cause.code ?? "");
}
