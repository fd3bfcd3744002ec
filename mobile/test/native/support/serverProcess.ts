// The real API in a process of its own, because Jest resolves packages as a phone does.
import { createServer } from "node:http";
import { hire, openStore, startTestServer } from "../../../../backend/test/support";
import { listenOnLoopback } from "../../../../backend/test/support/loopback";

async function serve() {
  const server = await startTestServer({ storage: "memory" });

  async function newTeam() {
    const store = await openStore(server);
    const employee = await hire(server, store);
    const emails = { manager: store.manager.email, employee: employee.email };
    return { apiUrl: server.url, locationId: store.id, token: store.manager.token, emails };
  }

  const backstage = createServer(async ({ url = "" }, response) => {
    const email = url.split("/code/")[1];
    response.end(JSON.stringify(email ? server.codeFor(email) : await newTeam()));
  });
  process.send?.(`http://127.0.0.1:${await listenOnLoopback(backstage)}`);
}

process.on("disconnect", () => process.exit());
void serve();
