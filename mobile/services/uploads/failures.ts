import type { InspectionRecord } from "@onceover/core";
import type { Account } from "../account";
import { ApiError, isDeleted, isRefusal, problemCode } from "../api";
import type { Context } from "../context";
import { errorMessage, UserFacingError } from "../errors";
import type { History } from "../history";
import type { Fault, Outcome } from "./state";

/** A file that is missing or damaged on this phone. */
export class UnusableFile extends UserFacingError {}

export interface Attempt {
  record: InspectionRecord;
  /** Null for the record itself. */
  fileId: string | null;
  bytes: number;
}

/** Works out what a failed request means: drop the inspection, ask the user, or try again. */
export function createFailureHandler({ stores, log }: Context, account: Account, history: History) {
  /** A Wi-Fi portal turns down everything, and so does the server to someone who left the team. */
  async function faultOf(error: unknown, { record }: Attempt): Promise<Fault> {
    if (!(error instanceof ApiError)) return "phone";
    if (!error.problem || error.problem.code === "not_found") {
      const isThere = await account.check().then(() => true, log.failed("Reaching the server"));
      if (!isThere) return "link";
    }
    return stores.hasAccessTo(record.locationId) ? "server" : "link";
  }

  /** Acts on a failure that no further try would mend, and gives nothing for any other. */
  async function settle(error: unknown, fault: Fault, { record, fileId }: Attempt) {
    if (isDeleted(error)) {
      await history.removeFromPhone(record);
      return "finished";
    }
    // A server that has lost a file's record, as in a restore, only needs that record again.
    const isTurnedDown =
      fault === "server" && isRefusal(error) && problemCode(error) !== "not_found";
    if (!isTurnedDown && !(error instanceof UnusableFile)) return undefined;
    const refusal = { fileId, reason: errorMessage(error) };
    await stores.unsent.update(record.id, ({ refusals }) => ({
      refusals: [...refusals.filter((earlier) => earlier.fileId !== fileId), refusal],
    }));
    return "refused";
  }

  return async (error: unknown, attempt: Attempt): Promise<Outcome> => {
    log.add(attempt.fileId ? "Uploading a file" : "Uploading a record", error);
    const fault = await faultOf(error, attempt);
    const type = await settle(error, fault, attempt).catch(
      log.failed("Saving an upload's outcome"),
    );
    if (type) return { type };

    const answer = error instanceof ApiError && error.status !== null ? error : null;
    const retryAfterMs = 1000 * (answer?.retryAfterSeconds ?? 0);
    return { type: "failed", fault, error, retryAfterMs, wastedBytes: answer ? attempt.bytes : 0 };
  };
}
