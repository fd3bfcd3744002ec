export { createDiskMedia } from "./disk";
export { createS3Media, type S3Settings } from "./s3";
export { putBytes, removeStaleScratchFiles, withScratchFile } from "./scratch";
export type { MediaStore, StoredFile } from "./store";
