import { once } from "node:events";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, expect, test } from "vitest";
import { listen } from "../../src/config/listener";

const STALL_MS = 1500;

const echoLate = (req, res) =>
  text(req).then(
    (body) => sleep(1.5 * STALL_MS).then(() => res.end(body)),
    () => {},
  );
const { port, stop } = await listen(echoLate, "127.0.0.1", 0, STALL_MS);
afterAll(stop);

const post = () => request({ host: "127.0.0.1", port, method: "POST" });

test.concurrent("the server hangs up on an upload that has stalled", async () => {
  const upload = post();
  upload.write("half");
  await expect(once(upload, "response")).rejects.toThrow("socket hang up");
});

test.concurrent("it waits for an upload that trickles, and for its own slow answer", async () => {
  const upload = post();
  const answered = once(upload, "response");
  for (let drop = 0; drop < 20; drop++) await sleep(STALL_MS / 10, upload.write("x"));
  upload.end();
  expect(await text((await answered)[0])).toHaveLength(20);
});
