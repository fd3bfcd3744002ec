import { extname } from "node:path";
import {
  filesOf,
  type FileReceipt,
  type FileUpload,
  type InspectionFile,
  type InspectionRecord,
  type PhotoSize,
} from "@onceover/core";
import { describeFailure } from "../config/logger";
import type { Context } from "../context";
import type { ContentRow } from "../models";
import { orUnavailable, problems } from "../problems";
import { openResized, openStored, type Download } from "./downloads";
import { statusOf } from "./inspections";
import { checkUpload, PHOTO, REPORT, type Upload } from "./uploads";

const FILE_KINDS = { "image/jpeg": PHOTO, "application/pdf": REPORT };

export const inspectionFolder = ({ locationId, id }: InspectionRecord) =>
  `inspections/${locationId}/${id}`;

// A file is named by its hash, so other bytes can never overwrite a confirmed one.
const fileKey = (record: InspectionRecord, { name }: InspectionFile, sha256: string) =>
  `${inspectionFolder(record)}/${sha256}${extname(name)}`;

const findFile = (record: InspectionRecord, id: string) =>
  filesOf(record).find(({ photoId }) => photoId === id);

/** Confirms a file only once its bytes match their hash and are durably stored. */
export async function receiveFile(
  context: Context,
  { record, files }: ContentRow,
  form: FileUpload,
  upload: Upload,
): Promise<FileReceipt> {
  const { photoId: id } = form;
  const { sha256 } = upload;
  const file = expectedFile(record, form);
  const expectedHashes = [file.sha256, form.sha256, files[id]];
  await checkUpload(upload, FILE_KINDS[file.type]);
  if (expectedHashes.some((hash) => hash && hash !== sha256)) throw problems.fileMismatch();

  await orUnavailable(context.media.put(fileKey(record, file, sha256), upload.path));
  const confirmed = await context.models.inspections.addFile(record.id, id, sha256);
  if (!confirmed) {
    // A phone drops its copy on hearing of a deletion, so only the marker may say so.
    if (!(await context.models.inspections.find(record.id))) throw problems.notFound("inspection");
    await removeFiles(context, record);
    throw problems.inspectionDeleted();
  }
  if (confirmed[id] !== sha256) throw problems.fileMismatch();
  return { id, sha256, status: statusOf({ record, files: confirmed }) };
}

function expectedFile(record: InspectionRecord, { photoId, step }: FileUpload) {
  const entry = findFile(record, photoId);
  if (!entry) {
    throw problems.invalidInput({ path: "photoId", message: "The inspection has no such photo" });
  }
  if (entry.step !== step) {
    throw problems.invalidInput({ path: "step", message: `This file's step is ${entry.step}` });
  }
  return entry;
}

export async function openFile(
  context: Context,
  { record, files }: ContentRow,
  fileId: string,
  size?: PhotoSize,
): Promise<Download> {
  const [file, sha256] = [findFile(record, fileId), files[fileId]];
  if (!file || !sha256) throw problems.notFound("file");
  const { type, name } = file;
  const key = fileKey(record, file, sha256);
  if (type === "application/pdf")
    return { ...(await openStored(context, key)), type, fileName: name };
  return { ...(await (size ? openResized(context, key, size) : openStored(context, key))), type };
}

/** Removes a deleted inspection's files. Whatever this misses, the clean-up removes later. */
export async function removeFiles({ media, logger }: Context, record: InspectionRecord) {
  await media.removeFolder(inspectionFolder(record)).catch((error: unknown) => {
    logger.warn("Could not remove a deleted inspection's files yet", describeFailure(error));
  });
}
