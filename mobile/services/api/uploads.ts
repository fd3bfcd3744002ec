import {
  copyCheckResultSchema,
  fileReceiptSchema,
  inspectionSchema,
  type CopyCheck,
  type FileUpload,
  type InspectionRecord,
} from "@onceover/core";
import type { Send } from "./client";
import { FILE_TIMEOUT_MS, formOf } from "./shapes";

// A connection that broke before any answer is often just a stale one. The queue handles the rest.
const REPEATED_ONCE = { "axios-retry": { retries: 1 } };

export const uploadCalls = (send: Send) => ({
  sendRecord: (data: InspectionRecord) =>
    send(inspectionSchema, { method: "post", url: "/inspections", data, ...REPEATED_ONCE }),
  sendFile: (inspectionId: string, upload: Required<FileUpload>, file: Blob, uploadBytes: number) =>
    send(
      fileReceiptSchema.refine(
        ({ id, sha256 }) => id === upload.photoId && sha256 === upload.sha256,
      ),
      {
        method: "post",
        url: `/inspections/${inspectionId}/files`,
        data: formOf({ ...upload, file }),
        timeout: FILE_TIMEOUT_MS,
        uploadBytes,
        ...REPEATED_ONCE,
      },
    ),
  checkCopies: (data: CopyCheck) =>
    send(copyCheckResultSchema, { method: "post", url: "/inspections/check", data }),
});
