import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import getPort from "get-port";
import { createProxyMiddleware } from "http-proxy-middleware";

const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command line on the dev page, asking nothing of any outside host. */
export const runExpo = (...args: string[]) =>
  spawn(process.execPath, [EXPO, ...args], {
    cwd: path.join(import.meta.dirname, ".."),
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      // One bundle, so that the page opens at once when its address is printed.
      EXPO_NO_METRO_LAZY: "1",
    },
    stdio: ["ignore", "ignore", "inherit"],
  });

/** Starts Metro on a port of its own, for as long as this process lives. */
export async function startMetro() {
  const port = await getPort();
  const target = `http://localhost:${port}`;
  const metro = runExpo("start", "--localhost", "--port", String(port));
  metro.on("exit", (code) => process.exit(code ?? 1));
  process.on("exit", () => metro.kill());

  async function bundleOnce() {
    let page: Response | undefined;
    while (!page) page = await fetch(target).catch(() => setTimeout(300, undefined));
    const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
    await (await fetch(`${target}${script}`)).arrayBuffer();
  }

  return { proxy: createProxyMiddleware({ target }), bundled: bundleOnce() };
}
