import {
  codeRequestSchema,
  profileChangeSchema,
  revocationSchema,
  verificationSchema,
} from "@onceover/core";
import type { RequestHandler } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { bearerToken } from "../middlewares/authenticate";
import { closeSession, revokeSession } from "../services/sessions";
import { sendCode, verifyCode } from "../services/signIn";
import { changeProfile, deleteAccount, presentUser } from "../services/users";
import { parse } from "./input";

export const askForCode: RequestHandler = async (req, res) => {
  const { email } = parse(codeRequestSchema, req.body);
  await sendCode(req.context, email, ipKeyGenerator(req.ip ?? ""));
  res.sendStatus(204);
};

export const signIn: RequestHandler = async (req, res) => {
  const { email, code } = parse(verificationSchema, req.body);
  res.json(await verifyCode(req.context, email, code));
};

export const signOut: RequestHandler = async (req, res) => {
  await closeSession(req.context, bearerToken(req));
  res.sendStatus(204);
};

export const revoke: RequestHandler = async (req, res) => {
  await revokeSession(req.context, parse(revocationSchema, req.body).tokenHash);
  res.sendStatus(204);
};

export const show: RequestHandler = (req, res) => res.json(presentUser(req.authenticated.caller));

export const change: RequestHandler = async (req, res) => {
  res.json(await changeProfile(req.authenticated, parse(profileChangeSchema, req.body)));
};

export const remove: RequestHandler = async (req, res) => {
  await deleteAccount(req.authenticated);
  res.sendStatus(204);
};
