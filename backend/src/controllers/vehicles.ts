import { vehicleChangesQuerySchema, vehicleIdSchema, vehicleQuerySchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { listVehicleChanges, readVehicle } from "../services/vehicles";
import { clockCorrectionOf, parse, pathPart } from "./input";

export const show: RequestHandler = async (req, res) => {
  const [locationId, mva] = pathPart(req, "id", vehicleIdSchema);
  const query = parse(vehicleQuerySchema, req.query);
  res.json(
    await readVehicle(req.authenticated, { locationId, mva }, query, clockCorrectionOf(req)),
  );
};

export const listChanges: RequestHandler = async (req, res) => {
  res.json(
    await listVehicleChanges(req.authenticated, parse(vehicleChangesQuerySchema, req.query)),
  );
};
