import { readableInspectionSchema, readablePageOf, type InspectionQuery } from "@onceover/core";
import type { Send } from "./client";
import { noContent } from "./shapes";

export const inspectionCalls = (send: Send) => ({
  inspections: (params: Partial<InspectionQuery>) =>
    send(readablePageOf(readableInspectionSchema), { url: "/inspections", params }),
  inspection: (id: string) => send(readableInspectionSchema, { url: `/inspections/${id}` }),
  deleteInspection: (id: string) =>
    send(noContent, { method: "delete", url: `/inspections/${id}` }),
});
