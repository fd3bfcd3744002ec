import { createLogger } from "../../backend/src/config/logger";
import { LOGINS } from "../sample/logins";
import { seed } from "../sample/seed";
import { startDevServer, type DevServerOptions } from "./devServer";
import { startMetro } from "./metro";

export const logger = Object.assign(createLogger(), { level: "warn" });

// Never from .env: in a deployed checkout that names the live database.
export const setting = (name: string) => (process.env[name] as string | undefined) || undefined;

export function stop(advice: string): never {
  console.error(advice);
  process.exit(1);
}

/** Starts the server and the dev page on the given storage, with sample data if it has none. */
export async function start(storage: Pick<DevServerOptions, "models" | "media">) {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());
  let isReady = false;
  const metro = await startMetro();
  const server = await startDevServer({
    ...storage,
    logger,
    page: metro.proxy,
    host: setting("HOST"),
    port: Number(setting("PORT") ?? 3000),
    onMail: ({ to, subject }) => isReady && console.log(`Mail to ${to}: ${subject}`),
  }).catch(({ code, message }: NodeJS.ErrnoException) =>
    stop(code === "EADDRINUSE" ? `${message}. Set PORT to a free port.` : message),
  );
  server.listener.on("upgrade", metro.proxy.upgrade);

  console.log("Bundling the app. The first time takes a minute or two.");
  const [anyLocation] = await storage.models.locations.list({}, { limit: 1 });
  // A blank page starts the printer, so that the first report need not wait for that.
  await Promise.all([metro.bundled, server.print(""), anyLocation ?? seed(server)]);
  isReady = true;
  console.log(
    `\nOnceover is running at ${server.origin}\nSign in as ${LOGINS.manager}; the code appears here and on the page.`,
  );
}
