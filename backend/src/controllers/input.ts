import { clockCorrection, idSchema, instantSchema } from "@onceover/core";
import type { Request } from "express";
import { z } from "zod";
import { problems } from "../problems";

const MAX_ERRORS = 20;

/** Reads a query string, in which a parameter left empty counts as absent. */
export const readQuery = (text: string | null) =>
  Object.fromEntries([...new URLSearchParams(text ?? "")].filter(([, value]) => value !== ""));

/** A body or a query, checked. A refusal names each field that is wrong. */
export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, MAX_ERRORS)
    .map(({ path, message }) => ({ path: path.join("."), message }));
  throw problems.invalidInput(...errors);
}

/** A part of the path. One that is malformed names nothing, which makes it a 404. */
export function pathPart<Schema extends z.ZodType>(req: Request, name: string, schema: Schema) {
  const result = schema.safeParse(req.params[name]);
  if (!result.success) throw problems.notFound("address");
  return result.data;
}

export const pathId = (req: Request, name = "id") => pathPart(req, name, idSchema);

const DEVICE_TIME = "x-device-time";
const deviceTimeSchema = z.object({ [DEVICE_TIME]: instantSchema.optional() });

export const deviceTimeOf = (req: Request) => parse(deviceTimeSchema, req.headers)[DEVICE_TIME];

/** The milliseconds to add to the calling phone's clock to get the server's. */
export function clockCorrectionOf(req: Request): number {
  const deviceTime = deviceTimeOf(req);
  return deviceTime ? clockCorrection(Date.parse(deviceTime), req.context.clock().getTime()) : 0;
}
