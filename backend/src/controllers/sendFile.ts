import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import { describeFailure } from "../config/logger";
import type { Download } from "../services/downloads";

export async function sendFile(res: Response, { stream, size, type, fileName }: Download) {
  if (fileName) res.attachment(fileName);
  res.type(type).set("Content-Length", String(size));
  // Once bytes are on their way, a failure on either side can only drop the connection.
  await pipeline(stream, res).catch((error: unknown) => {
    res.req.context.logger.warn("A download was cut off", describeFailure(error));
  });
}
