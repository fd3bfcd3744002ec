import type { Request, Response } from "express";
import morgan from "morgan";

const INVITE_CODE = /(?<=\/invites\/)(?!redeem$).+/i;

/** One line for each request, with no body, query, header or invite code. */
export const requestLog = morgan<Request, Response>((tokens, req, res) => {
  const { authenticated } = req as Partial<Request>;
  req.context.logger.info("Request", {
    method: req.method,
    path: req.originalUrl.replace(/\?.*/, "").replace(INVITE_CODE, ":code"),
    status: res.headersSent ? res.statusCode : null,
    milliseconds: Number(tokens["total-time"]?.(req, res)),
    userId: authenticated?.caller.id,
  });
  return undefined;
});
