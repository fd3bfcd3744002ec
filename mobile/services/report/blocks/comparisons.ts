import type { TakenPhoto } from "@onceover/core";
import { t } from "@/locales";
import { joined, stepName } from "@/locales/wording";
import { comparisonsOf, shortId, type ReportContent } from "../content";
import type { Block } from "../layout";
import { photoRow, type Figure } from "./photoRows";
import { ownPhoto } from "./photos";

function earlierPhoto(content: ReportContent, photo: TakenPhoto | undefined): Figure["shows"] {
  const { record, previousInspection, photos } = content;
  const source = photo && photos.get(photo.id);
  if (source) {
    const pins = previousInspection?.damages.filter(({ photoId }) => photoId === photo.id) ?? [];
    return { ...photo, source, pins };
  }
  if (previousInspection && !photo) return t("report.missing.notPhotographed");
  if (record.previousInspectionId) return t("report.missing.notOnPhone");
  return t(`report.missing.${record.previousMileageOffline ? "noneKnown" : "firstVisit"}`);
}

/** "Before · check-out by Jo Okafor, report 91d04e7c". */
function earlierCaption({ record, previousInspection }: ReportContent): string {
  const id = record.previousInspectionId;
  const name = previousInspection?.inspectorName;
  const kind = t(`report.kinds.${record.previousInspection?.kind ?? "unknown"}`);
  const origin = name ? t("report.inspectionBy", { kind, name }) : kind;
  return joined(t("report.before"), id && t("report.inReport", { origin, id: shortId(id) }));
}

/** Before beside after, for each step with New damage. */
export function comparisonBlocks(content: ReportContent): Block[] {
  // A record from an app that kept no damage history does not say which inspection came before.
  if (content.record.existingDamage === null && !content.record.previousInspectionId) return [];
  return comparisonsOf(content).map(({ before, after }) =>
    photoRow([
      { caption: earlierCaption(content), shows: earlierPhoto(content, before) },
      { caption: joined(t("report.after"), stepName(after.step)), shows: ownPhoto(content, after) },
    ]),
  );
}
