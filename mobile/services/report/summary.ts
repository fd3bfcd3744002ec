import {
  compareMileage,
  printedTime,
  printedZone,
  stepsWithoutPhoto,
  type InspectionRecord,
} from "@onceover/core";
import { t } from "@/locales";
import { inspectionTitle, mileageWording, photographedText, stepName } from "@/locales/wording";
import type { ReportContent } from "./content";
import { html } from "./html";
import { countLines, type Block } from "./layout";

export const LOGO_WIDTH = 140;
export const TITLE_WIDTH = 270;

export function letterheadBlock({ record, letterhead, logo }: ReportContent): Block {
  const contact = `${letterhead.companyAddress} · ${letterhead.companyPhone}`;
  const title = inspectionTitle(record);
  const width = logo ? 284 : 438;
  const companyHeight =
    26 * countLines(letterhead.companyName, { fontSize: 21, width }) +
    18 * countLines(contact, { fontSize: 13, width });
  const titleHeight = 18 + 30 * countLines(title, { fontSize: 24, width: TITLE_WIDTH });
  return {
    height: Math.max(56, companyHeight, titleHeight) + 36,
    markup: html`<header>
        ${logo && html`<img class="logo" src="${logo}" alt="" />`}
        <div class="company">
          <h2 dir="auto">${letterhead.companyName}</h2>
          <p class="quiet">${contact}</p>
        </div>
        <div class="title">
          <p class="quiet">${t("report.title")}</p>
          <h1>${title}</h1>
        </div>
      </header>
      <div class="rule"></div>`,
  };
}

export function factsBlock({ record, letterhead }: ReportContent): Block {
  const skipped = stepsWithoutPhoto(record.photos).map(({ id }) => stepName(id));
  const facts = [
    {
      width: 156,
      label: t("report.time"),
      value: printedTime(record.completedAt),
      detail: printedZone(record.completedAt),
    },
    {
      width: 204,
      label: t("report.location"),
      value: letterhead.locationName,
      detail: letterhead.locationAddress,
    },
    { width: 140, label: t("report.inspector"), value: record.inspectorName ?? "", detail: "" },
    {
      width: 178,
      label: t("report.photos"),
      value: photographedText(record.photos),
      detail: skipped.length > 0 ? t("report.skippedSteps", { steps: skipped.join(", ") }) : "",
    },
  ];
  const heights = facts.map(
    ({ width, value, detail }) =>
      18 +
      21 * countLines(value, { fontSize: 15, width }) +
      18 * countLines(detail, { fontSize: 13, width }),
  );
  const cells = facts.map(
    ({ width, label, value, detail }) =>
      html`<div style="width: ${width}px">
        <p class="quiet">${label}</p>
        <p class="fact" dir="auto">${value}</p>
        <p class="quiet">${detail}</p>
      </div>`,
  );
  return {
    height: Math.max(...heights) + 16,
    markup: html`<section class="facts">${cells}</section>`,
  };
}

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
