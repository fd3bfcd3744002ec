import { randomBytes } from "node:crypto";
import { Client } from "pg";

const DEFAULT_URL = "postgres://postgres:postgres@localhost:5432/onceover_dev";

const urlOf = (name: string) =>
  Object.assign(new URL(process.env.DATABASE_URL ?? DEFAULT_URL), { pathname: name }).href;

/** Runs one statement on a connection of its own, and gives its rows. */
export async function runSql(url: string, text: string, values?: unknown[]) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const name = `onceover_test_${randomBytes(6).toString("hex")}`;
  await runSql(urlOf("postgres"), `create database ${name}`).catch((cause) => {
    throw new Error("Could not create a database. Start PostgreSQL, or set DATABASE_URL.", {
      cause,
    });
  });
  return {
    url: urlOf(name),
    async drop() {
      await runSql(urlOf("postgres"), `drop database if exists ${name} with (force)`);
    },
  };
}
