import { execFile } from "node:child_process";
import { promisify } from "node:util";
import express from "express";
import { openDatabase } from "../../backend/src/config/database";
import { createDiskMedia } from "../../backend/src/media";
import { createScratchStorage, silentLogger } from "../../backend/test/support";
import { startDevServer } from "../../dev/server/devServer";
import { BUILT_PAGE } from "./buildPage";

export const TIME_ZONE = "America/Los_Angeles";

export type Site = Awaited<ReturnType<typeof startSite>>;

export async function serve({ databaseUrl, mediaDirectory }) {
  const database = await openDatabase(databaseUrl, silentLogger);
  const clock = { aheadMs: 0 };
  const server = await startDevServer({
    models: database.models,
    media: createDiskMedia(mediaDirectory),
    logger: silentLogger,
    page: express.static(BUILT_PAGE),
    clock: () => new Date(Date.now() + clock.aheadMs),
  });
  return { ...server, clock, close: () => server.close().then(database.close) };
}

/** The real server on a scratch PostgreSQL database, with the built dev page. */
export async function startSite() {
  const { databaseUrl, mediaDirectory, remove } = await createScratchStorage();
  const server = await serve({ databaseUrl, mediaDirectory });
  const seeder = `${import.meta.dirname}/addSampleData.ts`;

  return {
    ...server,
    codeFor: (email: string) => server.state.codes[email],
    // In a process of its own, because Playwright's loader cannot import the app's report code.
    addSampleData: () =>
      promisify(execFile)(
        process.execPath,
        ["--import", "tsx", seeder, databaseUrl, mediaDirectory],
        { env: { ...process.env, TZ: TIME_ZONE } },
      ),
    close: () => server.close().then(remove),
  };
}
