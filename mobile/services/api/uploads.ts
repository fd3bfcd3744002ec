import {
  fileReceiptSchema,
  inspectionSchema,
  type FileUpload,
  type InspectionRecord,
} from "@onceover/core";
import { WITH_BACKOFF, type Send } from "./client";
import { FILE_TIMEOUT_MS, formOf } from "./shapes";

export const uploadCalls = (send: Send) => ({
  sendRecord: (data: InspectionRecord) =>
    send(inspectionSchema, {
      method: "post",
      url: "/inspections",
      data,
      "axios-retry": WITH_BACKOFF,
    }),
  sendFile: (inspectionId: string, upload: Required<FileUpload>, file: Blob) =>
    send(
      fileReceiptSchema.refine(
        ({ id, sha256 }) => id === upload.photoId && sha256 === upload.sha256,
      ),
      {
        method: "post",
        url: `/inspections/${inspectionId}/files`,
        data: formOf({ ...upload, file }),
        timeout: FILE_TIMEOUT_MS,
        "axios-retry": WITH_BACKOFF,
      },
    ),
});
