import type { InspectionRecord } from "@onceover/core";
import { t } from "@/locales";
import { fuelWording } from "@/locales/mileageWording";
import type { ReportContent } from "../content";
import { DIGITS_CROP } from "../crops";
import { html } from "../html";
import { CONTENT_WIDTH, GAP, line, row, RULE, space, together, type Block } from "../layout";
import { paragraph } from "../text";
import { mileageReadings, type Reading } from "./mileage";

const PADDING = 16;
const WIDTH = CONTENT_WIDTH - 2 * PADDING;
const WIDE_COLUMN = 266;
const LAST_COLUMN = WIDTH - 2 * (WIDE_COLUMN + GAP);

const readingRow = (readings: Reading[], valueHeight: number) =>
  row(
    readings.map(({ label, value, note }, index) => {
      const width = index < 2 ? WIDE_COLUMN : LAST_COLUMN;
      const quiet = (text?: string) => paragraph(text, { width, look: "quiet" });
      const shown =
        typeof value === "string"
          ? paragraph(value, { width, fontSize: 13, look: "bold", gapAbove: 6 })
          : line(valueHeight, value, "reading");
      return [width, quiet(label), shown, quiet(note)];
    }),
  );

const flag = (label: string, isRaised: boolean): Reading => ({
  label,
  value: isRaised
    ? html`<b class="warning">${t("report.yes")}</b>`
    : html`<b>${t("report.no")}</b>`,
});

function fuel(record: InspectionRecord): Reading {
  const { levels, difference } = fuelWording(record.fuel, record);
  const tone = difference?.startsWith("+") ? "quiet" : "warning";
  const change = difference && html`<span class="${tone}">(${difference})</span>`;
  return { label: t("readings.fuel"), value: html`<b>${levels} ${change}</b>` };
}

export function readingsBlock(content: ReportContent): Block {
  const { record } = content;
  const { readings, cautions } = mileageReadings(content);
  const condition = [
    fuel(record),
    flag(t("readings.warningLights"), record.warningLights),
    flag(t("report.lowTire"), record.lowTire),
  ];
  const { height, markup } = together(
    space(11),
    readingRow(readings, DIGITS_CROP.height + 6),
    ...cautions.map((text) => paragraph(text, { width: WIDTH, look: "bold warning", gapAbove: 3 })),
    space(8),
    RULE,
    space(7),
    readingRow(condition, 22),
    space(9),
  );
  return {
    height,
    markup: html`<div class="card" style="padding: 0 ${PADDING}px">${markup}</div>`,
  };
}
