import { readableInspectionSchema, type Inspection, type InspectionRecord } from "@onceover/core";
import type { Context } from "../context";
import { referencePaths } from "../paths";

// Fetched records are files, because every stored value is read at launch.
export const encodeRecord = (inspection: Inspection) =>
  new TextEncoder().encode(JSON.stringify(inspection));

export async function readFetchedRecord({ device: { files }, log }: Context, id: string) {
  const path = referencePaths(id).record;
  if (!files.exists(path)) return undefined;
  try {
    const text = new TextDecoder().decode(await files.read(path));
    return readableInspectionSchema.parse(JSON.parse(text));
  } catch (error) {
    log.add("Reading an earlier inspection", error);
  }
}

export const recordInStores = ({ stores }: Context, id: string): InspectionRecord | undefined =>
  stores.unsent.get(id)?.record ?? stores.cached.get(id)?.inspection;

/** An inspection that this phone made, listed or fetched ahead. */
export const recordOnPhone = async (context: Context, id: string) =>
  recordInStores(context, id) ?? readFetchedRecord(context, id);
