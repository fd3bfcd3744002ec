import {
  fileReceiptSchema,
  inspectionSchema,
  LIMITS,
  pageOf,
  vehicleChangesSchema,
  vehicleId,
  vehicleSchema,
  type FileUpload,
  type Inspection,
  type InspectionQuery,
  type InspectionRecord,
} from "@onceover/core";
import { WITH_BACKOFF, WITHOUT_DEVICE_TIME, type Send } from "./client";
import { FILE_TIMEOUT_MS, fileMarked, formOf, noContent } from "./shapes";

export const fileUrl = (inspectionId: string, fileId: string) =>
  `/inspections/${inspectionId}/files/${fileId}`;

export const inspectionCalls = (send: Send) => ({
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

  inspections: (params: Partial<InspectionQuery>) =>
    send(pageOf(inspectionSchema), { url: "/inspections", params }),
  inspection: (id: string) => send(inspectionSchema, { url: `/inspections/${id}` }),
  deleteInspection: (id: string) =>
    send(noContent, { method: "delete", url: `/inspections/${id}` }),
  downloadReport: (id: string) =>
    send(fileMarked("%PDF"), {
      url: fileUrl(id, id),
      responseType: "arraybuffer",
      timeout: FILE_TIMEOUT_MS,
    }),

  vehicle: (id: string, asOf?: string) =>
    send(vehicleSchema, { url: `/vehicles/${id}`, params: { asOf } }),
  vehicleAfter: ({ locationId, mva, orderedAt }: Inspection) =>
    send(vehicleSchema, {
      url: `/vehicles/${vehicleId(locationId, mva)}`,
      params: { asOf: orderedAt },
      headers: WITHOUT_DEVICE_TIME,
    }),
  vehicleChanges: (params: { locationId: string; since?: string; cursor?: string }) =>
    send(vehicleChangesSchema, {
      url: "/vehicles",
      params: { ...params, limit: LIMITS.largestPageSize },
    }),
});
