import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express, { type RequestHandler } from "express";
import { createApp, type AppOptions, type Mail } from "../../backend/src/app";
import { LOGINS } from "../sample/logins";
import { devRoutes } from "./devRoutes";
import { injectFaults } from "./faults";
import { createPrinter } from "./printer";
import { API_PATH, type DevState } from "./protocol";
import { vendorRoutes } from "./vendor";

export interface DevServerOptions extends Pick<AppOptions, "models" | "media" | "logger"> {
  /** Serves the dev page: Metro, or a build of it. */
  page: RequestHandler;
  host?: string;
  port?: number;
  clock?: AppOptions["clock"];
  onMail?: (mail: Mail) => void;
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** The real API and the dev page on one origin, with a mailer that sends nothing. */
export async function startDevServer({
  page,
  host = "127.0.0.1",
  port = 0,
  clock = () => new Date(),
  onMail,
  ...storage
}: DevServerOptions) {
  const state: DevState = { codes: {}, fault: "none" };
  const printer = createPrinter();

  function send(mail: Mail) {
    const code = /\b\d{6}\b/.exec(mail.subject)?.[0];
    if (code) state.codes[mail.to] = code;
    return Promise.resolve(onMail?.(mail));
  }

  const listener = express()
    .use(
      API_PATH,
      injectFaults(state),
      createApp({
        ...storage,
        clock,
        mailer: { replyAddress: "support@example.com", send },
        operatorEmails: [LOGINS.operator],
      }),
    )
    .use("/dev/vendor", vendorRoutes())
    .use("/dev", devRoutes(state, printer.print))
    .use(page)
    .listen(port, host);
  // Seeding and tests pause between requests, and must not find their connection just closed.
  listener.keepAliveTimeout = 120_000;
  await once(listener, "listening");
  const origin = `http://localhost:${(listener.address() as AddressInfo).port}`;

  return {
    origin,
    url: origin + API_PATH,
    listener,
    state,
    print: printer.print,
    takeCode(email: string) {
      const { [email]: code, ...others } = state.codes;
      state.codes = others;
      return code;
    },
    async close() {
      listener.close().closeAllConnections();
      await printer.close();
    },
  };
}
