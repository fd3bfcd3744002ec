import { pickMileage, type MileagePick } from "@onceover/core";
import type { Device, Size } from "@/device/types";

/** Reads an upright photo that has no stamp yet, whose digits could pass for a mileage. */
export async function readOdometerPhoto(
  { files, recognizeText }: Device,
  photo: Size & { path: string },
  previousMileage: number | null,
): Promise<MileagePick> {
  return pickMileage(await recognizeText(files.uri(photo.path)), { previousMileage });
}
