import type { RequestHandler } from "express";
import { orUnavailable } from "../problems";
import { PRIVACY_PAGE } from "../views/privacy";
import { TERMS_PAGE } from "../views/terms";

export const health: RequestHandler = async (req, res) => {
  await orUnavailable(req.context.models.ping());
  res.sendStatus(204);
};

export const privacy: RequestHandler = (_req, res) => res.send(PRIVACY_PAGE);

export const terms: RequestHandler = (_req, res) => res.send(TERMS_PAGE);
