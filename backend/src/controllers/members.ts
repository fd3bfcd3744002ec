import { pageQuerySchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { removeManager } from "../services/managers";
import { listMembers, removeMember } from "../services/team";
import { parse, pathId } from "./input";

export const list: RequestHandler = async (req, res) => {
  res.json(await listMembers(req.authenticated, pathId(req), parse(pageQuerySchema, req.query)));
};

export const remove: RequestHandler = async (req, res) => {
  await removeMember(req.authenticated, pathId(req), pathId(req, "userId"));
  res.sendStatus(204);
};

export const removeAsManager: RequestHandler = async (req, res) => {
  await removeManager(req.authenticated, pathId(req), pathId(req, "userId"));
  res.sendStatus(204);
};
