import { fileQuerySchema, fileUploadSchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { problems } from "../problems";
import { openFile, receiveFile } from "../services/files";
import { findInspection } from "../services/inspections";
import { parse, pathId } from "./input";
import { FILE_FIELD, withUpload } from "./multipart";
import { sendFile } from "./sendFile";

export const receive: RequestHandler = async (req, res) => {
  const { content } = await findInspection(req.authenticated, pathId(req));
  const receipt = await withUpload(req, res, FILE_FIELD, (upload) => {
    if (!upload) throw problems.invalidInput({ path: "file", message: "Attach the file" });
    return receiveFile(req.authenticated, content, parse(fileUploadSchema, req.body), upload);
  });
  res.json(receipt);
};

export const show: RequestHandler = async (req, res) => {
  const { content } = await findInspection(req.authenticated, pathId(req));
  const { size } = parse(fileQuerySchema, req.query);
  await sendFile(res, await openFile(req.authenticated, content, pathId(req, "fileId"), size));
};
