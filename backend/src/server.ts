import { millisecondsInHour } from "date-fns/constants";
import dotenv from "dotenv";
import { createApp } from "./app";
import { openDatabase } from "./config/database";
import { listen } from "./config/listener";
import { createLogger, describeFailure } from "./config/logger";
import { createSmtpMailer } from "./config/mailer";
import { openMedia } from "./config/media";
import { readSettings } from "./config/settings";
import type { Context } from "./context";
import { cleanUp } from "./services/cleanUp";

const logger = createLogger();

/** One step of starting up. If it fails, the log says what to check, and the process ends. */
async function orExit<Result>(toCheck: string, step: () => Result): Promise<Awaited<Result>> {
  try {
    return await step();
  } catch (error) {
    logger.error(`Cannot start. Check ${toCheck}. ${describeFailure(error).error}`);
    process.exit(1);
  }
}

dotenv.config({ quiet: true });
const settings = await orExit("the settings", () => readSettings(process.env));
const database = await orExit("DATABASE_URL", () => openDatabase(settings.DATABASE_URL, logger));
const context: Context = {
  models: database.models,
  media: await orExit("MEDIA_DIR", () => openMedia(settings)),
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  clock: () => new Date(),
  logger,
  operatorEmails: settings.OPERATOR_EMAILS,
};
if (context.operatorEmails.length === 0) {
  logger.warn("OPERATOR_EMAILS names nobody, so no location can be approved");
}

const app = createApp({ ...context, trustProxy: settings.TRUST_PROXY });
const listener = await orExit("HOST and PORT", () => listen(app, settings.HOST, settings.PORT));
const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
logger.info("Listening", { host: settings.HOST, port: listener.port });

const runCleanUp = () =>
  cleanUp(context).catch((error: unknown) =>
    logger.warn("The clean-up failed", describeFailure(error)),
  );
let tidying = runCleanUp();
const hourly = setInterval(() => void (tidying = runCleanUp()), millisecondsInHour);

logger.info("Stopping", { signal: await stopSignal });
clearInterval(hourly);
await Promise.all([listener.stop(), tidying]);
await database.close();
