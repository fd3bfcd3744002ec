import { locationChangeSchema, locationQuerySchema, newLocationSchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { changeLocation, createLocation, listLocations } from "../services/locations";
import { parse, pathId } from "./input";
import { LOGO_FIELD, withUpload } from "./multipart";

export const list: RequestHandler = async (req, res) => {
  res.json(await listLocations(req.authenticated, parse(locationQuerySchema, req.query)));
};

export const create: RequestHandler = async (req, res) => {
  const location = await withUpload(req, res, LOGO_FIELD, (logo) =>
    createLocation(req.authenticated, parse(newLocationSchema, req.body), logo),
  );
  res.json(location);
};

export const change: RequestHandler = async (req, res) => {
  res.json(
    await changeLocation(req.authenticated, pathId(req), parse(locationChangeSchema, req.body)),
  );
};
