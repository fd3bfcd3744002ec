import { DAMAGE_TYPES, numberPins, type Damage, type Numbered } from "@onceover/core";
import { t } from "@/locales";
import { photoName } from "@/locales/wording";
import type { ReportContent } from "./content";
import { html } from "./html";
import { countLines, together, type Block } from "./layout";

export const COLUMN_WIDTHS = { pin: 46, type: 116, where: 164, note: 274, closeUp: 120 };
export const CLOSE_UP_HEIGHT = 90;
export const CELL_GAP = 12;

const COLUMNS = Object.keys(COLUMN_WIDTHS) as (keyof typeof COLUMN_WIDTHS)[];

function headingBlock(): Block {
  const legend = DAMAGE_TYPES.map(
    (type) => html`<span><i class="pin ${type}"></i>${t(`damage.${type}`)}</span>`,
  );
  return {
    height: 36,
    markup: html`<div class="legend">
      <h3>${t("report.damage")}</h3>
      ${legend}
    </div>`,
  };
}

function rowBlock({ record, photos }: ReportContent, damage: Numbered<Damage>): Block {
  const { number, type, isNew, note, photoId, closeUpPhotoId } = damage;
  const where = photoName(record.photos, photoId);
  const lines = Math.max(
    countLines(note ?? "", { fontSize: 13, width: COLUMN_WIDTHS.note - CELL_GAP }),
    countLines(where, { fontSize: 13, width: COLUMN_WIDTHS.where - CELL_GAP }),
  );
  return {
    height: 13 + Math.max(18 * lines, closeUpPhotoId ? CLOSE_UP_HEIGHT : 26),
    markup: html`<div class="mark">
      <div><i class="pin ${type}">${number}</i></div>
      <div>${t(`damage.${type}`)} ${isNew && html`<b class="new">${t("damage.new")}</b>`}</div>
      <div>${where}</div>
      <div dir="auto">${note}</div>
      <div>${closeUpPhotoId && html`<img src="${photos[closeUpPhotoId]}" alt="" />`}</div>
    </div>`,
  };
}

export function damageBlocks(content: ReportContent): Block[] {
  const { damages } = content.record;
  if (damages.length === 0) {
    const markup = html`<p class="no-damage">${t("damage.none")}</p>`;
    return [together(headingBlock(), { height: 44, markup })];
  }
  const titles = COLUMNS.map((column) => html`<div>${t(`report.columns.${column}`)}</div>`);
  const head = { height: 31, markup: html`<div class="mark head quiet">${titles}</div>` };
  const rows = numberPins(damages).map((damage) => ({
    ...rowBlock(content, damage),
    pageOpener: head,
  }));
  return [together(headingBlock(), head, ...rows.slice(0, 1)), ...rows.slice(1)];
}
