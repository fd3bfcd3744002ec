import type { InspectionRecord } from "@onceover/core";
import type { Bytes } from "@/device/types";
import { composeReport } from "@/services/report/compose";
import type { PhotoCopy } from "@/services/report/crops";
import { dataUri } from "@/services/report/html";
import type { Letterhead } from "@/stores/letterhead";
import { drawing } from "../server/pictures";

export interface PhotographedRecord {
  record: InspectionRecord;
  photos: { id: string; step: string; bytes: Bytes }[];
}

const base64Of = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64");

/** The app's own report as HTML, made under Node by a phone that has these `earlier` inspections. */
export async function sampleReport(
  { record, photos }: PhotographedRecord,
  earlier: PhotographedRecord[],
  { logo, ...letterhead }: Letterhead & { logo?: Uint8Array },
): Promise<string> {
  const cited = (id: string | null) => earlier.find((each) => each.record.id === id)?.record;
  const onPhone = [...photos, ...earlier.flatMap((each) => each.photos)];
  const read = ({ photoId }: PhotoCopy) =>
    Promise.resolve(onPhone.find(({ id }) => id === photoId)?.bytes ?? null);
  const readBase64 = (copy: PhotoCopy) => read(copy).then((bytes) => bytes && base64Of(bytes));
  const facts = {
    record,
    previousInspection: cited(record.previousInspectionId),
    previousReading: cited(record.previousReadingId),
    letterhead,
    logo: logo && dataUri("image/png", base64Of(logo)),
  };
  return composeReport(facts, { read, readBase64, drawing, onFailure: console.error });
}
