import { open } from "node:fs/promises";
import { tmpdir } from "node:os";
import type { Readable } from "node:stream";
import { NoSuchKey, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import type { MediaStore } from "./store";

export interface S3Settings {
  bucket: string;
  region: string;
  /** Left out for Amazon's own service. */
  endpoint?: string;
  /** Left out to use the machine's role. */
  credentials?: { accessKeyId: string; secretAccessKey: string };
}

// A download holds its connection for as long as the phone takes, so the usual 50 are too few.
const AGENT = { maxSockets: 1000 };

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
      socketTimeout: 10_000,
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
        return { stream: Body as Readable, size: ContentLength };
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
