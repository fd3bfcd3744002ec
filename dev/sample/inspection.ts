import { createHash, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import {
  recordSchema,
  stampText,
  STEP_IDS,
  toInstant,
  type InspectionRecord,
} from "@onceover/core";
import { subMinutes } from "date-fns";
import sharp from "sharp";
import { createStamp } from "@/device/stamp";
import { STAMPED_QUALITY } from "@/services/photos/sizes";
import { dataUri } from "@/services/report/html";
import { sceneSvg } from "./scenes";
import type { Visit } from "./week";

type SkiaModule = Parameters<typeof createStamp>[0];

const PHOTO_SIZE = { width: 1000, height: 750 };
const require = createRequire(import.meta.url);
const readFont = (weight: string) =>
  readFile(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`), "base64");

export const reportFonts = async () => ({
  regular: dataUri("font/ttf", await readFont("400Regular")),
  bold: dataUri("font/ttf", await readFont("700Bold")),
});

/** The phone's own stamp, on Skia's build for Node. */
async function loadStamp() {
  const loadCanvasKit = require("canvaskit-wasm/full") as () => Promise<unknown>;
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web") as {
    JsiSkApi: (kit: unknown) => SkiaModule["Skia"];
  };
  const { ImageFormat } =
    require("@shopify/react-native-skia/lib/commonjs/skia/types") as SkiaModule;
  return createStamp({ Skia: JsiSkApi(await loadCanvasKit()), ImageFormat }, () =>
    readFont("700Bold"),
  );
}
let stamp: ReturnType<typeof loadStamp> | undefined;

type Known = Pick<InspectionRecord, "mva" | "locationId" | "createdBy" | "inspectorName">;

/** One visit as a phone would have recorded it, with its stamped photos. */
export async function sampleInspection(
  known: Known,
  paint: string,
  visit: Visit,
  previous?: InspectionRecord,
) {
  const completedAt = toInstant(subMinutes(new Date(), visit.hoursAgo * 60));
  const label = stampText(known.mva, completedAt);
  const burn = await (stamp ??= loadStamp());

  const photos = await Promise.all(
    STEP_IDS.map(async (step, index) => {
      const scene = sceneSvg(
        step,
        { barcode: known.mva, odometer: visit.mileage, paint },
        PHOTO_SIZE,
      );
      const jpeg = await sharp(Buffer.from(scene)).jpeg({ quality: 95 }).toBuffer();
      const bytes = Buffer.from(await burn(new Uint8Array(jpeg), label, STAMPED_QUALITY));
      const sha256 = createHash("sha256").update(bytes).digest("hex");
      return {
        id: randomUUID(),
        step,
        index,
        skipped: false,
        takenAt: completedAt,
        stampText: label,
        ...PHOTO_SIZE,
        sha256,
        bytes,
      };
    }),
  );

  const record = recordSchema.parse({
    lowTire: false,
    ...known,
    ...visit,
    id: randomUUID(),
    startedAt: toInstant(subMinutes(completedAt, 2)),
    completedAt,
    mileageSource: "ocr",
    previousMileage: previous?.mileage,
    previousMileageAt: previous?.completedAt,
    warningLights: false,
    photos,
    damages: (visit.marks ?? []).map((mark) => ({
      ...mark,
      id: randomUUID(),
      photoId: photos.find(({ step }) => step === mark.step)?.id,
    })),
  });
  return { record, photos };
}
