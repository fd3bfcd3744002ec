import { randomUUID } from "node:crypto";
import { S3 } from "@aws-sdk/client-s3";
import { forThisTest } from "./suite";

/** An S3-compatible store, as http://key:secret@host:port. Without one, its tests are skipped. */
export const TEST_S3_URL = process.env.TEST_S3_URL;

/** The settings of an empty bucket that lasts as long as the running test. */
export async function scratchBucket() {
  const {
    origin: endpoint,
    username: accessKeyId,
    password: secretAccessKey,
  } = new URL(TEST_S3_URL);
  const connection = {
    endpoint,
    region: "us-east-1",
    credentials: { accessKeyId, secretAccessKey },
  };
  const client = new S3({ ...connection, forcePathStyle: true });
  const Bucket = `onceover-test-${randomUUID()}`;
  await client.createBucket({ Bucket });
  // A store can take longer over a new bucket's first object than the server would wait.
  await client.putObject({ Bucket, Key: "first", Body: Buffer.alloc(1e6) });
  forThisTest({
    async close() {
      const { Contents = [] } = await client.listObjectsV2({ Bucket });
      for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
      await client.deleteBucket({ Bucket });
    },
  });
  return { ...connection, bucket: Bucket };
}
