import { printedTime, printedZone } from "@onceover/core";
import { t } from "@/locales";
import { photographedText, skippedText } from "@/locales/wording";
import type { ReportFacts } from "../content";
import { CONTENT_WIDTH, GAP, row, space, together, type Block } from "../layout";
import { paragraph, widthInEms } from "../text";

const VALUE_SIZE = 14;
const TALLEST_COLUMN = 110;
const WIDEST_COLUMN = 150;

interface Fact {
  label: string;
  value: string | null;
  details?: (string | null)[];
  warning?: string | null;
  /** A fact that must not wrap has a width. The others share what is left, by weight. */
  width?: number;
  weight?: number;
}

const unbroken = (value: string | null) => ({
  value,
  width: Math.max(80, Math.ceil(VALUE_SIZE * widthInEms(value ?? "")) + 1),
});

function factsOf({ record, letterhead }: ReportFacts): Fact[] {
  const { completedAt, correctedCompletedAt: trueTime, startedByName, photos } = record;
  const { locationName, locationAddress, locationPhone, companyPhone } = letterhead;
  return [
    {
      label: t("report.time"),
      ...unbroken(printedTime(completedAt)),
      details: [printedZone(completedAt)],
      warning: trueTime && t("report.trueTime", { time: printedTime(trueTime) }),
    },
    {
      label: t("report.location"),
      value: locationName,
      details: [locationAddress, locationPhone === companyPhone ? null : locationPhone],
      weight: 5,
    },
    {
      label: t("report.inspector"),
      value: record.inspectorName,
      details: [startedByName && t("report.startedBy", { name: startedByName })],
      weight: 3,
    },
    { label: t("report.agreement"), ...unbroken(record.agreement) },
    {
      label: t("report.photos"),
      ...unbroken(photographedText(photos)),
      details: [skippedText(photos)],
    },
  ].filter(({ value }) => value);
}

const column = ({ label, value, details = [], warning }: Fact, width: number) =>
  together(
    paragraph(label, { width, look: "quiet" }),
    paragraph(value, { width, fontSize: VALUE_SIZE, look: "bold" }),
    ...details.map((detail) => paragraph(detail, { width, look: "quiet" })),
    paragraph(warning, { width, look: "bold warning" }),
  );

function widthAmong(facts: Fact[], { width, weight = 0 }: Fact): number {
  const taken = facts.reduce((sum, fact) => sum + (fact.width ?? 0) + GAP, -GAP);
  const weights = facts.reduce((sum, fact) => sum + (fact.weight ?? 0), 0);
  return width ?? ((CONTENT_WIDTH - taken) * weight) / weights;
}

const columnAmong = (facts: Fact[], fact: Fact) => column(fact, widthAmong(facts, fact));

/** When, where, who and which rental. A fact too long for its column gets a row of its own. */
export function factsBlock(content: ReportFacts): Block {
  const facts = factsOf(content);
  const narrow = facts.filter(({ width = 0 }) => width <= WIDEST_COLUMN);
  const fitting = narrow.filter((fact) => columnAmong(narrow, fact).height <= TALLEST_COLUMN);
  const tooLong = facts.filter((fact) => !fitting.includes(fact));
  return together(
    space(10),
    row(fitting.map((fact) => [widthAmong(fitting, fact), columnAmong(fitting, fact)])),
    ...tooLong.flatMap((fact) => [space(6), column(fact, CONTENT_WIDTH)]),
    space(10),
  );
}
