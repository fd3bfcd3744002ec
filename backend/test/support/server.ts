import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { milliseconds, type Duration } from "date-fns";
import winston from "winston";
import { createMemoryMedia, createMemoryModels } from "../../../dev/server/memory";
import { createApp, type AppOptions, type Mail } from "../../src/app";
import { openDatabase } from "../../src/config/database";
import { createDiskMedia } from "../../src/media";
import { createClient } from "./client";
import { createScratchDatabase } from "./database";
import { listenOnLoopback } from "./loopback";
import { latestCode, OPERATOR_EMAIL } from "./people";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestServerOptions = Partial<AppOptions> & { storage?: "postgres" | "memory" };

export const silentLogger = winston.createLogger({ silent: true });

/** A scratch database and an empty folder for media. */
export async function createScratchStorage() {
  const database = await createScratchDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), "onceover-test-"));
  return {
    databaseUrl: database.url,
    mediaDirectory: path.join(folder, "media"),
    async remove() {
      await database.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

const STORAGES = {
  async postgres() {
    const { databaseUrl, mediaDirectory, remove } = await createScratchStorage();
    const { models, close } = await openDatabase(databaseUrl, silentLogger);
    const media = createDiskMedia(mediaDirectory);
    return { models, media, databaseUrl, mediaDirectory, release: () => close().then(remove) };
  },
  async memory() {
    const [models, media] = [createMemoryModels(), createMemoryMedia()];
    return { models, media, databaseUrl: "", mediaDirectory: "", release: async () => {} };
  },
};

/** The real app on a loopback port, with an outbox for its mail and a clock that can be moved. */
export async function startTestServer({
  storage = "postgres",
  ...overrides
}: TestServerOptions = {}) {
  const { models, media, release, ...places } = await STORAGES[storage]();
  const outbox: Mail[] = [];
  let aheadMs = 0;
  const context: AppOptions = {
    models,
    media,
    mailer: { send: async (mail) => void outbox.push(mail) },
    clock: () => new Date(Date.now() + aheadMs),
    logger: silentLogger,
    operatorEmails: [OPERATOR_EMAIL],
    ...overrides,
  };
  const listener = createServer(createApp(context));
  // On a busy machine, an idle connection could be closed just as a test uses it again.
  listener.keepAliveTimeout = milliseconds({ minutes: 2 });
  const url = `http://127.0.0.1:${await listenOnLoopback(listener)}`;

  return {
    ...places,
    url,
    context,
    outbox,
    stranger: createClient(url),
    codeFor: (email: string) => latestCode(outbox, email),
    now: context.clock,
    advance: (duration: Duration) => void (aheadMs += milliseconds(duration)),
    async close() {
      listener.close().closeAllConnections();
      await release();
    },
  };
}
