import { t } from "@/locales";
import { inspectionTitle, joined } from "@/locales/wording";
import type { ReportContent } from "./content";
import { html } from "./html";
import { CONTENT_WIDTH, countLines, widthInEms, type Block } from "./layout";

export const LOGO_WIDTH = 140;
export const TITLE_WIDTH = 270;
const GAP = 12;

/** A long name is set smaller, and a long address gets the page's width, so that page 1 keeps its room. */
export function letterheadBlock({ record, letterhead, logo }: ReportContent): Block {
  const { companyName, companyAddress, companyPhone } = letterhead;
  const width = CONTENT_WIDTH - TITLE_WIDTH - GAP - (logo ? LOGO_WIDTH + GAP : 0);

  const fontSize = countLines(companyName, { fontSize: 21, width }) > 2 ? 15 : 21;
  const nameHeight = 1.25 * fontSize * countLines(companyName, { fontSize, width });

  const contact = joined(companyAddress, companyPhone);
  const contactHeight = (room: number) => 18 * countLines(contact, { fontSize: 13, width: room });
  const isBeside = contactHeight(width) <= 3 * 18;
  const [besideHeight, belowHeight] = isBeside
    ? [contactHeight(width), 0]
    : [0, contactHeight(CONTENT_WIDTH)];
  const contactLine = html`<p class="quiet">${contact}</p>`;

  const title = inspectionTitle(record);
  return {
    height: Math.max(56, nameHeight + besideHeight) + belowHeight + 36,
    markup: html`<header>
        ${logo && html`<img class="logo" src="${logo}" alt="" />`}
        <div class="company">
          <h2 dir="auto" style="font-size: ${fontSize}px">${companyName}</h2>
          ${isBeside && contactLine}
        </div>
        <div class="title">
          <p class="quiet">${t("report.title")}</p>
          <h1 style="font-size: ${Math.min(24, TITLE_WIDTH / widthInEms(title))}px">${title}</h1>
        </div>
      </header>
      ${!isBeside && contactLine}
      <div class="rule"></div>`,
  };
}
