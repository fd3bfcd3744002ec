import {
  readOdometer,
  type DashboardCrop,
  type MileagePick,
  type RecognizedText,
} from "@onceover/core";
import type { Device, Size } from "@/device/types";

const CROP_QUALITY = 0.95;

/** Reads an upright photo that has no stamp, whose digits could pass for a mileage. */
export function readOdometerPhoto(
  { files, images, recognizeText }: Pick<Device, "files" | "images" | "recognizeText">,
  { path, width, height }: Size & { path: string },
  previousMileage: number | null,
): Promise<MileagePick> {
  const recognize = () => recognizeText(files.uri(path));
  // ML Kit reads only files.
  const cropPath = `${path}.crop.jpg`;

  async function recognizeCrops(crops: DashboardCrop[]) {
    const wanted = crops.map((crop) => ({ ...crop, quality: CROP_QUALITY }));
    const texts: RecognizedText[] = [];
    for (const picture of await images.crop(await files.read(path), wanted)) {
      await files.write(cropPath, picture);
      texts.push(await recognizeText(files.uri(cropPath)).finally(() => files.remove(cropPath)));
    }
    return texts;
  }

  return readOdometer({ width, height, recognize, recognizeCrops }, previousMileage);
}
