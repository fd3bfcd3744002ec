import { recordedDate, type KnownDamage } from "@onceover/core";
import { t } from "@/locales";
import { damageTitle } from "@/locales/damageWording";
import { shortId, type ReportContent } from "../content";
import { KNOWN_CROP } from "../crops";
import { html } from "../html";
import {
  CONTENT_WIDTH,
  GAP,
  inPairs,
  line,
  row,
  space,
  together,
  type Block,
  type Column,
} from "../layout";
import { paragraph } from "../text";
import { disc, mat, picture } from "./pictures";

const textWidth = (marksInRow: number) =>
  (CONTENT_WIDTH + GAP) / marksInRow - KNOWN_CROP.width - 2 * GAP;

function description(mark: KnownDamage, width: number): Block {
  const { type, note, recordedAt, inspectionId } = mark;
  const origin = t("damage.since", { day: recordedDate(recordedAt) });
  return together(
    line(18, html`${disc(type, 6.5)}<b>${damageTitle(mark)}</b>`),
    paragraph(note, { width }),
    paragraph(t("report.inReport", { origin, id: shortId(inspectionId) }), {
      width,
      look: "quiet",
    }),
  );
}

/** Each mark by a crop of the photo on which it was first made, two to a row if their notes allow. */
export function knownDamageRows({ crops }: ReportContent, marks: KnownDamage[]): Block[] {
  function columns(mark: KnownDamage, width: number): Column[] {
    const crop = crops.get(mark.id);
    const shown = crop
      ? picture(crop.source, KNOWN_CROP, [{ type: mark.type, ...crop.subject }])
      : t("report.missing.notOnPhoneShort");
    return [
      [KNOWN_CROP.width, mat(KNOWN_CROP.height, shown, 10)],
      [width, description(mark, width)],
    ];
  }
  const needsRow = (mark: KnownDamage) =>
    description(mark, textWidth(2)).height > 1.5 * KNOWN_CROP.height;

  return inPairs(marks, needsRow).map((pair) => {
    const width = textWidth(pair.length);
    return together(
      space(6),
      row(
        pair.flatMap((mark) => columns(mark, width)),
        "center",
      ),
    );
  });
}
