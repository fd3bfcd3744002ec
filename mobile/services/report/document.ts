import { t } from "@/locales";
import { inspectionTitle } from "@/locales/wording";
import type { ReportContent } from "./content";
import { damageBlocks } from "./damageTable";
import { factsBlock } from "./facts";
import { html } from "./html";
import { PAGE, paginate } from "./layout";
import { letterheadBlock } from "./letterhead";
import { photoBlocks } from "./photoRows";
import { readingsBlock } from "./readings";
import { styles } from "./styles";

export function reportHtml(content: ReportContent): string {
  const { record } = content;
  const title = inspectionTitle(record);
  const pages = paginate([
    letterheadBlock(content),
    factsBlock(content),
    readingsBlock(record),
    ...damageBlocks(content),
    ...photoBlocks(content),
  ]).map(
    (blocks, index, { length }) =>
      html`<div class="page">
        ${blocks.map(({ markup }) => markup)}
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
        <style>
          ${styles(content)}
        </style>
      </head>
      <body>
        ${pages}
      </body>
    </html>`.source;
}
