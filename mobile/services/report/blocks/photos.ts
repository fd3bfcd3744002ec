import { findStep, numberPins, STEPS, type Photo } from "@onceover/core";
import { t } from "@/locales";
import { photoName } from "@/locales/wording";
import type { ReportContent } from "../content";
import { heading, inPairs, under, type Block } from "../layout";
import { photoRow, type Figure } from "./photoRows";

function caption({ record }: ReportContent, photo: Photo): string {
  const step = findStep(photo.step);
  const name = photoName(record.photos, photo.id);
  if (step) return `${STEPS.indexOf(step) + 1}. ${name}`;
  const pin = numberPins(record.damages).find(({ closeUpPhotoId }) => closeUpPhotoId === photo.id);
  return pin ? t("report.closeUpOf", { number: pin.number, type: t(`damage.${pin.type}`) }) : name;
}

/** One of the report's own photos with its numbered pins. */
export function ownPhoto({ record, photos }: ReportContent, photo: Photo): Figure["shows"] {
  if (photo.skipped) return t("step.skipped");
  const source = photos.get(photo.id);
  const pins = numberPins(record.damages).filter(({ photoId }) => photoId === photo.id);
  return source ? { ...photo, source, pins } : t("report.missing.lost");
}

export function photoBlocks(content: ReportContent): Block[] {
  const figures = content.record.photos.map((photo) => ({
    caption: caption(content, photo),
    shows: ownPhoto(content, photo),
  }));
  return under(heading(t("report.photos")), inPairs(figures).map(photoRow));
}
