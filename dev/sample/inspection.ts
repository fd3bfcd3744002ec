import { createHash, randomUUID } from "node:crypto";
import {
  followsCheckOut,
  knownHistoryOf,
  recordSchema,
  stampText,
  STEP_IDS,
  toInstant,
  type InspectionRecord,
  type Vehicle,
} from "@onceover/core";
import { subMinutes } from "date-fns";
import sharp from "sharp";
import { STAMPED } from "@/services/photos/sizes";
import { drawing } from "../server/pictures";
import { odometerFrameIn, SAMPLE_CAR, sceneSvg } from "./scenes";
import type { Visit } from "./week";

const PHOTO_SIZE = { width: 1000, height: 750 };

async function stampedPhoto(scene: string, mva: string, takenAt: string) {
  const jpeg = await sharp(Buffer.from(scene)).jpeg({ quality: 95 }).toBuffer();
  const label = stampText(mva, takenAt);
  const { full: bytes } = await drawing.stamp(new Uint8Array(jpeg), label, STAMPED);
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  return { id: randomUUID(), takenAt, stampText: label, ...PHOTO_SIZE, sha256, bytes };
}

/** One visit as a phone would have recorded it, with its stamped photos. */
export async function sampleInspection(
  vehicle: Vehicle,
  paint: string,
  { marks = [], ...visit }: Visit & Pick<InspectionRecord, "createdBy" | "inspectorName">,
) {
  const completedAt = toInstant(subMinutes(new Date(), visit.hoursAgo * 60));
  const car = { ...SAMPLE_CAR, odometer: visit.mileage, paint };
  const photos = await Promise.all(
    STEP_IDS.map(async (step, index) => {
      const scene = sceneSvg(step, car, PHOTO_SIZE, [...vehicle.knownDamage, ...marks]);
      return {
        step,
        index,
        skipped: false,
        ...(await stampedPhoto(scene, vehicle.mva, completedAt)),
      };
    }),
  );

  const history = knownHistoryOf(vehicle);
  const isReturn = followsCheckOut({ ...visit, ...history });
  const record = recordSchema.parse({
    ...vehicle,
    ...history,
    agreement: isReturn ? history.previousInspection?.agreement : null,
    lowTire: false,
    ...visit,
    id: randomUUID(),
    startedAt: toInstant(subMinutes(completedAt, 2)),
    completedAt,
    mileageSource: "ocr",
    odometerFrame: odometerFrameIn(PHOTO_SIZE),
    warningLights: false,
    photos,
    damages: marks.map((mark) => ({
      ...mark,
      id: randomUUID(),
      photoId: photos.find(({ step }) => step === mark.step)?.id,
      isNew: isReturn,
    })),
  });
  return { record, photos };
}
