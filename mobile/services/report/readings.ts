import { compareMileage, printedTime, type InspectionRecord } from "@onceover/core";
import { t } from "@/locales";
import { mileageWording } from "@/locales/mileageWording";
import { html } from "./html";
import { countLines, type Block } from "./layout";

interface Reading {
  label: string;
  value: string;
  notes?: string[];
  tone?: string;
}

const readingRow = (readings: Reading[]) =>
  html`<div class="figures">
    ${readings.map(
      ({ label, value, notes = [], tone }) =>
        html`<div>
          <p class="quiet">${label}</p>
          <p class="figure ${tone}">${value}</p>
          ${notes.map((note) => html`<p class="quiet">${note}</p>`)}
        </div>`,
    )}
  </div>`;

const flag = (label: string, isRaised: boolean): Reading =>
  isRaised ? { label, value: t("report.yes"), tone: "warning" } : { label, value: t("report.no") };

export function readingsBlock(record: InspectionRecord): Block {
  const { previous, current, difference, caveat } = mileageWording(
    compareMileage(record, record.completedAt),
    printedTime,
  );
  const source = t(`mileage.source.${record.mileageSource ?? "none"}`);
  const previousNotes = [previous.note, caveat].filter((note) => note !== undefined);
  const noteLines = previousNotes.reduce(
    (sum, note) => sum + countLines(note, { fontSize: 13, width: 210 }),
    0,
  );
  return {
    height: 160 + 18 * Math.max(1, noteLines),
    markup: html`<section class="readings">
      ${readingRow([
        { label: t("mileage.previous"), value: previous.value, notes: previousNotes },
        { label: t("mileage.label"), value: current, notes: [source] },
        {
          ...difference,
          label: t("mileage.difference"),
          notes: difference.note ? [difference.note] : [],
        },
      ])}
      ${readingRow([
        { label: t("readings.fuel"), value: record.fuel },
        flag(t("readings.warningLights"), record.warningLights),
        flag(t("report.lowTire"), record.lowTire),
      ])}
    </section>`,
  };
}
