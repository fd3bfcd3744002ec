import type { Request, RequestHandler } from "express";
import type { AuthenticatedContext } from "../context";
import { problems } from "../problems";
import { resumeSession } from "../services/sessions";

declare module "express-serve-static-core" {
  interface Request {
    /** Present once `authenticate` has passed. */
    authenticated: AuthenticatedContext;
  }
}

export function bearerToken(req: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(req.get("Authorization") ?? "")?.[1];
  if (!token) throw problems.unauthenticated();
  return token;
}

export const authenticate: RequestHandler = async (req, _res, next) => {
  req.authenticated = {
    ...req.context,
    caller: await resumeSession(req.context, bearerToken(req)),
  };
  next();
};
