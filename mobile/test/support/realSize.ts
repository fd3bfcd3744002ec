import { randomBytes } from "node:crypto";
import { largePdf } from "../../../backend/test/disk";
import { newPdf } from "../../../backend/test/support";
import type { Phone } from "./phone";

const PHOTO_BYTES = 500_000;
const REPORT_BYTES = 3_000_000;

/** From now on this phone's photos and reports weigh what a real phone's do, by padding. */
export function makeFilesRealSize({ hardware, disk }: Phone) {
  const { stamp } = hardware.images;
  hardware.images.stamp = async (...args) => {
    const stamped = await stamp(...args);
    return {
      ...stamped,
      full: Buffer.concat([stamped.full, randomBytes(PHOTO_BYTES)], PHOTO_BYTES),
    };
  };
  hardware.printToPdf = async () => disk.temporary(largePdf(newPdf(), REPORT_BYTES));
}
