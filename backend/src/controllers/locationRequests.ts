import {
  approvalSchema,
  locationRequestQuerySchema,
  newLocationRequestSchema,
  rejectionSchema,
} from "@onceover/core";
import type { RequestHandler } from "express";
import { dismissRequest, listRequests, openRequestLogo } from "../services/locationRequests";
import { submitRequest } from "../services/locationRequestSubmission";
import { approveRequest, rejectRequest } from "../services/requestReview";
import { parse, pathId } from "./input";
import { LOGO_FIELD, withUpload } from "./multipart";
import { sendFile } from "./sendFile";

export const submit: RequestHandler = async (req, res) => {
  const request = await withUpload(req, res, LOGO_FIELD, (logo) =>
    submitRequest(req.authenticated, parse(newLocationRequestSchema, req.body), logo),
  );
  res.json(request);
};

export const list: RequestHandler = async (req, res) => {
  res.json(await listRequests(req.authenticated, parse(locationRequestQuerySchema, req.query)));
};

export const showLogo: RequestHandler = async (req, res) => {
  await sendFile(res, await openRequestLogo(req.authenticated, pathId(req)));
};

export const dismiss: RequestHandler = async (req, res) => {
  const { models, caller } = req.authenticated;
  await dismissRequest(models, caller.id, pathId(req));
  res.sendStatus(204);
};

export const approve: RequestHandler = async (req, res) => {
  const { trialEndsAt } = parse(approvalSchema, req.body);
  res.json(await approveRequest(req.authenticated, pathId(req), trialEndsAt));
};

export const reject: RequestHandler = async (req, res) => {
  const { reason } = parse(rejectionSchema, req.body);
  res.json(await rejectRequest(req.authenticated, pathId(req), reason));
};
