import { ODOMETER_STEP, type Frame, type InspectionRecord } from "@onceover/core";
import type { Size } from "@/device/types";
import { fitInside } from "../photos/sizes";
import { photoAt, type Point, type ReportFacts } from "./content";

/** Each kind of crop as it prints. `share` is how much of the photo's long side its width shows. */
export const FRESH_CROP = { width: 104, height: 78, share: 0.18 };
export const KNOWN_CROP = { width: 88, height: 66, share: 0.26 };
export const DIGITS_CROP = { width: 128, height: 32 };
/** The digits leave room on both sides, which shows that none was cut off. */
const DIGITS = { width: 78, height: 25 };

export interface PhotoCopy {
  inspectionId: string;
  photoId: string;
  size: "small" | "full";
}

export interface WantedCrop extends Size {
  id: string;
  from: PhotoCopy;
  center: Point;
  share: number;
}

function digitsOf(record: InspectionRecord | undefined): WantedCrop[] {
  const [frame, photo] = [record?.odometerFrame, photoAt(record, ODOMETER_STEP)];
  if (!record || !frame || !photo) return [];
  const scale = fitInside(frame, DIGITS).width / frame.width;
  return [
    {
      ...DIGITS_CROP,
      id: record.id,
      from: { inspectionId: record.id, photoId: photo.id, size: "full" },
      center: {
        x: (frame.left + frame.width / 2) / photo.width,
        y: (frame.top + frame.height / 2) / photo.height,
      },
      share: DIGITS_CROP.width / scale / Math.max(photo.width, photo.height),
    },
  ];
}

export const wantedCrops = ({ record, previousReading }: ReportFacts): WantedCrop[] => [
  ...[record, previousReading].flatMap(digitsOf),
  ...record.damages.map(({ id, photoId, x, y }): WantedCrop => ({
    ...FRESH_CROP,
    id,
    from: { inspectionId: record.id, photoId, size: "full" },
    center: { x, y },
  })),
  ...(record.existingDamage ?? []).map(({ id, inspectionId, photoId, x, y }): WantedCrop => ({
    ...KNOWN_CROP,
    id,
    from: { inspectionId, photoId, size: "small" },
    center: { x, y },
  })),
];

/** The crop's place on the photo, moved inside its edges, and its subject's place in that. */
export function placeCrop(crop: WantedCrop, photo: Size): { region: Frame; subject: Point } {
  const wantedWidth = crop.share * Math.max(photo.width, photo.height);
  const { width, height } = fitInside(crop, {
    width: Math.min(wantedWidth, photo.width),
    height: photo.height,
  });
  const [x, y] = [crop.center.x * photo.width, crop.center.y * photo.height];
  const left = Math.max(0, Math.min(x - width / 2, photo.width - width));
  const top = Math.max(0, Math.min(y - height / 2, photo.height - height));
  return {
    region: { left, top, width, height },
    subject: { x: (x - left) / width, y: (y - top) / height },
  };
}
