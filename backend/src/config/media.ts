import { createDiskMedia, createS3Media, type MediaStore } from "../media";
import type { Settings } from "./settings";

export function openMedia(settings: Settings): MediaStore {
  if (!settings.S3_BUCKET) return createDiskMedia(settings.MEDIA_DIR);
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return createS3Media({
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
  });
}
