import { copyCheckSchema, fileQuerySchema, fileUploadSchema } from "@onceover/core";
import type { RequestHandler } from "express";
import { Problem, problems } from "../problems";
import { checkCopies } from "../services/copyCheck";
import { openFile, receiveFile } from "../services/files";
import { findInspection } from "../services/inspections";
import { noteFailedUpload } from "../services/mediaHealth";
import { parse, pathId } from "./input";
import { FILE_FIELD, withUpload } from "./multipart";
import { sendFile } from "./sendFile";

export const receive: RequestHandler = async (req, res) => {
  const { content } = await findInspection(req.authenticated, pathId(req));
  const receipt = await withUpload(req, res, FILE_FIELD, (upload) => {
    if (!upload) throw problems.invalidInput({ path: "file", message: "Attach the file" });
    return receiveFile(req.authenticated, content, parse(fileUploadSchema, req.body), upload);
  }).catch((error: unknown) => {
    if (error instanceof Problem && error.code === "unavailable")
      noteFailedUpload(req.context, Number(req.get("Content-Length") ?? 0));
    throw error;
  });
  res.json(receipt);
};

export const check: RequestHandler = async (req, res) => {
  res.json(await checkCopies(req.authenticated, parse(copyCheckSchema, req.body)));
};

export const show: RequestHandler = async (req, res) => {
  const { content } = await findInspection(req.authenticated, pathId(req));
  const { size } = parse(fileQuerySchema, req.query);
  await sendFile(res, await openFile(req.authenticated, content, pathId(req, "fileId"), size));
};
