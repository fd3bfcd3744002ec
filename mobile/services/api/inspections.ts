import { readableInspectionSchema, readablePageOf, type InspectionQuery } from "@onceover/core";
import type { Send } from "./client";
import { noContent } from "./shapes";

const voidUrl = (id: string) => `/inspections/${id}/mileage-void`;

export const inspectionCalls = (send: Send) => ({
  inspections: (params: Partial<InspectionQuery>) =>
    send(readablePageOf(readableInspectionSchema), { url: "/inspections", params }),
  inspection: (id: string) => send(readableInspectionSchema, { url: `/inspections/${id}` }),
  deleteInspection: (id: string) =>
    send(noContent, { method: "delete", url: `/inspections/${id}` }),
  voidMileage: (id: string, reason: string) =>
    send(readableInspectionSchema, { method: "put", url: voidUrl(id), data: { reason } }),
  restoreMileage: (id: string) =>
    send(readableInspectionSchema, { method: "delete", url: voidUrl(id) }),
});
