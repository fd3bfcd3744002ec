import { accountCalls } from "./accounts";
import type { Send } from "./client";
import { downloadCalls } from "./downloads";
import { inspectionCalls } from "./inspections";
import { locationCalls } from "./locations";
import { uploadCalls } from "./uploads";
import { vehicleCalls } from "./vehicles";

export { authorization, createClient } from "./client";
export * from "./errors";
export { fileUrl } from "./downloads";

export type Api = ReturnType<typeof createApi>;

export const createApi = (send: Send) => ({
  ...accountCalls(send),
  ...locationCalls(send),
  ...inspectionCalls(send),
  ...uploadCalls(send),
  ...downloadCalls(send),
  ...vehicleCalls(send),
});
