import { LIMITS } from "@onceover/core";
import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import type { Context } from "./context";
import { readQuery } from "./controllers/input";
import { errorHandler, unknownRoute } from "./middlewares/errors";
import { createGuards, RATE_LIMITS, type RateLimits } from "./middlewares/guards";
import { requestContext } from "./middlewares/requestContext";
import { requestLog } from "./middlewares/requestLog";
import { basicHeaders } from "./middlewares/securityHeaders";
import { createRouters } from "./routes";

export type { Mail, Mailer } from "./config/mailer";
export type { MediaStore } from "./media";
export type { Models } from "./models";

export interface AppOptions extends Context {
  /** Express's "trust proxy": how many proxies stand in front, or their addresses. */
  trustProxy?: number | string | string[];
  rateLimits?: Partial<RateLimits>;
}

/** The whole API. Any number of copies can share one database and one media store. */
export function createApp({ trustProxy, rateLimits, ...context }: AppOptions): Express {
  const guards = createGuards({ ...RATE_LIMITS, ...rateLimits });
  return express()
    .set("trust proxy", trustProxy ?? 0)
    .set("query parser", readQuery)
    .disable("etag")
    .use(requestContext(context), requestLog, ...basicHeaders, compression())
    .use(cors({ exposedHeaders: ["X-Server-Time", "X-Request-Id", "Retry-After"] }))
    .use(guards.addressLimit, express.json({ limit: LIMITS.jsonBytes }))
    .use(createRouters(guards))
    .use(unknownRoute, errorHandler);
}
