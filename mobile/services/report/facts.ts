import { printedTime, printedZone } from "@onceover/core";
import { t } from "@/locales";
import { photographedText, skippedText } from "@/locales/wording";
import type { ReportContent } from "./content";
import { html } from "./html";
import { CONTENT_WIDTH, countLines, together, type Block } from "./layout";

const TALLEST_COLUMN = 140;

interface Fact {
  label: string;
  value: string;
  detail: string;
  width: number;
}

const heightOf = ({ value, detail, width }: Fact) =>
  18 +
  21 * countLines(value, { fontSize: 15, width }) +
  (detail ? 18 * countLines(detail, { fontSize: 13, width }) : 0);

function factRow(facts: Fact[]): Block {
  const columns = facts.map(
    ({ label, value, detail, width }) =>
      html`<div style="width: ${width}px">
        <p class="quiet">${label}</p>
        <p class="fact" dir="auto">${value}</p>
        <p class="quiet">${detail}</p>
      </div>`,
  );
  return {
    height: Math.max(...facts.map(heightOf)) + 14,
    markup: html`<section class="facts">${columns}</section>`,
  };
}

/** When, where, who and how many photos. A fact too long for its column gets a row of its own. */
export function factsBlock({
  record: { completedAt, inspectorName, photos },
  letterhead,
}: ReportContent): Block {
  const facts: Fact[] = [
    {
      label: t("report.time"),
      value: printedTime(completedAt),
      detail: printedZone(completedAt),
      width: 170,
    },
    {
      label: t("report.location"),
      value: letterhead.locationName,
      detail: letterhead.locationAddress,
      width: 204,
    },
    { label: t("report.inspector"), value: inspectorName ?? "", detail: "", width: 134 },
    {
      label: t("report.photos"),
      value: photographedText(photos),
      detail: skippedText(photos),
      width: 176,
    },
  ];
  const tooLong = facts.filter((fact) => heightOf(fact) > TALLEST_COLUMN);
  return together(
    factRow(facts.filter((fact) => !tooLong.includes(fact))),
    ...tooLong.map((fact) => factRow([{ ...fact, width: CONTENT_WIDTH }])),
  );
}
