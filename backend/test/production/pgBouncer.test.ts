import { spawn } from "node:child_process";
import { chmodSync, existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { onTestFinished, test, vi } from "vitest";
import { buildInspection, openStore, runSql, sendInspection } from "../support";
import { listenOnLoopback } from "../support/loopback";
import { deploy, expectWhole } from "./shift";

const PGBOUNCER = "/usr/sbin/pgbouncer";

/** A PgBouncer with its default settings before this database, for as long as the test runs. */
async function startPgBouncer(databaseUrl: string, mode: string) {
  const { hostname, port, username, password } = new URL(databaseUrl);
  const placeholder = createServer();
  const ownPort = await listenOnLoopback(placeholder);
  placeholder.close();

  const folder = mkdtempSync(`${tmpdir()}/onceover-test-`);
  chmodSync(folder, 0o711);
  const settings = [
    "[databases]",
    `* = host=${hostname} port=${port || 5432} user=${username} password=${password}`,
    "[pgbouncer]",
    "listen_addr = 127.0.0.1",
    `listen_port = ${ownPort}`,
    "unix_socket_dir =",
    "auth_type = any",
    `pool_mode = ${mode}`,
  ];
  writeFileSync(`${folder}/pgbouncer.ini`, settings.join("\n"));
  const notAsRoot = process.getuid() === 0 ? ["--user=nobody"] : [];
  const pooler = spawn(PGBOUNCER, [...notAsRoot, `${folder}/pgbouncer.ini`], { stdio: "ignore" });
  onTestFinished(() => {
    pooler.kill("SIGKILL");
    rmSync(folder, { recursive: true });
  });

  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${ownPort}` }).href;
  await vi.waitFor(() => runSql(url, "select"), { timeout: 30_000 });
  return url;
}

test.skipIf(!existsSync(PGBOUNCER)).for(["session", "transaction"])(
  "two servers start and take uploads behind PgBouncer in %s mode",
  async (mode) => {
    const { startServer, databaseUrl } = await deploy();
    const settings = { DATABASE_URL: await startPgBouncer(databaseUrl, mode) };
    const servers = await Promise.all([startServer(settings), startServer(settings)]);
    const store = await openStore(servers[0]);

    const inspections = await Promise.all([1, 2, 3, 4, 5, 6].map(() => buildInspection(store)));
    await Promise.all(
      inspections.map((each, turn) => sendInspection(servers[turn % 2].as(store.manager), each)),
    );
    await expectWhole(store.manager, ...inspections);
  },
);
