import { fork } from "node:child_process";

/** One server for the whole run. It ends when Jest does. */
export default async function startServer() {
  const child = fork(require.resolve("./serverProcess.ts"), { execArgv: ["--import", "tsx"] });
  process.env.BACKSTAGE_URL = await new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", () => reject(new Error("The test server did not start")));
  });
  child.unref();
  child.channel?.unref();
}
