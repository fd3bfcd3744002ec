import { createWriteStream } from "node:fs";
import { open } from "node:fs/promises";
import { tmpdir } from "node:os";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { NoSuchKey, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import { withScratchFile } from "./scratch";
import type { MediaStore } from "./store";

export interface S3Settings {
  bucket: string;
  region: string;
  /** Left out for Amazon's own service. */
  endpoint?: string;
  /** Left out to use the machine's role. */
  credentials?: { accessKeyId: string; secretAccessKey: string };
}

export const S3_QUIET_MS = 10_000;

// Waiting for one of the usual 50 would count against a request's time to connect.
const AGENT = { maxSockets: 1000 };

/** Read at a phone's pace, the store's connection would look stalled and be cut. */
const throughDisk = (body: Readable) =>
  withScratchFile({ scratchDirectory: tmpdir() }, async (scratchPath) => {
    await pipeline(body, createWriteStream(scratchPath, { mode: 0o600 }));
    // An open file can still be read once its name is gone.
    return (await open(scratchPath)).createReadStream();
  });

export function createS3Media({ bucket: Bucket, ...connection }: S3Settings): MediaStore {
  const client = new S3({
    ...connection,
    forcePathStyle: connection.endpoint !== undefined,
    // Many compatible stores do not understand Amazon's trailing checksums.
    requestChecksumCalculation: "WHEN_REQUIRED",
    // Phones retry by themselves, so a quick 503 serves them better than a long wait.
    maxAttempts: 1,
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: S3_QUIET_MS,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });

  return {
    scratchDirectory: tmpdir(),

    async put(Key, scratchPath) {
      const file = await open(scratchPath);
      const Body = file.createReadStream();
      try {
        await client.putObject({ Bucket, Key, Body, ContentLength: (await file.stat()).size });
      } finally {
        Body.destroy();
      }
    },

    async open(Key) {
      try {
        const { Body, ContentLength = 0 } = await client.getObject({ Bucket, Key });
        return { stream: await throughDisk(Body as Readable), size: ContentLength };
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async removeFolder(folder) {
      const pages = paginateListObjectsV2({ client }, { Bucket, Prefix: `${folder}/` });
      for await (const { Contents = [] } of pages) {
        await Promise.all(Contents.map(({ Key }) => client.deleteObject({ Bucket, Key })));
      }
    },
  };
}
