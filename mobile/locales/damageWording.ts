import {
  groupDamage,
  type DamageFields,
  type KnownDamage,
  type KnownHistory,
} from "@onceover/core";
import { t } from ".";
import { dayAndTimeText, dayText, joined, stepName } from "./wording";

/** For a list row: "1 new dent", "3 new", "2 existing", or nothing for a clean car. */
export function damageBadge(inspection: DamageFields) {
  const { newMarks, firstRecorded, existingCount } = groupDamage(inspection);
  const [first, second] = newMarks;
  if (first) {
    const text = second
      ? t("damage.newCount", { count: newMarks.length })
      : t(`damage.oneNew.${first.type}`);
    return { text, tone: "error" as const };
  }
  const count = existingCount + firstRecorded.length;
  return count > 0 ? { text: t("damage.existingCount", { count }), tone: "quiet" as const } : null;
}

/** "1 new", "2 existing" and so on, for each kind that the inspection has. */
export function damageCounts(inspection: DamageFields) {
  const { newMarks, firstRecorded, existingCount, cleared } = groupDamage(inspection);
  const counts = [
    ["new", newMarks.length],
    ["firstRecorded", firstRecorded.length],
    ["existing", existingCount],
    ["cleared", cleared.length],
  ] as const;
  return counts.flatMap(([kind, count]) =>
    count > 0 ? { kind, text: t(`damage.${kind}Count`, { count }) } : [],
  );
}

/** "1 new · 2 existing", or "No damage marked". */
export const damageSummary = (inspection: DamageFields): string =>
  joined(...damageCounts(inspection).map(({ text }) => text)) || t("damage.none");

/** "Dent · Passenger side". */
export const damageTitle = ({ type, step }: KnownDamage) =>
  joined(t(`damage.${type}`), stepName(step));

export const sinceText = ({ recordedAt }: KnownDamage) =>
  t("damage.since", { day: dayText(recordedAt) });

/** Why a list of existing damage may not be all of it. */
export function damageCaveats({
  unlistedDamageCount,
  previousMileageOffline,
  lastSyncAt,
  existingDamage,
}: KnownHistory): string[] {
  const caveats = [
    unlistedDamageCount && t("damage.unlisted", { count: unlistedDamageCount }),
    existingDamage &&
      previousMileageOffline &&
      (lastSyncAt
        ? t("damage.asOfLastSync", { time: dayAndTimeText(lastSyncAt) })
        : t("damage.neverSynced")),
  ];
  return caveats.flatMap((caveat) => caveat || []);
}
