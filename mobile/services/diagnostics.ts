import { version } from "../package.json";
import type { Context } from "./context";

/** What support needs to know of this phone. It names no person, car or store. */
export function diagnosticsText({ stores, log }: Context, system: string): string {
  const lines = log.lines();
  return [
    `Onceover ${version} on ${system}`,
    `Phone time: ${new Date().toISOString()}`,
    `Clock correction: ${stores.session.getState().clockCorrectionMs} ms`,
    `Drafts: ${stores.drafts.all().length}`,
    `Not uploaded: ${stores.unsent.all().length}`,
    `Unreadable: ${stores.unreadableKeys().length}`,
    "",
    ...(lines.length > 0 ? lines : ["No failures recorded"]),
  ].join("\n");
}
