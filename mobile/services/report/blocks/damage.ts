import { DAMAGE_TYPES, groupDamage, printedTime, type InspectionRecord } from "@onceover/core";
import { t } from "@/locales";
import { damageCounts } from "@/locales/damageWording";
import type { ReportContent } from "../content";
import { html } from "../html";
import { CONTENT_WIDTH, heading, space, together, under, type Block } from "../layout";
import { paragraph } from "../text";
import { comparisonBlocks } from "./comparisons";
import { damageTable } from "./damageTable";
import { knownDamageRows } from "./knownDamage";
import { disc } from "./pictures";

const sentence = (text: string, look = "bold") =>
  paragraph(text, { width: CONTENT_WIDTH, look, gapAbove: 4 });

/** What this phone knew of the car's damage, when the server had not confirmed it. */
function syncCaveat({ existingDamage, lastSyncAt }: InspectionRecord): string {
  const time = existingDamage && lastSyncAt && printedTime(lastSyncAt);
  if (existingDamage?.length)
    return time ? t("damage.asOfLastSync", { time }) : t("damage.neverSynced");
  return time ? t("report.noneKnownAtLastSync", { time }) : t("report.existingUnavailable");
}

/** The counts and the caveat stay on page 1, however far the lists run on. */
function summary(record: InspectionRecord): Block {
  const counts = damageCounts(record).map(
    ({ kind, text }) => html`<span class="pill ${kind}">${text}</span>`,
  );
  const legend = DAMAGE_TYPES.map(
    (type) => html`<small class="legend">${disc(type, 6)}${t(`damage.${type}`)}</small>`,
  );
  return together(
    space(4),
    heading(t("damage.title"), html`${counts}${legend}`),
    ...(record.previousMileageOffline ? [sentence(syncCaveat(record), "bold warning")] : []),
  );
}

/** New damage with its before and after comes first, since that is what gets disputed. */
export function damageBlocks(content: ReportContent): Block[] {
  const { record } = content;
  const { newMarks, firstRecorded, existing, cleared } = groupDamage(record);
  const unlisted = record.unlistedDamageCount ?? 0;
  const nothingFresh = t(record.existingDamage?.length ? "report.noNewDamage" : "damage.none");
  const fresh = [
    ...damageTable(content, newMarks),
    ...comparisonBlocks(content),
    ...damageTable(content, firstRecorded),
  ];
  return [
    ...under(summary(record), fresh.length > 0 ? fresh : [sentence(nothingFresh)]),
    ...under(heading(t("report.existingDamage")), [
      ...knownDamageRows(content, existing),
      ...(unlisted > 0 ? [sentence(t("damage.unlisted", { count: unlisted }))] : []),
    ]),
    ...under(heading(t("report.clearedDamage")), knownDamageRows(content, cleared)),
  ];
}
