import { finished } from "node:stream/promises";
import { LIMITS, type ProblemBody } from "@onceover/core";
import type { ErrorRequestHandler, Request, RequestHandler } from "express";
import { describeFailure } from "../config/logger";
import { isDatabaseOutage } from "../models/database";
import { Problem, problems } from "../problems";

const DRAIN_BYTES = 2 * LIMITS.pdfBytes;
const DRAIN_MS = 30_000;

export const unknownRoute: RequestHandler = () => {
  throw problems.notFound("address");
};

export const errorHandler: ErrorRequestHandler = async (error, req, res, _next) => {
  const { status, code, message, details } = asProblem(error);
  if (status >= 500) req.context.logger.error("A request failed", describeFailure(error));
  if (details.retryAfterSeconds) res.set("Retry-After", String(details.retryAfterSeconds));

  await drain(req);
  if (!req.complete) res.set("Connection", "close");
  const { reason, errors } = details;
  res.status(status).json({ code, reason, message, errors } satisfies ProblemBody);
};

function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (isDatabaseOutage(error)) return problems.unavailable();
  // Express and its JSON reader give a status to the errors that are the caller's.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) return problems.tooManyBytes("request", LIMITS.jsonBytes);
  return status < 500 ? problems.unreadable() : problems.internal();
}

/** A phone that is answered in the middle of its upload sees a broken network, and no answer. */
async function drain(req: Request) {
  if (req.complete || Number(req.get("Content-Length")) > DRAIN_BYTES) return;
  await Promise.allSettled([finished(req.resume(), { signal: AbortSignal.timeout(DRAIN_MS) })]);
}
