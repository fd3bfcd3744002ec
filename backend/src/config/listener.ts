import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { milliseconds } from "date-fns";

const GRACE_MS = milliseconds({ seconds: 25 });
const STALL_MS = milliseconds({ minutes: 1 });

export async function listen(app: RequestListener, host: string, port: number, stallMs = STALL_MS) {
  const server = createServer(
    {
      // The largest report on the slowest link.
      requestTimeout: milliseconds({ hours: 5 }),
      // Longer than a proxy's usual minute, so that it never reuses a connection as it closes.
      keepAliveTimeout: milliseconds({ seconds: 75 }),
    },
    app,
  );
  server.on("request", (req, res) => {
    // Only this side can tell a stalled upload from a slow one, and hanging up lets the phone know.
    res.setTimeout(stallMs, () => !req.complete && req.destroy());
    // While stopping, a connection ends with its last answer and does not wait for another request.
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
