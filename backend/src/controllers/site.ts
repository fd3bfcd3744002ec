import type { RequestHandler } from "express";
import { orUnavailable } from "../problems";
import { checkMedia } from "../services/mediaHealth";
import { PRIVACY_PAGE } from "../views/privacy";
import { TERMS_PAGE } from "../views/terms";

export const health: RequestHandler = async (req, res) => {
  await orUnavailable(req.context.models.ping());
  res.sendStatus(204);
};

/** Apart from `health`, by which phones and load balancers decide whether to come at all. */
export const mediaHealth: RequestHandler = async (req, res) => {
  await orUnavailable(checkMedia(req.context));
  res.sendStatus(204);
};

export const privacy: RequestHandler = (_req, res) => res.send(PRIVACY_PAGE);

export const terms: RequestHandler = (_req, res) => res.send(TERMS_PAGE);
