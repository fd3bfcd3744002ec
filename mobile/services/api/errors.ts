import { problemSchema, type ProblemBody } from "@onceover/core";
import type { AxiosResponse } from "axios";

/** A request that did not succeed. Without a status, it never reached our server. */
export class ApiError extends Error {
  readonly status: number | null;
  /** Null unless the answer was the server's own JSON, as a proxy's or a portal's is not. */
  readonly problem: ProblemBody | null;
  readonly retryAfterSeconds: number | null;

  constructor(response?: AxiosResponse) {
    const problem = problemSchema.safeParse(response?.data).data ?? null;
    super(problem?.message ?? "The server did not answer");
    this.status = response?.status ?? null;
    this.problem = problem;
    this.retryAfterSeconds = Number(response?.headers["retry-after"]) || null;
  }
}

/** The server's own answer, in a shape that only a newer app can read. */
export class UnreadableAnswer extends Error {}

export const problemCode = (error: unknown): string | undefined =>
  error instanceof ApiError ? error.problem?.code : undefined;

export const isDeleted = (error: unknown): boolean => problemCode(error) === "inspection_deleted";

/** The server confirmed to a member that it has never seen this car. */
export const isNewVehicle = (error: unknown): boolean =>
  error instanceof ApiError && error.problem?.reason === "new_vehicle";

export const isUnreachable = (error: unknown): boolean =>
  error instanceof ApiError && error.status === null;

export const isRetryable = (status: number | null | undefined): boolean =>
  !status || status === 408 || status === 429 || status >= 500;

/** The server looked at the request and said no, so sending it again unchanged will not help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  Number(error.status) >= 400 &&
  error.status !== 401 &&
  !isRetryable(error.status);
