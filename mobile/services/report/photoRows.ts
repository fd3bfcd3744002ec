import { findStep, numberPins, STEPS, type Photo } from "@onceover/core";
import { t } from "@/locales";
import { photoName } from "@/locales/wording";
import { fitInside } from "../photos/sizes";
import type { ReportContent } from "./content";
import { html } from "./html";
import { CONTENT_WIDTH, type Block } from "./layout";

export const PHOTO_GAP = 16;
export const CAPTION_HEIGHT = 22;

/** Three rows of landscape photos fill a page, or two of portrait ones. */
export const PHOTO_BOX = { width: (CONTENT_WIDTH - PHOTO_GAP) / 2, height: 420 };
const SKIPPED_HEIGHT = 72;

function caption({ record }: ReportContent, photo: Photo): string {
  const step = findStep(photo.step);
  const name = photoName(record.photos, photo.id);
  if (step) return `${STEPS.indexOf(step) + 1}. ${name}`;
  const pin = numberPins(record.damages).find(({ closeUpPhotoId }) => closeUpPhotoId === photo.id);
  return pin ? t("report.closeUpOf", { number: pin.number, type: t(`damage.${pin.type}`) }) : name;
}

function picture({ record, photos }: ReportContent, photo: Photo): Block {
  if (photo.skipped) {
    const markup = html`<div class="skipped quiet" style="min-height: ${SKIPPED_HEIGHT}px">
      ${t("step.skipped")}
    </div>`;
    return { height: SKIPPED_HEIGHT, markup };
  }
  const { width, height } = fitInside(photo, PHOTO_BOX);
  const pins = numberPins(record.damages)
    .filter(({ photoId }) => photoId === photo.id)
    .map(
      ({ number, type, x, y }) =>
        html`<i class="pin ${type}" style="left: ${x * 100}%; top: ${y * 100}%">${number}</i>`,
    );
  return {
    height,
    markup: html`<div class="photo" style="width: ${width}px; height: ${height}px">
      <img src="${photos[photo.id]}" alt="" />${pins}
    </div>`,
  };
}

/** The photos, two to a row. */
export function photoBlocks(content: ReportContent): Block[] {
  const { photos } = content.record;
  return Array.from({ length: Math.ceil(photos.length / 2) }, (_, row) => {
    const pair = photos
      .slice(2 * row, 2 * row + 2)
      .map((photo) => ({ photo, ...picture(content, photo) }));
    const figures = pair.map(
      ({ photo, markup }) =>
        html`<figure>
          ${markup}
          <figcaption>${caption(content, photo)}</figcaption>
        </figure>`,
    );
    return {
      height: PHOTO_GAP + Math.max(...pair.map(({ height }) => height)) + CAPTION_HEIGHT,
      markup: html`<div class="photos">${figures}</div>`,
    };
  });
}
