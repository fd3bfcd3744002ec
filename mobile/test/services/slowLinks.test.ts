import { statSync } from "node:fs";
import { createServer } from "node:http";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { createApi, createClient } from "@/services/api";
import { listenOnLoopback } from "../../../backend/test/support/loopback";
import { inspect, isFile, isRecord } from "../support";
import { makeFilesRealSize } from "../support/realSize";
import { sleep, stopClock } from "./stoppedClock";
import { createGate, messageOf, suiteWorld, unsentIds } from "./suite";

// Time passes only when a test says so, and a database's time-outs would not survive its leaps.
const { server, newStore } = await suiteWorld({ storage: "memory" });
afterEach(() => void vi.useRealTimers().restoreAllMocks());

const MINUTE = 60_000;

async function phoneWithBacklog(count: number) {
  const { phone } = await newStore();
  makeFilesRealSize(phone);
  for (let car = 0; car < count; car++) await inspect(phone, { mva: `CAR${car}`, photos: 3 });
  stopClock();
  return phone;
}

/** Leaves the app open for this long. The clock leaps only between requests. */
async function leaveOpen(phone, ms: number) {
  const stop = phone.app.uploads.keepSending();
  for (let passed = 0; passed < ms; passed += 1000) {
    while (unsentIds(phone).some(phone.app.uploads.isSending))
      await sleep(2, vi.advanceTimersByTime(2));
    vi.advanceTimersByTime(1000);
  }
  stop();
}

test.for([
  { inspections: 3, bytesPerMs: 30 },
  { inspections: 1, bytesPerMs: 5 },
  { inspections: 3, bytesPerMs: 5, fastBytes: 2e6 },
])(
  "a backlog arrives on a slow link with at most 1.1 times its bytes: %o",
  async ({ inspections, bytesPerMs, fastBytes = 0 }) => {
    const phone = await phoneWithBacklog(inspections);
    let carried = 0;
    phone.link.carry = async (bytes) =>
      (carried += bytes) > fastBytes && vi.advanceTimersByTime(bytes / bytesPerMs);

    await leaveOpen(phone, MINUTE);
    expect(unsentIds(phone)).toEqual([]);
    expect(carried).toBeLessThan(1.1 * inspections * 4.5e6);
  },
);

test.for([
  ["record", isRecord, 20_000],
  ["photo", isFile, 7 * MINUTE],
])("a %s that stalls is given up and sent again", async ([, matches, ms]) => {
  const phone = await phoneWithBacklog(1);
  const stall = createGate();
  phone.outcomeOf = (call) => (matches(call) ? stall.pass() : "delivered");
  void phone.app.uploads.flush();
  await stall.reached;

  phone.goOnline();
  vi.advanceTimersByTime(ms);
  await leaveOpen(phone, MINUTE);
  expect(unsentIds(phone)).toEqual([]);
});

test("Upload now starts a photo over once it has been silent for a minute, and no sooner", async () => {
  const phone = await phoneWithBacklog(1);
  const stall = createGate();
  phone.outcomeOf = (call) => (isFile(call) ? stall.pass() : "delivered");
  void phone.app.uploads.flush();
  await stall.reached;
  await sleep(100);
  phone.goOnline();
  phone.calls.length = 0;

  vi.advanceTimersByTime(MINUTE / 2);
  void phone.app.uploads.retry(unsentIds(phone));
  await sleep(100);
  expect(phone.calls).toEqual([]);

  vi.advanceTimersByTime(2 * MINUTE);
  void phone.app.uploads.retry(unsentIds(phone));
  const askedAt = Date.now();
  await leaveOpen(phone, 10_000);
  expect(unsentIds(phone)).toEqual([]);
  expect(Date.now() - askedAt).toBeLessThan(2 * MINUTE);
});

test("a download may take an hour, but not fall silent for a minute", async () => {
  const phone = await phoneWithBacklog(0);
  let answer;
  const trickle = createServer((_request, response) => (answer = response).write("%PDF-1.4\n"));
  const url = `http://127.0.0.1:${await listenOnLoopback(trickle)}`;
  onTestFinished(() => trickle.close().closeAllConnections());
  const api = createApi(createClient(url, phone.app.stores, () => {}));

  let message;
  void messageOf(api.downloadReport("any")).then((text) => (message = text));
  while (!answer) await sleep(2);
  for (let passed = 0; passed < 60 * MINUTE; passed += 10_000) {
    await sleep(2, answer.write("x"));
    vi.advanceTimersByTime(10_000);
  }
  expect(message).toBeUndefined();
  for (let minutes = 0; minutes < 3; minutes++) await sleep(2, vi.advanceTimersByTime(MINUTE));
  expect(message).toMatch(/cannot be reached/);
});

test.for([
  ["every file", 0],
  ["the reports", 1e6],
])("a media store that fails %s wastes at most 10 MB in ten minutes", async ([, roomBytes]) => {
  const phone = await phoneWithBacklog(6);
  const { media } = server.context;
  const [{ put }, failures] = [media, []];
  const broken = vi.spyOn(media, "put").mockImplementation(async (key, path) => {
    const { size } = statSync(path);
    if (size <= roomBytes) return put(key, path);
    failures.push({ size, at: Date.now() });
    throw new Error("ENOSPC");
  });

  await leaveOpen(phone, 10 * MINUTE);
  expect(failures.reduce((sum, { size }) => sum + size, 0)).toBeLessThan(10e6);
  expect(phone.app.stores.unsent.all()).toMatchObject(Array(6).fill({ isRecordConfirmed: true }));

  await leaveOpen(phone, 60 * MINUTE);
  expect((failures.at(-1).at - failures.at(-2).at) / MINUTE).toBeCloseTo(15, 0);

  broken.mockRestore();
  await phone.app.uploads.flush();
  expect(unsentIds(phone)).toEqual([]);
});

test("after hours with no signal, any answer from the server starts the uploads", async () => {
  const phone = await phoneWithBacklog(1);
  phone.goOffline();
  await leaveOpen(phone, 120 * MINUTE);
  expect(phone.calls.filter(isRecord).length).toBeLessThan(50);

  phone.goOnline();
  await phone.app.sync();
  expect(unsentIds(phone)).toEqual([]);
});

test("a clock that is set back does not stretch a pause", async () => {
  const phone = await phoneWithBacklog(1);
  phone.interfere(503, isRecord);
  await leaveOpen(phone, MINUTE);

  phone.goOnline();
  vi.setSystemTime(Date.now() - 24 * 60 * MINUTE);
  await leaveOpen(phone, 2 * MINUTE);
  expect(unsentIds(phone)).toEqual([]);
});
