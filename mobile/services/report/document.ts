import { t } from "@/locales";
import { inspectionTitle } from "@/locales/wording";
import { damageBlocks } from "./blocks/damage";
import { factsBlock } from "./blocks/facts";
import { letterheadBlock } from "./blocks/letterhead";
import { photoBlocks } from "./blocks/photos";
import { readingsBlock } from "./blocks/readings";
import type { ReportContent } from "./content";
import { html, type Html } from "./html";
import { PAGE } from "./layout";
import { paginate } from "./paginate";
import { STYLES } from "./styles";

export function reportDocument(content: ReportContent): Html {
  const { record } = content;
  const title = inspectionTitle(record);
  const pages = paginate([
    letterheadBlock(content),
    factsBlock(content),
    readingsBlock(content),
    ...damageBlocks(content),
    ...photoBlocks(content),
  ]).map(
    (page, index, { length }) =>
      html`<div class="page">
        ${page}
        <footer class="quiet">
          <span>${t("report.footer", { title, id: record.id })}</span>
          <span>${t("report.page", { page: index + 1, pages: length })}</span>
        </footer>
      </div>`,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE.width}" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        ${pages}
      </body>
    </html>`;
}
