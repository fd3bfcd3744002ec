import type { PhotoSize } from "@onceover/core";
import type { Send } from "./client";
import { FILE_TIMEOUT_MS, fileMarked } from "./shapes";

export const fileUrl = (inspectionId: string, fileId: string) =>
  `/inspections/${inspectionId}/files/${fileId}`;

export const downloadCalls = (send: Send) => ({
  downloadReport: (id: string) =>
    send(fileMarked("%PDF"), {
      url: fileUrl(id, id),
      responseType: "arraybuffer",
      timeout: FILE_TIMEOUT_MS,
    }),
  downloadPhoto: (inspectionId: string, photoId: string, size?: PhotoSize) =>
    send(fileMarked("\xff\xd8"), {
      url: fileUrl(inspectionId, photoId),
      params: { size },
      responseType: "arraybuffer",
      timeout: FILE_TIMEOUT_MS,
    }),
});
