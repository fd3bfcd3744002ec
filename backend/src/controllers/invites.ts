import { pageQuerySchema, redemptionSchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { createInvite, listInvites, redeemInvite, revokeInvite } from "../services/invites";
import { parse, pathId, pathPart } from "./input";

export const list: RequestHandler = async (req, res) => {
  res.json(await listInvites(req.authenticated, pathId(req), parse(pageQuerySchema, req.query)));
};

export const create: RequestHandler = async (req, res) => {
  res.json(await createInvite(req.authenticated, pathId(req)));
};

export const revoke: RequestHandler = async (req, res) => {
  await revokeInvite(
    req.authenticated,
    pathId(req),
    pathPart(req, "code", redemptionSchema.shape.code),
  );
  res.sendStatus(204);
};

export const redeem: RequestHandler = async (req, res) => {
  res.json(await redeemInvite(req.authenticated, parse(redemptionSchema, req.body).code));
};
