import { t } from "@/locales";
import { inspectionTitle, joined } from "@/locales/wording";
import type { ReportFacts } from "../content";
import { html } from "../html";
import { CONTENT_WIDTH, GAP, line, space, together, type Block } from "../layout";
import { countLines, paragraph, widthInEms } from "../text";

const LOGO = { width: 120, height: 52 };
const TITLE = { maxWidth: 270, fontSize: 24 };

/** The address and the phone share a line if they fit, so that the phone never breaks. */
function contactLines({ letterhead }: ReportFacts, width: number): Block {
  const parts = [letterhead.companyAddress, letterhead.companyPhone];
  const lines = countLines(joined(...parts), 12, width) > 1 ? parts : [joined(...parts)];
  return together(...lines.map((text) => paragraph(text, { width, look: "quiet" })));
}

/** A long name is set smaller, and a long address gets the page's width, so that page 1 keeps its room. */
export function letterheadBlock(facts: ReportFacts): Block {
  const { record, letterhead, logo } = facts;
  const title = inspectionTitle(record);
  const titleWidth = Math.min(TITLE.maxWidth, TITLE.fontSize * widthInEms(title));
  const titleLines = together(
    line(16, html`${t("report.title")}`, "right quiet"),
    line(
      30,
      html`<h1 style="font-size: ${titleWidth / widthInEms(title)}px">${title}</h1>`,
      "right",
    ),
  );

  const width = CONTENT_WIDTH - titleWidth - GAP - (logo ? LOGO.width + GAP : 0);
  const fontSize = countLines(letterhead.companyName, 21, width) > 2 ? 15 : 21;
  const name = paragraph(letterhead.companyName, { width, fontSize, look: "bold" });
  const contact = contactLines(facts, width);
  const isBeside = contact.height <= LOGO.height;
  const company = isBeside ? together(name, contact) : name;

  const logoSize = `max-width: ${LOGO.width}px; max-height: ${LOGO.height}px`;
  const header = {
    height: Math.max(LOGO.height, company.height),
    markup: html`<header>
      ${logo && html`<img src="${logo}" alt="" style="${logoSize}" />`}
      <div style="flex: 1">${company.markup}</div>
      <div style="width: ${titleWidth}px">${titleLines.markup}</div>
    </header>`,
  };
  return together(
    header,
    ...(isBeside ? [] : [contactLines(facts, CONTENT_WIDTH)]),
    space(10),
    line(4, html``, "brand"),
  );
}
