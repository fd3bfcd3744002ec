import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Server, type Socket } from "node:net";

/** Listens on a free loopback port, and gives its number. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

/** Stands between the server and a service, so that a test can take that service away. */
export async function startRelay(serviceUrl: string, usualPort: number) {
  const { hostname, port } = new URL(serviceUrl);
  const sockets = new Set<Socket>();
  let state: "open" | "refusing" | "silent" = "open";

  const track = (socket: Socket) => {
    sockets.add(socket);
    return socket.on("error", () => socket.destroy());
  };
  const relay = createServer((inbound) => {
    track(inbound);
    if (state === "refusing") inbound.destroy();
    if (state !== "open") return;
    const outbound = track(connect(Number(port || usualPort), hostname));
    inbound.pipe(outbound).pipe(inbound);
    outbound.on("error", () => inbound.destroy());
  });
  const host = `127.0.0.1:${await listenOnLoopback(relay)}`;

  /** Cuts every connection, and treats new ones in this way. */
  function become(next: typeof state) {
    state = next;
    sockets.forEach((socket) => socket.destroy());
  }
  return {
    url: Object.assign(new URL(serviceUrl), { host }).href,
    become,
    close() {
      become("refusing");
      relay.close();
    },
  };
}
