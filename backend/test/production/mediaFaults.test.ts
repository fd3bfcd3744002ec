import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import { expect, test } from "vitest";
import { halfFilesUnder, largePdf } from "../disk";
import { scratchBucket, TEST_S3_URL } from "../s3";
import { forThisTest, refusal } from "../suite";
import { fetchFile, ok, sendFile } from "../support";
import { BUILT_SERVER } from "../support/build";
import { startRelay } from "../support/loopback";
import { deploy, expectRecovery, midShift } from "./shift";

const UNAVAILABLE = refusal(503, "unavailable");

const sendLargeReport = ({ manager, next: { record, report } }) =>
  sendFile(manager, record, { ...report, file: largePdf(report.file, 3e6) });

async function expectOnlyFilesToFail(shift) {
  const { manager, done } = shift;
  const transfers = [sendLargeReport(shift), fetchFile(manager, done.record, done.report)];
  expect(await Promise.all(transfers)).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
  expect((await ok(manager.get("/inspections"))).items).toHaveLength(2);
  expect(await manager.get("/health/media")).toMatchObject(UNAVAILABLE);
  expect((await manager.get("/health")).status).toBe(204);
}

test("a disk that fills in the middle of a file confirms nothing, and keeps no half", async () => {
  const { startServer, mediaDirectory } = await deploy();
  // Past this limit, the kernel refuses a write as it does on a full disk.
  const cramped = [
    "/bin/sh",
    "-c",
    'ulimit -f 1000 && exec "$0" "$1"',
    process.execPath,
    BUILT_SERVER,
  ];
  const shift = await midShift(await startServer({}, cramped));

  expect(await sendLargeReport(shift)).toMatchObject(UNAVAILABLE);
  expect(await shift.manager.get("/health/media")).toMatchObject(UNAVAILABLE);
  expect(halfFilesUnder(mediaDirectory)).toEqual([]);
  await expectRecovery(shift.manager, shift);
});

test("while the disk is away, nothing is written in its place", async () => {
  const { startServer, mediaDirectory } = await deploy();
  const shift = await midShift(await startServer());

  await rename(mediaDirectory, `${mediaDirectory}-away`);
  await expectOnlyFilesToFail(shift);
  expect(existsSync(mediaDirectory)).toBe(false);

  await rename(`${mediaDirectory}-away`, mediaDirectory);
  await expectRecovery(shift.manager, shift);
});

test.skipIf(!TEST_S3_URL)("an S3 store refuses, falls silent and comes back", async () => {
  const { bucket, endpoint, credentials } = await scratchBucket();
  const relay = forThisTest(await startRelay(endpoint, 80));
  const { startServer } = await deploy();
  const server = await startServer({
    S3_BUCKET: bucket,
    S3_ENDPOINT: relay.url,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  });
  const shift = await midShift(server);

  for (const fault of ["refusing", "silent"] as const) {
    relay.become(fault);
    await expectOnlyFilesToFail(shift);
  }
  relay.become("open");
  await expectRecovery(shift.manager, shift);
});
