import { afterAll, describe, onTestFinished } from "vitest";
import {
  ok,
  startTestServer,
  type Client,
  type TestServer,
  type TestServerOptions,
} from "./support";

/** A server for the tests of this file or suite. */
export async function suiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}

/** Closes a thing when the running test ends. */
export function forThisTest<Thing extends { close(): unknown }>(thing: Thing) {
  onTestFinished(async () => void (await thing.close()));
  return thing;
}

/** Runs the same tests on PostgreSQL and in memory, so that the two cannot drift apart. */
export function onBothStorages(tests: (server: TestServer) => void) {
  describe.each(["postgres", "memory"] as const)("on %s", async (storage) => {
    tests(await suiteServer({ storage }));
  });
}

/** For `toMatchObject`: an answer that refuses with this status and code. */
export const refusal = (status: number, code: string) => ({ status, body: { code } });

/** For `toMatchObject`: a 400 that names these fields. */
export const invalid = (...paths: string[]) => ({
  status: 400,
  body: { code: "invalid_input", errors: paths.map((path) => ({ path })) },
});

export const statusesOf = (answers: { status: number }[]) =>
  answers.map(({ status }) => status).sort();

export const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

/** Follows a list's cursors to its end. The path must have a query already. */
export async function allPages(reader: Client, path: string, cursor = "") {
  const { items, nextCursor } = await ok(reader.get(`${path}&cursor=${cursor}`));
  return nextCursor ? [...items, ...(await allPages(reader, path, nextCursor))] : items;
}
