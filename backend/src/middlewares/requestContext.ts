import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Context } from "../context";

declare module "express-serve-static-core" {
  interface Request {
    context: Context;
  }
}

/** Gives each request the context, with an id that ties its answer to its lines in the log. */
export const requestContext =
  (context: Context): RequestHandler =>
  (req, res, next) => {
    const requestId = randomUUID();
    req.context = { ...context, logger: context.logger.child({ requestId }) };
    res.set({
      "X-Request-Id": requestId,
      "X-Server-Time": context.clock().toISOString(),
      // The app keeps its own copies and wipes them at sign-out, which an HTTP cache would outlive.
      "Cache-Control": "no-store",
    });
    next();
  };
