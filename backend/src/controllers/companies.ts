import { companyChangeSchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { changeCompany, openCompanyLogo } from "../services/companies";
import { parse, pathId } from "./input";
import { LOGO_FIELD, withUpload } from "./multipart";
import { sendFile } from "./sendFile";

export const change: RequestHandler = async (req, res) => {
  const company = await withUpload(req, res, LOGO_FIELD, (logo) =>
    changeCompany(req.authenticated, pathId(req), parse(companyChangeSchema, req.body), logo),
  );
  res.json(company);
};

export const showLogo: RequestHandler = async (req, res) => {
  await sendFile(res, await openCompanyLogo(req.authenticated, pathId(req)));
};
