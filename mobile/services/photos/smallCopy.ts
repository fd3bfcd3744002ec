import type { Device } from "@/device/types";
import { photoPaths, type InspectionRef } from "../paths";
import { SMALL } from "./sizes";

/** Gives the path of a photo's small copy, which it makes from the photo if there is none. */
export async function ensureSmallCopy(
  { files, images }: Pick<Device, "files" | "images">,
  inspection: InspectionRef,
  photoId: string,
): Promise<string> {
  const { stamped, small } = photoPaths(inspection, photoId);
  if (!files.exists(small)) {
    const copy = await images.resize(files.uri(stamped), SMALL);
    await files.moveIn(copy.uri, small);
  }
  return small;
}
