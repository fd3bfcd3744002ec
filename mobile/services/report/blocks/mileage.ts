import { compareMileage, printedTime, type InspectionRecord } from "@onceover/core";
import { t } from "@/locales";
import { mileageWording, rentalNotes } from "@/locales/mileageWording";
import { joined } from "@/locales/wording";
import type { ReportContent } from "../content";
import { DIGITS_CROP } from "../crops";
import { html, type Html } from "../html";
import { picture } from "./pictures";

export interface Reading {
  label: string;
  /** A figure, or a sentence on why there is none. */
  value: Html | string;
  note?: string;
}

const figure = (text: string, tone = "") => html`<b class="figure ${tone}">${text}</b>`;

/** What a mileage rests on: the digits in its photo, or the inspector's typing. */
function proof({ crops }: ReportContent, inspection: InspectionRecord | undefined): Html {
  const digits = inspection && crops.get(inspection.id);
  return inspection?.mileageSource === "manual"
    ? html`<span class="pill">${t("mileage.source.manual")}</span>`
    : html`${digits && picture(digits.source, DIGITS_CROP)}`;
}

/** Both mileages and their difference, with whatever a reader must know before billing on it. */
export function mileageReadings(content: ReportContent) {
  const { record, previousReading } = content;
  const comparison = compareMileage(record, record.completedAt);
  const { previous, current, difference, caveat, mark } = mileageWording(comparison, printedTime);

  const before = comparison.previous
    ? {
        value: html`${figure(previous.value)}${proof(content, previousReading)}`,
        note: joined(previous.note, comparison.previous.agreement),
      }
    : { value: caveat ?? "", note: mark };
  const now = comparison.current
    ? {
        value: html`${figure(current)}${proof(content, record)}`,
        note: record.mileageSource === "ocr" ? t("mileage.source.ocr") : "",
      }
    : { value: t("mileage.notRecorded") };
  const distance = { value: figure(difference.value, difference.tone), note: difference.note };

  const readings: Reading[] = [
    { label: t("mileage.previous"), ...before },
    { label: t("mileage.label"), ...now },
    ...(comparison.difference ? [{ label: t("mileage.difference"), ...distance }] : []),
  ];
  return {
    readings,
    cautions: [comparison.previous && caveat, ...rentalNotes(record, printedTime)],
  };
}
