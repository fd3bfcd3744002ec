import { accountCalls } from "./accounts";
import type { Send } from "./client";
import { inspectionCalls } from "./inspections";
import { locationCalls } from "./locations";

export { authorization, createClient } from "./client";
export * from "./errors";
export { fileUrl } from "./inspections";

export type Api = ReturnType<typeof createApi>;

export const createApi = (send: Send) => ({
  ...accountCalls(send),
  ...locationCalls(send),
  ...inspectionCalls(send),
});
