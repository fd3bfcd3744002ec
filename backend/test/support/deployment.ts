import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { BUILT_SERVER } from "./build";
import { bearer, createClient } from "./client";
import { startMailServer } from "./mailServer";
import { OPERATOR_EMAIL } from "./people";
import { createScratchStorage } from "./server";

/** A database, a media folder and a mail server, on which built servers run as real processes. */
export async function createDeployment() {
  const { databaseUrl, mediaDirectory, remove } = await createScratchStorage();
  const mail = await startMailServer();
  const stops: ((signal: NodeJS.Signals) => Promise<unknown>)[] = [];
  const usualSettings = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDirectory,
    SMTP_URL: mail.url,
    MAIL_FROM: "Onceover <support@example.com>",
    OPERATOR_EMAILS: OPERATOR_EMAIL,
    PORT: "0",
  };

  /** Resolves when the server logs its port, and rejects with its log if it ends first. */
  async function startServer(
    settings = {},
    [program = process.execPath, ...args] = [process.execPath, BUILT_SERVER],
  ) {
    const child = spawn(program, args, {
      // Away from any .env file of the developer's.
      cwd: path.dirname(mediaDirectory),
      env: { ...usualSettings, ...settings },
      stdio: ["ignore", "pipe", "inherit"],
    });
    const exitCode = once(child, "close").then(([code]) => code);
    function stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    }
    stops.push(stop);

    const log: Record<string, unknown>[] = [];
    const port = await new Promise((resolve, reject) => {
      createInterface(child.stdout).on("line", (line) => {
        const entry = JSON.parse(line);
        log.push(entry);
        if (entry.port) resolve(entry.port);
      });
      exitCode.then((code) => reject(new Error(`Exit ${code}: ${log.at(-1)?.message}`)));
    });
    const url = `http://127.0.0.1:${port}`;
    const as = ({ token }: { token: string }) => createClient(url, bearer(token));
    return {
      url,
      as,
      log,
      stop,
      pid: child.pid,
      codeFor: mail.codeFor,
      stranger: createClient(url),
    };
  }

  return {
    databaseUrl,
    mediaDirectory,
    mail,
    startServer,
    async close() {
      await Promise.all(stops.map((stop) => stop("SIGKILL")));
      await Promise.all([mail.close(), remove()]);
    },
  };
}
