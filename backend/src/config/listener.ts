import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { milliseconds } from "date-fns";

const GRACE_MS = milliseconds({ seconds: 25 });

export async function listen(app: RequestListener, host: string, port: number) {
  const server = createServer(
    {
      // A report can take minutes on one bar of signal.
      requestTimeout: milliseconds({ minutes: 15 }),
      // Longer than a proxy's usual minute, so that it never reuses a connection as it closes.
      keepAliveTimeout: milliseconds({ seconds: 75 }),
    },
    app,
  );
  // While stopping, a connection ends with its last answer and does not wait for another request.
  server.on("request", (_req, res) => {
    res.on("close", () => !server.listening && server.closeIdleConnections());
  });
  await once(server.listen(port, host), "listening");

  return {
    port: (server.address() as AddressInfo).port,

    /** Takes no new request, and resolves once those in flight are answered or out of time. */
    async stop() {
      setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
      await once(server.close(), "close");
    },
  };
}
