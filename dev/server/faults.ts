import type { RequestHandler } from "express";
import { AIRPLANE_COOKIE, type DevState } from "./protocol";

const DELAY_MS = 3000;

/** Stands before the API, and misbehaves as the panel asks. */
export const injectFaults =
  (state: DevState): RequestHandler =>
  (request, response, next) => {
    const isWrite = request.method !== "GET" && !request.path.startsWith("/auth/");
    if (request.headers.cookie?.includes(AIRPLANE_COOKIE)) request.socket.destroy();
    else if (state.fault === "delay") setTimeout(next, DELAY_MS);
    else if (state.fault === "fail")
      response.status(503).json({ code: "unavailable", message: "The server is set to fail." });
    else if (state.fault === "conflict" && isWrite)
      response.status(409).json({ code: "conflict", message: "The server is set to answer 409." });
    else next();
  };
