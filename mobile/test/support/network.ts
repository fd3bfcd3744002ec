import { Agent, createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import { buffer } from "node:stream/consumers";
import { listenOnLoopback } from "../../../backend/test/support/loopback";

export interface Call {
  /** Such as "POST /inspections", with no query. */
  route: string;
  body: Buffer;
}

/** What becomes of one request. A number is the status of a proxy's or a Wi-Fi portal's page. */
export type Outcome =
  | "delivered"
  | "lostRequest"
  | "lostReply"
  | "lapsedSession"
  | "emptyPage"
  | number
  | { holdReply: () => Promise<unknown> };

/** One phone's way to the server. */
export interface Link {
  outcomeOf: (call: Call) => Outcome | Promise<Outcome>;
  /** Both ways, headers included. */
  bytesMoved: number;
  /** Awaited for each piece of a request's body, to make the link slow. */
  carry?: (bytes: number) => Promise<unknown>;
}

export type Network = Awaited<ReturnType<typeof startNetwork>>;

/** Stands between the phones and the server, and does to each request what its link says. */
export async function startNetwork(serverUrl: string) {
  const links: Link[] = [];
  const agent = new Agent({ keepAlive: true });
  const counted = new WeakMap<object, number>();

  const forward = (path: string, options: object, body: Buffer) =>
    new Promise<IncomingMessage>((resolve, reject) => {
      request(serverUrl + path, { ...options, agent }, resolve)
        .on("error", reject)
        .end(body);
    });

  async function carry(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method, headers, socket } = incoming;
    const [, index, path] = /^\/(\d+)(.*)$/.exec(incoming.url);
    const link = links[Number(index)];
    const body = await buffer(
      incoming.map(async (piece) => {
        await link.carry?.(piece.length);
        return piece;
      }),
    );
    const outcome = await link.outcomeOf({ route: `${method} ${path.split("?")[0]}`, body });

    if (outcome === "lostRequest") return outgoing.destroy();
    if (outcome === "emptyPage") return outgoing.end();
    if (typeof outcome === "number")
      return outgoing
        .writeHead(outcome, { "Content-Type": "text/html" })
        .end("<h1>Guest Wi-Fi</h1>");
    if (outcome === "lapsedSession") headers.authorization = "Bearer lapsed";

    const reply = await forward(path, { method, headers }, body);
    const replyBody = await buffer(reply);
    if (outcome === "lostReply") return outgoing.destroy();
    if (typeof outcome === "object") await outcome.holdReply();
    outgoing.writeHead(reply.statusCode, reply.headers).end(replyBody);

    const total = socket.bytesRead + socket.bytesWritten;
    link.bytesMoved += total - (counted.get(socket) ?? 0);
    counted.set(socket, total);
  }

  const relay = createServer({ keepAliveTimeout: 600_000 }, (incoming, outgoing) => {
    carry(incoming, outgoing).catch(() => outgoing.destroy());
  });
  const url = `http://127.0.0.1:${await listenOnLoopback(relay)}`;

  return {
    /** The API's address for a phone on this link. */
    connect: (link: Link) => `${url}/${links.push(link) - 1}`,
    close() {
      relay.close().closeAllConnections();
      agent.destroy();
    },
  };
}

export const isRecord = ({ route }: Call) => route === "POST /inspections";
export const isFile = ({ route }: Call) => /^POST .*\/files$/.test(route);
