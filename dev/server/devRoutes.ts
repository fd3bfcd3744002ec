import express, { Router, type RequestHandler } from "express";
import { FAULTS, type DevState, type Fault } from "./protocol";

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_NAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Turns away other machines, other sites, and other sites' names pointed at this machine. */
const devPageOnly: RequestHandler = (request, response, next) => {
  const isDevPage =
    LOOPBACK_ADDRESS.test(request.socket.remoteAddress ?? "") &&
    LOOPBACK_NAMES.includes(request.hostname) &&
    request.get("Sec-Fetch-Site") === "same-origin";
  if (isDevPage) next();
  else
    response
      .status(403)
      .type("text")
      .send("This route answers only the dev page, on this machine.");
};

export function devRoutes(state: DevState, print: (html: string) => Promise<Buffer>): Router {
  const router = Router().use(devPageOnly);
  for (const fault of Object.keys(FAULTS) as Fault[]) {
    router.put(`/fault/${fault}`, (_request, response) => {
      state.fault = fault;
      response.sendStatus(204);
    });
  }
  return router
    .get("/state", (_request, response) => response.json(state))
    .post(
      "/print",
      express.text({ type: "text/html", limit: "200mb" }),
      async (request, response) => {
        response.type("pdf").send(await print(String(request.body)));
      },
    );
}
