import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { createMemoryMedia } from "../../../dev/server/memory";
import { createDiskMedia, createS3Media, putBytes } from "../../src/media";
import { S3_QUIET_MS } from "../../src/media/s3";
import { scratchBucket, TEST_S3_URL } from "../s3";
import { sha256 } from "../support";

const STORES = {
  memory: createMemoryMedia,
  S3: async () => createS3Media(await scratchBucket()),
  disk() {
    const folder = mkdtempSync(path.join(tmpdir(), "onceover-test-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return createDiskMedia(folder);
  },
};

async function hashAt(media, key) {
  const file = await media.open(key);
  if (!file) return null;
  const bytes = await buffer(file.stream);
  expect(file.size).toBe(bytes.length);
  return sha256(bytes);
}

for (const [name, openStore] of Object.entries(STORES)) {
  describe.skipIf(name === "S3" && !TEST_S3_URL)(`the ${name} store`, () => {
    test.each([1, 25 * 1024 ** 2])("gives back a file of %i bytes unchanged", async (size) => {
      const [media, bytes] = [await openStore(), randomBytes(size)];
      await putBytes(media, "cars/a/report.pdf", bytes);
      expect(await hashAt(media, "cars/a/report.pdf")).toBe(sha256(bytes));
    });

    test("keeps a file whole when it is put several times at once", async () => {
      const [media, bytes] = [await openStore(), randomBytes(500_000)];
      await Promise.all([1, 2, 3, 4].map(() => putBytes(media, "cars/a/1.jpg", bytes)));
      expect(await hashAt(media, "cars/a/1.jpg")).toBe(sha256(bytes));
    });

    test("stores nothing when the scratch file cannot be read", async () => {
      const media = await openStore();
      const missing = path.join(media.scratchDirectory, "onceover-missing.part");
      await expect(media.put("cars/a/1.jpg", missing)).rejects.toThrow();
      expect(await media.open("cars/a/1.jpg")).toBeNull();
    });

    test("removes one folder, twice if asked, and none whose name begins alike", async () => {
      const media = await openStore();
      const keys = ["cars/a/1.jpg", "cars/a/2.jpg", "cars/ab/1.jpg"];
      for (const key of keys) await putBytes(media, key, Buffer.from(key));
      await media.removeFolder("cars/a");
      await media.removeFolder("cars/a");
      const left = await Promise.all(keys.map((key) => hashAt(media, key)));
      expect(left).toEqual([null, null, sha256("cars/ab/1.jpg")]);
    });
  });
}

test.skipIf(!TEST_S3_URL)("a download from S3 waits for a reader that is slow", async () => {
  const [media, bytes] = [await STORES.S3(), randomBytes(20e6)];
  await putBytes(media, "cars/a/report.pdf", bytes);
  const { stream } = await media.open("cars/a/report.pdf");
  await sleep(S3_QUIET_MS + 5000);
  expect(sha256(await buffer(stream))).toBe(sha256(bytes));
});
