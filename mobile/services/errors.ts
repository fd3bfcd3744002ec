import { t } from "@/locales";
import { ApiError, isRetryable, UnreadableAnswer } from "./api";

/** A failure whose message is already fit to show. */
export class UserFacingError extends Error {}

// The words of iOS, Android, SQLite and browsers, which share no error code.
const DISK_FULL = /ENOSPC|no space|out of space|enough space|SQLITE_FULL|disk is full|quota/i;

export const isDiskFull = (error: unknown): boolean => DISK_FULL.test(String(error));

export function codeErrorMessage({ problem, retryAfterSeconds }: ApiError): string | undefined {
  if (problem?.code === "code_expired") return t("signIn.expired");
  if (problem?.code !== "wrong_code" && problem?.code !== "locked") return undefined;
  return retryAfterSeconds
    ? t("signIn.locked", { count: Math.ceil(retryAfterSeconds / 60) })
    : t("signIn.wrong");
}

/** Says what went wrong, and what to do next, in the user's words. */
export function errorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof UnreadableAnswer) return t("failure.needsUpdate");
  if (!(error instanceof ApiError))
    return t(isDiskFull(error) ? "failure.diskFull" : "failure.unexpected");
  if (error.status === null) return t("failure.offline");
  if (error.problem) return error.problem.errors?.[0]?.message ?? error.problem.message;
  return isRetryable(error.status)
    ? t("failure.server")
    : t("failure.refused", { status: error.status });
}
