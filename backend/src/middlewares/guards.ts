import { millisecondsInMinute } from "date-fns/constants";
import type { Request } from "express";
import { rateLimit, type AugmentedRequest, type Options } from "express-rate-limit";
import { problems } from "../problems";
import { authenticate } from "./authenticate";

/**
 * Requests a minute, counted by each server for itself. They are loose, because a whole store
 * shares one address and a phone back from a day offline sends everything at once. The strict
 * limits on an e-mail address's codes are kept in the database.
 */
export const RATE_LIMITS = {
  perAddress: 40_000,
  perUser: 10_000,
  signInsPerAddress: 600,
  inviteTriesPerUser: 10,
  storeFormsPerUser: 30,
};

export type RateLimits = typeof RATE_LIMITS;

const perMinute = (limit: number, options?: Partial<Options>) =>
  rateLimit({
    limit,
    windowMs: millisecondsInMinute,
    standardHeaders: false,
    legacyHeaders: false,
    handler(req, _res, next) {
      const resetTime = (req as AugmentedRequest).rateLimit?.resetTime;
      next(problems.rateLimited(Number(resetTime) - Date.now()));
    },
    ...options,
  });

const byUser = { keyGenerator: (req: Request) => req.authenticated.caller.id };

/** What stands before the routes. */
export const createGuards = (limits: RateLimits) => ({
  addressLimit: perMinute(limits.perAddress),
  signInLimit: perMinute(limits.signInsPerAddress),
  signedIn: [authenticate, perMinute(limits.perUser, byUser)],
  inviteLimit: perMinute(limits.inviteTriesPerUser, byUser),
  storeFormLimit: perMinute(limits.storeFormsPerUser, byUser),
});

export type Guards = ReturnType<typeof createGuards>;
