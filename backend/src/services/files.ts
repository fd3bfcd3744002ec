import {
  reportFileName,
  takenPhotos,
  type FileReceipt,
  type FileUpload,
  type InspectionRecord,
} from "@onceover/core";
import { describeFailure } from "../config/logger";
import type { Context } from "../context";
import type { ContentRow } from "../models";
import { orUnavailable, problems } from "../problems";
import { openStored, openThumbnail, type Download } from "./downloads";
import { statusOf } from "./inspections";
import { checkUpload, PHOTO, REPORT, type Upload } from "./uploads";

export const inspectionFolder = ({ locationId, id }: InspectionRecord) =>
  `inspections/${locationId}/${id}`;

// A file is named by its hash, so other bytes can never overwrite a confirmed one.
const fileKey = (record: InspectionRecord, fileId: string, sha256: string) =>
  `${inspectionFolder(record)}/${sha256}.${fileId === record.id ? "pdf" : "jpg"}`;

/** Confirms a file only once its bytes match their hash and are durably stored. */
export async function receiveFile(
  context: Context,
  { record, files }: ContentRow,
  form: FileUpload,
  upload: Upload,
): Promise<FileReceipt> {
  const { photoId: id } = form;
  const { sha256 } = upload;
  const expectedHashes = [recordedHash(record, form), form.sha256, files[id]];
  await checkUpload(upload, form.step === "report" ? REPORT : PHOTO);
  if (expectedHashes.some((hash) => hash && hash !== sha256)) throw problems.fileMismatch();

  await orUnavailable(context.media.put(fileKey(record, id, sha256), upload.path));
  const confirmed = await context.models.inspections.addFile(record.id, id, sha256);
  if (!confirmed) {
    await removeFiles(context, record);
    throw problems.inspectionDeleted();
  }
  if (confirmed[id] !== sha256) throw problems.fileMismatch();
  return { id, sha256, status: statusOf({ record, files: confirmed }) };
}

/** The report has none, because it is made after the record is frozen. */
function recordedHash(record: InspectionRecord, { photoId, step }: FileUpload) {
  const report = { id: record.id, step: "report", sha256: null };
  const entry = [report, ...takenPhotos(record.photos)].find(({ id }) => id === photoId);
  if (!entry) {
    throw problems.invalidInput({ path: "photoId", message: "The inspection has no such photo" });
  }
  if (entry.step !== step) {
    throw problems.invalidInput({ path: "step", message: `This file's step is ${entry.step}` });
  }
  return entry.sha256;
}

export async function openFile(
  context: Context,
  { record, files }: ContentRow,
  fileId: string,
  size?: "thumb",
): Promise<Download> {
  const sha256 = files[fileId];
  if (!sha256) throw problems.notFound("file");
  const key = fileKey(record, fileId, sha256);
  if (fileId === record.id) {
    const report = await openStored(context, key);
    return { ...report, type: "application/pdf", fileName: reportFileName(record) };
  }
  const open = size === "thumb" ? openThumbnail : openStored;
  return { ...(await open(context, key)), type: "image/jpeg" };
}

/** Removes a deleted inspection's files. Whatever this misses, the clean-up removes later. */
export async function removeFiles({ media, logger }: Context, record: InspectionRecord) {
  await media.removeFolder(inspectionFolder(record)).catch((error: unknown) => {
    logger.warn("Could not remove a deleted inspection's files yet", describeFailure(error));
  });
}
