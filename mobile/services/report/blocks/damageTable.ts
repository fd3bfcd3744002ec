import { takenPhotos, type Damage, type Numbered } from "@onceover/core";
import type { Size } from "@/device/types";
import { t } from "@/locales";
import { photoName } from "@/locales/wording";
import { fitInside } from "../../photos/sizes";
import type { ReportContent } from "../content";
import { FRESH_CROP } from "../crops";
import { html, type Html } from "../html";
import { CONTENT_WIDTH, GAP, line, row, RULE, space, together, under, type Block } from "../layout";
import { paragraph } from "../text";
import { disc, mat, picture } from "./pictures";

const WIDTHS = {
  pin: 28,
  type: 100,
  where: 112,
  note: 212,
  enlarged: FRESH_CROP.width,
  closeUp: FRESH_CROP.width,
};

type ColumnName = keyof typeof WIDTHS;
const COLUMNS = Object.keys(WIDTHS) as ColumnName[];

const cells = (cell: (name: ColumnName) => Block[]) =>
  row(
    COLUMNS.map((name) => [WIDTHS[name], ...cell(name)]),
    "center",
  );

const text = (words: string | null, width: number, look?: string) =>
  paragraph(words, { width, fontSize: 13, look });

const thumbnail = (source: Html | undefined, shape: Size = FRESH_CROP) =>
  mat(
    FRESH_CROP.height,
    source ? picture(source, fitInside(shape, FRESH_CROP)) : t("report.missing.lostShort"),
    10,
  );

function markRow({ record, photos, crops }: ReportContent, damage: Numbered<Damage>): Block {
  const { id, number, type, isNew, note, photoId, closeUpPhotoId } = damage;
  const closeUp = takenPhotos(record.photos).find((photo) => photo.id === closeUpPhotoId);
  const status = isNew ? "new" : "firstRecorded";
  // A note that is taller than the pictures runs the width of the table, below them.
  const isLong = text(note, WIDTHS.note).height > FRESH_CROP.height;
  const belowWidth = CONTENT_WIDTH - WIDTHS.pin - GAP;
  const below = row([[WIDTHS.pin], [belowWidth, space(4), text(note, belowWidth)]]);

  const columns: Record<ColumnName, Block[]> = {
    pin: [line(24, disc(type, 12, number))],
    type: [
      text(t(`damage.${type}`), WIDTHS.type, "bold"),
      line(24, html`<span class="pill ${status}">${t(`damage.${status}`)}</span>`),
    ],
    where: [text(photoName(record.photos, photoId), WIDTHS.where)],
    note: isLong ? [] : [text(note, WIDTHS.note)],
    enlarged: [thumbnail(crops.get(id)?.source)],
    closeUp: closeUp ? [thumbnail(photos.get(closeUp.id), closeUp)] : [],
  };
  return together(
    space(6),
    cells((name) => columns[name]),
    ...(isLong ? [below] : []),
    space(6),
    RULE,
  );
}

/** The marks made at this inspection, each with its enlarged crop and its close-up. */
export function damageTable(content: ReportContent, marks: Numbered<Damage>[]): Block[] {
  const title = (name: ColumnName) => html`${t(`report.columns.${name}`)}`;
  const head = together(
    cells((name) => [line(26, title(name), "bold quiet")]),
    RULE,
  );
  return under(
    head,
    marks.map((damage) => ({ ...markRow(content, damage), pageOpener: head })),
  );
}
