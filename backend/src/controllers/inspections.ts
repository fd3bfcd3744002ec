import { inspectionQuerySchema, recordSchema, voidRequestSchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { deleteInspection } from "../services/deletion";
import { findInspection, listInspections, presentInspection } from "../services/inspections";
import { setMileageVoid } from "../services/mileageVoids";
import { receiveRecord } from "../services/records";
import { clockCorrectionOf, deviceTimeOf, parse, pathId } from "./input";

export const receive: RequestHandler = async (req, res) => {
  res.json(
    await receiveRecord(req.authenticated, parse(recordSchema, req.body), clockCorrectionOf(req)),
  );
};

export const list: RequestHandler = async (req, res) => {
  const query = parse(inspectionQuerySchema, req.query);
  res.json(await listInspections(req.authenticated, query, deviceTimeOf(req)));
};

export const show: RequestHandler = async (req, res) => {
  res.json(presentInspection(await findInspection(req.authenticated, pathId(req))));
};

export const remove: RequestHandler = async (req, res) => {
  await deleteInspection(req.authenticated, pathId(req));
  res.sendStatus(204);
};

export const voidMileage: RequestHandler = async (req, res) => {
  const { reason } = parse(voidRequestSchema, req.body);
  res.json(await setMileageVoid(req.authenticated, pathId(req), reason));
};

export const restoreMileage: RequestHandler = async (req, res) => {
  res.json(await setMileageVoid(req.authenticated, pathId(req), null));
};
